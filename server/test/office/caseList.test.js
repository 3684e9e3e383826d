import {beforeEach, expect, test} from 'vitest';
import {createCliActor} from '../../src/services/actors.js';
import {createCases} from '../../src/services/caseAssignment.js';
import {createLender, provisionOfficer} from '../support/accounts.js';
import {
  buildCase,
  buildSessionStart,
  createAssignedCase,
  createCaseInStatus,
  forwardCase,
  getLatitudeAt,
} from '../support/cases.js';
import {signInNewStaff} from '../support/officeBrowser.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();
let lender, browser;

beforeEach(async () => {
  lender = await createLender(server);
  browser = await signInNewStaff(server, lender, 'reviewer');
});

const listBorrowers = async url =>
  (await browser.get(url)).getTexts('tbody th a');

const createManyCases = count =>
  createCases(
    server,
    createCliActor(lender.orgId),
    Array.from({length: count}, () => buildCase(lender.officer)),
  );

test('queues only forwarded cases, longest waiting first', async () => {
  const last = await createCaseInStatus(lender, 'completed', {
    borrowerName: 'Last',
  });
  await createCaseInStatus(lender, 'forwarded', {borrowerName: 'First'});
  await createAssignedCase(lender, {borrowerName: 'Not forwarded'});
  await forwardCase(lender.officer, last).expect(200);

  expect(await listBorrowers('/office')).toEqual(['First', 'Last']);
});

test("shows a case's flags, most serious first", async () => {
  const loanCase = await createAssignedCase(lender);
  const session = buildSessionStart(loanCase, {
    startLat: getLatitudeAt(300),
    isLocationMocked: true,
  });
  await lender.officer.post('/sessions', session).expect(200);

  const page = await browser.get('/office/cases');

  expect(page.getTexts('tbody .chips .chip')).toEqual([
    'Fake location',
    'Near the place',
  ]);
});

test('filters by status', async () => {
  await createAssignedCase(lender, {borrowerName: 'Assigned'});
  await createCaseInStatus(lender, 'rework', {borrowerName: 'Returned'});

  expect(await listBorrowers('/office/cases?status=rework')).toEqual([
    'Returned',
  ]);
});

test('filters by officer', async () => {
  const officer = await provisionOfficer(server, lender.orgId);
  await createAssignedCase(lender, {borrowerName: 'Other'});
  await createAssignedCase({...lender, officer}, {borrowerName: 'Theirs'});

  expect(await listBorrowers(`/office/cases?officerId=${officer.id}`)).toEqual([
    'Theirs',
  ]);
});

test("counts only a search's matches in the status tabs", async () => {
  await createAssignedCase(lender, {borrowerName: 'Kaveri Textiles'});
  await createAssignedCase(lender, {borrowerName: 'Annapurna Dairy'});

  const page = await browser.get('/office/cases?search=kaveri');

  expect(page.getTexts('.status-tabs a').slice(0, 3)).toEqual([
    'All 1',
    'Assigned 1',
    'In progress 0',
  ]);
});

test('keeps the filters in the link to the next page', async () => {
  await createManyCases(26);

  const page = await browser.get(
    '/office/cases?status=assigned&search=riverside',
  );

  expect(page.$('[aria-label="Next page"]').attr('href')).toBe(
    '/office/cases?status=assigned&search=riverside&page=2',
  );
});

test.each([
  ['page=2', '26–26 of 26'],
  ['page=99', '26–26 of 26'],
  ['page=99999999999999999999', '1–25 of 26'],
  ['search=%00riverside', '1–25 of 26'],
  ['page=-1', '1–25 of 26'],
  ['page=x&status=x&search=a&search=b', '1–25 of 26'],
])('reads ?%s as cases %s', async (query, range) => {
  await createManyCases(26);

  expect(
    (await browser.get(`/office/cases?${query}`)).getTexts('.paging p'),
  ).toEqual([range]);
});

test.each([
  ['/office', 'Nothing to review'],
  ['/office/cases?status=accepted', 'No cases with this status'],
  ['/office/cases?search=nobody', 'No cases match'],
  ['/office/cases?search=100%', 'No cases match'],
  ['/office/cases?officerId=%00', 'No cases match'],
])('explains why %s is empty', async (url, title) => {
  await createAssignedCase(lender);

  expect((await browser.get(url)).getTexts('.empty-state h2')).toEqual([title]);
});

test.each([
  [300, 200],
  [301, 400],
])('responds to a search of %i characters with %i', async (length, status) => {
  const search = ''.padEnd(length, 'a ');

  expect((await browser.get(`/office/cases?search=${search}`)).status).toBe(
    status,
  );
});
