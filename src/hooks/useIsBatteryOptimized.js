import {useEffect, useState} from 'react';

import {useServices} from '@providers/ServicesProvider';
import {showErrorToast} from '@utils/toasts';

/** Checks again when the officer returns from the system settings. */
export const useIsBatteryOptimized = () => {
  const {appState, battery} = useServices();
  const [isOptimized, setIsOptimized] = useState(false);

  useEffect(() => {
    const checkBattery = () =>
      battery.isOptimizationEnabled().then(setIsOptimized, showErrorToast);
    checkBattery();
    return appState.subscribe(isActive => isActive && checkBattery());
  }, [appState, battery]);

  return isOptimized;
};
