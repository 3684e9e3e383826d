import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createFileMediaStore} from '../../server/src/adapters/fileMediaStore.js';
import {createTemporaryDatabase} from '../../server/src/database/temporaryDatabase.js';
import {generateCertificates} from './certificates.js';
import {DEMO_CASES} from './demo/demoCases.js';
import {seedDemoData} from './demo/seedDemoData.js';
import {startServer} from './startServer.js';

/**
 * Starts an HTTPS server on a free port, with a seeded schema and a media directory of its own.
 * `close()` removes both. Other options go to `startServer`.
 */
export const startIsolatedServer = async ({
  cases = DEMO_CASES,
  mediaStore: givenStore,
  ...options
} = {}) => {
  const {database, drop} = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'doorstep-media-'));
  const mediaStore = givenStore ?? createFileMediaStore(mediaDirectory);
  const actors = await seedDemoData({database, mediaStore}, cases);

  const {ca, ...tls} = await generateCertificates();
  const server = await startServer({database, mediaStore, tls, ...options});

  const close = async () => {
    await server.close(0);
    await drop();
    await rm(mediaDirectory, {recursive: true});
  };
  return {
    url: server.url,
    switches: server.switches,
    ca,
    database,
    mediaStore,
    mediaDirectory,
    actors,
    close,
  };
};
