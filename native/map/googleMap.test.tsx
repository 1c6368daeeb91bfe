import {act, render, screen, waitFor} from '@testing-library/react-native';
import type {ReactNode} from 'react';
import {PixelRatio, Platform} from 'react-native';

import {SHIP_MARKER_IMAGES} from '../../assets/markers';
import type {MapViewProps} from '../../services/map';
import {googleMap} from '.';

const mockMapMethods = {
  animateCamera: jest.fn(),
  setCamera: jest.fn(),
  getCamera: jest.fn(),
};

jest.mock('react-native-maps', () => {
  const {createElement, useImperativeHandle} = require('react');
  const MockMapView = ({ref, ...props}: {ref: unknown}) => {
    useImperativeHandle(ref, () => mockMapMethods);
    return createElement('MapView', props);
  };
  return {
    __esModule: true,
    default: MockMapView,
    Marker: 'Marker',
    Polyline: 'Polyline',
    PROVIDER_GOOGLE: 'google',
  };
});

const {MapView, ShipMarker, Polyline} = googleMap;
const camera = {center: {lat: 0, lon: 10}, zoom: 10};
const colors = {water: '#00f', land: '#0f0', border: '#ccc', label: '#333'};

const createMap = (props: Partial<MapViewProps> = {}, children?: ReactNode) => (
  <MapView
    camera={camera}
    colors={colors}
    isAnimated
    isInteractive
    accessibilityLabel="Map"
    {...props}>
    {children}
  </MapView>
);

const getNativeProps = (type: string) =>
  screen.UNSAFE_getByType(type as never).props;

const shipMarker = (
  <ShipMarker
    lat={1}
    lon={2}
    shape="arrow"
    colorName="red"
    rotationDeg={246}
    isSelected={false}
    zIndex={1}
    accessibilityLabel="Ship"
  />
);

afterEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

test('the map is a north-up Google map', () => {
  render(createMap());
  expect(getNativeProps('MapView')).toMatchObject({
    provider: 'google',
    rotateEnabled: false,
    pitchEnabled: false,
  });
});

test('water is styled with the theme colour', () => {
  render(createMap());
  expect(getNativeProps('MapView').customMapStyle).toContainEqual({
    featureType: 'water',
    elementType: 'geometry',
    stylers: [{color: colors.water}],
  });
});

test('a camera set before the map is ready is applied afterwards', () => {
  render(createMap());
  screen.rerender(createMap({camera: {...camera, zoom: 4}}));
  act(() => getNativeProps('MapView').onMapReady());
  expect(mockMapMethods.animateCamera.mock.calls).toEqual([
    [expect.objectContaining({zoom: 4}), expect.anything()],
  ]);
});

test('the camera is reported when a movement ends', async () => {
  const onCameraIdle = jest.fn();
  mockMapMethods.getCamera.mockResolvedValue({
    center: {latitude: 3, longitude: 4},
    zoom: 5,
  });
  render(createMap({onCameraIdle}));
  await act(() => getNativeProps('MapView').onRegionChangeComplete());
  expect(onCameraIdle).toHaveBeenCalledWith({
    center: {lat: 3, lon: 4},
    zoom: 5,
  });
});

test('a marker tap is not reported as a map tap', () => {
  const onPress = jest.fn();
  render(createMap({onPress}));
  getNativeProps('MapView').onPress({
    nativeEvent: {
      action: 'marker-press',
      coordinate: {latitude: 1, longitude: 2},
    },
  });
  expect(onPress).not.toHaveBeenCalled();
});

test('a ship marker rotates about its centre', () => {
  render(createMap({}, shipMarker));
  expect(getNativeProps('Marker')).toMatchObject({
    rotation: 246,
    flat: true,
    anchor: {x: 0.5, y: 0.5},
  });
});

test.each([
  ['ios', 'icon'],
  ['android', 'image'],
] as const)('on %s the marker PNG is passed as %s', (os, propName) => {
  jest.replaceProperty(Platform, 'OS', os);
  render(createMap({}, shipMarker));
  expect(getNativeProps('Marker')[propName]).toBe(
    SHIP_MARKER_IMAGES.arrow_red_default,
  );
});

test.each([
  ['ios', 152.87],
  ['android', PixelRatio.get()],
] as const)(
  'on %s one point of a dash pattern is %d units',
  (os, unitsPerPoint) => {
    jest.replaceProperty(Platform, 'OS', os);
    render(
      createMap({}, <Polyline points={[]} color="#000" width={2} isDotted />),
    );
    expect(getNativeProps('Polyline').lineDashPattern[0]).toBeCloseTo(
      3 * unitsPerPoint,
      1,
    );
  },
);

test('the logo moves above a sheet, and the centre stays', async () => {
  render(createMap());

  screen.update(createMap({coveredHeight: 200}));

  await waitFor(() =>
    expect(getNativeProps('MapView').mapPadding).toMatchObject({
      top: 200,
      bottom: 200,
    }),
  );
});
