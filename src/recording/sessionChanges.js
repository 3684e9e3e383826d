import {v4 as createUuid} from 'uuid';
import {checkLocation} from '@domain/location';
import {putRecord, removeRecord} from '@records/changes';
import {enqueueJobs} from '@records/jobChanges';
import {toGeotag} from '@records/mediaRecords';
import {findMedia, findSession, listMedia} from '@records/queries';
import {sumBy} from '@utils/collections';

/** Returns the change that removes the notice of an interrupted visit, if it concerns `caseId`. */
export const removeVisitNotice = ({meta: {visitNotice}}, caseId) =>
  visitNotice?.caseId === caseId ? [removeRecord('meta', visitNotice)] : [];

/** Returns the changes that store a new session and mark its visit as running. */
export const listStartChanges = (records, start) => {
  const {officerId, caseId, sessionId, directoryPath, fix, startedAt} = start;
  const {distanceM, locationCheck} = checkLocation(
    fix,
    records.cases[caseId],
    start.radii,
  );
  const session = {
    id: sessionId,
    caseId,
    officerId,
    startedAt,
    startLat: fix.lat,
    startLng: fix.lng,
    startAccuracyM: fix.accuracyM,
    endedAt: null,
    endLat: null,
    endLng: null,
    endAccuracyM: null,
    durationMs: null,
    distanceStartM: distanceM,
    locationCheck,
    audioMediaId: null,
    audioChunkCount: 0,
    audioGaps: [],
    consentConfirmedAt: start.consentConfirmedAt,
    notes: null,
    isLocationMocked: fix.isMocked,
    wasInterrupted: false,
  };
  const audio = {
    id: createUuid(),
    caseId,
    sessionId,
    officerId,
    kind: 'audio',
    source: 'recorder',
    capturedAt: startedAt,
    ...toGeotag(fix),
  };
  return [
    ...removeVisitNotice(records, caseId),
    putRecord('sessions', session),
    putRecord('meta', {
      id: 'visit',
      caseId,
      sessionId,
      directoryPath,
      audio,
      savedChunkPaths: [],
      audioGaps: [],
    }),
    ...enqueueJobs(records, caseId, [{action: 'startSession', sessionId}]),
  ];
};

export const getRunningSession = records => {
  const {caseId, sessionId} = records.meta.visit;
  return findSession(records, caseId, sessionId);
};

const listAudioFiles = records => {
  const {caseId, audio} = records.meta.visit;
  return findMedia(records, caseId, audio.id)?.files ?? [];
};

const getAudioDurationMs = records =>
  sumBy(listAudioFiles(records), file => file.durationMs);

/** Describes the end of a killed visit: the last moment that its audio accounts for. */
export const estimateEnd = records => {
  const {audioGaps} = records.meta.visit;
  const durationMs = Math.max(
    getAudioDurationMs(records),
    ...audioGaps.map(gap => gap.offsetMs + gap.durationMs),
  );
  const startedAtMs = Date.parse(getRunningSession(records).startedAt);
  const endedAt = new Date(startedAtMs + durationMs).toISOString();
  return {endedAt, durationMs, audioGaps, fix: null};
};

const createVisitNotice = (records, reason) => {
  const {caseId, sessionId} = records.meta.visit;
  const photos = listMedia(records, caseId).filter(
    media =>
      media.sessionId === sessionId && media.kind === 'photo' && !media.deleted,
  );
  return {
    id: 'visitNotice',
    reason,
    caseId,
    sessionId,
    audioDurationMs: getAudioDurationMs(records),
    photoCount: photos.length,
  };
};

/**
 * Returns the changes that end the running session, after all its chunks are saved.
 * `interruptionReason` is 'appClosed', 'storageFull', or null when the officer ended it.
 */
export const listEndChanges = (records, end, interruptionReason) => {
  const {visit} = records.meta;
  const {caseId, sessionId} = visit;
  const session = getRunningSession(records);
  const audioChunkCount = listAudioFiles(records).length;
  const geotag = toGeotag(end.fix);
  return [
    putRecord('sessions', {
      ...session,
      endedAt: end.endedAt,
      endLat: geotag.lat,
      endLng: geotag.lng,
      endAccuracyM: geotag.accuracyM,
      durationMs: end.durationMs,
      audioMediaId: audioChunkCount > 0 ? visit.audio.id : null,
      audioChunkCount,
      audioGaps: end.audioGaps,
      notes: interruptionReason ? (visit.draftNotes ?? null) : end.notes,
      isLocationMocked: session.isLocationMocked || geotag.isLocationMocked,
      wasInterrupted: interruptionReason !== null,
    }),
    removeRecord('meta', visit),
    ...(interruptionReason
      ? [putRecord('meta', createVisitNotice(records, interruptionReason))]
      : []),
    ...enqueueJobs(records, caseId, [{action: 'endSession', sessionId}]),
  ];
};
