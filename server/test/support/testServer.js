import {mkdtemp, readdir, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {afterAll, beforeAll} from 'vitest';
import {createFileMediaStore} from '../../src/adapters/fileMediaStore.js';
import {createApp} from '../../src/createApp.js';
import {createTemporaryDatabase} from '../../src/database/temporaryDatabase.js';
import {startListener} from '../../src/http/listen.js';
import {createMessageClasses} from '../../src/http/messageClasses.js';
import {DEFAULT_LIMITS} from '../../src/limits.js';
import {createLogger} from '../../src/logger.js';
import {generateSecureOtpCode} from '../../src/services/otp.js';
import {createClient} from './client.js';

export const OTP_SECRET = '9f2c47b1e8d3a6054c1b7e9a2d8f3c60';

/** Starts an instance behind a trusted proxy address. `appOptions` go to `createApp`. */
export const startInstance = async (
  {database, mediaDirectory},
  appOptions = {},
) => {
  const sentMessages = [];
  const logLines = [];
  const parts = {
    database,
    mediaStore: createFileMediaStore(mediaDirectory),
    otpSecret: OTP_SECRET,
    generateOtpCode: generateSecureOtpCode,
    limits: DEFAULT_LIMITS,
    smsGateway: {send: async message => sentMessages.push(message)},
    logger: createLogger('info', {write: line => logLines.push(line)}),
  };
  const app = createApp({...parts, trustProxy: 'loopback', ...appOptions});
  const listener = await startListener(app, {
    messageClasses: createMessageClasses(app),
  });
  return {
    ...parts,
    ...listener,
    mediaDirectory,
    sentMessages,
    logLines,
    anonymous: createClient([listener.url]),
  };
};

/**
 * Gives the test file its own schema, media directory and running instance. The returned
 * object is filled before the first test, and serves as a service function's `context`.
 */
export const useTestServer = appOptions => {
  const server = {};
  beforeAll(async () => {
    server.mediaDirectory = await mkdtemp(
      path.join(tmpdir(), 'doorstep-media-'),
    );
    Object.assign(server, await createTemporaryDatabase());
    Object.assign(server, await startInstance(server, appOptions));
  });
  afterAll(async () => {
    await server.close(0);
    await server.drop();
    await rm(server.mediaDirectory, {recursive: true});
  });
  return server;
};

/** Returns the relative paths of the stored, partial and thumbnail files of `mediaId`. */
export const listFilesOnDisk = async ({mediaDirectory}, mediaId) =>
  (await readdir(mediaDirectory, {recursive: true}))
    .filter(name => name.includes(mediaId))
    .sort();
