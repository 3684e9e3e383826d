import {screen} from '@testing-library/react-native';

import {buildCase} from '../../../../test/support/buildRecords';
import {
  listJobs,
  openCase,
  triggerSync,
} from '../../../../test/support/caseActions';
import {respondWithCases} from '../../../../test/support/createFakeApi';

const openForm = async options => {
  const app = await openCase(options);
  await app.press('Edit');
  return {
    ...app,
    fill: (label, text) => app.user.paste(screen.getByLabelText(label), text),
  };
};

const saveForm = async app => {
  await app.press('Save changes');
  await screen.findByText('Borrower and loan');
  return listJobs(app, 'editCase').map(job => job.fields);
};

test.each([
  ['Borrower name', '  Kaveri Silks ', {borrowerName: 'Kaveri Silks'}],
  ['Borrower phone', '0091 (98450) 99-999', {borrowerPhone: '+919845099999'}],
  ['Loan amount', '₹ 8,50,000', {loanAmount: '850000'}],
  ['Annual rate', '१२.५', {ratePct: '12.5'}],
  ['Tenure', '60', {tenureMonths: 60}],
])('%s "%s" queues only %j', async (label, text, expectedFields) => {
  const app = await openForm();

  await app.fill(label, text);

  expect(await saveForm(app)).toEqual([expectedFields]);
});

test('a decimal comma leaves an untouched rate of 12.125 unchanged', async () => {
  const app = await openForm({
    records: {cases: [buildCase({ratePct: '12.125'})]},
    deviceState: {locale: {decimalSeparator: ','}},
  });

  await app.fill('Loan amount', '1.500,50');

  expect(await saveForm(app)).toEqual([{loanAmount: '1500.5'}]);
});

test('does not revert a field that a sync changed while the form was open', async () => {
  const app = await openForm();
  app.api.routes['GET /cases'] = respondWithCases([
    buildCase({borrowerName: 'Kaveri Silks', version: 2}),
  ]);
  await triggerSync(app);
  await screen.findByText('Kaveri Silks');

  await app.fill('Tenure', '60');

  expect(await saveForm(app)).toEqual([{tenureMonths: 60}]);
});

test('the case shows the new EMI after a save', async () => {
  const app = await openForm();
  await app.fill('Loan amount', '100000');
  await app.fill('Tenure', '12');

  await saveForm(app);

  expect(screen.getByText('₹8,884.88')).toBeOnTheScreen();
});

test.each([
  ['Borrower name', '   ', "Enter the borrower's name."],
  ['Borrower phone', '98450 12345', /with its country code/],
  ['Deal number', '', 'Enter the deal number.'],
  ['Loan amount', '', /Enter an amount above 0 and up to ₹1,00,00,00,000/],
])('%s "%s" is refused with its reason', async (label, text, expectedError) => {
  const app = await openForm();
  await app.fill(label, text);

  await app.press('Save changes');

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  expect(listJobs(app, 'editCase')).toEqual([]);
});

test('a failed save keeps the typed values', async () => {
  const app = await openForm();
  await app.fill('Borrower name', 'Kaveri Silks');
  await app.updateDevice({failingOperations: ['storage.setMany']});

  await app.press('Save changes');

  expect(
    await screen.findByText(/Couldn't save this on your phone/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Borrower name')).toHaveDisplayValue(
    'Kaveri Silks',
  );
});

test('leaving without changes asks nothing', async () => {
  const app = await openForm();

  await app.press('Back');

  expect(await screen.findByText('Borrower and loan')).toBeOnTheScreen();
});

test('Keep editing keeps the unsaved changes', async () => {
  const app = await openForm();
  await app.fill('Borrower name', 'Kaveri Silks');

  await app.press('Back');
  await app.press('Keep editing');

  expect(screen.getByLabelText('Borrower name')).toHaveDisplayValue(
    'Kaveri Silks',
  );
});

test('Discard changes leaves without saving', async () => {
  const app = await openForm();
  await app.fill('Borrower name', 'Kaveri Silks');

  await app.press('Back');
  await app.press('Discard changes');

  expect(await screen.findByText('Borrower and loan')).toBeOnTheScreen();
  expect(listJobs(app, 'editCase')).toEqual([]);
});
