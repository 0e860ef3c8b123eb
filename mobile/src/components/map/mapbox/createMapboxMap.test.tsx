import { useIsFocused } from '@react-navigation/native';
import * as Mapbox from '@rnmapbox/maps';
import {
  act,
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { Provider } from 'react-redux';

import 'i18n';
import { createAppStore, type AppStore } from 'store/createAppStore';
import { connectivityChanged } from 'store/lifecycle';
import { createTestServices } from 'test/createTestServices';
import type { Geometry } from 'types/geo';
import type { MapViewProps } from 'types/map';
import { createMapboxMap } from './createMapboxMap';

const mockQueryFeatures = jest.fn();
const mockNativeMap = { hasWindow: true, centre: undefined };

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));

jest.mock('@rnmapbox/maps', () => {
  const { createElement, useEffect, useImperativeHandle } =
    jest.requireActual('react');
  const componentNames = [
    'BackgroundLayer',
    'CircleLayer',
    'FillLayer',
    'HillshadeLayer',
    'Images',
    'LineLayer',
    'MarkerView',
    'RasterDemSource',
    'ShapeSource',
    'SymbolLayer',
    'VectorSource',
  ];
  return {
    ...Object.fromEntries(componentNames.map((name) => [name, name])),
    // Camera.tsx sends its stop when a prop changes; iOS cancels an animation without a window.
    Camera: function Camera(props) {
      const { centerCoordinate, animationMode } = props;
      useEffect(() => {
        const isCancelled =
          animationMode !== 'none' && !mockNativeMap.hasWindow;
        if (centerCoordinate && !isCancelled)
          mockNativeMap.centre = centerCoordinate;
      }, [centerCoordinate, animationMode]);
      return createElement('Camera', props);
    },
    MapView: function MapView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({
        queryRenderedFeaturesInRect: mockQueryFeatures,
      }));
      return createElement('MapView', props);
    },
    setAccessToken: jest.fn(async () => 'pk.test'),
    setTelemetryEnabled: jest.fn(),
  };
});

jest.mock('react-native-reanimated', () => ({
  useReducedMotion: jest.fn(),
  setUpTests: jest.fn(),
}));

const LINE: Geometry = [
  [60.17, 24.94],
  [60.18, 24.95],
];
const DEFAULT_PROPS: MapViewProps = {
  camera: { mode: 'centre', centre: { lat: 60.17, lon: 24.94 }, zoom: 15 },
  insets: { top: 100, bottom: 300 },
};

let store: AppStore;

function StoreProvider({ children }: { children: ReactElement }) {
  return <Provider store={store}>{children}</Provider>;
}

async function setIsOnline(isOnline: boolean) {
  await act(async () => store.dispatch(connectivityChanged({ isOnline })));
}

async function finishScreenTransition() {
  await act(() => jest.advanceTimersByTimeAsync(500));
}

async function renderMap(props: Partial<MapViewProps> = {}) {
  const MapView = createMapboxMap('pk.test');
  await renderAsync(<MapView {...DEFAULT_PROPS} {...props} />, {
    wrapper: StoreProvider,
  });
  await fireEventAsync(screen.getByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 844 } },
  });
  return (newProps: Partial<MapViewProps>) =>
    screen.rerenderAsync(
      <MapView {...DEFAULT_PROPS} {...props} {...newProps} />,
    );
}

function getProps(type: string, id?: string) {
  return screen.UNSAFE_root.find(
    (node) => node.type === type && node.props.id === id,
  ).props;
}

async function emitMapEvent(handlerName: string, payload?: object) {
  await act(async () => getProps('MapView')[handlerName](payload));
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  jest.mocked(useReducedMotion).mockReturnValue(false);
  jest.mocked(useIsFocused).mockReturnValue(true);
  mockQueryFeatures.mockResolvedValue({ features: [] });
  mockNativeMap.hasWindow = true;
  store = createAppStore(createTestServices());
});
afterEach(() => jest.useRealTimers());

describe('configuration', () => {
  it('turns telemetry off', async () => {
    await renderMap();

    expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
  });

  it('leaves the SDK alone until a map is shown', () => {
    createMapboxMap('pk.test');

    expect(Mapbox.setAccessToken).not.toHaveBeenCalled();
  });

  it('mounts nothing until the token is set', async () => {
    jest
      .mocked(Mapbox.setAccessToken)
      .mockReturnValueOnce(new Promise(() => undefined));
    const MapView = createMapboxMap('pk.test');

    await renderAsync(<MapView {...DEFAULT_PROPS} />);

    expect(screen.toJSON()).toBeNull();
  });

  it('reports tiles as unavailable without a token', async () => {
    const onChange = jest.fn();
    const MapView = createMapboxMap(undefined);

    await renderAsync(
      <MapView {...DEFAULT_PROPS} onTileAvailabilityChange={onChange} />,
    );

    expect(screen.toJSON()).toBeNull();
    expect(onChange).toHaveBeenCalledWith(false);
  });

  it('keeps the logo and the attribution above the sheet', async () => {
    await renderMap();

    const { logoPosition, attributionPosition } = getProps('MapView');
    expect(logoPosition.bottom).toBeGreaterThan(300);
    expect(attributionPosition.bottom).toBeGreaterThan(300);
  });
});

describe('tiles', () => {
  it('loads a style that depends on no request', async () => {
    await renderMap();

    const { styleJSON, styleURL } = getProps('MapView');
    expect(styleURL).toBeUndefined();
    expect(JSON.parse(styleJSON).sources).toEqual({});
  });

  it('reports unavailable tiles when an error leaves the background blank', async () => {
    const onChange = jest.fn();
    await renderMap({ onTileAvailabilityChange: onChange });
    mockQueryFeatures.mockResolvedValue({ features: [] });

    await emitMapEvent('onMapLoadingError');

    expect(onChange).toHaveBeenLastCalledWith(false);
  });

  it('ignores one failed tile among loaded ones', async () => {
    const onChange = jest.fn();
    await renderMap({ onTileAvailabilityChange: onChange });
    mockQueryFeatures.mockResolvedValue({ features: [{}] });

    await emitMapEvent('onMapLoadingError');

    expect(onChange).not.toHaveBeenCalledWith(false);
  });

  it('reports available tiles once they load after an error', async () => {
    const onChange = jest.fn();
    await renderMap({ onTileAvailabilityChange: onChange });
    mockQueryFeatures.mockResolvedValue({ features: [] });
    await emitMapEvent('onMapLoadingError');
    mockQueryFeatures.mockResolvedValue({ features: [{}] });

    await emitMapEvent('onMapIdle');

    expect(onChange).toHaveBeenLastCalledWith(true);
  });
});

describe('tiles on Android, which emits no loading error', () => {
  it('reports unavailable tiles for a blank map that opens offline', async () => {
    const onChange = jest.fn();
    await setIsOnline(false);
    await renderMap({ onTileAvailabilityChange: onChange });

    await emitMapEvent('onDidFinishLoadingStyle');

    expect(onChange).toHaveBeenLastCalledWith(false);
  });

  it('reports unavailable tiles when a blank map loses the connection', async () => {
    const onChange = jest.fn();
    await renderMap({ onTileAvailabilityChange: onChange });

    await setIsOnline(false);

    expect(onChange).toHaveBeenLastCalledWith(false);
  });

  it('counts cached tiles as available offline', async () => {
    const onChange = jest.fn();
    await renderMap({ onTileAvailabilityChange: onChange });
    mockQueryFeatures.mockResolvedValue({ features: [{}] });

    await setIsOnline(false);

    expect(onChange).not.toHaveBeenCalledWith(false);
  });

  it('reports available tiles once they load after reconnecting', async () => {
    const onChange = jest.fn();
    await renderMap({ onTileAvailabilityChange: onChange });
    await setIsOnline(false);
    await setIsOnline(true);
    mockQueryFeatures.mockResolvedValue({ features: [{}] });

    await emitMapEvent('onMapIdle');

    expect(onChange).toHaveBeenLastCalledWith(true);
  });
});

describe('saved map', () => {
  const savedBasemap = { type: 'FeatureCollection' as const, features: [] };

  function listLayers() {
    return screen.UNSAFE_root.findAll(({ type }) =>
      String(type).endsWith('Layer'),
    ).map(({ props }) => props);
  }

  it('adds no layer while there is none', async () => {
    await renderMap();

    expect(listLayers().filter(({ id }) => /^saved/.test(id))).toEqual([]);
  });

  it('puts its ground below the lowest layer of the tiles', async () => {
    await renderMap({ savedBasemap });

    const [, lowestTileLayer] = listLayers();
    expect(getProps('LineLayer', 'saved-street').belowLayerID).toBe(
      lowestTileLayer.id,
    );
  });

  // On iOS, a layer that names a later layer is never added.
  it('puts layers only below ones that precede them', async () => {
    await renderMap({ savedBasemap });

    const ids = listLayers().map(({ id }) => id);
    const orphans = listLayers().filter(
      ({ belowLayerID }, index) =>
        belowLayerID && !ids.slice(0, index).includes(belowLayerID),
    );
    expect(orphans).toEqual([]);
  });
});

describe('lines', () => {
  it('sends the planned line as [lon, lat] positions', async () => {
    await renderMap({ plannedLine: LINE });

    expect(
      getProps('ShapeSource', 'planned').shape.features[0].geometry.coordinates,
    ).toEqual([
      [24.94, 60.17],
      [24.95, 60.18],
    ]);
  });

  it('sends no line for a trace of one point', async () => {
    await renderMap({ traceChunks: [{ id: 'a', geometry: [LINE[0]] }] });

    expect(getProps('ShapeSource', 'trace-a').shape.features).toEqual([]);
  });

  it('does not resend an unchanged trace chunk', async () => {
    const firstChunk = { id: 'a', geometry: LINE };
    const rerenderMap = await renderMap({ traceChunks: [firstChunk] });
    const { shape } = getProps('ShapeSource', 'trace-a');

    await rerenderMap({
      traceChunks: [firstChunk, { id: 'b', geometry: LINE }],
    });

    expect(getProps('ShapeSource', 'trace-a').shape).toBe(shape);
    expect(getProps('ShapeSource', 'trace-b').shape.features).toHaveLength(1);
  });

  it('draws a direct return path only in the dashed layer', async () => {
    await renderMap({ returnPath: { geometry: LINE, isDirect: true } });

    expect(
      getProps('ShapeSource', 'directReturnPath').shape.features,
    ).toHaveLength(1);
    expect(getProps('ShapeSource', 'returnPath').shape.features).toEqual([]);
  });
});

describe('camera', () => {
  it('stays still when an equal camera is passed again', async () => {
    const rerenderMap = await renderMap();
    const { centerCoordinate } = getProps('Camera');

    await rerenderMap({ camera: { ...DEFAULT_PROPS.camera } });

    expect(getProps('Camera').centerCoordinate).toBe(centerCoordinate);
  });

  it('sets no centre for a free camera', async () => {
    await renderMap({ camera: { mode: 'free' } });

    expect(getProps('Camera').centerCoordinate).toBeUndefined();
  });

  it('animates on a focused screen', async () => {
    await renderMap();

    await finishScreenTransition();

    expect(getProps('Camera').animationMode).toBe('easeTo');
  });

  it.each([
    ['while the map is covered', false],
    ['as focus returns, before the map has a window', true],
  ])('applies a centre that changes %s', async (_description, isFocused) => {
    const rerenderMap = await renderMap();
    await finishScreenTransition();
    jest.mocked(useIsFocused).mockReturnValue(false);
    mockNativeMap.hasWindow = false;
    await rerenderMap({});

    jest.mocked(useIsFocused).mockReturnValue(isFocused);
    await rerenderMap({
      camera: { mode: 'centre', centre: { lat: 42, lon: 1.5 }, zoom: 15 },
    });

    expect(mockNativeMap.centre?.[0]).toBeCloseTo(1.5);
  });

  it('jumps when motion is reduced', async () => {
    jest.mocked(useReducedMotion).mockReturnValue(true);

    await renderMap();
    await finishScreenTransition();

    expect(getProps('Camera').animationDuration).toBe(0);
  });

  it.each([
    { isGestureActive: true, expectedCount: 1 },
    { isGestureActive: false, expectedCount: 0 },
  ])(
    'reports $expectedCount pans when isGestureActive is $isGestureActive',
    async ({ isGestureActive, expectedCount }) => {
      const onUserPan = jest.fn();
      await renderMap({ onUserPan });

      await emitMapEvent('onCameraChanged', { gestures: { isGestureActive } });

      expect(onUserPan).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it('reports the coordinate of a long press', async () => {
    const onLongPress = jest.fn();
    await renderMap({ onLongPress });

    await emitMapEvent('onLongPress', {
      geometry: { coordinates: [24.94, 60.17] },
    });

    expect(onLongPress).toHaveBeenCalledWith({ lat: 60.17, lon: 24.94 });
  });
});
