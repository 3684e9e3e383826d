import {assertCanChangeMedia} from '@records/guards';
import {deleteMediaEverywhere} from '@records/jobChanges';
import {findFile, toMediaRecord} from '@records/mediaRecords';
import {getDownloadPath} from '@records/paths';
import {listMedia} from '@records/queries';
import {AppError} from '@utils/AppError';
import {updateRecords} from './updateRecords';

/** The audio of the running visit is never deleted, since it is still being recorded. */
export const deleteMedia = (caseId, mediaIds) =>
  updateRecords(records => {
    try {
      assertCanChangeMedia(records, caseId);
    } catch (error) {
      throw new AppError('delete_not_allowed', error.message, {cause: error});
    }
    const mediaItems = listMedia(records, caseId).filter(
      ({id, deleted}) =>
        mediaIds.includes(id) &&
        !deleted &&
        id !== records.meta.visit?.audio.id,
    );
    return deleteMediaEverywhere(records, caseId, mediaItems);
  });

/** Resolves the media records of an accepted case, which the phone does not store. */
export const fetchCaseMedia =
  caseId =>
  async (dispatch, getState, {account}) => {
    const {media} = await account.api.fetchCaseMedia(caseId);
    return media.map(toMediaRecord);
  };

const downloadOnce = async (files, path, download) => {
  if ((await files.getSize(path)) === null) {
    try {
      await download();
    } catch (error) {
      // A captive portal's page arrives as a complete 200 response.
      await files.remove(path);
      throw error;
    }
  }
  return path;
};

/** Resolves the path of a media file, downloading it when it is no longer on this phone. */
export const loadMediaFile =
  (media, chunkIndex = 0) =>
  async (dispatch, getState, {account, services}) => {
    const {localPath, mime} = findFile(media, chunkIndex);
    if (localPath) {
      return localPath;
    }
    const name = `${media.id}-${chunkIndex}`;
    const path = getDownloadPath(account.officerId, name, mime);
    return downloadOnce(services.files, path, () =>
      account.api.downloadContent(media.id, chunkIndex, {path, mime}),
    );
  };

export const loadThumbnail =
  media =>
  async (dispatch, getState, {account, services}) => {
    if (media.thumbnailPath) {
      return media.thumbnailPath;
    }
    const name = `${media.id}-thumbnail`;
    const path = getDownloadPath(account.officerId, name, 'image/jpeg');
    return downloadOnce(services.files, path, () =>
      account.api.downloadThumbnail(media.id, path),
    );
  };
