import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {createTemporaryDatabase} from '../../../server/src/database/temporaryDatabase.js';
import {createCliActor} from '../../../server/src/services/actors.js';
import {createApiKey} from '../../../server/src/services/apiKeys.js';
import {updateAppConfig} from '../../../server/src/services/appConfig.js';
import {createCases} from '../../../server/src/services/caseAssignment.js';
import {createOrganization} from '../../../server/src/services/organizations.js';

const SCRIPT_PATH = fileURLToPath(
  new URL('serverProcess.mjs', import.meta.url),
);
const OTP_CODE = '246810';

const spawnServer = (settings, fileSizeLimit) => {
  const child = spawn(
    'sh',
    [
      '-c',
      'ulimit -f "$0" && exec "$@"',
      fileSizeLimit,
      process.execPath,
      SCRIPT_PATH,
    ],
    {
      env: {...process.env, SETTINGS: JSON.stringify(settings)},
      stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
    },
  );
  const exit = once(child, 'exit');
  return new Promise((resolve, reject) => {
    child.once('message', url => resolve({child, exit, url}));
    exit.then(([code]) => reject(new Error(`Server exited with code ${code}`)));
  });
};

/** Starts the server on a temporary schema and media directory, with one organization. */
export const startTestServer = async () => {
  const {database, databaseUrl, schemaName, drop} =
    await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'doorstep-media-'));
  const context = {database};
  const {organization} = await createOrganization(context, {
    name: 'Test Finance',
    administrator: {name: 'Administrator', phone: '+918000000000'},
  });
  const actor = createCliActor(organization.id);
  const {key: apiKey} = await createApiKey(context, actor, {
    name: 'Tests',
    role: 'administrator',
  });

  const processUrl = new URL(databaseUrl);
  const applicationName = `${schemaName}_server`;
  processUrl.searchParams.set('application_name', applicationName);
  const settings = {
    databaseUrl: processUrl.href,
    mediaDirectory,
    otpCode: OTP_CODE,
  };
  let running = await spawnServer(settings, 'unlimited');

  const kill = async () => {
    running.child.kill('SIGKILL');
    await running.exit;
    running.url = null;
  };

  return {
    apiKey,
    database,
    mediaDirectory,
    otpCode: OTP_CODE,
    /** The `application_name` of the server process's database connections. */
    applicationName,
    /** Null while the process is killed. The port changes with each start. */
    getUrl: () => running.url,
    createCases: inputs => createCases(context, actor, inputs),
    updateAppConfig: values => updateAppConfig(context, values),
    kill,
    /** With `fileSizeLimit`, a `ulimit -f` block count, the kernel fails longer writes. */
    restart: async ({fileSizeLimit = 'unlimited'} = {}) => {
      await kill();
      running = await spawnServer(settings, fileSizeLimit);
    },
    close: async () => {
      await kill();
      await drop();
      await rm(mediaDirectory, {recursive: true});
    },
  };
};
