import {StyleSheet, View} from 'react-native';
import MapView, {Circle, Marker} from 'react-native-maps';

const METERS_PER_DEGREE = 111_195;
const REGION_PADDING_FACTOR = 1.3;

const toCoordinate = ({lat, lng}) => ({latitude: lat, longitude: lng});

/** The region around `center` that contains the radius and `position`. */
const calculateRegion = (center, radiusM, position) => {
  const latitudeRadius = radiusM / METERS_PER_DEGREE;
  const longitudeRadius =
    latitudeRadius / Math.cos((center.lat * Math.PI) / 180);
  const {lat, lng} = position ?? center;
  const calculateSpan = (radius, offset) =>
    2 * REGION_PADDING_FACTOR * Math.max(radius, Math.abs(offset));
  return {
    ...toCoordinate(center),
    // MapKit throws for a span that exceeds the globe.
    latitudeDelta: Math.min(
      calculateSpan(latitudeRadius, lat - center.lat),
      90,
    ),
    longitudeDelta: Math.min(
      calculateSpan(longitudeRadius, lng - center.lng),
      180,
    ),
  };
};

const LocationMap = ({style, center, radiusM, position, isDark, colors}) => {
  const scheme = isDark ? 'dark' : 'light';
  return (
    <View style={style} pointerEvents="none">
      <MapView
        // Android reads `userInterfaceStyle` only when it creates the map.
        key={scheme}
        userInterfaceStyle={scheme}
        style={StyleSheet.absoluteFill}
        region={calculateRegion(center, radiusM, position)}
        toolbarEnabled={false}>
        <Circle
          center={toCoordinate(center)}
          radius={radiusM}
          strokeColor={colors.primary}
          fillColor={colors.radiusFill}
        />
        <Marker coordinate={toCoordinate(center)} pinColor={colors.primary} />
        {position && (
          <Marker
            coordinate={toCoordinate(position)}
            pinColor={colors.position}
          />
        )}
      </MapView>
    </View>
  );
};

export default LocationMap;
