import {beforeEach, expect, test} from 'vitest';
import {requestOtp, signInStaff} from '../src/services/otp.js';
import {authenticateStaff} from '../src/services/tokens.js';
import {createLender, generatePhone, readLastCode} from './support/accounts.js';
import {createClient} from './support/client.js';
import {useTestServer} from './support/testServer.js';

const server = useTestServer();
let lender;
let officer;

beforeEach(async () => {
  lender = await createLender(server);
  officer = lender.officer;
});

const refreshTokens = refreshToken =>
  server.anonymous.post('/auth/refresh', {refreshToken});
const syncWith = token => createClient([server.url], token).get('/cases');
const editOfficer = fields =>
  lender.administrator
    .patch(`/back-office/officers/${officer.id}`, fields)
    .expect(200);
const ageTokens = age =>
  server.database('tokens').update({
    expiresAt: server.database.raw('expires_at - ?::interval', [age]),
  });

const signInAdministrator = async () => {
  const credentials = {
    phone: lender.firstAdministrator.phone,
    address: '127.0.0.1',
  };
  await requestOtp(server, {...credentials, userType: 'staff'});
  const {token} = await signInStaff(server, {
    ...credentials,
    code: readLastCode(server, credentials.phone),
  });
  return token;
};

test('an access token expires after an hour', async () => {
  await ageTokens('1 hour');

  expect((await officer.get('/cases')).status).toBe(401);
});

test.each([
  ['89 days', 200],
  ['90 days', 401],
])(
  'a refresh after %s offline responds with %i',
  async (age, expectedStatus) => {
    await ageTokens(age);

    expect((await refreshTokens(officer.refreshToken)).status).toBe(
      expectedStatus,
    );
  },
);

test('a refresh returns a working access token', async () => {
  const {body} = await refreshTokens(officer.refreshToken);

  expect((await syncWith(body.accessToken)).status).toBe(200);
});

test('a refresh token works again when the response was lost', async () => {
  await refreshTokens(officer.refreshToken);

  expect((await refreshTokens(officer.refreshToken)).status).toBe(200);
});

test('the first of two successors works when the second was lost', async () => {
  const {body} = await refreshTokens(officer.refreshToken);
  await refreshTokens(officer.refreshToken);

  expect((await refreshTokens(body.refreshToken)).status).toBe(200);
});

test('using the successor revokes the previous refresh token', async () => {
  const {body} = await refreshTokens(officer.refreshToken);
  await refreshTokens(body.refreshToken);

  expect((await refreshTokens(officer.refreshToken)).status).toBe(401);
});

test('an access token is not a refresh token', async () => {
  expect((await refreshTokens(officer.token)).status).toBe(401);
});

test('a refresh token is not an access token', async () => {
  expect((await syncWith(officer.refreshToken)).status).toBe(401);
});

test('no token or API key is stored in the clear', async () => {
  const stored = JSON.stringify([
    await server.database('tokens'),
    await server.database('apiKeys'),
  ]);

  const secrets = [
    officer.token,
    officer.refreshToken,
    lender.administrator.token,
  ];
  expect(secrets.filter(secret => stored.includes(secret))).toEqual([]);
});

test('signing out revokes both tokens', async () => {
  await server.anonymous
    .post('/auth/logout', {refreshToken: officer.refreshToken})
    .expect(204);

  expect((await officer.get('/cases')).status).toBe(401);
  expect((await refreshTokens(officer.refreshToken)).status).toBe(401);
});

test('signing out with an unknown token succeeds', async () => {
  const response = await server.anonymous.post('/auth/logout', {
    refreshToken: 'unknown',
  });

  expect(response.status).toBe(204);
});

test('deactivation takes effect on the next request', async () => {
  await editOfficer({active: false});

  expect((await officer.get('/cases')).status).toBe(401);
});

test('reactivation does not revive earlier tokens', async () => {
  await editOfficer({active: false});
  await editOfficer({active: true});

  expect((await refreshTokens(officer.refreshToken)).status).toBe(401);
});

test('a new phone number signs the officer out', async () => {
  await editOfficer({phone: generatePhone()});

  expect((await officer.get('/cases')).status).toBe(401);
});

test('a new name keeps the officer signed in', async () => {
  await editOfficer({name: 'Renamed Officer'});

  expect((await officer.get('/cases')).status).toBe(200);
});

test('a staff token identifies its staff member', async () => {
  const actor = await authenticateStaff(server, await signInAdministrator());

  expect(actor).toMatchObject({
    type: 'staff',
    role: 'administrator',
    orgId: lender.orgId,
  });
});

test('a staff token is not an officer token', async () => {
  expect((await syncWith(await signInAdministrator())).status).toBe(401);
});

test('an officer token is not a staff token', async () => {
  expect(await authenticateStaff(server, officer.token)).toBeNull();
});
