import {beforeEach, expect, test} from 'vitest';
import {createCliActor} from '../src/services/actors.js';
import {createCases} from '../src/services/caseAssignment.js';
import {editCase} from '../src/services/officerCases.js';
import {forceFullSync} from '../src/services/restore.js';
import {createLender, signInNewOfficer} from './support/accounts.js';
import {
  assignCase,
  buildCase,
  buildSessionEnd,
  createAssignedCase,
  createCaseInStatus,
  createStartedCase,
} from './support/cases.js';
import {buildPhoto, putBytes, registerFile} from './support/media.js';
import {waitForLockWaiters} from './support/locks.js';
import {useTestServer} from './support/testServer.js';

const server = useTestServer();
let lender;
let officer;

beforeEach(async () => {
  lender = await createLender(server);
  officer = lender.officer;
});

const syncCases = async (since, client = officer) =>
  (await client.get('/cases').query({since}).expect(200)).body;
const listIds = records => records.map(({id}) => id);

test('an unchanged sync is empty and keeps its cursor', async () => {
  await createAssignedCase(lender);
  const {nextSince} = await syncCases();

  expect(await syncCases(nextSince)).toEqual({
    cases: [],
    removedCaseIds: [],
    nextSince,
    hasMore: false,
  });
});

test('a sync has only the cases that changed since the cursor', async () => {
  const editedCase = await createAssignedCase(lender);
  await createAssignedCase(lender);
  const {nextSince} = await syncCases();
  await officer.put(`/cases/${editedCase.id}`, {ratePct: '9'});

  expect(listIds((await syncCases(nextSince)).cases)).toEqual([editedCase.id]);
});

test('pages of 100 carry each case once', async () => {
  const inputs = Array.from({length: 150}, () => buildCase(officer));
  const caseIds = await createCases(
    server,
    createCliActor(lender.orgId),
    inputs,
  );

  const firstPage = await syncCases();
  const secondPage = await syncCases(firstPage.nextSince);

  expect([
    firstPage.cases.length,
    firstPage.hasMore,
    secondPage.hasMore,
  ]).toEqual([100, true, false]);
  expect(listIds([...firstPage.cases, ...secondPage.cases]).sort()).toEqual(
    caseIds.sort(),
  );
});

test('a change that commits late is not skipped', async () => {
  const lateCase = await createAssignedCase(lender);
  const otherCase = await createAssignedCase(lender);
  const transaction = await server.database.transaction();
  await editCase(
    {database: transaction},
    {...officer, type: 'officer'},
    lateCase.id,
    {ratePct: '9'},
  );
  const otherEdit = officer
    .put(`/cases/${otherCase.id}`, {ratePct: '8'})
    .then();
  await waitForLockWaiters(server, 1);
  const {nextSince} = await syncCases();
  await transaction.commit();
  await otherEdit;

  expect(listIds((await syncCases(nextSince)).cases)).toEqual([
    lateCase.id,
    otherCase.id,
  ]);
});

test.each([
  [
    'ending a session',
    ({session}) => officer.post('/sessions', buildSessionEnd(session)),
  ],
  [
    'registering a file',
    loanCase => registerFile(officer, buildPhoto(loanCase)),
  ],
  ['storing a file', (_loanCase, photo) => putBytes(officer, photo)],
  [
    'deleting media',
    (_loanCase, photo) => officer.delete(`/media/${photo.metadata.id}`),
  ],
])('%s syncs the case with a higher version', async (_description, change) => {
  const loanCase = await createStartedCase(lender);
  const photo = buildPhoto(loanCase);
  await registerFile(officer, photo);
  const before = await syncCases();

  await change(loanCase, photo);

  expect((await syncCases(before.nextSince)).cases[0].version).toBe(
    before.cases[0].version + 1,
  );
});

test('a case carries its sessions and media, deleted records included', async () => {
  const {session, photo, audio} = await createCaseInStatus(
    lender,
    'in_progress',
  );
  await officer.delete(`/media/${photo.id}`);

  const {cases} = await syncCases();

  expect(listIds(cases[0].sessions)).toEqual([session.id]);
  expect(cases[0].media).toMatchObject([
    {id: photo.id, deleted: true},
    {id: audio.id, deleted: false},
  ]);
});

test('an accepted case carries its sessions and no media', async () => {
  const {session} = await createCaseInStatus(lender, 'accepted');

  expect((await syncCases()).cases).toMatchObject([
    {sessions: [{id: session.id}], media: []},
  ]);
});

test("a returned case carries the reviewer's notes", async () => {
  await createCaseInStatus(lender, 'rework');

  expect((await syncCases()).cases).toMatchObject([
    {status: 'rework', reworkNotes: 'Retake the shop front.'},
  ]);
});

test('a reassigned case is removed from its former assignee', async () => {
  const loanCase = await createAssignedCase(lender);
  const {nextSince} = await syncCases();
  await assignCase(
    lender.administrator,
    loanCase,
    await signInNewOfficer(server, lender.orgId),
  );

  expect(await syncCases(nextSince)).toMatchObject({
    cases: [],
    removedCaseIds: [loanCase.id],
  });
});

test('a case that is assigned back is not listed as removed', async () => {
  const loanCase = await createAssignedCase(lender);
  await assignCase(
    lender.administrator,
    loanCase,
    await signInNewOfficer(server, lender.orgId),
  );
  await assignCase(lender.administrator, loanCase, officer);

  expect(await syncCases()).toMatchObject({
    cases: [{id: loanCase.id}],
    removedCaseIds: [],
  });
});

test("a former assignee's late evidence syncs to the new assignee", async () => {
  const loanCase = await createStartedCase(lender);
  const colleague = await signInNewOfficer(server, lender.orgId);
  await assignCase(lender.administrator, loanCase, colleague);
  const {nextSince} = await syncCases(undefined, colleague);

  await registerFile(officer, buildPhoto(loanCase));

  expect((await syncCases(nextSince, colleague)).cases[0].media).toMatchObject([
    {officerId: officer.id},
  ]);
});

test('a forced sync reaches a phone whose cursor and version are ahead of a restored database', async () => {
  await createAssignedCase(lender);

  await forceFullSync(server);

  expect((await syncCases('5000')).cases[0].version).toBeGreaterThan(5000);
});
