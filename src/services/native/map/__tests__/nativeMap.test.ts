import { launchApp } from '@test/render';

import { nativeMap } from '../nativeMap';
import { areTilesUnpacked, unpackTiles } from '../unpackTiles';

jest.mock('react-native-maps', () => jest.requireActual('@test/fakes/fakeReactNativeMaps'));
jest.mock('../unpackTiles', () => ({ areTilesUnpacked: jest.fn(), unpackTiles: jest.fn() }));

beforeEach(() => {
  unpackTiles.mockReset().mockResolvedValue();
});

it('unpacks the tiles while the safety notice is shown', async () => {
  areTilesUnpacked.mockReturnValue(false);

  await launchApp({ map: nativeMap });

  expect(unpackTiles.mock.calls).toEqual([['light']]);
});

it('does not preload tiles that are already unpacked', async () => {
  areTilesUnpacked.mockReturnValue(true);

  await launchApp({ map: nativeMap });

  expect(unpackTiles).not.toHaveBeenCalled();
});
