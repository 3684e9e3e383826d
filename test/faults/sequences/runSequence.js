import {fetchReport} from '../support/backOffice';
import {listJobs} from '../support/officer';
import {closePhones} from '../support/phone';
import {ENVIRONMENT_STEPS} from './environmentSteps';
import {
  expectDeletedFilesGone,
  expectEachChangeAppliedOnce,
  expectLastEditStored,
  expectPhoneToAgree,
  expectSavedFilesStoredOnce,
  expectSessionsEnded,
} from './invariants';
import {OFFICER_STEPS} from './officerSteps';
import {drainQueue, stopFaults} from './recovery';
import {catchExpectedErrors, createContext, relaunchIfStopped} from './context';

export const STEPS = {...OFFICER_STEPS, ...ENVIRONMENT_STEPS};

const fetchReports = ({caseIds}) => Promise.all(caseIds.map(fetchReport));

const checkInvariants = async context => {
  const {phone, officers, ledger, reassignedCaseIds} = context;
  // One officer's unsent upload can block the other's forward.
  if (reassignedCaseIds.size > 0) {
    for (const officer of officers) {
      await drainQueue(context, officer);
    }
  }
  for (const officer of reassignedCaseIds.size > 0 ? officers : [officers[0]]) {
    await drainQueue(context, officer);
    expect(ledger.prematureRemovals).toEqual([]);
    expect(listJobs(phone)).toEqual([]);
    for (const report of await fetchReports(context)) {
      expectPhoneToAgree(phone, officer, report);
    }
  }
  for (const report of await fetchReports(context)) {
    expectSavedFilesStoredOnce(context, report);
    expectDeletedFilesGone(context, report);
    expectSessionsEnded(context, report);
    expectEachChangeAppliedOnce(context, report);
    expectLastEditStored(context, report);
  }
  expect(context.unexpectedErrors).toEqual([]);
};

/** Runs `[name, caseIndex, choice]` steps in a new context, stops the faults and checks the invariants. */
export const runSequence = async steps => {
  const context = await createContext();
  try {
    for (const [name, caseIndex, choice] of steps) {
      const [, runStep] = STEPS[name];
      const input = {caseId: context.caseIds[caseIndex], choice};
      await catchExpectedErrors(context, runStep(context, input));
      await relaunchIfStopped(context);
    }
    await stopFaults(context);
    await checkInvariants(context);
  } finally {
    await closePhones();
  }
};
