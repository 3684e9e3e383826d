// What happens once the faults stop: each officer signs in, and retries their failed jobs.
import {selectIsSignedIn, selectOfficer} from '@redux/selectors/app';
import {signOut} from '@redux/thunks/auth';
import {syncCases} from '@redux/thunks/sync';
import {discardJob, retryJobs} from '@redux/thunks/uploads';
import {endVisit} from '@redux/thunks/visit';
import {fetchStatus, returnCase} from '../support/backOffice';
import {MINUTE_MS, listJobs, signIn} from '../support/officer';
import {releaseLatch, relaunchIfStopped, startSync} from './context';

const STATUS_ACTIONS = ['completeCase', 'forwardCase'];

export const stopFaults = async context => {
  const {phone} = context;
  context.cancelKill();
  phone.link.clearFaults();
  await phone.update({isConnected: true, failingOperations: []});
  await releaseLatch(context);
  await relaunchIfStopped(context);
  if (phone.select(selectIsSignedIn)) {
    await phone.dispatch(endVisit());
    // The app learns of an expired sign-in from its next request.
    await startSync(context);
  }
};

const switchOfficer = async (phone, officer) => {
  if (phone.select(selectIsSignedIn)) {
    if (phone.select(selectOfficer).id === officer.id) {
      return;
    }
    await phone.dispatch(signOut());
  }
  await signIn(phone, officer);
};

/** A former assignee's evidence is accepted only while the case is open. */
const reopenReassignedCases = async ({reassignedCaseIds}) => {
  for (const caseId of reassignedCaseIds) {
    if ((await fetchStatus(caseId)) === 'forwarded') {
      await returnCase(caseId, 'Evidence is outstanding');
    }
  }
};

/** Another officer or a late request can make a completion or a forward invalid. */
const discardOvertakenJobs = async context => {
  const overtakenJobs = listJobs(context.phone).filter(
    job =>
      job.isRefused &&
      STATUS_ACTIONS.includes(job.action) &&
      (context.reassignedCaseIds.has(job.caseId) || context.hasLateRequest),
  );
  for (const job of overtakenJobs) {
    await context.phone.dispatch(discardJob(job.id));
  }
};

/** Pending jobs get only time, so that a job which the queue has forgotten shows as stuck. */
export const drainQueue = async (context, officer) => {
  const {phone} = context;
  await reopenReassignedCases(context);
  await switchOfficer(phone, officer);
  await phone.dispatch(syncCases());
  await phone.advance(30 * MINUTE_MS);
  const failedJobs = listJobs(phone).filter(job => job.state === 'failed');
  if (failedJobs.length > 0) {
    await phone.dispatch(retryJobs(failedJobs.map(({id}) => id)));
  }
  await discardOvertakenJobs(context);
  await phone.dispatch(syncCases());
};
