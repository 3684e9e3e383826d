import {Buffer} from 'node:buffer';
import {createHash, randomUUID} from 'node:crypto';
import {registerMedia} from '../../../server/src/services/mediaRegistration.js';
import {uploadFile} from '../../../server/src/services/mediaUpload.js';
import {saveSession} from '../../../server/src/services/sessions.js';
import {getExpectedPoint} from '../../../src/domain/location.js';
import {createSceneJpeg} from '../../fakes/createFakeCapture.js';
import {CHUNK_DURATION_MS} from '../../fakes/createDeviceState.js';
import {nodeHost} from '../../fakes/nodeHost.js';
import {offsetPoint} from '../../fakes/offsetPoint.js';
import {createM4a} from '../../fakes/samples/createM4a.js';
import {createPdf} from '../../fakes/samples/createPdf.js';
import {SCENE_COUNT} from '../../fakes/samples/drawScene.js';

const ACCURACY_M = 12;
const HOUR_MS = 60 * 60 * 1000;
const PHOTO_SPACING_M = 9;

// The server flags a file that two cases share, so each photo gets its own colors.
let sceneVariant = 20;

const createPhoto = scene => {
  sceneVariant += 1;
  return createSceneJpeg(nodeHost, sceneVariant * SCENE_COUNT + scene);
};

const listChunkDurationsMs = durationMs =>
  Array.from({length: Math.ceil(durationMs / CHUNK_DURATION_MS)}, (_, index) =>
    Math.min(CHUNK_DURATION_MS, durationMs - index * CHUNK_DURATION_MS),
  );

const storeFile = async (context, officer, bytes, fields) => {
  const {id, chunkIndex} = await registerMedia(context, officer, {
    id: randomUUID(),
    section: 'none',
    collateral: false,
    accuracyM: ACCURACY_M,
    locationFixedAt: fields.capturedAt,
    sizeBytes: bytes.length,
    sha256: createHash('sha256').update(bytes).digest('hex'),
    ...fields,
  });
  await uploadFile(context, officer, {
    mediaId: id,
    chunkIndex,
    chunks: [Buffer.from(bytes)],
    wasAborted: () => false,
  });
};

/** Saves an ended visit with its audio, photos and document, as the app's queue does. */
export const seedVisit = async (context, officer, loanCase, visit) => {
  const {hoursAgo, durationS, distanceM, photos, documentTitle, sessionFields} =
    visit;
  const durationMs = durationS * 1000;
  const startedAtMs = Date.now() - hoursAgo * HOUR_MS;
  const getTimeAt = fraction =>
    new Date(startedAtMs + fraction * durationMs).toISOString();
  const getPointAt = index =>
    offsetPoint(
      getExpectedPoint(loanCase),
      distanceM + index * PHOTO_SPACING_M,
    );
  const chunkDurationsMs = listChunkDurationsMs(durationMs);

  const {session} = await saveSession(context, officer, {
    id: randomUUID(),
    caseId: loanCase.id,
    consentConfirmedAt: getTimeAt(0),
    startedAt: getTimeAt(0),
    startLat: getPointAt(0).lat,
    startLng: getPointAt(0).lng,
    startAccuracyM: ACCURACY_M,
    endedAt: getTimeAt(1),
    endLat: getPointAt(1).lat,
    endLng: getPointAt(1).lng,
    endAccuracyM: ACCURACY_M,
    durationMs,
    audioMediaId: randomUUID(),
    audioChunkCount: chunkDurationsMs.length,
    deviceTime: new Date().toISOString(),
    ...sessionFields,
  });

  const storeVisitFile = (bytes, fields) =>
    storeFile(context, officer, bytes, {
      caseId: loanCase.id,
      sessionId: session.id,
      capturedAt: getTimeAt(0),
      ...getPointAt(0),
      ...fields,
    });

  for (const [chunkIndex, chunkDurationMs] of chunkDurationsMs.entries()) {
    await storeVisitFile(await createM4a(chunkDurationMs), {
      id: session.audioMediaId,
      kind: 'audio',
      source: 'recorder',
      mime: 'audio/mp4',
      chunkIndex,
      durationMs: chunkDurationMs,
    });
  }

  for (const [index, {scene, ...fields}] of photos.entries()) {
    await storeVisitFile(await createPhoto(scene), {
      kind: 'photo',
      source: 'camera',
      mime: 'image/jpeg',
      capturedAt: getTimeAt((index + 1) / (photos.length + 2)),
      ...getPointAt(index),
      ...fields,
    });
  }

  if (documentTitle) {
    await storeVisitFile(createPdf(documentTitle), {
      kind: 'document',
      source: 'file',
      mime: 'application/pdf',
      title: documentTitle,
      capturedAt: getTimeAt(0.95),
    });
  }
};
