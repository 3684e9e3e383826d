import i18n from '@translations/i18n';

import {describeMedia} from './describeMedia';

const ACTION_ICONS = {
  editCase: 'pencil-outline',
  completeCase: 'check-circle-outline',
  forwardCase: 'send-outline',
  startSession: 'map-marker-outline',
  endSession: 'flag-checkered',
  deleteMedia: 'trash-can-outline',
};

const describeFile = ({media, file}) => {
  const {title, icon} = describeMedia({...media, mime: file.mime});
  const partTitle = i18n.t('uploads.item.audioPart', {
    number: file.chunkIndex + 1,
  });
  return {title: media.files.length > 1 ? partTitle : title, icon};
};

/** Returns the `{title, icon}` of an item of `selectQueueItems`. */
export const describeJob = item =>
  item.action === 'uploadFile'
    ? describeFile(item)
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
