import { MapView, setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import { Text } from 'react-native';

import { type MapHandle, type MapViewProps, MUSCAT_CAMERA } from '@/services/map';

import { createMapView } from './map-view';

const mockSetCamera = jest.fn();

jest.mock('@rnmapbox/maps', () => ({
  setAccessToken: jest.fn(async () => null),
  setTelemetryEnabled: jest.fn(),
  MapView: 'MapView',
  MarkerView: 'MarkerView',
  Camera: function Camera({ ref }: { ref: never }) {
    jest.requireActual('react').useImperativeHandle(ref, () => ({ setCamera: mockSetCamera }));
    return null;
  },
}));

function renderMap(props: Partial<MapViewProps> = {}, accessToken = 'pk.test') {
  const DeviceMapView = createMapView(accessToken);
  render(<DeviceMapView initialCamera={MUSCAT_CAMERA} {...props} />);
}

function getNativeMap() {
  return screen.UNSAFE_getByType(MapView);
}

describe('with an access token', () => {
  it('passes the token to Mapbox', () => {
    renderMap();

    expect(setAccessToken).toHaveBeenCalledWith('pk.test');
  });

  it('disables telemetry', async () => {
    renderMap();

    await waitFor(() => expect(setTelemetryEnabled).toHaveBeenCalledWith(false));
  });

  it('gives a marker its longitude first', () => {
    renderMap({
      markers: [{ id: 'pin', position: { lat: 23, lng: 57 }, element: <Text>OMR 40</Text> }],
    });

    expect(screen.UNSAFE_getByProps({ allowOverlap: true }).props.coordinate).toEqual([57, 23]);
  });

  it('reports the viewport when the map is idle', () => {
    const onViewportChange = jest.fn();
    renderMap({ onViewportChange });

    fireEvent(getNativeMap(), 'mapIdle', {
      properties: { center: [58, 23], zoom: 9, bounds: { ne: [59, 24], sw: [57, 22] } },
    });

    expect(onViewportChange).toHaveBeenCalledWith({
      center: { lat: 23, lng: 58 },
      zoom: 9,
      bounds: { north: 24, south: 22, east: 59, west: 57 },
    });
  });

  it('reports the pressed position', () => {
    const onPress = jest.fn();
    renderMap({ onPress });

    fireEvent.press(getNativeMap(), { geometry: { type: 'Point', coordinates: [57.5, 22.9] } });

    expect(onPress).toHaveBeenCalledWith({ lat: 22.9, lng: 57.5 });
  });

  it('moves the camera through its handle', () => {
    const ref = createRef<MapHandle>();
    renderMap({ ref });

    ref.current?.moveCamera({ center: { lat: 17, lng: 54 }, zoom: 10 });

    expect(mockSetCamera).toHaveBeenCalledWith(
      expect.objectContaining({ centerCoordinate: [54, 17], zoomLevel: 10 }),
    );
  });

  it('keeps the attribution above the bottom inset', () => {
    renderMap({ bottomInset: 200 });

    expect(getNativeMap().props.attributionPosition.bottom).toBeGreaterThan(200);
  });

  it('reports tiles that fail to load', () => {
    const onError = jest.fn();
    renderMap({ onError });

    fireEvent(getNativeMap(), 'mapLoadingError');

    expect(onError).toHaveBeenCalled();
  });
});

describe('the style timeout', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('reports a style that has not loaded after 15 seconds', () => {
    const onError = jest.fn();
    renderMap({ onError });

    act(() => jest.advanceTimersByTime(15_000));

    expect(onError).toHaveBeenCalled();
  });

  it('is cancelled when the style loads', () => {
    const onError = jest.fn();
    renderMap({ onError });

    fireEvent(getNativeMap(), 'didFinishLoadingStyle');
    act(() => jest.advanceTimersByTime(15_000));

    expect(onError).not.toHaveBeenCalled();
  });
});

describe('without an access token', () => {
  it('reports an error', () => {
    const onError = jest.fn();

    renderMap({ onError }, '');

    expect(onError).toHaveBeenCalled();
  });

  it('does not mount the native view', () => {
    renderMap({}, '');

    expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
  });
});
