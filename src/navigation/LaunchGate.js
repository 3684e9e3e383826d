import {useEffect} from 'react';
import {useSelector} from 'react-redux';

import Screen from '@components/layout/Screen';
import {useConfigRefresh} from '@hooks/data/useServerState';
import {useServices} from '@providers/ServicesProvider';
import {selectIsUpdateRequired, selectLaunchPhase} from '@redux/selectors/app';
import LoadFailedScreen from '@screens/system/LoadFailedScreen';
import UpdateRequiredScreen from '@screens/system/UpdateRequiredScreen';

/** Renders `children` once the stored data has loaded and this version may be used. */
const LaunchGate = ({children}) => {
  const {device} = useServices();
  const launchPhase = useSelector(selectLaunchPhase);
  const isUpdateRequired = useSelector(selectIsUpdateRequired);
  const isLoading = launchPhase === 'loading';
  useConfigRefresh();

  useEffect(() => {
    if (!isLoading) {
      device.hideSplashScreen();
    }
  }, [device, isLoading]);

  if (isLoading) {
    return <Screen />;
  }
  if (launchPhase === 'loadFailed') {
    return <LoadFailedScreen />;
  }
  if (launchPhase === 'newerFormat') {
    return <UpdateRequiredScreen reason="newerFormat" />;
  }
  return isUpdateRequired ? (
    <UpdateRequiredScreen reason="belowMinimum" />
  ) : (
    children
  );
};

export default LaunchGate;
