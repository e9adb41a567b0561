import { act, fireEvent, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { AccessibilityInfo, Image, Platform } from 'react-native';

import { MapView } from '@/components/map/MapView';
import { MARKER_IMAGES } from '@/constants/markerImages';
import { updateSettings } from '@/stores/settingsStore';
import { useSnackbarStore } from '@/stores/snackbarStore';
import { animateToRegion } from '@test/fakes/fakeReactNativeMaps';
import { advanceTime, renderComponent } from '@test/render';

import { NativeMapSurface } from '../NativeMapSurface';
import { areTilesUnpacked, unpackTiles } from '../unpackTiles';

jest.mock('react-native-maps', () => jest.requireActual('@test/fakes/fakeReactNativeMaps'));
jest.mock('../useIsMapMounted', () => ({ useIsMapMounted: () => true }));
jest.mock('../unpackTiles', () => ({
  areTilesUnpacked: jest.fn(),
  unpackTiles: jest.fn(),
  getTileDirectory: (scheme) => ({ uri: `file:///cache/${scheme}/` }),
}));

const SERVICES = { map: { Surface: NativeMapSurface } };
const POSITION = { lat: 45, lon: 2 };
const MARKER = { id: 'site-1', ...POSITION, icon: 'good', label: 'Argentat, Good' };
/** On a map 256 points wide, zoom z spans 360 / 2^z degrees of longitude. */
const LAYOUT = { width: 256, height: 512 };
const REGION = { latitude: 45, longitude: 2, latitudeDelta: 0, longitudeDelta: 360 / 2 ** 8 };

function layOutMap() {
  fireEvent(screen.getByTestId('map-frame', { includeHiddenElements: true }), 'layout', {
    nativeEvent: { layout: LAYOUT },
  });
}

async function renderMap(props = {}) {
  const initialTarget = { positions: [POSITION], maxZoom: 8 };
  await renderComponent(
    <MapView initialTarget={initialTarget} markers={[MARKER]} {...props} />,
    SERVICES,
  );
  layOutMap();
  await advanceTime();
}

function getProps(testId: string) {
  return screen.getByTestId(testId, { includeHiddenElements: true }).props;
}

function fireMapEvent(name: string, event?: object) {
  fireEvent(screen.getByTestId('map'), name, event);
}

beforeEach(() => {
  jest.clearAllMocks();
  areTilesUnpacked.mockReturnValue(true);
  unpackTiles.mockResolvedValue();
});

describe('tiles', () => {
  it('reads them from the unpacked directory, with no network', async () => {
    await renderMap();

    expect(getProps('tiles')).toMatchObject({
      offlineMode: true,
      tileCachePath: 'file:///cache/light',
      urlTemplate: 'file:///cache/light/{z}/{x}/{y}',
      tileSize: 512,
      maximumNativeZ: 10,
    });
  });

  it(`hides the provider's map on ${Platform.OS}`, async () => {
    await renderMap();

    expect(getProps('map').mapType).toBe(Platform.select({ android: 'none', ios: undefined }));
    expect(getProps('tiles').shouldReplaceMapContent).toBe(true);
  });

  it('mounts a new layer for a new theme', async () => {
    await renderMap();
    const lightLayer = screen.getByTestId('tiles');

    act(() => updateSettings({ theme: 'dark' }));

    expect(lightLayer).not.toBeOnTheScreen();
    expect(getProps('tiles').tileCachePath).toBe('file:///cache/dark');
  });

  it('does not unpack them again', async () => {
    await renderMap();

    expect(unpackTiles).not.toHaveBeenCalled();
  });

  it('mounts a new layer once they are unpacked', async () => {
    areTilesUnpacked.mockReturnValue(false);
    unpackTiles.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 500)));
    await renderMap();
    const emptyLayer = screen.getByTestId('tiles');

    await advanceTime(500);

    expect(emptyLayer).not.toBeOnTheScreen();
    expect(screen.getByTestId('tiles')).toBeOnTheScreen();
  });

  it('offers to retry a failed unpack', async () => {
    areTilesUnpacked.mockReturnValue(false);
    unpackTiles.mockRejectedValueOnce(new Error('No space left on device'));
    await renderMap();

    await act(async () => useSnackbarStore.getState().snackbar.action.onPress());

    expect(unpackTiles).toHaveBeenCalledTimes(2);
  });
});

describe('camera', () => {
  it('starts on the initial target', async () => {
    await renderMap();

    expect(getProps('map').initialRegion).toMatchObject({
      latitude: expect.closeTo(45),
      longitude: expect.closeTo(2),
      longitudeDelta: 360 / 2 ** 8,
    });
  });

  it('defers a move until the map is ready', async () => {
    const ref = createRef();
    await renderMap({ ref });

    ref.current.moveCamera({ positions: [{ lat: 44, lon: 3 }] });
    expect(animateToRegion).not.toHaveBeenCalled();
    fireMapEvent('mapReady');

    expect(animateToRegion.mock.lastCall[0].latitude).toBeCloseTo(44);
  });

  it('keeps a deferred move when the map reports its initial region first', async () => {
    const ref = createRef();
    await renderMap({ ref });

    ref.current.moveCamera({ positions: [POSITION] });
    fireMapEvent('regionChangeComplete', REGION);
    fireMapEvent('mapReady');

    expect(animateToRegion).toHaveBeenCalledTimes(1);
  });

  it('does not repeat a completed move', async () => {
    const ref = createRef();
    await renderMap({ ref });
    fireMapEvent('mapReady');

    ref.current.moveCamera({ positions: [POSITION] });
    fireMapEvent('regionChangeComplete', REGION);
    fireMapEvent('mapReady');

    expect(animateToRegion).toHaveBeenCalledTimes(1);
  });

  it('ignores an empty region', async () => {
    await renderMap();

    fireMapEvent('regionChangeComplete', { ...REGION, longitudeDelta: 0 });

    expect(animateToRegion).not.toHaveBeenCalled();
  });

  it(`reports the viewport of a region as ${Platform.OS} defines it`, async () => {
    const onViewportChange = jest.fn();
    await renderMap({ onViewportChange });

    fireMapEvent('regionChangeComplete', { ...REGION, latitudeDelta: 16, longitudeDelta: 11.25 });

    const lat = expect.closeTo(Platform.select({ ios: 45, android: 45.56 }), 1);
    expect(onViewportChange).toHaveBeenLastCalledWith({
      center: { lat, lon: 2 },
      zoom: 5,
      ...LAYOUT,
    });
  });

  it.each([
    ['pan', { longitude: -20 }, { longitude: -5.2 }],
    ['zoom', { longitudeDelta: 360 / 2 ** 14 }, { longitudeDelta: 360 / 2 ** 11 }],
  ])('returns to the limit after a %s beyond it', async (_, gesture, expectedRegion) => {
    await renderMap();

    fireMapEvent('regionChangeComplete', { ...REGION, ...gesture });

    expect(animateToRegion.mock.lastCall[0]).toMatchObject(expectedRegion);
  });

  it('does not correct a rounding error at the limit', async () => {
    await renderMap();

    fireMapEvent('regionChangeComplete', { ...REGION, longitudeDelta: 360 / 2 ** 11.01 });

    expect(animateToRegion).not.toHaveBeenCalled();
  });

  it('disables gestures on a non-interactive map', async () => {
    await renderMap({ interactive: false });

    expect(getProps('map')).toMatchObject({ scrollEnabled: false, zoomEnabled: false });
  });
});

describe('presses', () => {
  const coordinate = { latitude: 45, longitude: 2 };

  it('reports the position of a press on the map', async () => {
    const onPress = jest.fn();
    await renderMap({ onPress });

    fireMapEvent('press', { nativeEvent: { coordinate } });

    expect(onPress).toHaveBeenCalledWith(POSITION);
  });

  it('reports a press on a marker only as a marker press', async () => {
    const handlers = { onPress: jest.fn(), onMarkerPress: jest.fn() };
    await renderMap(handlers);
    const event = { nativeEvent: { action: 'marker-press', id: 'site-1', coordinate } };

    fireMapEvent('press', event);
    fireMapEvent('markerPress', event);

    expect(handlers.onMarkerPress).toHaveBeenCalledWith('site-1');
    expect(handlers.onPress).not.toHaveBeenCalled();
  });
});

it('draws the route and its outline above the tiles', async () => {
  await renderMap({ route: [POSITION, { lat: 44, lon: 3 }] });

  const layers = screen.getAllByTestId(/^(tiles|line)$/);

  expect(layers.map(({ props }) => props.zIndex)).toEqual([0, 1, 2]);
});

describe('markers', () => {
  it(`passes the icon in the form that ${Platform.OS} draws`, async () => {
    await renderMap();

    expect({
      imageProp: getProps('marker').image,
      childImage: screen.UNSAFE_queryByType(Image)?.props.source,
    }).toEqual(
      Platform.select({
        android: { imageProp: MARKER_IMAGES.good },
        ios: { childImage: MARKER_IMAGES.good },
      }),
    );
  });

  it('sets no title, which would open a callout', async () => {
    await renderMap();

    expect(getProps('marker').title).toBeUndefined();
  });

  it('gives a screen reader the label as the title', async () => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);

    await renderMap();

    expect(getProps('marker').title).toBe('Argentat, Good');
  });
});
