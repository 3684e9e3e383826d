import {getNextStatus} from '@doorstep/domain/caseStatus.js';
import {
  calculateDistanceM,
  getExpectedPoint,
} from '@doorstep/domain/location.js';
import {FILE_EXTENSIONS} from '@doorstep/domain/media.js';
import {groupBy, sumBy} from '../../collections.js';
import {canCorrectLocation} from '../../services/expectedLocation.js';
import {createVisitDiagrams} from './diagram.js';
import {explainFlags} from './flags.js';
import {describeHistory} from './history.js';
import {SECTION_LABELS} from './labels.js';

const getContentUrl = (mediaId, chunkIndex = 0) =>
  `/office/media/${mediaId}/content?chunkIndex=${chunkIndex}`;

/** Returns the position with its distance from `expected`, or null when there was no fix. */
const createFix = (expected, {lat, lng, accuracyM}) =>
  lat === null || lng === null
    ? null
    : {
        lat,
        lng,
        accuracyM,
        distanceM: calculateDistanceM(expected, {lat, lng}),
      };

const presentFile = (item, expected) => ({
  ...item,
  anchor: `media-${item.id}`,
  fix: createFix(expected, item),
  isStored: item.remoteKey !== null,
  url: getContentUrl(item.id),
  thumbnailUrl: `/office/media/${item.id}/thumbnail`,
  extension: FILE_EXTENSIONS[item.mime],
});

/** Numbers the photos in the order of the page, which is by section. */
const presentPhotos = (media, expected) =>
  Object.keys(SECTION_LABELS)
    .flatMap(section =>
      media.filter(item => item.kind === 'photo' && item.section === section),
    )
    .map((item, index) => ({
      ...presentFile(item, expected),
      number: index + 1,
      name: `Photo ${index + 1}`,
    }));

const presentDocuments = (media, expected) =>
  media
    .filter(({kind}) => kind === 'document')
    .map(item => ({
      ...presentFile(item, expected),
      name: item.title ?? 'Untitled document',
    }));

const presentRecording = (audio, session) => {
  const chunks = audio.files
    .filter(({remoteKey}) => remoteKey !== null)
    .map(({chunkIndex, durationMs}) => ({
      number: chunkIndex + 1,
      durationMs: durationMs ?? 0,
      url: getContentUrl(audio.id, chunkIndex),
    }));
  const chunkCount = Math.max(session.audioChunkCount, audio.files.length);
  return {
    isDeleted: audio.deleted,
    chunks,
    durationMs: sumBy(chunks, 'durationMs'),
    missingChunkCount: chunkCount - chunks.length,
  };
};

const presentVisit = (session, {report, photos, expected, radii}) => {
  const start = createFix(expected, {
    lat: session.startLat,
    lng: session.startLng,
    accuracyM: session.startAccuracyM,
  });
  const end = createFix(expected, {
    lat: session.endLat,
    lng: session.endLng,
    accuracyM: session.endAccuracyM,
  });
  const photoFixes = photos
    .filter(({sessionId, fix}) => sessionId === session.id && fix)
    .map(({fix, number}) => ({...fix, number}));
  const audio = report.media.find(
    ({kind, sessionId}) => kind === 'audio' && sessionId === session.id,
  );
  return {
    ...session,
    officerName: report.officers.find(({id}) => id === session.officerId).name,
    start,
    end,
    diagrams: createVisitDiagrams(
      {expected, start, end, photos: photoFixes},
      radii,
    ),
    recording: audio ? presentRecording(audio, session) : null,
  };
};

/** Returns the `{name, anchor}` that a flag links to, by session or media id. */
const indexFlagSubjects = ({visits, photos, documents}, media) => {
  const subjects = new Map(
    [...visits, ...photos, ...documents].map(subject => [subject.id, subject]),
  );
  for (const {id, sessionId} of media.filter(({kind}) => kind === 'audio')) {
    const visit = subjects.get(sessionId);
    subjects.set(id, {name: 'A recording', anchor: visit?.anchor ?? 'visits'});
  }
  return subjects;
};

/** Arranges the result of `getVisitReport` for the report's templates. */
export const presentReport = (report, radii) => {
  const loanCase = report.case;
  const expected = getExpectedPoint(loanCase);
  const media = report.media.filter(({deleted}) => !deleted);
  const photos = presentPhotos(media, expected);
  const documents = presentDocuments(media, expected);
  const visits = report.sessions.map((session, index) => ({
    ...presentVisit(session, {report, photos, expected, radii}),
    name: `Visit ${index + 1}`,
    anchor: `visit-${index + 1}`,
  }));

  return {
    loanCase,
    expected,
    radii,
    officer: report.officers.find(({id}) => id === loanCase.officerId),
    canCorrectLocation: canCorrectLocation(loanCase),
    canDecide: getNextStatus(loanCase.status, 'accept') !== null,
    flags: explainFlags(
      report.flags,
      indexFlagSubjects({visits, photos, documents}, media),
    ),
    editsByField: groupBy(report.edits, 'field'),
    visits,
    photoCount: photos.length,
    photosBySection: groupBy(photos, 'section'),
    documents,
    history: describeHistory(report.history),
  };
};
