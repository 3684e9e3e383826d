import {createSelector} from '@reduxjs/toolkit';
import {listMissingEvidence} from '@domain/caseStatus';
import {findSession} from '@records/queries';
import {compareStrings, sumBy} from '@utils/collections';

const sortNewestFirst = sessions =>
  sessions.sort((first, second) =>
    compareStrings(second.startedAt, first.startedAt),
  );

/** Drops deleted media, sorts oldest first, and adds the totals of each one's files. */
export const toVisibleMedia = mediaItems =>
  mediaItems
    .filter(media => !media.deleted)
    .map(media => ({
      ...media,
      mime: media.files[0]?.mime,
      sizeBytes: sumBy(media.files, file => file.sizeBytes),
      durationMs: sumBy(media.files, file => file.durationMs ?? 0),
    }))
    .sort((first, second) =>
      compareStrings(first.capturedAt, second.capturedAt),
    );

/** Empty for an accepted case; `useCaseMedia` loads that on demand. */
export const selectCaseMedia = createSelector(
  [(state, caseId) => state.records.media[caseId]],
  (mediaById = {}) => toVisibleMedia(Object.values(mediaById)),
);

/** Newest first, with those of former assignees. */
export const selectCaseSessions = createSelector(
  [(state, caseId) => state.records.sessions[caseId]],
  (sessionsById = {}) => sortNewestFirst(Object.values(sessionsById)),
);

export const selectSession = (state, caseId, sessionId) =>
  findSession(state.records, caseId, sessionId);

/** The officer's own sessions of all cases, newest first. */
export const selectRecentSessions = createSelector(
  [state => state.records.sessions, state => state.app.officer?.id],
  (sessionsByCase, officerId) =>
    sortNewestFirst(
      Object.values(sessionsByCase)
        .flatMap(Object.values)
        .filter(session => session.officerId === officerId),
    ),
);

export const selectEvidenceSummary = createSelector(
  [selectCaseSessions, selectCaseMedia],
  (sessions, media) => ({
    sessionCount: sessions.length,
    mediaCount: media.length,
    audioDurationMs: sumBy(media, item => item.durationMs),
    photoCount: media.filter(item => item.kind === 'photo').length,
    documentCount: media.filter(item => item.kind === 'document').length,
    missingEvidence: listMissingEvidence({sessions, media}),
  }),
);
