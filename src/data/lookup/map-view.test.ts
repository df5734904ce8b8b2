import { createMapView } from './map-view';

test('labels the cities in view, except the one under the marker', () => {
  const { cities } = createMapView({ lat: 53.55, lon: 9.99, precision: 'city' });

  expect(cities.map(city => city.names.en)).toEqual(['Berlin', 'Amsterdam', 'Hanover']);
});
