import {useNavigation} from '@react-navigation/native';
import {useDispatch, useSelector} from 'react-redux';

import {SCREENS} from '@constants/screens';
import {checkLocation} from '@domain/location';
import {useLocationWatch} from '@hooks/data/useLocationWatch';
import {usePermissions} from '@hooks/usePermissions';
import {useSheetAction} from '@hooks/useSheetAction';
import {VISIT_PERMISSIONS} from '@recording/visitController';
import {selectConfig} from '@redux/selectors/app';
import {selectLocation} from '@redux/selectors/visit';
import {restartLocationSearch} from '@redux/thunks/location';
import {startVisit} from '@redux/thunks/visit';

import {useBatteryOffer} from './useBatteryOffer';
import {useStorageLevel} from './useStorageLevel';

/** Checks what a visit needs, and holds the location watch. `start` opens the visit screen. */
export const useVisitStart = (loanCase, onStarted) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const permissions = usePermissions(VISIT_PERMISSIONS);
  const storageLevel = useStorageLevel();
  const batteryOffer = useBatteryOffer();
  const radii = useSelector(selectConfig);
  const location = useSelector(selectLocation);
  useLocationWatch(permissions.statuses?.location === 'granted');

  const [start, isStarting, error] = useSheetAction(async () => {
    await dispatch(startVisit(loanCase.id));
    batteryOffer.dismiss();
    onStarted();
    navigation.navigate(SCREENS.visit);
  });

  return {
    permissions,
    batteryOffer,
    location: {
      ...location,
      ...(location.fix && checkLocation(location.fix, loanCase, radii)),
    },
    isStorageLow: storageLevel === 'low',
    isStorageFull: storageLevel === 'tooLow' || storageLevel === 'full',
    retryLocation: () => dispatch(restartLocationSearch()),
    start,
    isStarting,
    error,
  };
};
