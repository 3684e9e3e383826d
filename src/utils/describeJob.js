import i18n from '@translations/i18n';

const ACTION_ICONS = {
  editCase: 'pencil-outline',
  completeCase: 'check-circle-outline',
  forwardCase: 'send-outline',
  startSession: 'map-marker-outline',
  endSession: 'flag-checkered',
  deleteMedia: 'trash-can-outline',
};

const MEDIA_ICONS = {
  audio: 'microphone-outline',
  photo: 'image-outline',
  document: 'file-document-outline',
};

const getFileTitle = ({media, chunkIndex}) => {
  if (media.kind === 'photo') {
    return i18n.t(`uploads.item.photo.${media.section}`);
  }
  if (media.kind === 'document') {
    return media.title ?? i18n.t('uploads.item.document');
  }
  return media.files.length > 1
    ? i18n.t('uploads.item.audioPart', {number: chunkIndex + 1})
    : i18n.t('uploads.item.audio');
};

/** Returns the `{title, icon}` of an item of `selectQueueItems`. */
export const describeJob = item =>
  item.action === 'uploadFile'
    ? {title: getFileTitle(item), icon: MEDIA_ICONS[item.media.kind]}
    : {
        title: i18n.t(`uploads.item.${item.action}`),
        icon: ACTION_ICONS[item.action],
      };

/** Returns "Failed: " and the reason for the job's `lastError`. */
export const describeJobFailure = ({lastError, isRefused}) =>
  i18n.t('uploads.failed', {
    reason: i18n.t([
      `uploads.reason.${lastError}`,
      `uploads.reason.${isRefused ? 'request_refused' : 'unknown'}`,
    ]),
  });
