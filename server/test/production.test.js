import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import supertest from 'supertest';
import {beforeEach, expect, onTestFinished, test} from 'vitest';
import {createTemporaryDatabase} from '../src/database/temporaryDatabase.js';
import {startListener} from '../src/http/listen.js';
import {createLender, provisionOfficer} from './support/accounts.js';
import {createStartedCase} from './support/cases.js';
import {useDeploymentFiles} from './support/deployment.js';
import {buildDocument, registerFile} from './support/media.js';
import {startMockSmsGateway} from './support/mockSmsGateway.js';
import {openUpload} from './support/openUpload.js';
import {resolveSourcePath, runScript} from './support/processes.js';
import {useTestServer} from './support/testServer.js';

const server = useTestServer();
const deployment = useDeploymentFiles();
let smsGateway;
let environment;

const findFreePort = async () => {
  const listener = await startListener(() => {});
  await listener.close();
  return listener.port;
};

beforeEach(async () => {
  smsGateway = await startMockSmsGateway();
  environment = {
    ...deployment.environment,
    DATABASE_URL: server.databaseUrl,
    MEDIA_DIRECTORY: server.mediaDirectory,
    SMS_GATEWAY_URL: `${smsGateway.url}/cgi-bin/sendsms`,
    HOST: '127.0.0.1',
    PORT: await findFreePort(),
    TRUST_PROXY: '',
    LOG_LEVEL: 'info',
  };
  return smsGateway.close;
});

/** Starts the production entry point, and resolves at its first log line. */
const startProcess = async overrides => {
  const child = spawn(process.execPath, [resolveSourcePath('main.js')], {
    env: {...process.env, ...environment, ...overrides},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => child.kill('SIGKILL'));
  const lines = createInterface(child.stdout);
  const messages = [];
  lines.on('line', line => messages.push(JSON.parse(line).msg));
  const [firstLine] = await once(lines, 'line');
  return {child, messages, url: JSON.parse(firstLine).url};
};

const runUntilExit = overrides =>
  runScript('main.js', [], {...environment, ...overrides});

test('serves a sign-in over TLS through the SMS gateway', async () => {
  const {phone} = await provisionOfficer(
    server,
    (await createLender(server)).orgId,
  );
  const {url} = await startProcess();
  const post = (path, body) =>
    supertest(url).post(path).ca(deployment.certificate).send(body);

  await post('/auth/otp/request', {phone}).expect(200);
  const [code] = smsGateway.requests[0].text.match(/\d{6}/);
  const response = await post('/auth/otp/verify', {phone, code});

  expect(response.body.officer.phone).toBe(phone);
});

test('serves no plain HTTP on its TLS port', async () => {
  const {url} = await startProcess();

  await expect(
    supertest(url.replace('https', 'http')).get('/config'),
  ).rejects.toMatchObject({code: 'ECONNRESET'});
});

test('finishes a running upload after SIGTERM, then exits with 0', async () => {
  const lender = await createLender(server);
  const file = buildDocument(await createStartedCase(lender));
  await registerFile(lender.officer, file);
  const {child, messages, url} = await startProcess({
    TLS_KEY_FILE: '',
    TLS_CERT_FILE: '',
    TRUST_PROXY: 'loopback',
  });
  const upload = await openUpload(url, lender.officer, file, 1000);
  const exit = once(child, 'exit');

  child.kill('SIGTERM');
  await expect
    .poll(() => messages, {timeout: 10_000})
    .toContain('server stopping');

  expect((await upload.finish()).body.receivedBytes).toBe(4000);
  expect(await exit).toEqual([0, null]);
});

test('refuses to start with a weak secret, in one line that does not repeat it', async () => {
  expect(await runUntilExit({OTP_SECRET: 'hunter2'})).toEqual({
    exitCode: 1,
    stdout: '',
    stderr:
      'Correct these settings in the environment or server/.env. OTP_SECRET: must be at least 32 random characters, for example from "openssl rand -hex 32"\n',
  });
});

test('reports an unreachable database in one line, without its password', async () => {
  const address = `127.0.0.1:${await findFreePort()}`;

  expect(
    await runUntilExit({
      DATABASE_URL: `postgres://user:hunter2@${address}/doorstep`,
    }),
  ).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: `Cannot connect to PostgreSQL at ${address}/doorstep (connect ECONNREFUSED ${address}). Start PostgreSQL and create the database, or correct DATABASE_URL.\n`,
  });
});

test('refuses to start before the migrations are applied', async () => {
  const {database, databaseUrl, drop} = await createTemporaryDatabase();
  onTestFinished(drop);
  await database.migrate.rollback();

  const {stderr} = await runUntilExit({DATABASE_URL: databaseUrl});

  expect(stderr).toBe(
    'The database has pending migrations. Run "npm run migrate" in server/.\n',
  );
});

test('reports a port that is in use', async () => {
  const {stderr} = await runUntilExit({PORT: server.port});

  expect(stderr).toBe(
    `Cannot listen on 127.0.0.1:${server.port} (EADDRINUSE). Free the port or choose another.\n`,
  );
});
