import {formatCount} from './formatters.js';

const MEDIA_NOUNS = {
  audio: 'a recording',
  photo: 'a photo',
  document: 'a document',
};

const DESCRIBERS_BY_ACTION = {
  'case.created': ({officerName}) => ({
    icon: 'clipboard-text-outline',
    title: `Assigned to ${officerName}`,
  }),
  'case.reassigned': ({officerName}) => ({
    icon: 'account-switch-outline',
    title: `Reassigned to ${officerName}`,
  }),
  'case.location_corrected': ({changes}) => ({
    icon: 'map-marker-outline',
    tone: 'warning',
    title: 'Expected place corrected',
    changes,
  }),
  'case.edited': ({changes}) => ({
    icon: 'pencil-outline',
    title: 'Details changed',
    changes,
  }),
  'session.started': () => ({icon: 'play-outline', title: 'Visit started'}),
  'session.ended': () => ({icon: 'stop', title: 'Visit ended'}),
  'session.recorded': () => ({
    icon: 'map-marker-outline',
    title: 'Visit received',
  }),
  'media.uploaded': (_details, repeatCount) => ({
    icon: 'cloud-upload-outline',
    title: `${formatCount(repeatCount, 'file')} uploaded`,
  }),
  'media.deleted': ({kind}) => ({
    icon: 'delete-outline',
    tone: 'danger',
    title: `Deleted ${MEDIA_NOUNS[kind]}`,
  }),
  'case.completed': () => ({icon: 'check', title: 'Completed'}),
  'case.forwarded': () => ({
    icon: 'send-check-outline',
    tone: 'info',
    title: 'Forwarded to the committee',
  }),
  'case.returned': ({notes}) => ({
    icon: 'backup-restore',
    tone: 'warning',
    title: 'Returned for rework',
    notes,
  }),
  'case.accepted': () => ({
    icon: 'check-decagram-outline',
    tone: 'success',
    title: 'Accepted',
  }),
};

const isConsecutiveUpload = (previous, entry) =>
  entry.action === 'media.uploaded' &&
  previous?.action === entry.action &&
  previous.actorName === entry.actorName;

const mergeConsecutiveUploads = entries => {
  const merged = [];
  for (const entry of entries) {
    const earlierCount = isConsecutiveUpload(merged.at(-1), entry)
      ? merged.pop().repeatCount
      : 0;
    merged.push({...entry, repeatCount: earlierCount + 1});
  }
  return merged;
};

/** Returns the audit entries in a reviewer's words, newest first. Omits `media.registered`, which `media.uploaded` covers. */
export const describeHistory = history =>
  mergeConsecutiveUploads(
    history.filter(({action}) => action !== 'media.registered'),
  )
    .map(({action, actorName, createdAt, details, repeatCount}) => ({
      actorName,
      createdAt,
      tone: 'neutral',
      // The log is append-only, so after a rollback it can hold a later release's actions.
      icon: 'information-outline',
      title: action,
      ...DESCRIBERS_BY_ACTION[action]?.(details, repeatCount),
    }))
    .reverse();
