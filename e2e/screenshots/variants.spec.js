import {getDemoCase} from '../../dev/server/demo/demoCases.js';
import {TEST_CODE, TEST_OFFICER} from '../../dev/server/testLogins.js';
import {getExpectedPoint} from '../../src/domain/location.js';
import {
  fillField,
  getButton,
  openCase,
  openTab,
  pressButton,
  signIn,
} from '../support/actions.js';
import {createTranslator} from './support/createTranslator.js';
import {expect, test} from './support/fixtures.js';

const LONG_FIELDS = {
  borrowerName: 'Sri Lakshmi Venkateshwara Handloom Weavers Cooperative Union',
  dealNumber: 'DL-2027-BENGALURU-RURAL-NORTH-000142',
  expectedAddress:
    'Shop 14/2, Ground Floor, Behind Old Taluk Office, Weavers Colony Second Stage, Doddaballapura, Bengaluru Rural 561203',
  loanAmount: '1000000000',
  ratePct: '49.9999',
  tenureMonths: 480,
};

const VARIANTS = [
  {name: 'narrow', viewport: {width: 320, height: 568}},
  {name: 'long', fields: LONG_FIELDS},
  {
    name: 'narrow-long',
    viewport: {width: 320, height: 568},
    fields: LONG_FIELDS,
  },
  {name: 'hindi', languageCode: 'hi'},
];

for (const {
  name,
  viewport = {width: 390, height: 844},
  fields,
  languageCode = 'en',
} of VARIANTS) {
  test.describe(name, () => {
    const t = createTranslator(languageCode);
    const goBack = page => pressButton(page, t('common.back'));

    test.use({viewport});

    const addCase = (server, borrowerName, changes) => {
      const demoCase = getDemoCase(borrowerName);
      return server.addCase({
        ...demoCase,
        fields: {...demoCase.fields, ...fields, ...changes},
      });
    };

    const launchInLanguage = async device => {
      await device.update({locale: {languageCode}});
      await device.launch();
    };

    test('sign-in, lists and settings', async ({
      page,
      device,
      server,
      capture,
    }) => {
      await addCase(server, 'Kaveri Textiles');
      await addCase(server, 'Sri Ganesh Provisions', {
        dealNumber: 'DL-2027-0151',
      });
      await launchInLanguage(device);

      await fillField(page, t('auth.signIn.phone'), TEST_OFFICER.phone);
      await capture(`${name}/sign-in`);
      await pressButton(page, t('auth.signIn.sendCode'));
      await page.getByLabel(t('auth.code.label')).fill('481');
      await capture(`${name}/code`);
      await page.getByLabel(t('auth.code.label')).fill(TEST_CODE);

      for (const tab of ['assigned', 'completed', 'recent']) {
        await openTab(page, t(`lists.${tab}.title`));
        await capture(`${name}/${tab}`);
      }
      await pressButton(page, t('settings.title'));
      await capture(`${name}/settings`);
    });

    test('case and visit', async ({page, device, server, capture}) => {
      const loanCase = await addCase(server, 'Annapurna Dairy');
      await signIn(page);
      await launchInLanguage(device);

      await openTab(page, t('lists.recent.title'));
      await openCase(page, loanCase.borrowerName);
      await capture(`${name}/session-full`, {height: 1450});
      await pressButton(page, t('session.openCase'));
      await capture(`${name}/case-full`, {height: 1800});

      for (const [key, screenName] of [
        ['caseDetail.loan.edit', 'edit-case'],
        ['emi.title', 'emi'],
        ['media.delete.title', 'delete-media'],
      ]) {
        await pressButton(page, t(key));
        await capture(`${name}/${screenName}`);
        await goBack(page);
      }

      await device.moveTo(getExpectedPoint(loanCase), 350);
      await device.update({isConnected: false});
      await pressButton(page, t('caseDetail.newVisit'));
      await expect(getButton(page, t('visit.start.confirm'))).toBeEnabled();
      await capture(`${name}/start`);
      await pressButton(page, t('visit.start.confirm'));
      await expect(getButton(page, t('visit.end.action'))).toBeVisible();
      await capture(`${name}/visit`);

      await pressButton(page, new RegExp(`^${t('common.section.residence')},`));
      await pressButton(page, t('camera.shutter'));
      await expect(getButton(page, t('camera.shutter'))).toBeEnabled();
      await capture(`${name}/camera`);

      await device.launch();
      await pressButton(page, new RegExp(`^${t('uploads.title')}`));
      await capture(`${name}/uploads`);
    });
  });
}
