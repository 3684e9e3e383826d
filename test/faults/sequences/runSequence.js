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
import {catchExpectedErrors, createWorld, relaunchIfStopped} from './world';

export const STEPS = {...OFFICER_STEPS, ...ENVIRONMENT_STEPS};

const fetchReports = ({caseIds}) => Promise.all(caseIds.map(fetchReport));

const checkInvariants = async world => {
  const {phone, officers, ledger, reassignedCaseIds} = world;
  // One officer's unsent upload can block the other's forward.
  if (reassignedCaseIds.size > 0) {
    for (const officer of officers) {
      await drainQueue(world, officer);
    }
  }
  for (const officer of reassignedCaseIds.size > 0 ? officers : [officers[0]]) {
    await drainQueue(world, officer);
    expect(ledger.prematureRemovals).toEqual([]);
    expect(listJobs(phone)).toEqual([]);
    for (const report of await fetchReports(world)) {
      expectPhoneToAgree(phone, officer, report);
    }
  }
  for (const report of await fetchReports(world)) {
    expectSavedFilesStoredOnce(world, report);
    expectDeletedFilesGone(world, report);
    expectSessionsEnded(world, report);
    expectEachChangeAppliedOnce(world, report);
    expectLastEditStored(world, report);
  }
  expect(world.unexpectedErrors).toEqual([]);
};

/** Runs `[name, caseIndex, choice]` steps in a new world, stops the faults and checks the invariants. */
export const runSequence = async steps => {
  const world = await createWorld();
  try {
    for (const [name, caseIndex, choice] of steps) {
      const [, runStep] = STEPS[name];
      const input = {caseId: world.caseIds[caseIndex], choice};
      await catchExpectedErrors(world, runStep(world, input));
      await relaunchIfStopped(world);
    }
    await stopFaults(world);
    await checkInvariants(world);
  } finally {
    await closePhones();
  }
};
