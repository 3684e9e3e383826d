import {calculateDistanceM} from '../../src/domain/location.js';

const BEARING_RADIANS = (125 * Math.PI) / 180;

/** Returns the point that is `distanceM` southeast of `origin`. Accurate for a few kilometers. */
export const offsetPoint = (origin, distanceM) => {
  const {lat, lng} = origin;
  const metersPerLat = calculateDistanceM(origin, {lat: lat + 1, lng});
  const metersPerLng = calculateDistanceM(origin, {lat, lng: lng + 1});
  return {
    lat: lat + (distanceM * Math.cos(BEARING_RADIANS)) / metersPerLat,
    lng: lng + (distanceM * Math.sin(BEARING_RADIANS)) / metersPerLng,
  };
};
