import {getRunningSession} from '@recording/sessionChanges';

/** The session of the running visit, or null. */
export const selectRunningSession = ({records}) =>
  records.meta.visit ? getRunningSession(records) : null;

/** `{status, startedMonotonicMs, durationMs, storageLevel, hasWriteFailed}` */
export const selectRecording = state => state.live.recording;

/** From 0 to 1. It changes about ten times a second. */
export const selectAudioLevel = state => state.live.audioLevel;

/** `{status, fix}`, while something holds the location watch. */
export const selectLocation = state => state.live.location;

/** `{reason, caseId, sessionId, audioDurationMs, photoCount}` of an interrupted visit, or null. */
export const selectVisitNotice = state =>
  state.records.meta.visitNotice ?? null;

export const selectDraftNotes = state =>
  state.records.meta.visit?.draftNotes ?? '';
