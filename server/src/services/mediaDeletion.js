import {canChangeMedia} from '@doorstep/domain/caseStatus.js';
import {errors} from '../errors.js';
import {lockCaseForOfficer} from './caseAccess.js';
import {recordCaseChange} from './caseChanges.js';
import {getFileKey, getThumbnailKey} from './mediaFiles.js';

export const removeMediaFiles = async ({database, mediaStore}, mediaId) => {
  const files = await database('mediaFiles').where({mediaId});
  for (const key of [...files.map(getFileKey), getThumbnailKey(mediaId)]) {
    await mediaStore.remove(key);
  }
};

const markMediaDeleted = async (
  transaction,
  officer,
  {id, caseId, officerId, kind},
) => {
  const loanCase = await lockCaseForOfficer(transaction, officer, caseId);
  const isAssignee = loanCase.officerId === officer.id;
  if (!isAssignee && officerId !== officer.id) {
    throw errors.notFound('Media');
  }

  const updatedCount = await transaction('media')
    .where({id, deleted: false})
    .update({deleted: true});
  if (updatedCount === 0) {
    return;
  }
  if (!canChangeMedia(loanCase.status)) {
    throw isAssignee ? errors.deleteNotAllowed() : errors.caseClosed();
  }
  await transaction('pendingFileRemovals').insert({mediaId: id});
  await recordCaseChange(transaction, officer, loanCase, {
    action: 'media.deleted',
    details: {mediaId: id, kind},
  });
};

/** Soft-deletes the record, then removes its files. A repeat removes any that a failure left. */
export const deleteMedia = async (context, officer, mediaId) => {
  const media = await context.database('media').where({id: mediaId}).first();
  if (!media) {
    throw errors.notFound('Media');
  }
  await context.database.transaction(transaction =>
    markMediaDeleted(transaction, officer, media),
  );
  await removeMediaFiles(context, media.id);
};
