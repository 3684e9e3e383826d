import {assertCaseUnlocked} from '@records/guards';
import {AppError} from '@utils/AppError';
import {getTimestamp} from '@utils/clock';
import {createSingleFlight} from '@utils/concurrency';
import {saveRemainingChunks} from './chunks';
import {createRunningVisit} from './runningVisit';
import {estimateEnd, listEndChanges} from './sessionChanges';
import {readStorageLevel} from './storageLevel';

export const VISIT_PERMISSIONS = ['location', 'microphone', 'notifications'];

const assertDeviceReady = async ({permissions, files}) => {
  for (const name of VISIT_PERMISSIONS) {
    const status = await permissions.check(name);
    if (status !== 'granted') {
      throw new AppError(
        'permission_required',
        `Permission ${name} is ${status}`,
        {details: {name, status}},
      );
    }
  }
  const storageLevel = await readStorageLevel(files);
  if (storageLevel === 'tooLow' || storageLevel === 'full') {
    throw new AppError('storage_full', `Storage level is ${storageLevel}`);
  }
};

/**
 * Starts and ends an officer's visits, one at a time, independently of any screen.
 * `listener` is `{onChange, onLevel, onEnd}`.
 */
export const createVisitController = ({listener, ...context}) => {
  const {services, recordStore, locationTracker} = context;
  let current = null;

  const releaseVisit = () => {
    current?.releaseLocation();
    current = null;
    listener.onEnd();
  };

  const end = createSingleFlight(async ({notes, interruptionReason = null}) => {
    if (current && recordStore.getRecords().meta.visit) {
      await current.visit.end({notes, interruptionReason});
      releaseVisit();
    }
  });

  // If this fails, the visit screen shows the stopped recording and offers End visit.
  const endForFullStorage = () =>
    end({interruptionReason: 'storageFull'}).catch(() => {});

  const start = createSingleFlight(async (caseId, radii) => {
    const records = recordStore.getRecords();
    if (records.meta.visit) {
      throw new AppError('visit_running', 'Another visit has not ended');
    }
    assertCaseUnlocked(records, caseId);
    const consentConfirmedAt = getTimestamp(services.clock);
    await assertDeviceReady(services);

    const visit = createRunningVisit({
      ...context,
      listener: {...listener, onStorageFull: endForFullStorage},
    });
    current = {visit, releaseLocation: locationTracker.acquire()};
    try {
      const fix = await locationTracker.waitForFix();
      if (!fix) {
        throw new AppError('no_location', 'No location fix within 30 s');
      }
      // The case can be locked, or the account closed, during the wait.
      assertCaseUnlocked(recordStore.getRecords(), caseId);
      await visit.start({caseId, fix, radii, consentConfirmedAt});
    } catch (error) {
      releaseVisit();
      throw error;
    }
  });

  /** Saves the audio of a visit that the app was killed in, and ends it as interrupted. */
  const recover = async () => {
    if (recordStore.getRecords().meta.visit) {
      await saveRemainingChunks(context);
      await recordStore.update(records =>
        listEndChanges(records, estimateEnd(records), 'appClosed'),
      );
      await services.notifications.hideVisit();
    }
  };

  /** Releases the microphone without ending the session, which `recover` then does. */
  const stop = async () => {
    if (current) {
      const {visit} = current;
      releaseVisit();
      await visit.stopRecorder();
      await services.notifications.hideVisit();
    }
  };

  return {start, end, recover, stop};
};
