import {useEffect, useReducer} from 'react';
import {useSelector} from 'react-redux';

import {useServices} from '@providers/ServicesProvider';
import {selectRecording} from '@redux/selectors/visit';

const TICK_MS = 1000;

/** Returns the running visit's duration by the monotonic clock, and renders on each full second. */
export const useElapsedMs = () => {
  const {clock} = useServices();
  const {startedMonotonicMs, durationMs} = useSelector(selectRecording);
  const [, incrementTickCount] = useReducer(count => count + 1, 0);
  const isRunning = startedMonotonicMs !== null && durationMs === null;
  const elapsedMs = isRunning
    ? clock.getMonotonicMs() - startedMonotonicMs
    : (durationMs ?? 0);

  useEffect(() =>
    isRunning
      ? clock.setTimer(incrementTickCount, TICK_MS - (elapsedMs % TICK_MS))
      : undefined,
  );

  return elapsedMs;
};
