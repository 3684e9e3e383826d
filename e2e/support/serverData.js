import {createHash} from 'node:crypto';
import {buffer} from 'node:stream/consumers';

export const getCaseStatus = async ({database}, caseId) =>
  (await database('cases').where({id: caseId}).first()).status;

/** Returns the content of a remote object, or null when the media store has none. */
export const readRemoteObject = async ({mediaStore}, remoteKey) => {
  const stream = await mediaStore.read(remoteKey);
  return stream && buffer(stream);
};

/** Returns the uploaded files of one kind of media, each with its media columns and `bytes`. */
export const listUploadedFiles = async (server, kind) => {
  const files = await server
    .database('media')
    .join('mediaFiles', 'mediaFiles.mediaId', 'media.id')
    .where({kind, deleted: false})
    .whereNotNull('remoteKey')
    .orderBy(['capturedAt', 'chunkIndex']);
  return Promise.all(
    files.map(async file => ({
      ...file,
      bytes: await readRemoteObject(server, file.remoteKey),
    })),
  );
};

export const calculateSha256 = bytes =>
  createHash('sha256').update(bytes).digest('hex');
