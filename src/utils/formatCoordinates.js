/** Five decimals resolve about one metre. Map apps accept this notation in every locale. */
export const formatCoordinates = ({lat, lng}) =>
  `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
