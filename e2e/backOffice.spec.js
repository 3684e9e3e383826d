import {getDemoCase} from '../dev/server/demo/demoCases.js';
import {TEST_ADMINISTRATOR, TEST_REVIEWER} from '../dev/server/testLogins.js';
import {
  endVisit,
  enterCode,
  fillField,
  forwardCase,
  getButton,
  getVisibleText,
  goBack,
  openCase,
  openTab,
  pressButton,
  requestCode,
  startVisit,
  takePhotos,
} from './support/actions.js';
import {expect, test as baseTest} from './support/fixtures.js';
import {
  followLink,
  openQueuedCase,
  signInToOffice,
  submitSignIn,
} from './support/officeActions.js';
import {getCaseStatus} from './support/serverData.js';

const MINUTE_MS = 60_000;
const OFFICER = {name: 'New Officer', phone: '+91 91234 56789'};
const BORROWER_NAME = 'Kaveri Textiles';
const REWORK_NOTES = 'Please photograph the house as well.';

const SPREADSHEET_EXPORT = [
  '\ufeffNew cases for January',
  'DEAL NUMBER;Borrower name;Borrower phone;Address;Latitude;Longitude;Loan amount;Rate %;Tenure (months);Officer phone',
  `DL-2027-0201;${BORROWER_NAME};+91 98450 12345;14 Weavers Lane, Bengaluru;12,9452;77,5713;1.200.000;12,5;48;${OFFICER.phone}`,
].join('\r\n');

const test = baseTest.extend({
  /** A second page, for the back office. A script error or a CSP violation in it fails the test. */
  office: async ({context}, provide) => {
    const office = await context.newPage();
    const problems = [];
    office.on('pageerror', error => problems.push(error.stack));
    office.on('console', message => {
      if (message.text().includes('Content Security Policy')) {
        problems.push(message.text());
      }
    });

    await provide(office);

    expect(problems).toEqual([]);
  },
});

const getPosition = office => office.locator('[data-position]');

test('a case goes from import through rework to acceptance', async ({
  page,
  device,
  server,
  office,
}) => {
  test.slow();
  const getCase = () => server.database('cases').first();

  const visitAndForward = async ({section, durationMs}) => {
    const loanCase = await getCase();
    await startVisit({page, device}, loanCase);
    await takePhotos(page, {section});
    await device.advance(durationMs);
    await endVisit(page);
    await pressButton(page, 'Complete case');
    await expect(
      getVisibleText(page, /^All \d+ items uploaded$/),
    ).toBeVisible();
    await forwardCase(page);
    await expect
      .poll(() => getCaseStatus(server, loanCase.id))
      .toBe('forwarded');
    await goBack(page);
  };

  await test.step('an administrator adds an officer', async () => {
    await signInToOffice(office, TEST_ADMINISTRATOR);
    await followLink(office, 'Officers');
    await followLink(office, 'Add officer');
    await fillField(office, 'Full name', OFFICER.name);
    await fillField(office, 'Phone number', OFFICER.phone);
    await pressButton(office, 'Add officer');

    await expect(
      office.getByText('New Officer can now sign in.'),
    ).toBeVisible();
  });

  await test.step('and imports a case', async () => {
    await followLink(office, 'Import cases');
    await office.getByLabel('CSV file').setInputFiles({
      name: 'cases.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(SPREADSHEET_EXPORT),
    });
    await pressButton(office, 'Import cases');

    await expect(office.getByText('Imported 1 case')).toBeVisible();
    await pressButton(office, 'Sign out');
    await expect(office.getByText("You're signed out.")).toBeVisible();
  });

  await test.step('the officer visits and forwards it in the app', async () => {
    await requestCode(page, OFFICER.phone);
    await expect(page.getByLabel('6-digit code')).toBeAttached();
    await enterCode(page, server.sentMessages.at(-1).text.match(/\d{6}/)[0]);
    await openCase(page, BORROWER_NAME);
    await visitAndForward({section: 'Business', durationMs: 11 * MINUTE_MS});
  });

  await test.step('a reviewer plays the audio from its first chunk into the second', async () => {
    await signInToOffice(office, TEST_REVIEWER);
    await openQueuedCase(office, BORROWER_NAME);
    await office.getByRole('slider', {name: 'Position'}).fill('598');
    await pressButton(office, 'Play');

    await expect(getPosition(office)).toHaveText(/^10:(0[2-9]|[1-5]\d)$/);
    await expect(office.locator('audio')).toHaveAttribute(
      'src',
      /chunkIndex=1$/,
    );
  });

  await test.step('and returns the case', async () => {
    await pressButton(office, 'Return for rework');
    await fillField(office, 'Notes for the officer', REWORK_NOTES);
    await pressButton(office, 'Return case');

    await expect(office.getByText('Nothing to review')).toBeVisible();
  });

  await test.step('the app shows the notes', async () => {
    await pressButton(page, /^Refresh/);
    await openCase(page, BORROWER_NAME);

    await expect(getVisibleText(page, REWORK_NOTES)).toBeVisible();
  });

  await test.step('after a second visit, the reviewer accepts it', async () => {
    await visitAndForward({section: 'Residence', durationMs: MINUTE_MS});
    await openQueuedCase(office, BORROWER_NAME);
    await expect(office.getByRole('heading', {name: 'Visit 2'})).toBeVisible();
    await pressButton(office, 'Accept');
    await pressButton(office, 'Accept case');

    await expect(office.getByText('DL-2027-0201 is accepted.')).toBeVisible();
  });

  await test.step('the app shows it as accepted', async () => {
    await openTab(page, 'Completed');
    await pressButton(page, /^Refresh/);

    await expect(getVisibleText(page, /^Accepted$/)).toBeVisible();
  });
});

test.describe('the visit report', () => {
  test.beforeEach(async ({server, office}) => {
    await server.addCase(getDemoCase('Nandi Poultry Farm'));
    await signInToOffice(office, TEST_REVIEWER);
    await openQueuedCase(office, 'Nandi Poultry Farm');
  });

  test("shows times in the reader's zone", async ({office}) => {
    await expect(office.locator('.visit-facts time').first()).toHaveText(
      / IST$/,
    );
  });

  test('keeps the rework notes through an expired sign-in', async ({
    server,
    office,
  }) => {
    await pressButton(office, 'Return for rework');
    await fillField(office, 'Notes for the officer', REWORK_NOTES);
    await server.database('tokens').update({expiresAt: new Date(0)});

    await pressButton(office, 'Return case');
    await submitSignIn(office, TEST_REVIEWER);

    await expect(
      office.getByRole('textbox', {name: 'Notes for the officer'}),
    ).toHaveValue(REWORK_NOTES);
  });

  test('steps through the photos by keyboard', async ({office}) => {
    await office.getByRole('link', {name: 'Photo 1, Business'}).press('Enter');
    await office.keyboard.press('ArrowRight');

    await expect(
      office.getByRole('dialog').getByText('Photo 2, Mortgage · Collateral'),
    ).toBeVisible();
  });

  test('keeps playing after a seek into another chunk', async ({office}) => {
    await pressButton(office, 'Play');
    await office.getByRole('slider', {name: 'Position'}).fill('610');

    await expect(getPosition(office)).toHaveText(/^10:(1[1-9]|[2-5]\d)$/);
    await expect(getButton(office, 'Pause')).toBeVisible();
  });

  test('plays on a second try after the audio failed to load', async ({
    office,
  }) => {
    await office.route('**/content?*', route => route.abort());
    await pressButton(office, 'Play');
    await expect(office.getByRole('alert')).toContainText(
      'could not be played',
    );
    await office.unrouteAll();

    await pressButton(office, 'Play');

    await expect(getPosition(office)).not.toHaveText('0:00');
  });
});
