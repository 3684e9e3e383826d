import {v4 as createUuid} from 'uuid';
import {putRecord} from '@records/changes';
import {assertCaseUnlocked} from '@records/guards';
import {getRecordingDirectory} from '@records/paths';
import {runWithErrorCode} from '@utils/AppError';
import {getTimestamp} from '@utils/clock';
import {createAudioCapture} from './audioCapture';
import {listEndChanges, listStartChanges} from './sessionChanges';
import {showVisitNotification} from './visitNotification';

/**
 * One visit, from the start of its recorder to its stored end.
 * `listener` is `{onChange, onLevel, onStorageFull}`.
 */
export const createRunningVisit = context => {
  const {services, recordStore, locationTracker, officerId, listener} = context;
  const {clock, notifications} = services;
  let audioGaps = [];
  let startedMonotonicMs = clock.getMonotonicMs();
  let stoppedVisit = null;

  const showNotification = status => {
    const elapsedMs = clock.getMonotonicMs() - startedMonotonicMs;
    const startedAtMs = Math.round(clock.getTimeMs() - elapsedMs);
    return showVisitNotification(notifications, status, startedAtMs);
  };

  const saveGaps = gaps => {
    audioGaps = gaps;
    // This copy is for crash recovery; the session's end stores `audioGaps` again.
    recordStore
      .update(({meta}) => [putRecord('meta', {...meta.visit, audioGaps})])
      .catch(() => listener.onChange({hasWriteFailed: true}));
  };

  const capture = createAudioCapture({
    services,
    recordStore,
    listener: {
      onLevel: listener.onLevel,
      onGapsChange: saveGaps,
      onStatusChange: status => {
        listener.onChange({status});
        // The service keeps running with its previous text, and the screen has the status.
        showNotification(status).catch(() => {});
      },
      onStorageChange: storage => {
        listener.onChange(storage);
        if (storage.storageLevel === 'full') {
          listener.onStorageFull();
        }
      },
    },
  });

  const start = async ({caseId, fix, radii, consentConfirmedAt}) => {
    const sessionId = createUuid();
    const directoryPath = getRecordingDirectory(officerId, sessionId);
    try {
      await runWithErrorCode('recording_failed', async () => {
        await showNotification('recording');
        startedMonotonicMs = await capture.start(directoryPath);
      });
      const startedAt = getTimestamp(clock);
      listener.onChange({status: 'recording', startedMonotonicMs});
      await recordStore.update(records => {
        assertCaseUnlocked(records, caseId);
        return listStartChanges(records, {
          officerId,
          caseId,
          sessionId,
          directoryPath,
          fix,
          radii,
          startedAt,
          consentConfirmedAt,
        });
      });
    } catch (error) {
      await capture.stop();
      await notifications.hideVisit();
      throw error;
    }
    capture.startMonitoring();
  };

  const stopRecording = async () => {
    const endedAt = getTimestamp(clock);
    const fix = locationTracker.getFreshFix();
    const durationMs = await capture.stop();
    listener.onChange({status: 'stopped', durationMs});
    return {endedAt, fix, durationMs, audioGaps};
  };

  /** When saving fails, the audio stays stopped and `end` can be called again. */
  const end = async ({notes, interruptionReason}) => {
    stoppedVisit ??= await stopRecording();
    try {
      await runWithErrorCode('save_failed', capture.saveChunks);
      await recordStore.update(records =>
        listEndChanges(records, {...stoppedVisit, notes}, interruptionReason),
      );
    } finally {
      // The service outlives the recorder, so that Android lets the save finish.
      await notifications.hideVisit().catch(() => {});
    }
  };

  return {start, end, stopRecorder: capture.stop};
};
