import {getDemoCase} from '../../dev/server/demo/demoCases.js';
import {returnCaseForRework} from '../../server/src/services/caseDecisions.js';
import {
  endVisit,
  fillField,
  getButton,
  getCaseCard,
  getVisibleText,
  goBack,
  openCase,
  openTab,
  pressButton,
  signIn,
  startVisit,
  takePhotos,
} from '../support/actions.js';
import {expect, test} from '../support/fixtures.js';
import {
  getCaseStatus,
  listUploadedFiles,
  readRemoteObject,
} from '../support/serverData.js';

test('7. EMI calculation', async ({page, server}) => {
  await server.addCase(getDemoCase('Meera Tailoring Works'));
  await signIn(page);
  await openCase(page, 'Meera Tailoring Works');
  await pressButton(page, 'EMI calculator');

  await fillField(page, 'Principal', '100000');
  await fillField(page, 'Annual rate', '12');
  await fillField(page, 'Tenure', '12');

  await expect(getVisibleText(page, '₹8,884.88')).toBeVisible();
});

test('8. Forward blocked by uploads', async ({page, device, server}) => {
  const loanCase = await server.addCase(getDemoCase('Sri Ganesh Provisions'));
  await signIn(page);
  await openTab(page, 'Completed');
  await openCase(page, 'Sri Ganesh Provisions');
  server.switches.isOffline = true;
  await startVisit({page, device}, loanCase);
  await takePhotos(page, {section: 'Other'});
  await endVisit(page);
  await goBack(page);

  await pressButton(page, 'Forward to committee');

  await expect(
    getVisibleText(page, "Can't forward yet: uploads pending."),
  ).toBeVisible();
  await expect(getButton(page, 'Forward')).toHaveCount(0);
  expect(await getCaseStatus(server, loanCase.id)).toBe('completed');
});

test('9. Rework', async ({page, server}) => {
  const loanCase = await server.addCase(getDemoCase('Farida Bakery'));
  await signIn(page);
  await expect(getVisibleText(page, 'No cases assigned')).toBeVisible();

  await returnCaseForRework(server, server.actors.reviewer, loanCase.id, {
    notes: 'Add a photo of the oven.',
  });
  await pressButton(page, /^Refresh/);

  await expect(getCaseCard(page, 'Farida Bakery')).toContainText('Rework');
  await expect(getCaseCard(page, 'Farida Bakery')).toContainText(
    'Add a photo of the oven.',
  );
});

test('10. Delete media', async ({page, server}) => {
  await server.addCase(getDemoCase('Annapurna Dairy'));
  const [photo] = await listUploadedFiles(server, 'photo');
  expect(photo.bytes).not.toBeNull();
  await signIn(page);
  await openCase(page, 'Annapurna Dairy');
  const businessPhotos = getButton(page, /^Business photo,/);
  await expect(businessPhotos).toHaveCount(3);

  await businessPhotos.first().click();
  await pressButton(page, 'Delete Business photo');
  await pressButton(page, 'Delete');
  await expect(getVisibleText(page, 'Photo deleted.')).toBeVisible();
  await pressButton(page, /^(Back|Close)$/);

  await expect(businessPhotos).toHaveCount(2);
  await expect.poll(() => readRemoteObject(server, photo.remoteKey)).toBeNull();
});
