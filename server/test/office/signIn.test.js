import {beforeEach, expect, test} from 'vitest';
import {createLender} from '../support/accounts.js';
import {createBrowser, provisionStaff} from '../support/officeBrowser.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer({generateOtpCode: () => '481516'});
let lender, reviewer, browser;

beforeEach(async () => {
  lender = await createLender(server);
  reviewer = await provisionStaff(server, lender, 'reviewer');
  browser = createBrowser(server);
});

const submitCode = async code =>
  browser.submit(await browser.requestCode(reviewer.phone), '/code', {code});

test('opens the review queue after the right code', async () => {
  const page = await browser.signIn(reviewer.phone);

  expect(page.getTexts('h1')).toEqual(['Review queue']);
});

test.each(['481 516', ' 481-516 ', '४८१५१६'])(
  'accepts the code typed as %j',
  async code => {
    expect((await submitCode(code)).url).toBe('/office');
  },
);

test.each([
  ['000000', 'That code is not correct. Attempts left: 4.'],
  ['4815', 'Enter the 6 digits that we sent you.'],
])('refuses the code %j beside its field', async (code, message) => {
  expect((await submitCode(code)).getTexts('.field-error')).toEqual([message]);
});

test("refuses an officer's number", async () => {
  const page = await browser.requestCode(lender.officer.phone);

  expect(page.getTexts('.field-error')).toEqual([
    'This number is not registered with your organization.',
  ]);
});

test('keeps the first code valid when the number is sent twice', async () => {
  await browser.requestCode(reviewer.phone);

  expect((await browser.signIn(reviewer.phone)).url).toBe('/office');
});

test('says how long to wait for a new code', async () => {
  const page = await browser.submit(
    await browser.requestCode(reviewer.phone),
    '/resend',
  );

  expect(page.getTexts('.field-error')[0]).toMatch(
    /You can ask for another in \d+ s\./,
  );
});

test('returns to the page that required the sign-in', async () => {
  const page = await browser.signIn(
    reviewer.phone,
    '/office/cases?status=rework',
  );

  expect(page.url).toBe('/office/cases?status=rework');
});

test.each(['https://other.example/office/', '//other.example'])(
  'ignores the return path %s',
  async returnPath => {
    const url = `/office/sign-in?${new URLSearchParams({returnPath})}`;

    expect((await browser.signIn(reviewer.phone, url)).url).toBe('/office');
  },
);

test('sets the session cookie as Secure, HttpOnly, SameSite and host-only', async () => {
  await submitCode('481516');

  expect(browser.receivedCookies).toContainEqual(
    expect.stringMatching(
      /^__Host-doorstep-session=[^;]+; Max-Age=43200; Path=\/; Expires=[^;]+; HttpOnly; Secure; SameSite=Lax$/,
    ),
  );
});

test('revokes the session on the server at sign-out', async () => {
  const page = await browser.signIn(reviewer.phone);
  const savedCookies = new Map(browser.cookies);
  await browser.submit(page, '/sign-out');

  savedCookies.forEach((pair, name) => browser.cookies.set(name, pair));

  expect((await browser.get('/office')).url).toBe('/office/sign-in');
});

test('ends the session of a deactivated staff member', async () => {
  await browser.signIn(reviewer.phone);

  await lender.administrator
    .patch(`/back-office/staff/${reviewer.id}`, {active: false})
    .expect(200);

  expect((await browser.get('/office')).url).toBe('/office/sign-in');
});
