import {
  CASE_STATUSES,
  canChangeMedia,
  getNextStatus,
  isCaseOpen,
  listMissingEvidence,
} from '../caseStatus';

const listTransitions = event =>
  CASE_STATUSES.filter(status => getNextStatus(status, event)).map(
    status => `${status} > ${getNextStatus(status, event)}`,
  );

test.each([
  [
    'startVisit',
    [
      'assigned > in_progress',
      'in_progress > in_progress',
      'completed > completed',
      'rework > in_progress',
    ],
  ],
  ['complete', ['in_progress > completed']],
  ['forward', ['completed > forwarded']],
  ['returnForRework', ['forwarded > rework']],
  ['accept', ['forwarded > accepted']],
])('%s allows exactly %j', (event, expected) => {
  expect(listTransitions(event)).toEqual(expected);
});

test('media can change in progress, when completed and in rework', () => {
  expect(CASE_STATUSES.filter(canChangeMedia)).toEqual([
    'in_progress',
    'completed',
    'rework',
  ]);
});

test('a case is open unless it is forwarded or accepted', () => {
  expect(CASE_STATUSES.filter(status => !isCaseOpen(status))).toEqual([
    'forwarded',
    'accepted',
  ]);
});

describe('listMissingEvidence', () => {
  const session = {endedAt: '2027-01-10T10:00:00Z', audioMediaId: 'audio'};
  const audio = {id: 'audio', kind: 'audio', deleted: false};
  const photo = {id: 'photo', kind: 'photo', deleted: false};

  test.each([
    ['an ended session with audio and a photo', [session], [audio, photo], []],
    ['no evidence', [], [], ['audio', 'photo']],
    [
      'a running session',
      [{...session, endedAt: null}],
      [audio, photo],
      ['audio'],
    ],
    ['deleted audio', [session], [{...audio, deleted: true}, photo], ['audio']],
    [
      'a deleted photo',
      [session],
      [audio, {...photo, deleted: true}],
      ['photo'],
    ],
    [
      'a document instead of a photo',
      [session],
      [audio, {...photo, kind: 'document'}],
      ['photo'],
    ],
  ])('with %s', (description, sessions, media, expected) => {
    expect(listMissingEvidence({sessions, media})).toEqual(expected);
  });
});
