import {createHash} from 'node:crypto';
import {readFileSync, readdirSync, statSync} from 'node:fs';
import path from 'node:path';

/** See testServer.mjs. */
export const server = global.testServer;

/** The tests take the role of the TLS proxy. */
export const PROXY_HEADERS = {'X-Forwarded-Proto': 'https'};

export const calculateSha256 = bytes =>
  createHash('sha256').update(bytes).digest('hex');

const listFiles = (directoryName, mediaId) => {
  const directory = path.join(server.mediaDirectory, directoryName);
  return statSync(directory, {throwIfNoEntry: false})?.isDirectory()
    ? readdirSync(directory)
        .filter(name => name.startsWith(mediaId) && !name.includes('thumbnail'))
        .sort()
        .map(name => path.join(directory, name))
    : [];
};

/** Returns the hash of each file that the server's disk holds for the media, in chunk order. */
export const listStoredHashes = mediaId =>
  listFiles(mediaId.slice(0, 2), mediaId).map(filePath =>
    calculateSha256(readFileSync(filePath)),
  );

export const listPartialSizes = mediaId =>
  listFiles('partial', mediaId).map(
    filePath => statSync(filePath, {throwIfNoEntry: false})?.size ?? 0,
  );

const selectSignInIds = officer =>
  server.database('signIns').where({userId: officer.id}).select('id');

export const expireAccessTokens = officer =>
  server
    .database('tokens')
    .where({kind: 'access'})
    .whereIn('signInId', selectSignInIds(officer))
    .delete();

export const expireAllTokens = officer =>
  server
    .database('tokens')
    .whereIn('signInId', selectSignInIds(officer))
    .delete();
