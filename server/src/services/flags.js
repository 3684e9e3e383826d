import {checkLocation, MAX_GOOD_ACCURACY_M} from '@doorstep/domain/location.js';
import {groupBy, sumBy} from '../collections.js';
import {getAppConfig} from './appConfig.js';
import {attachEvidence} from './evidence.js';

const MAX_CLOCK_SKEW_MS = 5 * 60_000;

/** Statuses in which a session without an end counts as interrupted instead of running. */
const FINISHED_STATUSES = ['completed', 'forwarded', 'rework', 'accepted'];

const listSessionFlags = (session, loanCase) => {
  const {locationCheck, clockSkewMs, audioGaps} = session;
  const isEndMissing =
    session.endedAt === null && FINISHED_STATUSES.includes(loanCase.status);
  return [
    locationCheck !== 'pass' && {
      code: `location_${locationCheck}`,
      distanceM: session.distanceStartM,
    },
    session.startAccuracyM > MAX_GOOD_ACCURACY_M && {
      code: 'poor_accuracy',
      accuracyM: session.startAccuracyM,
    },
    session.isLocationMocked && {code: 'mocked_location'},
    Math.abs(clockSkewMs) > MAX_CLOCK_SKEW_MS && {
      code: 'clock_skew',
      clockSkewMs,
    },
    (session.wasInterrupted || isEndMissing) && {code: 'interrupted_visit'},
    audioGaps.length > 0 && {
      code: 'audio_gaps',
      gapCount: audioGaps.length,
      gapDurationMs: sumBy(audioGaps, 'durationMs'),
    },
  ]
    .filter(Boolean)
    .map(flag => ({...flag, sessionId: session.id, mediaId: null}));
};

const listMediaFlags = (item, loanCase, {radii, duplicates = []}) => {
  const isLocatedPhoto =
    item.kind === 'photo' && item.lat !== null && item.lng !== null;
  const {locationCheck, distanceM} = isLocatedPhoto
    ? checkLocation(item, loanCase, radii)
    : {};
  return [
    locationCheck === 'fail' && {code: 'photo_far', distanceM},
    isLocatedPhoto &&
      item.accuracyM > MAX_GOOD_ACCURACY_M && {
        code: 'poor_accuracy',
        accuracyM: item.accuracyM,
      },
    item.isLocationMocked && {code: 'mocked_location'},
    item.source === 'gallery' && {code: 'gallery_source'},
    duplicates.length > 0 && {
      code: 'duplicate_file',
      otherCases: duplicates.map(({id, dealNumber}) => ({id, dealNumber})),
    },
  ]
    .filter(Boolean)
    .map(flag => ({...flag, sessionId: item.sessionId, mediaId: item.id}));
};

/** Returns `{mediaId, id, dealNumber}` for each other case of `orgId` that has one of the media's files. */
const findDuplicates = (database, orgId, caseIds) =>
  database('media')
    .join('mediaFiles', 'mediaFiles.mediaId', 'media.id')
    .join('mediaFiles as otherFiles', 'otherFiles.sha256', 'mediaFiles.sha256')
    .join('media as otherMedia', 'otherMedia.id', 'otherFiles.mediaId')
    .join('cases', 'cases.id', 'otherMedia.caseId')
    .whereIn('media.caseId', caseIds)
    .where({'cases.orgId': orgId, 'otherMedia.deleted': false})
    .whereNot('cases.id', database.ref('media.caseId'))
    .orderBy('dealNumber')
    .distinct('media.id as mediaId', 'cases.id', 'dealNumber');

/** Returns `cases` of the organization `orgId` with their `sessions`, `media` and `flags`. */
export const attachEvidenceAndFlags = async (database, orgId, cases) => {
  const radii = await getAppConfig({database});
  const duplicatesByMediaId = groupBy(
    await findDuplicates(
      database,
      orgId,
      cases.map(({id}) => id),
    ),
    'mediaId',
  );
  return (await attachEvidence(database, cases)).map(loanCase => ({
    ...loanCase,
    flags: [
      ...loanCase.sessions.flatMap(session =>
        listSessionFlags(session, loanCase),
      ),
      ...loanCase.media
        .filter(item => !item.deleted)
        .flatMap(item =>
          listMediaFlags(item, loanCase, {
            radii,
            duplicates: duplicatesByMediaId.get(item.id),
          }),
        ),
    ],
  }));
};
