import Geolocation from '@react-native-community/geolocation';

// Android's defaults are cached fixes of any age, and one update per 100 m.
const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  maximumAge: 0,
  distanceFilter: 0,
  interval: 1000,
};

// The providers report "unavailable" while they are still searching. The
// caller's deadline and permission check cover the permanent failures.
const ignoreError = () => {};

const watchLocation = onFix => {
  const watchId = Geolocation.watchPosition(
    ({coords, timestamp, mocked}) => {
      // iOS marks invalid coordinates with a negative accuracy.
      if (coords.accuracy >= 0) {
        onFix({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy,
          timestampMs: Math.round(timestamp),
          isMocked: mocked,
        });
      }
    },
    ignoreError,
    WATCH_OPTIONS,
  );
  return () => Geolocation.clearWatch(watchId);
};

export const createLocation = () => {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // Faster indoors than GPS alone, which phones without Play services keep.
    locationProvider: 'playServices',
  });
  return {watch: watchLocation};
};
