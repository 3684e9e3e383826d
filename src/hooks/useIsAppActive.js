import {useEffect, useState} from 'react';

import {useServices} from '@providers/ServicesProvider';

export const useIsAppActive = () => {
  const {appState} = useServices();
  const [isActive, setIsActive] = useState(true);
  useEffect(() => appState.subscribe(setIsActive), [appState]);
  return isActive;
};
