import {beforeAll, describe, expect, test} from 'vitest';
import {
  createLender,
  generatePhone,
  signInNewOfficer,
} from './support/accounts.js';
import {
  acceptCase,
  assignCase,
  buildCase,
  completeCase,
  createCaseInStatus,
  forwardCase,
  returnCase,
} from './support/cases.js';
import {putBytes} from './support/media.js';
import {OPERATIONS} from './support/openApi.js';
import {useTestServer} from './support/testServer.js';

const server = useTestServer();

const PUBLIC_ROUTES = [
  'GET /health',
  'HEAD /ping',
  'GET /config',
  'POST /auth/otp/request',
  'POST /auth/otp/verify',
  'POST /auth/refresh',
  'POST /auth/logout',
];

/*
 * A row is [route, case status, send, owner's status, outsider's status, reviewer's status].
 * `send(client, loanCase, lender)` addresses a record of `lender`. An outsider is a colleague
 * or another organization's officer or administrator, and never sees the case or its people.
 */
// prettier-ignore
const OFFICER_ROWS = [
  ['GET /cases', 'assigned', client => client.get('/cases'), 200, 200],
  ['PUT /cases/{id}', 'assigned', (client, {id}) => client.put(`/cases/${id}`, {ratePct: '9'}), 200, 404],
  ['POST /cases/{id}/complete', 'in_progress', (client, loanCase) => completeCase(client, loanCase), 200, 404],
  ['POST /cases/{id}/forward', 'completed', (client, loanCase) => forwardCase(client, loanCase), 200, 404],
  ['GET /cases/{id}/media', 'in_progress', (client, {id}) => client.get(`/cases/${id}/media`), 200, 404],
  ['POST /sessions', 'in_progress', (client, {session}) => client.post('/sessions', session), 200, 404],
  ['POST /media', 'in_progress', (client, {photo}) => client.post('/media', photo.metadata), 200, 404],
  ['DELETE /media/{id}', 'in_progress', (client, {photo}) => client.delete(`/media/${photo.id}`), 204, 404],
  ['PUT /media/{id}/files/{chunkIndex}', 'in_progress', (client, {photo}) => putBytes(client, photo), 200, 404],
  ['GET /media/{id}/content', 'in_progress', (client, {photo}) => client.get(`/media/${photo.id}/content`), 200, 404],
  ['GET /media/{id}/thumbnail', 'in_progress', (client, {photo}) => client.get(`/media/${photo.id}/thumbnail`), 200, 404],
];

// prettier-ignore
const BACK_OFFICE_ROWS = [
  ['GET /back-office/officers', 'assigned', client => client.get('/back-office/officers'), 200, 200, 200],
  ['POST /back-office/officers', 'assigned', client => client.post('/back-office/officers', {name: 'Second User', phone: generatePhone()}), 201, 201, 403],
  ['PATCH /back-office/officers/{id}', 'assigned', (client, {officerId}) => client.patch(`/back-office/officers/${officerId}`, {name: 'Renamed Officer'}), 200, 404, 403],
  ['GET /back-office/staff', 'assigned', client => client.get('/back-office/staff'), 200, 200, 403],
  ['POST /back-office/staff', 'assigned', client => client.post('/back-office/staff', {name: 'Second User', phone: generatePhone(), role: 'reviewer'}), 201, 201, 403],
  ['PATCH /back-office/staff/{id}', 'assigned', (client, _case, {firstAdministrator}) => client.patch(`/back-office/staff/${firstAdministrator.id}`, {name: 'Renamed Administrator'}), 200, 404, 403],
  ['GET /back-office/cases', 'assigned', (client, {officerId}) => client.get(`/back-office/cases?officerId=${officerId}`), 200, 200, 200],
  ['POST /back-office/cases', 'assigned', (client, _case, {officer}) => client.post('/back-office/cases', buildCase(officer)), 201, 400, 403],
  ['PATCH /back-office/cases/{id}', 'assigned', (client, {id}) => client.patch(`/back-office/cases/${id}`, {expectedLat: 13}), 200, 404, 403],
  ['POST /back-office/cases/{id}/assign', 'assigned', (client, loanCase, {officer}) => assignCase(client, loanCase, officer), 200, 404, 403],
  ['POST /back-office/cases/{id}/accept', 'forwarded', (client, loanCase) => acceptCase(client, loanCase), 200, 404, 200],
  ['POST /back-office/cases/{id}/rework', 'forwarded', (client, loanCase) => returnCase(client, loanCase), 200, 404, 200],
  ['GET /back-office/cases/{id}/report', 'assigned', (client, {id}) => client.get(`/back-office/cases/${id}/report`), 200, 404, 200],
  ['GET /back-office/media/{id}/content', 'in_progress', (client, {photo}) => client.get(`/back-office/media/${photo.id}/content`), 200, 404, 200],
  ['GET /back-office/media/{id}/thumbnail', 'in_progress', (client, {photo}) => client.get(`/back-office/media/${photo.id}/thumbnail`), 200, 404, 200],
];

let lender;
let otherLender;
let colleague;

beforeAll(async () => {
  lender = await createLender(server);
  otherLender = await createLender(server);
  colleague = await signInNewOfficer(server, lender.orgId);
});

const listRoutes = scheme =>
  OPERATIONS.filter(
    ({security = [{officerToken: []}]}) =>
      Object.keys(security[0] ?? {none: []})[0] === scheme,
  )
    .map(({route}) => route)
    .sort();

const listLeakedIds = (response, loanCase) =>
  [loanCase.id, lender.orgId, lender.officer.id].filter(id =>
    response.text?.includes(id),
  );

test.each([
  ['none', PUBLIC_ROUTES],
  ['officerToken', OFFICER_ROWS.map(([route]) => route)],
  ['apiKey', BACK_OFFICE_ROWS.map(([route]) => route)],
])('every operation with security "%s" has a row', (scheme, routes) => {
  expect(routes.toSorted()).toEqual(listRoutes(scheme));
});

describe.each(OFFICER_ROWS)(
  '%s',
  (_route, status, send, ownerStatus, outsiderStatus) => {
    let loanCase;

    beforeAll(async () => {
      loanCase = await createCaseInStatus(lender, status);
    });

    test.each([
      ['no token', () => server.anonymous],
      ['an API key', () => lender.administrator],
    ])('responds to %s with 401', async (_description, getClient) => {
      expect((await send(getClient(), loanCase)).status).toBe(401);
    });

    test.each([
      ['a colleague', () => colleague],
      ["another organization's officer", () => otherLender.officer],
    ])('hides the case from %s', async (_description, getClient) => {
      const response = await send(getClient(), loanCase);

      expect(response.status).toBe(outsiderStatus);
      expect(listLeakedIds(response, loanCase)).toEqual([]);
    });

    test('serves the assignee', async () => {
      expect((await send(lender.officer, loanCase)).status).toBe(ownerStatus);
    });
  },
);

describe.each(BACK_OFFICE_ROWS)(
  '%s',
  (_route, status, send, ownerStatus, outsiderStatus, reviewerStatus) => {
    let loanCase;

    beforeAll(async () => {
      loanCase = await createCaseInStatus(lender, status);
    });

    test.each([
      ['no token', () => server.anonymous],
      ['an officer token', () => lender.officer],
    ])('responds to %s with 401', async (_description, getClient) => {
      expect((await send(getClient(), loanCase, lender)).status).toBe(401);
    });

    test("hides the records from another organization's administrator", async () => {
      const response = await send(otherLender.administrator, loanCase, lender);

      expect(response.status).toBe(outsiderStatus);
      expect(listLeakedIds(response, loanCase)).toEqual([]);
    });

    test(`responds to a reviewer with ${reviewerStatus}`, async () => {
      const reviewedCase = await createCaseInStatus(lender, status);

      expect((await send(lender.reviewer, reviewedCase, lender)).status).toBe(
        reviewerStatus,
      );
    });

    test('serves an administrator', async () => {
      expect((await send(lender.administrator, loanCase, lender)).status).toBe(
        ownerStatus,
      );
    });
  },
);
