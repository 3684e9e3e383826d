import {useEffect, useReducer} from 'react';

import {useServices} from '@providers/ServicesProvider';

/** Returns the wall-clock time, and renders again every `intervalMs`. */
export const useCurrentTimeMs = intervalMs => {
  const {clock} = useServices();
  const [tickCount, incrementTickCount] = useReducer(count => count + 1, 0);

  useEffect(
    () => clock.setTimer(incrementTickCount, intervalMs),
    [clock, intervalMs, tickCount],
  );

  return clock.getTimeMs();
};
