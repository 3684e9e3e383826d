import {beforeAll, beforeEach, expect, test} from 'vitest';
import {useLender} from '../support/accounts.js';
import {buildSessionStart, createAssignedCase} from '../support/cases.js';
import {signInNewStaff} from '../support/officeBrowser.js';
import {useTestServer} from '../support/testServer.js';

const LINK_SELECTOR = 'a[href$="/location"]';

const server = useTestServer();
const lender = useLender(server);
let browser, loanCase, form;

beforeAll(async () => {
  browser = await signInNewStaff(server, lender, 'administrator');
});

beforeEach(async () => {
  loanCase = await createAssignedCase(lender);
  form = await browser.get(`/office/cases/${loanCase.id}/location`);
});

const startVisit = () =>
  lender.officer.post('/sessions', buildSessionStart(loanCase)).expect(200);

const listLinks = async client =>
  (await client.get(`/office/cases/${loanCase.id}`)).getTexts(LINK_SELECTOR);

test('the report of an assigned case links to the form', async () => {
  expect(await listLinks(browser)).toEqual(['Correct the expected place']);
});

test('the report has no link for a reviewer', async () => {
  const reviewer = await signInNewStaff(server, lender, 'reviewer');

  expect(await listLinks(reviewer)).toEqual([]);
});

test('the report has no link after a visit has started', async () => {
  await startVisit();

  expect(await listLinks(browser)).toEqual([]);
});

test('the form starts with the stored values', () => {
  const inputs = form.$('fieldset input').toArray();

  expect(inputs.map(({attribs}) => attribs.value)).toEqual([
    '14 Market Road, Bengaluru',
    '12.9716',
    '77.5946',
  ]);
});

test('the history shows only the changed value', async () => {
  const page = await browser.submit(form, '/location', {
    expectedAddress: '14 Market Road, Bengaluru',
    expectedLat: '12.9176',
    expectedLng: '77.5946',
  });

  expect(page.getTexts('.history-detail li')).toEqual([
    'Latitude 12.9716 → 12.9176',
  ]);
});

test('an invalid value is explained beside its field', async () => {
  const page = await browser.submit(form, '/location', {expectedLat: '12.9 S'});

  expect(page.getTexts('#expectedLat-description')).toEqual([
    'Enter decimal degrees from -90 to 90.',
  ]);
});

test('a form that is sent after a visit has started is refused', async () => {
  await startVisit();

  const page = await browser.submit(form, '/location', {expectedLat: '13'});

  expect(page.getTexts('.notice.danger')).toEqual([
    "A visit has started, so the expected place can't be changed.",
  ]);
});
