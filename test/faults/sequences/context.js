import {selectLaunchPhase} from '@redux/selectors/app';
import {syncCases} from '@redux/thunks/sync';
import {AppError} from '@utils/AppError';
import {createCase, createOfficer} from '../support/backOffice';
import {createLatch} from '../support/linkFaults';
import {launchSignedIn} from '../support/officer';
import {AppKilledError} from '../support/phone';
import {createLedger} from './ledger';

const CHUNK_DURATION_MS = 6000;

/** Two officers who share one phone, and two cases that start with the first of them. */
export const createContext = async () => {
  const officers = [await createOfficer(), await createOfficer()];
  const cases = [await createCase(officers[0]), await createCase(officers[0])];
  const phone = await launchSignedIn(officers[0], {
    chunkDurationMs: CHUNK_DURATION_MS,
  });
  return {
    phone,
    officers,
    caseIds: cases.map(({id}) => id),
    ledger: createLedger(phone),
    latch: createLatch(),
    cancelKill: () => {},
    /** By case id: the last tenure that the app reported as saved, or null when unknown. */
    editedTenures: new Map(),
    reassignedCaseIds: new Set(),
    hasLateRequest: false,
    unexpectedErrors: [],
  };
};

/** A refusal or a kill is an outcome. Any other error is a defect. */
const isExpectedError = (phone, error) => {
  if (error.code === 'save_failed') {
    return phone.controls.getState().failingOperations.length > 0;
  }
  return error instanceof AppError || error instanceof AppKilledError;
};

export const catchExpectedErrors = (context, promise) =>
  promise.catch(error => {
    if (!isExpectedError(context.phone, error)) {
      context.unexpectedErrors.push(error);
    }
  });

/** Does not wait for the response, which a latch can hold. */
export const startSync = async context => {
  // A held sync can meet a storage failure that has ended when its error arrives.
  context.phone.store.dispatch(syncCases()).catch(error => {
    if (!(error instanceof AppError)) {
      context.unexpectedErrors.push(error);
    }
  });
  await context.phone.waitUntilIdle();
};

export const releaseLatch = async context => {
  context.latch.release();
  context.latch = createLatch();
  await context.phone.waitUntilIdle();
};

/** Opens the app again after a kill or a failed launch, as its officer would. */
export const relaunchIfStopped = async ({phone}) => {
  while (!phone.isRunning() || phone.select(selectLaunchPhase) !== 'ready') {
    await phone.restart({failingOperations: []});
  }
};
