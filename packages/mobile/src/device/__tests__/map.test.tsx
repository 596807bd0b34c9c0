// The native map against the events of react-native-maps.

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { createRef } from 'react';

import { toCamera, toRegion } from '../map/camera';
import { NativeMapView } from '../map/NativeMapView';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
}));
jest.useFakeTimers();

const SIZE = { width: 256, height: 512 };
const CAMERA = { center: { lat: 46, lng: 20 }, zoom: 3 };
const PANNED_REGION = {
  latitude: 42,
  longitude: 26,
  latitudeDelta: 30,
  longitudeDelta: 22.5,
};
const MARKER = {
  id: 'hu-rs-roszke',
  position: { lat: 46.17, lng: 19.98 },
  width: 80,
  height: 60,
  anchor: { x: 0.5, y: 1 },
  content: null,
  contentKey: '48 min',
  accessibilityLabel: 'Röszke, 48 min',
};

const nativeMethods = { animateToRegion: jest.fn(), redraw: jest.fn() };
const props = {
  ref: createRef(),
  initialCamera: CAMERA,
  markers: [MARKER],
  userPosition: null,
  padding: { top: 100, bottom: 200 },
  colorScheme: 'light',
  accessibilityLabel: 'Map',
  onMarkerPress: jest.fn(),
  onViewportChange: jest.fn(),
};

const getMap = () => screen.UNSAFE_getByType('MapView');
const getMarker = () => screen.UNSAFE_getByType('Marker');

beforeEach(() => {
  jest.clearAllMocks();
  render(<NativeMapView {...props} />, { createNodeMock: () => nativeMethods });
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: SIZE } });
});

describe('the camera', () => {
  test('survives a round trip through a region', () => {
    fc.assert(
      fc.property(
        fc.double({ min: 2, max: 18, noNaN: true }),
        fc.integer({ min: 320, max: 1366 }),
        (zoom, width) => {
          const size = { width, height: 800 };
          expect(
            toCamera(toRegion({ ...CAMERA, zoom }, size), size).zoom
          ).toBeCloseTo(zoom);
        }
      ),
      { seed: 1 }
    );
  });
});

describe('a loading map', () => {
  test('ignores region changes', () => {
    fireEvent(getMap(), 'regionChangeComplete', PANNED_REGION);
    expect(props.onViewportChange).not.toHaveBeenCalled();
  });

  test('defers a camera move until it is ready', () => {
    act(() =>
      props.ref.current.moveCamera({ center: { lat: 42, lng: 26 }, zoom: 4 })
    );
    expect(nativeMethods.animateToRegion).not.toHaveBeenCalled();

    fireEvent(getMap(), 'mapReady');
    expect(nativeMethods.animateToRegion.mock.lastCall[0]).toMatchObject({
      latitude: 42,
      longitudeDelta: 22.5,
    });
  });
});

describe('a ready map', () => {
  beforeEach(() => {
    fireEvent(getMap(), 'mapReady');
  });

  test('reports the initial viewport', () => {
    expect(props.onViewportChange.mock.lastCall[0]).toMatchObject(CAMERA);
  });

  test('reports the viewport after a gesture', () => {
    fireEvent(getMap(), 'regionChangeComplete', PANNED_REGION);
    expect(props.onViewportChange.mock.lastCall[0]).toMatchObject({
      center: { lat: 42, lng: 26 },
      zoom: 4,
    });
  });

  test('keeps its camera when the colour scheme changes', () => {
    fireEvent(getMap(), 'regionChangeComplete', PANNED_REGION);
    screen.rerender(<NativeMapView {...props} colorScheme="dark" />);
    expect(getMap().props.initialRegion).toMatchObject({
      latitude: 42,
      longitudeDelta: 22.5,
    });
  });

  test('triggers no location prompt without a position', () => {
    expect(getMap().props.showsUserLocation).toBe(false);
  });

  test('reports a pressed marker by id', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Röszke, 48 min' }));
    expect(props.onMarkerPress).toHaveBeenCalledWith('hu-rs-roszke');
  });

  test("converts the anchor to Apple's centre offset", () => {
    expect(getMarker().props.centerOffset).toEqual({ x: 0, y: -30 });
  });

  test('stops redrawing a marker after its layout', () => {
    act(() => jest.runAllTimers());
    expect(getMarker().props.tracksViewChanges).toBe(false);
  });

  test('redraws a marker whose contentKey changes', () => {
    act(() => jest.runAllTimers());
    screen.rerender(
      <NativeMapView
        {...props}
        markers={[{ ...MARKER, contentKey: '50 min' }]}
      />
    );
    expect(getMarker().props.tracksViewChanges).toBe(true);
  });
});
