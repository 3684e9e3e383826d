import {findNextJob} from '../scheduling';

/** Returns the index of the job that runs next, or -1. */
const findNextIndex = descriptions => {
  const jobs = descriptions.map((description, index) => ({
    id: `job-${index}`,
    sequence: index,
    caseId: 'case-1',
    sessionId: 'session-1',
    action: 'uploadFile',
    state: 'pending',
    ...description,
  }));
  return jobs.indexOf(findNextJob(jobs, job => job.isInBackoff));
};

const FAILED_START = {action: 'startSession', state: 'failed'};

test.each([
  ['the oldest job runs first', [{caseId: 'case-2'}, {}], 0],
  ['a job in backoff holds back its case', [{isInBackoff: true}, {}], -1],
  [
    'a job in backoff does not hold back another case',
    [{isInBackoff: true}, {caseId: 'case-2'}],
    1,
  ],
  [
    'a failed upload does not hold back the next upload',
    [{state: 'failed'}, {}],
    1,
  ],
  [
    'a failed start holds back the media of its session',
    [FAILED_START, {}],
    -1,
  ],
  [
    'a failed start holds back the end of its session',
    [FAILED_START, {action: 'endSession'}],
    -1,
  ],
  [
    'a failed start holds back media without a session',
    [FAILED_START, {sessionId: null}],
    -1,
  ],
  [
    'a failed start does not hold back another session',
    [FAILED_START, {sessionId: 'session-2'}],
    1,
  ],
  [
    'a failed upload holds back the completion',
    [{state: 'failed'}, {action: 'completeCase'}],
    -1,
  ],
  [
    'evidence added after a completion runs before it',
    [{action: 'completeCase'}, {}],
    1,
  ],
  [
    'a failed edit does not hold back the completion',
    [{action: 'editCase', state: 'failed'}, {action: 'completeCase'}],
    1,
  ],
  [
    'any other job holds back the forward',
    [{action: 'editCase', state: 'failed'}, {action: 'forwardCase'}],
    -1,
  ],
])('%s', (title, descriptions, expectedIndex) => {
  expect(findNextIndex(descriptions)).toBe(expectedIndex);
});
