import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {readM4aDurationMs} from './samples/createM4a.js';

const PROGRESS_INTERVAL_MS = 250;

/** Views that behave like the native ones and render nothing. */
export const createFakeViews = ({state, clock, uris, capturePhoto}) => {
  const Camera = ({ref, isActive, onReady, onError}) => {
    useImperativeHandle(ref, () => ({capturePhoto}), []);

    const reportStatus = useEffectEvent(() =>
      state.get().isCameraAvailable
        ? onReady?.()
        : onError?.(new Error('isCameraAvailable is false')),
    );
    useEffect(() => {
      if (isActive) {
        reportStatus();
      }
    }, [isActive]);

    return null;
  };

  const loadDurationMs = async uri => {
    const durationMs = await readM4aDurationMs(uris.read(uri));
    if (durationMs === null) {
      throw new Error(`The file at uri "${uri}" is not a playable M4A file`);
    }
    return durationMs;
  };

  const AudioPlayer = ({
    ref,
    uri,
    isPlaying,
    startPositionMs,
    onProgress,
    onEnd,
    onError,
  }) => {
    const positionMs = useRef(0);
    const [durationMs, setDurationMs] = useState(null);
    useImperativeHandle(ref, () => ({
      seekTo: nextPositionMs => {
        positionMs.current = nextPositionMs;
      },
    }));

    const load = useEffectEvent(() => {
      positionMs.current = startPositionMs ?? 0;
      loadDurationMs(uri).then(setDurationMs, onError);
    });
    useEffect(() => load(), [uri]);

    const reportProgress = useEffectEvent(() =>
      onProgress?.(positionMs.current),
    );
    const reportEnd = useEffectEvent(() => onEnd?.());
    useEffect(() => {
      if (!isPlaying || durationMs === null) {
        return undefined;
      }
      let cancelTimer;
      const playInterval = () => {
        positionMs.current += PROGRESS_INTERVAL_MS;
        if (positionMs.current >= durationMs) {
          reportEnd();
          return;
        }
        cancelTimer = clock.setTimer(playInterval, PROGRESS_INTERVAL_MS);
        reportProgress();
      };
      cancelTimer = clock.setTimer(playInterval, PROGRESS_INTERVAL_MS);
      return () => cancelTimer();
    }, [isPlaying, durationMs, uri]);

    return null;
  };

  return {Camera, Map: null, AudioPlayer};
};
