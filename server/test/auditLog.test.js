import {beforeEach, expect, onTestFinished, test} from 'vitest';
import {createLender, signInNewOfficer} from './support/accounts.js';
import {
  assignCase,
  createAssignedCase,
  createCaseInStatus,
  fetchReport,
} from './support/cases.js';
import {useTestServer} from './support/testServer.js';

const server = useTestServer();
let lender;

beforeEach(async () => {
  lender = await createLender(server);
});

test("a case's history names each change and its actor", async () => {
  const loanCase = await createCaseInStatus(lender, 'rework');
  await lender.officer.delete(`/media/${loanCase.photo.id}`);
  await assignCase(
    lender.administrator,
    loanCase,
    await signInNewOfficer(server, lender.orgId),
  );

  const {history} = await fetchReport(lender, loanCase);

  expect(
    history.map(({action, actorName}) => `${action} by ${actorName}`),
  ).toEqual([
    'case.created by Loan system (administrator)',
    'session.started by Field Officer',
    'media.registered by Field Officer',
    'media.uploaded by Field Officer',
    'media.registered by Field Officer',
    'media.uploaded by Field Officer',
    'session.ended by Field Officer',
    'case.completed by Field Officer',
    'case.forwarded by Field Officer',
    'case.returned by Loan system (reviewer)',
    'media.deleted by Field Officer',
    'case.reassigned by Loan system (administrator)',
  ]);
});

test("the report lists the officer's edits with old and new values", async () => {
  const loanCase = await createAssignedCase(lender);
  await lender.officer.put(`/cases/${loanCase.id}`, {
    ratePct: '0',
    tenureMonths: 12,
  });

  const {edits} = await fetchReport(lender, loanCase);

  expect(edits).toMatchObject([
    {
      field: 'ratePct',
      oldValue: '12',
      newValue: '0',
      officerName: 'Field Officer',
    },
    {
      field: 'emi',
      oldValue: '8884.88',
      newValue: '8333.33',
      officerName: 'Field Officer',
    },
  ]);
});

test('a sign-in is recorded with its address', async () => {
  const entries = await server
    .database('auditLog')
    .where({actorId: lender.officer.id});

  expect(entries).toMatchObject([
    {action: 'user.signed_in', details: {address: '127.0.0.1'}},
  ]);
});

test('a deactivation is recorded', async () => {
  await lender.administrator.patch(
    `/back-office/officers/${lender.officer.id}`,
    {active: false},
  );

  const entries = await server
    .database('auditLog')
    .where({actorId: lender.administrator.id});

  expect(entries).toMatchObject([
    {
      action: 'user.edited',
      details: {
        userId: lender.officer.id,
        changes: [{field: 'active', oldValue: true, newValue: false}],
      },
    },
  ]);
});

test('a change is rolled back when its entry cannot be written', async () => {
  const loanCase = await createCaseInStatus(lender, 'in_progress');
  await server.database.raw(
    'alter table audit_log add constraint reject_all check (false) not valid',
  );
  onTestFinished(() =>
    server.database.raw('alter table audit_log drop constraint reject_all'),
  );

  await lender.officer.delete(`/media/${loanCase.photo.id}`).expect(500);

  expect((await fetchReport(lender, loanCase)).media[0].deleted).toBe(false);
});

test.each([
  "update audit_log set action = 'changed'",
  'delete from audit_log',
  'truncate audit_log',
])('the database rejects "%s"', async statement => {
  await expect(server.database.raw(statement)).rejects.toThrow(
    'audit_log is append-only',
  );
});
