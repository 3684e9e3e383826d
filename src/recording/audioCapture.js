import {createSingleFlight} from '@utils/concurrency';
import {createChunkWatcher} from './chunkWatcher';
import {createGapDetector} from './gapDetector';
import {createGapLog} from './gapLog';
import {calculateRms, toMeterLevel} from './pcm';
import {readStorageLevel} from './storageLevel';

/** With the time of one flush, this bounds the audio that a crash loses. */
const FLUSH_INTERVAL_MS = 1000;
const STATUS_INTERVAL_MS = 500;

/** A gap is logged while it lasts, so that a kill during it leaves it logged. */
const OPEN_GAP_INTERVAL_MS = 5000;

/**
 * Runs the recorder for one visit: its chunks, recovery audio, gaps and free space.
 * `listener` is `{onLevel, onStatusChange, onGapsChange, onStorageChange}`.
 */
export const createAudioCapture = ({services, recordStore, listener}) => {
  const {appState, clock, files, recorder} = services;
  const chunkWatcher = createChunkWatcher({services, recordStore});
  const gapDetector = createGapDetector();
  const gapLog = createGapLog(listener.onGapsChange);
  let startedMonotonicMs;
  let status = 'recording';
  let lastFlushMs = 0;
  let lastOpenGapCheckMs = 0;
  let runningFlush = null;
  let isMonitoring = false;
  let cancelStatusTimer;
  let unsubscribeFromAppState;

  const getElapsedMs = () =>
    Math.round(clock.getMonotonicMs() - startedMonotonicMs);

  const updateStatus = () => {
    const nextStatus = gapDetector.getStatus(getElapsedMs());
    if (nextStatus !== status) {
      status = nextStatus;
      listener.onStatusChange(status);
    }
  };

  const reportOpenGap = elapsedMs => {
    lastOpenGapCheckMs = elapsedMs;
    const openGap = gapDetector.getOpenGap(elapsedMs);
    if (openGap) {
      gapLog.putGap(openGap);
    }
  };

  // iOS delivers no buffers during a call, so only a timer can notice that gap.
  const scheduleStatusUpdate = () => {
    cancelStatusTimer = clock.setTimer(() => {
      updateStatus();
      const elapsedMs = getElapsedMs();
      if (elapsedMs - lastOpenGapCheckMs >= OPEN_GAP_INTERVAL_MS) {
        reportOpenGap(elapsedMs);
      }
      scheduleStatusUpdate();
    }, STATUS_INTERVAL_MS);
  };

  const flush = createSingleFlight(async () => {
    const [flushResult, levelResult] = await Promise.allSettled([
      chunkWatcher.flush(),
      readStorageLevel(files),
    ]);
    listener.onStorageChange({
      storageLevel: levelResult.value ?? 'ok',
      hasWriteFailed: flushResult.status === 'rejected',
    });
  });

  const handleSound = ({samples, sampleRate}, elapsedMs) => {
    const gap = gapDetector.reportSound(elapsedMs);
    if (gap) {
      gapLog.putGap(gap);
      updateStatus();
    }
    gapLog.reportSound(elapsedMs, (samples.length / sampleRate) * 1000);
  };

  const handleBuffer = buffer => {
    chunkWatcher.addBuffer(buffer);
    if (!isMonitoring) {
      return;
    }
    const elapsedMs = getElapsedMs();
    const rms = calculateRms(buffer.samples);
    if (rms > 0) {
      handleSound(buffer, elapsedMs);
    }
    listener.onLevel(toMeterLevel(rms));
    if (elapsedMs - lastFlushMs >= FLUSH_INTERVAL_MS) {
      lastFlushMs = elapsedMs;
      runningFlush = flush();
    }
  };

  // When resuming fails, the status becomes 'silent', which tells the officer.
  const resume = () => recorder.resume().catch(() => {});

  const handleInterruption = type => {
    if (isMonitoring) {
      gapDetector.reportInterruption(type, getElapsedMs());
      if (type === 'ended') {
        resume();
      }
    }
  };

  /** Resolves the monotonic time at which the recorder started. */
  const start = async directoryPath => {
    await recorder.start({
      directoryPath,
      onBuffer: handleBuffer,
      onInterruption: handleInterruption,
    });
    startedMonotonicMs = clock.getMonotonicMs();
    return startedMonotonicMs;
  };

  /** Begins to save audio. The visit's record must exist. */
  const startMonitoring = () => {
    isMonitoring = true;
    gapDetector.reportSound(getElapsedMs());
    scheduleStatusUpdate();
    unsubscribeFromAppState = appState.subscribe(
      isActive => isActive && resume(),
    );
  };

  /** Resolves the elapsed time at which the audio stopped. */
  const stop = async () => {
    const elapsedMs = getElapsedMs();
    if (isMonitoring) {
      isMonitoring = false;
      cancelStatusTimer();
      unsubscribeFromAppState();
      reportOpenGap(elapsedMs);
    }
    // If the chunk cannot be closed, its recovery audio is saved instead.
    await recorder.stop().catch(() => {});
    await runningFlush;
    return elapsedMs;
  };

  return {start, startMonitoring, stop, saveChunks: chunkWatcher.finish};
};
