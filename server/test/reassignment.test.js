import {beforeEach, describe, expect, test} from 'vitest';
import {createLender, signInNewOfficer} from './support/accounts.js';
import {
  assignCase,
  buildSessionStart,
  completeCase,
  createCaseInStatus,
  forwardCase,
} from './support/cases.js';
import {buildPhoto, downloadBytes, storeFile} from './support/media.js';
import {useTestServer} from './support/testServer.js';

const server = useTestServer();
let lender;
let formerOfficer;
let newOfficer;
let loanCase;

beforeEach(async () => {
  lender = await createLender(server);
  formerOfficer = lender.officer;
  newOfficer = await signInNewOfficer(server, lender.orgId);
  loanCase = await createCaseInStatus(lender, 'completed');
  await assignCase(lender.administrator, loanCase, newOfficer).expect(200);
});

describe.each([
  [
    'edit',
    () => formerOfficer.put(`/cases/${loanCase.id}`, {ratePct: '9'}),
    200,
  ],
  [
    'session',
    () => formerOfficer.post('/sessions', buildSessionStart(loanCase)),
    200,
  ],
  [
    'photo',
    () => formerOfficer.post('/media', buildPhoto(loanCase).metadata),
    200,
  ],
  ['deletion', () => formerOfficer.delete(`/media/${loanCase.photo.id}`), 204],
])("a former assignee's %s", (_description, send, expectedStatus) => {
  test('is accepted while the case is open', async () => {
    expect((await send()).status).toBe(expectedStatus);
  });

  test('is refused once the case is forwarded', async () => {
    await forwardCase(newOfficer, loanCase).expect(200);

    expect((await send()).body.code).toBe('case_closed');
  });
});

test.each([
  ['complete', completeCase],
  ['forward', forwardCase],
])('a former assignee cannot %s the case', async (_description, send) => {
  const response = await send(formerOfficer, loanCase);

  expect([response.status, response.body.code]).toEqual([
    403,
    'case_reassigned',
  ]);
});

test("a former assignee cannot delete the new assignee's media", async () => {
  const {id} = await storeFile(newOfficer, buildPhoto(loanCase));

  expect((await formerOfficer.delete(`/media/${id}`)).status).toBe(404);
});

test('a former assignee cannot download media', async () => {
  expect(
    (await formerOfficer.get(`/media/${loanCase.photo.id}/content`)).status,
  ).toBe(404);
});

test("the new assignee downloads the former assignee's late upload", async () => {
  const photo = await storeFile(formerOfficer, buildPhoto(loanCase));

  expect(await downloadBytes(newOfficer, `/media/${photo.id}/content`)).toEqual(
    photo.bytes,
  );
});

test("the new assignee can delete the former assignee's media", async () => {
  expect((await newOfficer.delete(`/media/${loanCase.photo.id}`)).status).toBe(
    204,
  );
});

test('an accepted case cannot be reassigned', async () => {
  const response = await assignCase(
    lender.administrator,
    await createCaseInStatus(lender, 'accepted'),
    newOfficer,
  );

  expect([response.status, response.body.code]).toEqual([
    409,
    'invalid_status',
  ]);
});

test('a case cannot be reassigned to a deactivated officer', async () => {
  await lender.administrator.patch(
    `/back-office/officers/${formerOfficer.id}`,
    {active: false},
  );

  const response = await assignCase(
    lender.administrator,
    loanCase,
    formerOfficer,
  );

  expect(response.body.fields).toEqual({
    officerId: 'Choose an active officer.',
  });
});

test('opposite reassignments between two officers do not deadlock', async () => {
  const moves = [];
  for (let index = 0; index < 4; index++) {
    moves.push([await createCaseInStatus(lender, 'assigned'), newOfficer]);
    moves.push([
      await createCaseInStatus({...lender, officer: newOfficer}, 'assigned'),
      formerOfficer,
    ]);
  }

  const responses = await Promise.all(
    moves.map(move => assignCase(lender.administrator, ...move)),
  );

  expect(responses.map(({status}) => status)).toEqual(Array(8).fill(200));
});
