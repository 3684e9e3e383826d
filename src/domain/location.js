const EARTH_RADIUS_M = 6_371_008.8;

/** A fix with a larger `accuracyM` is retried on the phone and flagged for reviewers. */
export const MAX_GOOD_ACCURACY_M = 100;

export const DEFAULT_RADII = {matchRadiusM: 200, warnRadiusM: 500};

const toRadians = degrees => (degrees * Math.PI) / 180;

/** Returns the haversine distance between two `{lat, lng}` points. */
export const calculateDistanceM = (from, to) => {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  // Rounding can push antipodal points above 1, outside the domain of asin.
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(haversine, 1)));
};

/** Returns the position of `point` relative to `origin`, for to-scale diagrams. */
export const calculateOffsetM = (origin, point) => {
  const fromLat = toRadians(origin.lat);
  const toLat = toRadians(point.lat);
  const lngDelta = toRadians(point.lng - origin.lng);
  const bearing = Math.atan2(
    Math.sin(lngDelta) * Math.cos(toLat),
    Math.cos(fromLat) * Math.sin(toLat) -
      Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lngDelta),
  );
  const distanceM = calculateDistanceM(origin, point);
  return {
    eastM: distanceM * Math.sin(bearing),
    northM: distanceM * Math.cos(bearing),
  };
};

/** Returns 'pass', 'warn' or 'fail'. Each radius is inclusive. */
export const classifyDistance = (distanceM, {matchRadiusM, warnRadiusM}) => {
  if (distanceM <= matchRadiusM) {
    return 'pass';
  }
  return distanceM <= warnRadiusM ? 'warn' : 'fail';
};

export const getExpectedPoint = loanCase => ({
  lat: loanCase.expectedLat,
  lng: loanCase.expectedLng,
});

/** Compares a `{lat, lng}` point with the case's expected location. */
export const checkLocation = (point, loanCase, radii) => {
  const distanceM = calculateDistanceM(point, getExpectedPoint(loanCase));
  return {distanceM, locationCheck: classifyDistance(distanceM, radii)};
};
