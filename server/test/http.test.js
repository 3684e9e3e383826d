import {rename} from 'node:fs/promises';
import supertest from 'supertest';
import {describe, expect, onTestFinished, test, vi} from 'vitest';
import {connectDatabase} from '../src/database/connect.js';
import {readLastCode, useLender} from './support/accounts.js';
import {
  buildSessionStart,
  createAssignedCase,
  createCaseInStatus,
} from './support/cases.js';
import {buildDocument} from './support/media.js';
import {startInstance, useTestServer} from './support/testServer.js';

const server = useTestServer();
const lender = useLender(server);

describe('HTTPS', () => {
  test('is required', async () => {
    const response = await supertest(server.url).get('/config');

    expect([response.status, response.body.code]).toEqual([
      403,
      'https_required',
    ]);
  });

  test.each([false, '192.0.2.10'])(
    'is not claimed by a header from an untrusted address, with trustProxy %j',
    async trustProxy => {
      const instance = await startInstance(server, {trustProxy});
      onTestFinished(() => instance.close());

      expect((await instance.anonymous.get('/config')).status).toBe(403);
    },
  );

  test('is announced with Strict-Transport-Security', async () => {
    expect(
      (await server.anonymous.get('/config')).get('Strict-Transport-Security'),
    ).toContain('max-age=31536000');
  });
});

describe('public endpoints', () => {
  test('the reachability probe accepts a cache-busting parameter', async () => {
    expect((await server.anonymous.head('/ping?_=1767225600000')).status).toBe(
      204,
    );
  });

  test('the configuration has its defaults', async () => {
    expect((await server.anonymous.get('/config')).body).toEqual({
      minVersion: '1.0.0',
      latestVersion: '1.0.0',
      matchRadiusM: 200,
      warnRadiusM: 500,
      currencyCode: 'INR',
      androidStoreUrl: null,
      iosStoreUrl: null,
    });
  });

  test('the health check passes', async () => {
    expect((await server.anonymous.get('/health')).body).toEqual({
      status: 'ok',
    });
  });

  test('the health check fails without the media directory', async () => {
    await rename(server.mediaDirectory, `${server.mediaDirectory}-moved`);
    onTestFinished(() =>
      rename(`${server.mediaDirectory}-moved`, server.mediaDirectory),
    );

    const response = await server.anonymous.get('/health');

    expect([response.status, response.body.message]).toEqual([
      503,
      'The media directory is unavailable.',
    ]);
  });

  test('the health check fails without the database', async () => {
    const database = await connectDatabase(server.databaseUrl);
    const instance = await startInstance(server, {database});
    onTestFinished(() => instance.close());
    await database.destroy();

    const response = await instance.anonymous.get('/health');

    expect([response.status, response.body.message]).toEqual([
      503,
      'The database is unavailable.',
    ]);
  });
});

describe('bad input', () => {
  test('a body above 1 MiB is refused', async () => {
    const response = await server.anonymous.post('/auth/otp/request', {
      phone: '1'.repeat(1_048_576),
    });

    expect(response.status).toBe(413);
    expect(response.body).toEqual({
      code: 'body_too_large',
      message: 'The request body exceeds 1048576 bytes.',
    });
  });

  test.each([
    ['notes', 2000, '/sessions', buildSessionStart],
    ['title', 120, '/media', loanCase => buildDocument(loanCase).metadata],
  ])(
    '%s above %i characters is refused by name',
    async (field, maxLength, path, buildBody) => {
      const body = buildBody(await createAssignedCase(lender));

      const response = await lender.officer.post(path, {
        ...body,
        [field]: 'x'.repeat(maxLength + 1),
      });

      expect(response.body.message).toContain(
        `${field} must NOT have more than ${maxLength} characters`,
      );
    },
  );

  test.each([
    [
      'malformed JSON',
      () =>
        server.anonymous.post('/auth/refresh').type('json').send('{"refresh'),
      400,
    ],
    [
      'a form body',
      () => server.anonymous.post('/auth/refresh').type('form').send('a=1'),
      415,
    ],
    ['a malformed id', () => lender.officer.get('/media/1/content'), 400],
    ['a malformed escape', () => lender.officer.get('/media/%E0/content'), 400],
    [
      'a malformed cursor',
      () => lender.officer.get('/cases?since=yesterday'),
      400,
    ],
    [
      'an uppercase path with an invalid body',
      () => lender.officer.post('/MEDIA', {}),
      400,
    ],
    ['an unknown path', () => server.anonymous.get('/unknown'), 404],
    ['an unknown method', () => server.anonymous.delete('/config'), 405],
  ])('%s gets a JSON error', async (_description, send, expectedStatus) => {
    expect((await send()).status).toBe(expectedStatus);
  });
});

describe('logs', () => {
  const findLogged = texts =>
    texts.filter(text => server.logLines.join('').includes(text));

  test('have one JSON line for a request', async () => {
    await lender.reviewer.get('/back-office/officers?page=1');

    await expect
      .poll(() => JSON.parse(server.logLines.at(-1)))
      .toMatchObject({
        req: {method: 'GET', path: '/back-office/officers'},
        res: {statusCode: 200},
        responseTime: expect.any(Number),
      });
  });

  test('hold no token, code or borrower data', async () => {
    const {officer, reviewer} = lender;
    await createCaseInStatus(lender, 'accepted');
    await reviewer.get('/back-office/cases?search=Riverside');

    const codePattern = new RegExp(
      `[^0-9a-f]${readLastCode(server, officer.phone)}[^0-9a-f]`,
    );
    expect(server.logLines.join('')).not.toMatch(codePattern);
    expect(
      findLogged([
        officer.token,
        officer.refreshToken,
        officer.phone,
        reviewer.token,
        'Riverside',
        '9876543210',
      ]),
    ).toEqual([]);
  });

  test('hold the cause of a database error, without the failing row', async () => {
    const {id} = await createAssignedCase(lender);
    await server.database.raw(
      'alter table cases add constraint reject_all check (false) not valid',
    );
    onTestFinished(() =>
      server.database.raw('alter table cases drop constraint reject_all'),
    );

    await lender.officer
      .put(`/cases/${id}`, {borrowerName: 'Hilltop Stores'})
      .expect(500);

    await expect
      .poll(() => findLogged(['reject_all', 'Hilltop', 'Market Road']))
      .toEqual(['reject_all']);
  });
});

test('an internal error tells the client nothing about its cause', async () => {
  const {photo} = await createCaseInStatus(lender, 'in_progress');
  vi.spyOn(server.mediaStore, 'read').mockRejectedValue(
    new Error('EIO: /srv/media'),
  );

  const response = await lender.officer.get(`/media/${photo.id}/content`);

  expect(response.body).toEqual({
    code: 'internal_error',
    message: 'The server could not process the request.',
  });
});

test('the server recovers after its database connections are terminated', async () => {
  const {database, schemaName} = server;
  await Promise.all([1, 2, 3].map(() => lender.officer.get('/cases')));

  await database.raw(
    'select pg_terminate_backend(pid, 5000) from pg_stat_activity where application_name = ? and pid <> pg_backend_pid()',
    [schemaName],
  );

  await expect
    .poll(async () => (await lender.officer.get('/cases')).status)
    .toBe(200);
});
