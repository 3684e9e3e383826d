import {selectAssignedCases, selectCase} from '@redux/selectors/cases';
import {selectCaseMedia} from '@redux/selectors/evidence';
import {completeCase, forwardCase} from '@redux/thunks/cases';
import {fetchCaseMedia, loadMediaFile} from '@redux/thunks/media';
import {syncCases} from '@redux/thunks/sync';
import {endVisit, startVisit} from '@redux/thunks/visit';
import {
  acceptCase,
  fetchReport,
  fetchStatus,
  returnCase,
} from './support/backOffice';
import {
  attachPdf,
  findAudio,
  findMedia,
  goOffline,
  goOnline,
  launchSignedIn,
  listJobs,
  listLocalFiles,
  recordVisit,
  setUpAssignedCase,
  setUpCompletedCase,
  setUpUnsentVisit,
  setUpVisitedCase,
} from './support/officer';
import {calculateSha256, listStoredHashes} from './support/server';

test('an offline visit reaches the server byte for byte', async () => {
  const {phone, caseId} = await setUpUnsentVisit();
  await attachPdf(phone, caseId);
  const media = phone.select(selectCaseMedia, caseId);
  const localHashes = media.map(({files}) =>
    files.map(file =>
      calculateSha256(phone.controls.fileSystem.read(file.localPath)),
    ),
  );

  await goOnline(phone);

  expect(media.map(({kind}) => kind)).toEqual(['audio', 'photo', 'document']);
  expect(media.map(({id}) => listStoredHashes(id))).toEqual(localHashes);
});

test('only the thumbnail stays on the phone after the uploads', async () => {
  const {phone, officer, photoId} = await setUpVisitedCase();

  expect(listLocalFiles(phone)).toEqual([
    `officers/${officer.id}/media/${photoId}-thumbnail.jpg`,
  ]);
});

test('a closed audio chunk uploads while the visit continues', async () => {
  const {phone, caseId} = await setUpAssignedCase({chunkDurationMs: 5000});
  await phone.dispatch(startVisit(caseId));

  await phone.advance(8000);
  const audioId = findAudio(phone, caseId).id;
  expect(listStoredHashes(audioId)).toHaveLength(1);

  await phone.dispatch(endVisit());
  const {sessions, media} = await fetchReport(caseId);
  expect(listStoredHashes(audioId)).toHaveLength(2);
  expect(sessions).toMatchObject([{audioMediaId: audioId, audioChunkCount: 2}]);
  expect(media[0].durationMs).toBeCloseTo(8000, -3);
});

test('a case completed offline is completed on the server after its evidence', async () => {
  const {phone, caseId} = await setUpUnsentVisit();
  await phone.dispatch(completeCase(caseId));

  await goOnline(phone);

  expect(await fetchStatus(caseId)).toBe('completed');
  expect(listJobs(phone)).toEqual([]);
});

test('a forward queued offline is sent when the network returns', async () => {
  const {phone, caseId} = await setUpCompletedCase();
  await goOffline(phone);
  await phone.dispatch(forwardCase(caseId));

  await goOnline(phone);

  expect(await fetchStatus(caseId)).toBe('forwarded');
  expect(phone.select(selectCase, caseId).status).toBe('forwarded');
});

test('a returned case reappears in Assigned with its notes', async () => {
  const {phone, caseId} = await setUpCompletedCase();
  await phone.dispatch(forwardCase(caseId));
  await returnCase(caseId, 'Photograph the stock room');

  await phone.dispatch(syncCases());

  expect(phone.select(selectAssignedCases)).toMatchObject([
    {id: caseId, status: 'rework', reworkNotes: 'Photograph the stock room'},
  ]);
});

test('a reworked case is forwarded again with its earlier media', async () => {
  const {phone, caseId} = await setUpCompletedCase();
  await phone.dispatch(forwardCase(caseId));
  await returnCase(caseId, 'Photograph the stock room');
  await phone.dispatch(syncCases());

  await recordVisit(phone, caseId);
  await phone.dispatch(completeCase(caseId));
  await phone.dispatch(forwardCase(caseId));

  const report = await fetchReport(caseId);
  expect(report.case.status).toBe('forwarded');
  expect(report.media).toHaveLength(4);
});

test('an accepted case frees its files, and its media loads on demand', async () => {
  const {phone, caseId} = await setUpCompletedCase();
  await phone.dispatch(forwardCase(caseId));
  await acceptCase(caseId);

  await phone.dispatch(syncCases());

  expect(listLocalFiles(phone)).toEqual([]);
  expect(await phone.dispatch(fetchCaseMedia(caseId))).toHaveLength(2);
});

test('a new phone downloads what the previous one uploaded', async () => {
  const {phone, officer, caseId} = await setUpVisitedCase();
  const {mediaId, sha256} = await attachPdf(phone, caseId);
  const newPhone = await launchSignedIn(officer);

  const path = await newPhone.dispatch(
    loadMediaFile(findMedia(newPhone, caseId, mediaId)),
  );

  expect(calculateSha256(newPhone.controls.fileSystem.read(path))).toBe(sha256);
});
