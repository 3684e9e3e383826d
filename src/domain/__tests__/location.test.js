import {
  DEFAULT_RADII,
  calculateDistanceM,
  calculateOffsetM,
  classifyDistance,
} from '../location';

describe('calculateDistanceM', () => {
  test.each([
    // georust/geo@7ef0932b, geo/src/algorithm/haversine_distance.rs, distance3_test
    [38.897448, -77.036585, 38.889825, -77.00908, 2526.823504306046],
    // Turfjs/turf@8ca25b34, packages/turf-distance/test/out/points.json, published in km
    [39.984, -75.343, 39.123, -75.534, 97129.22118967836],
  ])(
    'matches the published distance from %d, %d to %d, %d',
    (fromLat, fromLng, toLat, toLng, expectedM) => {
      expect(
        calculateDistanceM(
          {lat: fromLat, lng: fromLng},
          {lat: toLat, lng: toLng},
        ),
      ).toBeCloseTo(expectedM, 6);
    },
  );

  test('crosses the antimeridian by the short arc', () => {
    expect(
      calculateDistanceM({lat: 0, lng: 179.999}, {lat: 0, lng: -179.999}),
    ).toBeCloseTo(222.39, 2);
  });

  test('returns half the circumference for antipodal points', () => {
    expect(
      calculateDistanceM({lat: 12, lng: 77}, {lat: -12, lng: -103}),
    ).toBeCloseTo(20015114, -1);
  });
});

test('calculateOffsetM is negative to the south and west', () => {
  const offset = calculateOffsetM({lat: 0, lng: 0}, {lat: -0.001, lng: -0.002});

  expect(offset).toEqual({
    eastM: expect.closeTo(-222.39, 2),
    northM: expect.closeTo(-111.2, 2),
  });
});

test.each([
  [0, 'pass'],
  [199.99, 'pass'],
  [200, 'pass'],
  [200.01, 'warn'],
  [499.99, 'warn'],
  [500, 'warn'],
  [500.01, 'fail'],
])('classifyDistance classifies %d m as %s', (distanceM, expected) => {
  expect(classifyDistance(distanceM, DEFAULT_RADII)).toBe(expected);
});
