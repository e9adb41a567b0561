import { strToU8, zipSync } from 'fflate';

import { BASEMAP } from '@/constants/basemap';
import { File, files } from '@test/fakes/fakeFileSystem';

import { loadAssetFile } from '../../loadAssetFile';
import { areTilesUnpacked, unpackTiles } from '../unpackTiles';

jest.mock('expo-file-system', () => jest.requireActual('@test/fakes/fakeFileSystem'));
jest.mock('../../loadAssetFile', () => ({ loadAssetFile: jest.fn() }));

const LIGHT_DIRECTORY = `/cache/basemap/${BASEMAP.version}/light`;
const ARCHIVE = zipSync({
  'light/5/15/11.jpg': strToU8('west'),
  'light/5/16/11.jpg': strToU8('east'),
  'dark/5/15/11.jpg': strToU8('dark west'),
});

/** Fails after the first tile has been written and the second one created. */
async function interruptUnpack() {
  const { write } = File.prototype;
  const spy = jest.spyOn(File.prototype, 'write');
  spy.mockImplementationOnce(write).mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });
  await expect(unpackTiles('light')).rejects.toThrow('No space left on device');
  spy.mockRestore();
}

beforeEach(() => {
  jest.useRealTimers();
  files.clear();
  loadAssetFile.mockReset().mockResolvedValue({ bytes: async () => ARCHIVE });
});

it('writes each tile to {z}/{x}/{y} with no extension', async () => {
  await unpackTiles('light');

  expect(files.get(`${LIGHT_DIRECTORY}/5/15/11`)).toEqual(strToU8('west'));
});

it('unpacks only the requested colour scheme', async () => {
  await unpackTiles('light');

  expect([areTilesUnpacked('light'), areTilesUnpacked('dark')]).toEqual([true, false]);
});

it('does not take an interrupted unpack for a complete one', async () => {
  await interruptUnpack();

  expect(areTilesUnpacked('light')).toBe(false);
});

it('rewrites the truncated tile of an interrupted unpack', async () => {
  await interruptUnpack();

  await unpackTiles('light');

  expect(files.get(`${LIGHT_DIRECTORY}/5/16/11`)).toEqual(strToU8('east'));
});

it('notices a tile that the system has evicted', async () => {
  await unpackTiles('light');

  files.delete(`${LIGHT_DIRECTORY}/5/16/11`);

  expect(areTilesUnpacked('light')).toBe(false);
});

it('deletes the tiles of another archive version', async () => {
  files.set('/cache/basemap/previous/light/5/15/11', 'old');

  await unpackTiles('light');

  expect(files.has('/cache/basemap/previous/light/5/15/11')).toBe(false);
});

it('reads the archive once for two maps that mount together', async () => {
  await Promise.all([unpackTiles('light'), unpackTiles('light')]);

  expect(loadAssetFile).toHaveBeenCalledTimes(1);
});
