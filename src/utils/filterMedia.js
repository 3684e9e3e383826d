import {PHOTO_SECTIONS} from '@domain/media';

/** Returns the media of one `kind`, limited to one session when `sessionId` is given. */
export const filterMedia = (media, kind, sessionId) =>
  media.filter(
    item => item.kind === kind && (!sessionId || item.sessionId === sessionId),
  );

/** Returns `{section, photos}` for each section that has photos, in display order. */
export const groupPhotosBySection = photos =>
  PHOTO_SECTIONS.map(section => ({
    section,
    photos: photos.filter(photo => photo.section === section),
  })).filter(group => group.photos.length > 0);

export const sortPhotosBySection = photos =>
  groupPhotosBySection(photos).flatMap(group => group.photos);
