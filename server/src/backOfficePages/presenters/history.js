import {formatCount} from './formatters.js';

const MEDIA_NOUNS = {
  audio: 'a recording',
  photo: 'a photo',
  document: 'a document',
};

const DESCRIBERS_BY_ACTION = {
  'case.created': ({officerName}) => ({
    icon: 'mdiClipboardTextOutline',
    title: `Assigned to ${officerName}`,
  }),
  'case.reassigned': ({officerName}) => ({
    icon: 'mdiAccountSwitchOutline',
    title: `Reassigned to ${officerName}`,
  }),
  'case.edited': ({changes}) => ({
    icon: 'mdiPencilOutline',
    title: 'Details changed',
    changes,
  }),
  'session.started': () => ({icon: 'mdiPlayOutline', title: 'Visit started'}),
  'session.ended': () => ({icon: 'mdiStop', title: 'Visit ended'}),
  'session.recorded': () => ({
    icon: 'mdiMapMarkerOutline',
    title: 'Visit received',
  }),
  'media.uploaded': (_details, repeatCount) => ({
    icon: 'mdiCloudUploadOutline',
    title: `${formatCount(repeatCount, 'file')} uploaded`,
  }),
  'media.deleted': ({kind}) => ({
    icon: 'mdiDeleteOutline',
    tone: 'danger',
    title: `Deleted ${MEDIA_NOUNS[kind]}`,
  }),
  'case.completed': () => ({icon: 'mdiCheck', title: 'Completed'}),
  'case.forwarded': () => ({
    icon: 'mdiSendCheckOutline',
    tone: 'info',
    title: 'Forwarded to the committee',
  }),
  'case.returned': ({notes}) => ({
    icon: 'mdiBackupRestore',
    tone: 'warning',
    title: 'Returned for rework',
    notes,
  }),
  'case.accepted': () => ({
    icon: 'mdiCheckDecagramOutline',
    tone: 'success',
    title: 'Accepted',
  }),
};

const continuesUploads = (previous, entry) =>
  entry.action === 'media.uploaded' &&
  previous?.action === entry.action &&
  previous.actorName === entry.actorName;

const mergeConsecutiveUploads = entries => {
  const merged = [];
  for (const entry of entries) {
    const earlierCount = continuesUploads(merged.at(-1), entry)
      ? merged.pop().repeatCount
      : 0;
    merged.push({...entry, repeatCount: earlierCount + 1});
  }
  return merged;
};

/** Returns the audit entries in a reviewer's words, newest first. A registration is left to its upload. */
export const describeHistory = history =>
  mergeConsecutiveUploads(
    history.filter(({action}) => action !== 'media.registered'),
  )
    .map(({action, actorName, createdAt, details, repeatCount}) => ({
      tone: 'neutral',
      actorName,
      createdAt,
      ...DESCRIBERS_BY_ACTION[action](details, repeatCount),
    }))
    .reverse();
