import {beforeAll, describe, expect, test} from 'vitest';
import {createLender, signInNewOfficer} from '../support/accounts.js';
import {
  buildSessionEnd,
  buildSessionStart,
  createCaseInStatus,
  fetchReport,
  returnCase,
} from '../support/cases.js';
import {buildDocument, storeFile} from '../support/media.js';
import {createBrowser, signInNewStaff} from '../support/officeBrowser.js';
import {useTestServer} from '../support/testServer.js';

const MARKUP = `"'><b data-injected>Nuts & Bolts</b>`;

const server = useTestServer();
let lender, administrator, reviewer, loanCase;

beforeAll(async () => {
  lender = await createLender(server);
  administrator = await signInNewStaff(server, lender, 'administrator');
  reviewer = await signInNewStaff(server, lender, 'reviewer');
  loanCase = await createCaseInStatus(lender, 'forwarded');
});

const fillPath = path =>
  path
    .replace(':case', loanCase.id)
    .replace(':photo', loanCase.photo.id)
    .replace(':officer', lender.officer.id)
    .replace(':reviewer', reviewer.user.id);

describe('markup', () => {
  let markupCase;

  beforeAll(async () => {
    const officer = await signInNewOfficer(server, lender.orgId, MARKUP);
    markupCase = await createCaseInStatus({...lender, officer}, 'forwarded', {
      borrowerName: MARKUP,
    });
    await returnCase(lender.reviewer, markupCase, MARKUP).expect(200);
    await storeFile(officer, buildDocument(markupCase, {title: MARKUP}));
    await officer
      .post(
        '/sessions',
        buildSessionEnd(buildSessionStart(markupCase), {notes: MARKUP}),
      )
      .expect(200);
  });

  test.each([
    ["a borrower's name", 'h1'],
    ['rework notes', '.notice.warning p'],
    ['rework notes in the history', '.history-detail'],
    ["an officer's notes", '#visit-2 .multiline'],
    ["a document's title", '[aria-labelledby=documents-title] strong'],
    ["an officer's name", '[aria-labelledby=officer-title] strong'],
  ])('in %s stays text in the report', async (_name, selector) => {
    const page = await administrator.get(`/office/cases/${markupCase.id}`);

    expect(page.getTexts(selector)).toEqual([MARKUP]);
    expect(page.$('[data-injected]')).toHaveLength(0);
  });

  test.each(['/office/cases', '/office/officers'])(
    'in a name and a search stays text in %s',
    async path => {
      const page = await administrator.get(
        `${path}?${new URLSearchParams({search: MARKUP})}`,
      );

      expect(page.$('tbody').text()).toContain(MARKUP);
      expect(page.$('[name=search]').val()).toBe(MARKUP);
      expect(page.$('[data-injected]')).toHaveLength(0);
    },
  );

  test('in a refused form stays the value of its field', async () => {
    const form = await administrator.get('/office/officers/new');

    const page = await administrator.submit(form, '/new', {name: MARKUP});

    expect(page.$('#name').val()).toBe(MARKUP);
  });
});

describe('a reviewer', () => {
  test.each([
    '/office/officers',
    '/office/officers/new',
    '/office/officers/:officer',
    '/office/staff',
    '/office/import',
    '/office/import/template.csv',
    '/office/cases/new',
    '/office/cases/:case/location',
  ])('cannot open %s', async path => {
    const page = await reviewer.get(fillPath(path));

    expect(page.status).toBe(403);
    expect(page.getTexts('h1')).toEqual(['Only administrators can do this']);
  });

  test.each([
    '/office/officers/new',
    '/office/officers/:officer/deactivate',
    '/office/staff/new',
    '/office/staff/:reviewer',
    '/office/import',
    '/office/cases/new',
    '/office/cases/:case/assign',
    '/office/cases/:case/location',
  ])('cannot post to %s', async path => {
    const page = await reviewer.post(fillPath(path), {
      csrfToken: await reviewer.getCsrfToken(),
    });

    expect(page.status).toBe(403);
    expect(page.getTexts('h1')).toEqual(['Only administrators can do this']);
  });

  test('is offered no administration', async () => {
    const page = await reviewer.get(fillPath('/office/cases/:case'));

    expect(page.getTexts('.sidebar nav a')).toEqual([
      'Review queue 1',
      'All cases',
    ]);
    expect(page.$('#reassign')).toHaveLength(0);
  });
});

describe.each([
  '/office/cases/:case',
  '/office/media/:photo/content',
  '/office/media/:photo/thumbnail',
])('%s', path => {
  test("is served to the organization's staff", async () => {
    expect((await reviewer.get(fillPath(path))).status).toBe(200);
  });

  test('requires a sign-in', async () => {
    const page = await createBrowser(server).get(fillPath(path));

    expect(page.getTexts('h1')).toEqual(['Sign in to the back office']);
  });

  test('does not exist for another organization', async () => {
    const outsider = await signInNewStaff(
      server,
      await createLender(server),
      'administrator',
    );

    expect((await outsider.get(fillPath(path))).status).toBe(404);
  });
});

test("the location form does not exist for another organization's administrator", async () => {
  const outsider = await signInNewStaff(
    server,
    await createLender(server),
    'administrator',
  );

  const page = await outsider.get(fillPath('/office/cases/:case/location'));

  expect(page.status).toBe(404);
});

describe('CSRF protection', () => {
  test.each([
    ['no token', async () => undefined],
    ["another session's token", () => administrator.getCsrfToken()],
  ])('refuses a decision with %s', async (_name, getToken) => {
    const page = await reviewer.post(fillPath('/office/cases/:case/accept'), {
      version: loanCase.version,
      csrfToken: await getToken(),
    });

    expect(page.status).toBe(403);
    expect((await fetchReport(lender, loanCase)).case.status).toBe('forwarded');
  });

  test('covers the file upload', async () => {
    const page = await administrator.upload('/office/import', 'a,b', 'wrong');

    expect(page.getTexts('h1')).toEqual(['This form has expired']);
  });

  test('covers the sign-in', async () => {
    const page = await createBrowser(server).post('/office/sign-in', {
      phone: reviewer.user.phone,
    });

    expect(page.getTexts('h1')).toEqual(['This form has expired']);
  });
});

test('allows content only from this server, and nothing inline', async () => {
  const page = await reviewer.get('/office');

  expect(page.headers['content-security-policy'].split(';')).toEqual([
    "default-src 'none'",
    "base-uri 'none'",
    "font-src 'self'",
    "form-action 'self'",
    "frame-ancestors 'none'",
    "img-src 'self'",
    "media-src 'self'",
    "script-src 'self'",
    "style-src 'self'",
  ]);
});

test("keeps a report out of the browser's cache", async () => {
  const page = await reviewer.get(fillPath('/office/cases/:case'));

  expect(page.headers['cache-control']).toBe('no-store');
});

test.each(['office.css', 'fonts/poppins/files/poppins-latin-600-normal.woff2'])(
  'serves %s before sign-in',
  async name => {
    const response = await createBrowser(server).get(`/office/assets/${name}`);

    expect([response.url, response.status]).toEqual([
      `/office/assets/${name}`,
      200,
    ]);
  },
);
