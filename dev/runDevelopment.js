import {once} from 'node:events';
import {connect} from 'node:net';
import {setTimeout} from 'node:timers/promises';
import concurrently from 'concurrently';
import {createFileMediaStore} from '../server/src/adapters/fileMediaStore.js';
import {
  connectDatabase,
  migrateDatabase,
} from '../server/src/database/connect.js';
import {startListener} from '../server/src/http/listen.js';
import {printAddresses} from './printAddresses.js';
import {loadCertificates} from './server/certificates.js';
import {seedDemoDataOnce} from './server/demo/seedDemoData.js';
import {
  API_PORT,
  CERTIFICATE_DIRECTORY,
  MEDIA_DIRECTORY,
  METRO_PORT,
  PREVIEW_PORT,
} from './settings.js';

const API_URL = `https://localhost:${API_PORT}`;
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
const POLL_INTERVAL_MS = 300;

const COMMANDS = [
  {
    name: 'api',
    command: 'node --watch --watch-preserve-output dev/server/main.js',
  },
  {
    name: 'metro',
    command: `react-native start --port ${METRO_PORT} --no-interactive`,
  },
  {name: 'preview', command: 'node dev/preview/serve.js'},
];

const assertPortsAreFree = async () => {
  for (const port of [API_PORT, METRO_PORT, PREVIEW_PORT]) {
    const listener = await startListener(() => {}, {port});
    await listener.close();
  }
};

const prepareData = async () => {
  const database = await connectDatabase();
  try {
    await migrateDatabase(database);
    await seedDemoDataOnce({
      database,
      mediaStore: createFileMediaStore(MEDIA_DIRECTORY),
    });
  } finally {
    await database.destroy();
  }
};

const isListening = port => {
  const socket = connect(port, '127.0.0.1');
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
};

const printAddressesWhenReady = async () => {
  for (const port of [API_PORT, PREVIEW_PORT]) {
    while (!(await isListening(port))) {
      await setTimeout(POLL_INTERVAL_MS, undefined, {ref: false});
    }
  }
  printAddresses({previewUrl: PREVIEW_URL, apiUrl: API_URL});
};

/** Migrates and seeds the database, then runs the API, Metro and the preview until one stops. */
export const runDevelopment = async () => {
  await assertPortsAreFree();
  await prepareData();
  await loadCertificates(CERTIFICATE_DIRECTORY);

  const {result} = concurrently(COMMANDS, {
    prefixColors: ['blue', 'magenta', 'green'],
    killOthersOn: ['failure', 'success'],
  });
  printAddressesWhenReady();
  await result.catch(() => {
    process.exitCode = 1;
  });
};
