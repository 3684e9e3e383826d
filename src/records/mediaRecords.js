import {MEDIA_FIELDS} from '@domain/media';
import {pickFields} from '@utils/collections';

export const toGeotag = fix => ({
  lat: fix?.lat ?? null,
  lng: fix?.lng ?? null,
  accuracyM: fix?.accuracyM ?? null,
  isLocationMocked: fix?.isMocked ?? false,
  locationFixedAt: fix?.fixedAt ?? null,
});

export const createMediaRecord = fields => ({
  section: 'none',
  collateral: false,
  title: null,
  thumbnailPath: null,
  deleted: false,
  files: [],
  ...fields,
});

/** Converts the API's Media to a record that has no file on this phone. */
export const toMediaRecord = remoteMedia =>
  createMediaRecord({
    ...pickFields(remoteMedia, [...MEDIA_FIELDS, 'officerId', 'deleted']),
    files: remoteMedia.files.map(file => ({...file, localPath: null})),
  });

/** Describes a file in permanent storage as an element of a record's `files`. */
export const describeFile = async (files, path, mime) => {
  const [sizeBytes, sha256] = await Promise.all([
    files.getSize(path),
    files.calculateSha256(path),
  ]);
  return {
    chunkIndex: 0,
    sizeBytes,
    sha256,
    mime,
    durationMs: null,
    localPath: path,
    remoteKey: null,
  };
};

export const findFile = (media, chunkIndex) =>
  media.files.find(file => file.chunkIndex === chunkIndex);

export const listMediaPaths = media =>
  [media.thumbnailPath, ...media.files.map(file => file.localPath)].filter(
    path => path !== null,
  );

export const markFileStored = (media, chunkIndex, remoteKey) => ({
  ...media,
  files: media.files.map(file =>
    file.chunkIndex === chunkIndex
      ? {...file, remoteKey, localPath: null}
      : file,
  ),
});

export const markMediaDeleted = media => ({
  ...media,
  deleted: true,
  thumbnailPath: null,
  files: media.files.map(file => ({...file, localPath: null})),
});
