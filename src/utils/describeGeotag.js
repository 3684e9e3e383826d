import i18n from '@translations/i18n';

import {formatCoordinates} from './formatCoordinates';

/** Returns the coordinates and accuracy of `{lat, lng, accuracyM}`, whose values can be null. */
export const describeGeotag = (geotag, formatDistance) =>
  geotag.lat === null
    ? i18n.t('media.geotag.none')
    : i18n.t('media.geotag.coordinates', {
        coordinates: formatCoordinates(geotag),
        accuracy: formatDistance(geotag.accuracyM),
      });
