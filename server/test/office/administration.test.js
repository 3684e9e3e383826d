import {beforeEach, expect, test} from 'vitest';
import {
  createLender,
  generatePhone,
  provisionOfficer,
} from '../support/accounts.js';
import {
  buildCase,
  createAssignedCase,
  createCaseInStatus,
  fetchReport,
} from '../support/cases.js';
import {createBrowser, signInNewStaff} from '../support/officeBrowser.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();
let lender, browser;

beforeEach(async () => {
  lender = await createLender(server);
  browser = await signInNewStaff(server, lender, 'administrator');
});

const submitForm = async (url, action, fields) =>
  browser.submit(await browser.get(url), action, fields);

const requestOfficerCode = phone =>
  server.anonymous.post('/auth/otp/request', {phone});

test('adds an officer, who can then ask for a code', async () => {
  await submitForm('/office/officers/new', '/new', {
    name: 'New Officer',
    phone: '+91 91234-56789',
  });

  expect((await requestOfficerCode('+919123456789')).status).toBe(200);
});

test('says beside the field that a number is taken', async () => {
  const page = await submitForm('/office/officers/new', '/new', {
    name: 'New Officer',
    phone: lender.officer.phone,
  });

  expect(page.getTexts('#phone-description')).toEqual([
    'This number is already registered.',
  ]);
});

test('deactivates an officer', async () => {
  await submitForm('/office/officers', `${lender.officer.id}/deactivate`);

  expect((await lender.officer.get('/cases')).status).toBe(401);
});

test('reactivates an officer', async () => {
  await submitForm('/office/officers', `${lender.officer.id}/deactivate`);

  await submitForm('/office/officers', `${lender.officer.id}/reactivate`);

  expect((await requestOfficerCode(lender.officer.phone)).status).toBe(200);
});

test('renames an officer', async () => {
  const {id, phone} = lender.officer;

  const page = await submitForm(`/office/officers/${id}`, id, {
    name: 'Renamed Officer',
    phone,
  });

  expect(page.getTexts('tbody th strong')).toEqual(['Renamed Officer']);
});

test("counts only an officer's open cases", async () => {
  await createAssignedCase(lender);
  await createCaseInStatus(lender, 'forwarded');

  expect(
    (await browser.get('/office/officers')).getTexts('a[href*=officerId]'),
  ).toEqual(['1 case']);
});

test('adds a staff member in the chosen role', async () => {
  const phone = generatePhone();
  await submitForm('/office/staff/new', '/new', {
    name: 'New Reviewer',
    phone,
    role: 'reviewer',
  });

  const page = await createBrowser(server).signIn(phone);

  expect(page.getTexts('.account small')).toEqual(['Reviewer']);
});

test('refuses to deactivate the last administrator', async () => {
  await submitForm(
    '/office/staff',
    `${lender.firstAdministrator.id}/deactivate`,
  );

  const page = await submitForm(
    '/office/staff',
    `${browser.user.id}/deactivate`,
  );

  expect(page.getTexts('.notice.danger')).toEqual([
    'The organization needs at least one active administrator.',
  ]);
});

test('creates a case from values as they are typed', async () => {
  await submitForm(
    '/office/cases/new',
    '/new',
    buildCase(lender.officer, {loanAmount: '₹ 1,00,000', ratePct: '12 %'}),
  );

  expect((await lender.officer.get('/cases')).body.cases).toMatchObject([
    {loanAmount: '100000', ratePct: '12', emi: '8884.88'},
  ]);
});

test('marks only the invalid fields of a new case', async () => {
  const page = await submitForm(
    '/office/cases/new',
    '/new',
    buildCase(lender.officer, {expectedLat: '91', tenureMonths: '0'}),
  );

  expect(page.getTexts('.field:has([aria-invalid=true]) label')).toEqual([
    'Latitude',
    'Tenure in months',
  ]);
});

test('reassigns a case', async () => {
  const loanCase = await createAssignedCase(lender);
  const {id} = await provisionOfficer(server, lender.orgId);

  await submitForm(`/office/cases/${loanCase.id}`, '/assign', {officerId: id});

  expect((await fetchReport(lender, loanCase)).case.officerId).toBe(id);
});

test('tells officers of the same name apart by phone number', async () => {
  const officer = await provisionOfficer(server, lender.orgId, 'Field Officer');

  const page = await browser.get('/office/cases/new');

  expect(page.getTexts(`option[value=${officer.id}]`)).toEqual([
    `Field Officer (${officer.phone})`,
  ]);
});

test('reports the result of an import', async () => {
  const template = (await browser.get('/office/import/template.csv')).text;

  const page = await browser.upload(
    '/office/import',
    template.replace('(+91) 90000 00000', lender.officer.phone),
  );

  expect(page.getTexts('.notice strong')).toEqual(['Imported 1 case']);
});

test("lists an import's problems by row and column", async () => {
  const template = (await browser.get('/office/import/template.csv')).text;

  const page = await browser.upload('/office/import', template);

  expect(page.getTexts('.problem-list td')).toEqual([
    '2',
    'Officer phone',
    'No active officer has the number +919000000000.',
  ]);
});

test('states the size limit for a larger upload', async () => {
  const page = await browser.upload(
    '/office/import',
    Buffer.alloc(11 * 1024 * 1024),
  );

  expect(page.getTexts('.notice.danger p')).toEqual([
    'The file is larger than 10 MB. Split it into several files.',
  ]);
});

test.each(['/office/unknown', '/office/cases/42', '/office/officers/42'])(
  'shows the not-found page at %s',
  async url => {
    const page = await browser.get(url);

    expect([page.status, ...page.getTexts('h1')]).toEqual([
      404,
      "We couldn't find that",
    ]);
  },
);

test('shows an error page without details when the database fails', async ({
  onTestFinished,
}) => {
  await server.database.schema.renameTable('cases', 'hiddenCases');
  onTestFinished(() =>
    server.database.schema.renameTable('hiddenCases', 'cases'),
  );

  const page = await browser.get('/office');

  expect([page.status, ...page.getTexts('h1')]).toEqual([
    500,
    'Something went wrong on our side',
  ]);
  expect(page.text).not.toContain('select');
});
