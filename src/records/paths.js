import {FILE_EXTENSIONS} from '@domain/media';

export const getOfficerDirectory = officerId => `officers/${officerId}`;

export const getMediaPath = (officerId, mediaId, mime) =>
  `${getOfficerDirectory(officerId)}/media/${mediaId}.${FILE_EXTENSIONS[mime]}`;

export const getThumbnailPath = (officerId, mediaId) =>
  getMediaPath(officerId, `${mediaId}-thumbnail`, 'image/jpeg');

export const getRecordingDirectory = (officerId, sessionId) =>
  `${getOfficerDirectory(officerId)}/recordings/${sessionId}`;

/** No record refers to a download, so each launch removes it. */
export const getDownloadPath = (officerId, name, mime) =>
  `${getOfficerDirectory(officerId)}/downloads/${name}.${FILE_EXTENSIONS[mime]}`;
