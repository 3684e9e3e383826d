// What an officer does on the phone, and what its screens show.
import {randomBytes} from 'node:crypto';
import sharp from 'sharp';
import {selectCaseMedia} from '@redux/selectors/evidence';
import {selectQueueItems} from '@redux/selectors/jobs';
import {selectRunningSession} from '@redux/selectors/visit';
import {requestCode, verifyCode} from '@redux/thunks/auth';
import {attachDocument, pickDocument, savePhoto} from '@redux/thunks/capture';
import {completeCase} from '@redux/thunks/cases';
import {syncCases} from '@redux/thunks/sync';
import {endVisit, startVisit} from '@redux/thunks/visit';
import {createCase, createOfficer} from './backOffice';
import {createPhone} from './phone';
import {calculateSha256, server} from './server';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const DAY_MS = 24 * 60 * MINUTE_MS;
export const KIBIBYTE = 1024;
export const MEBIBYTE = 1024 * KIBIBYTE;

const PHOTO_EDGE_PX = 64;

export const signIn = async (phone, officer) => {
  await phone.dispatch(requestCode(officer.phone));
  await phone.dispatch(
    verifyCode({phone: officer.phone, code: server.otpCode}),
  );
};

export const launchSignedIn = async (officer, state) => {
  const phone = createPhone();
  await phone.launch(state);
  await signIn(phone, officer);
  await phone.dispatch(syncCases());
  return phone;
};

/** Resolves `{phone, officer, caseId}` for a signed-in officer with one assigned case. */
export const setUpAssignedCase = async state => {
  const officer = await createOfficer();
  const {id: caseId} = await createCase(officer);
  const phone = await launchSignedIn(officer, state);
  phone.link.clearRequests();
  return {phone, officer, caseId};
};

const getRunningSessionId = (phone, caseId) => {
  const session = phone.select(selectRunningSession);
  return session?.caseId === caseId ? session.id : null;
};

/** Resolves the URI of a small JPEG of random pixels, so that each photo has its own hash. */
const createCameraFile = async phone => {
  const raw = {width: PHOTO_EDGE_PX, height: PHOTO_EDGE_PX, channels: 3};
  const bytes = await sharp(randomBytes(PHOTO_EDGE_PX ** 2 * 3), {raw})
    .jpeg()
    .toBuffer();
  return phone.controls.createTemporaryFile(bytes, 'photo.jpg');
};

/** Resolves the media id. */
export const takePhoto = async (phone, caseId) =>
  phone.dispatch(
    savePhoto({
      sourceUri: await createCameraFile(phone),
      caseId,
      sessionId: getRunningSessionId(phone, caseId),
      section: 'business',
      collateral: false,
      source: 'camera',
    }),
  );

/** Attaches a PDF of random content, and resolves `{mediaId, sha256}`. */
export const attachPdf = async (phone, caseId, sizeBytes = 4 * KIBIBYTE) => {
  const bytes = randomBytes(sizeBytes);
  bytes.write('%PDF-1.4\n');
  phone.controls.setNextDocument({bytes});
  const mediaId = await phone.dispatch(
    attachDocument({
      document: await phone.dispatch(pickDocument()),
      title: 'Sale deed',
      caseId,
      sessionId: getRunningSessionId(phone, caseId),
    }),
  );
  return {mediaId, sha256: calculateSha256(bytes)};
};

/** Records two seconds of audio and one photo, and resolves the photo's id. */
export const recordVisit = async (phone, caseId) => {
  await phone.dispatch(startVisit(caseId));
  await phone.advance(2 * SECOND_MS);
  const photoId = await takePhoto(phone, caseId);
  await phone.dispatch(endVisit());
  return photoId;
};

/** Like `setUpAssignedCase`, after one uploaded visit. It adds `photoId`. */
export const setUpVisitedCase = async () => {
  const context = await setUpAssignedCase();
  const photoId = await recordVisit(context.phone, context.caseId);
  context.phone.link.clearRequests();
  return {...context, photoId};
};

export const setUpCompletedCase = async () => {
  const context = await setUpVisitedCase();
  await context.phone.dispatch(completeCase(context.caseId));
  context.phone.link.clearRequests();
  return context;
};

export const goOffline = phone => phone.update({isConnected: false});

export const goOnline = phone => phone.update({isConnected: true});

/** Returns the upload queue screen's items, without the records that they refer to. */
export const listJobs = phone =>
  phone.select(selectQueueItems).map(({loanCase, media, file, ...job}) => job);

export const findMedia = (phone, caseId, mediaId) =>
  phone.select(selectCaseMedia, caseId).find(({id}) => id === mediaId);

export const findAudio = (phone, caseId) =>
  phone.select(selectCaseMedia, caseId).find(({kind}) => kind === 'audio');

export const listLocalFiles = phone => phone.controls.fileSystem.list('');

/** Returns the path of the full file of a photo or document, while the phone has it. */
export const findLocalFile = (phone, mediaId) =>
  listLocalFiles(phone).find(path => path.includes(`${mediaId}.`));

/** Resolves `{phone, officer, caseId, photoId}` for a visit that is only on the offline phone. */
export const setUpUnsentVisit = async () => {
  const context = await setUpAssignedCase();
  await goOffline(context.phone);
  return {
    ...context,
    photoId: await recordVisit(context.phone, context.caseId),
  };
};

export const setUpRunningVisit = async state => {
  const context = await setUpAssignedCase(state);
  await context.phone.dispatch(startVisit(context.caseId));
  await context.phone.advance(5 * SECOND_MS);
  return context;
};
