import {buildCase, buildJob} from '../../../../test/support/buildRecords';
import {selectAssignedCases} from '../cases';

const cases = {'case-1': buildCase()};
const startJob = buildJob({id: 'start', action: 'startSession'});

const buildState = jobs => ({records: {cases, jobs}});

test('a tab shows an unsent status change', () => {
  const [loanCase] = selectAssignedCases(buildState({start: startJob}));

  expect(loanCase.status).toBe('in_progress');
});

test('a new upload job does not rebuild a tab', () => {
  const upload = buildJob({id: 'upload', sequence: 2});
  const casesBefore = selectAssignedCases(buildState({start: startJob}));

  const casesAfter = selectAssignedCases(buildState({start: startJob, upload}));

  expect(casesAfter).toBe(casesBefore);
});
