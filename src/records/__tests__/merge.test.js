import {applyChange, createEmptyRecords, putRecord} from '../changes';
import {mergeCase, mergeSyncPage} from '../merge';

const CASE = {id: 'case', status: 'in_progress', version: 5};
const SESSION = {id: 'session', caseId: 'case', endedAt: null};
const REMOTE_FILE = {chunkIndex: 0, remoteKey: 'key-0'};
const LOCAL_FILE = {chunkIndex: 0, remoteKey: null, localPath: 'audio-0.m4a'};
const MEDIA = {
  id: 'media',
  caseId: 'case',
  deleted: false,
  files: [LOCAL_FILE],
};
const UPLOAD_JOB = {
  id: 'job',
  caseId: 'case',
  mediaId: 'media',
  action: 'uploadFile',
  sequence: 1,
};

const applyChanges = (records, changes) => {
  changes.forEach(change => applyChange(records, change));
  return records;
};

const createRecords = (...changes) =>
  applyChanges(createEmptyRecords(), [putRecord('cases', CASE), ...changes]);

const syncCase = (records, fields) => {
  const cases = [{...CASE, sessions: [], media: [], ...fields}];
  return applyChanges(
    records,
    mergeSyncPage(records, {cases, removedCaseIds: []}),
  );
};

test('a snapshot with a lower version is ignored', () => {
  const records = syncCase(createRecords(), {status: 'assigned', version: 4});

  expect(records.cases.case.status).toBe('in_progress');
});

test("a write's response does not undo a reassignment", () => {
  const records = createRecords(
    putRecord('cases', {...CASE, isReassigned: true}),
  );

  applyChanges(records, mergeCase(records, {...CASE, version: 6}));

  expect(records.cases.case.isReassigned).toBe(true);
});

test('an ended session is not replaced by its running state', () => {
  const endedAt = '2027-01-10T10:00:00.000Z';
  const records = createRecords(putRecord('sessions', {...SESSION, endedAt}));

  syncCase(records, {sessions: [SESSION]});

  expect(records.sessions.case.session.endedAt).toBe(endedAt);
});

test('a sync does not release a local file', () => {
  const records = createRecords(putRecord('media', MEDIA));

  syncCase(records, {media: [{...MEDIA, files: [REMOTE_FILE]}]});

  expect(records.media.case.media.files).toEqual([LOCAL_FILE]);
});

test('a sync adds an audio chunk that another phone uploaded', () => {
  const records = createRecords(putRecord('media', MEDIA));

  syncCase(records, {
    media: [{...MEDIA, files: [{chunkIndex: 1, remoteKey: 'key-1'}]}],
  });

  expect(records.media.case.media.files.map(file => file.chunkIndex)).toEqual([
    0, 1,
  ]);
});

test('a deletion on the server cancels the upload job', () => {
  const records = createRecords(
    putRecord('media', MEDIA),
    putRecord('jobs', UPLOAD_JOB),
  );

  syncCase(records, {media: [{...MEDIA, deleted: true}]});

  expect(records.jobs).toEqual({});
});

test('deleted media that the server still lists is deleted there again', () => {
  const records = createRecords(putRecord('media', {...MEDIA, deleted: true}));

  syncCase(records, {media: [MEDIA]});

  expect(Object.values(records.jobs)).toMatchObject([
    {action: 'deleteMedia', mediaId: 'media'},
  ]);
});
