import {useLocationWatch} from '@hooks/data/useLocationWatch';
import {usePermissions} from '@hooks/usePermissions';

const GEOTAG_PERMISSIONS = ['location'];

/** Returns the `usePermissions` result for location, and holds the watch while it is granted. */
export const useGeotagPermission = () => {
  const permissions = usePermissions(GEOTAG_PERMISSIONS);
  useLocationWatch(permissions.isGranted);
  return permissions;
};
