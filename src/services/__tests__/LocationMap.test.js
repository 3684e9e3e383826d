import {render, screen} from '@testing-library/react-native';
import LocationMap from '../views/LocationMap';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
}));

const CENTER = {lat: 60, lng: 10};

const renderMap = position => {
  render(
    <LocationMap
      center={CENTER}
      radiusM={200}
      position={position}
      colors={{}}
    />,
  );
  return screen.UNSAFE_getByType('MapView');
};

test.each([
  ['the radius', null, 0.0047, 0.0094],
  ['a position outside the radius', {lat: 60.01, lng: 9.98}, 0.026, 0.052],
  ['no more than half the globe', {lat: -60, lng: -170}, 90, 180],
])('the region spans %s', (_, position, latitudeDelta, longitudeDelta) => {
  expect(renderMap(position).props.region).toEqual({
    latitude: 60,
    longitude: 10,
    latitudeDelta: expect.closeTo(latitudeDelta, 4),
    longitudeDelta: expect.closeTo(longitudeDelta, 4),
  });
});

test('marks the center and the position', () => {
  const markers = renderMap({lat: 60.01, lng: 9.98}).findAllByType('Marker');

  expect(markers.map(marker => marker.props.coordinate)).toEqual([
    {latitude: 60, longitude: 10},
    {latitude: 60.01, longitude: 9.98},
  ]);
});
