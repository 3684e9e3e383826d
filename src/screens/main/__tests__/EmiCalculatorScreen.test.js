import {screen} from '@testing-library/react-native';

import {
  buildVisitedCase,
  listJobs,
  openCase,
} from '../../../../test/support/caseActions';

const openCalculator = async (textsByLabel, options) => {
  const app = await openCase(options);
  await app.press('EMI calculator');
  for (const [label, text] of Object.entries(textsByLabel)) {
    await app.user.paste(screen.getByLabelText(label), text);
  }
  return app;
};

const ONE_YEAR_LOAN = {Principal: '100000', 'Annual rate': '12', Tenure: '12'};

test("starts from the case's loan", async () => {
  await openCalculator({});

  expect(screen.getByText('₹31,600.60')).toBeOnTheScreen();
});

test('shows the EMI and the totals while typing', async () => {
  await openCalculator(ONE_YEAR_LOAN);

  expect(screen.getByText('₹8,884.88')).toBeOnTheScreen();
  expect(screen.getByText('₹6,618.56')).toBeOnTheScreen();
  expect(screen.getByText('₹1,06,618.56')).toBeOnTheScreen();
});

test('a rate of 0 divides the principal evenly', async () => {
  await openCalculator({'Annual rate': '0'});

  expect(screen.getByText('₹25,000.00')).toBeOnTheScreen();
});

test.each([
  ['Principal', '0', /Enter an amount above 0/],
  ['Principal', '1000000001', /up to ₹1,00,00,00,000/],
  ['Annual rate', '50.01', /Enter 0 to 50/],
  ['Annual rate', '-1', /Enter 0 to 50/],
  ['Tenure', '481', 'Enter 1 to 480 whole months.'],
  ['Tenure', '1.5', 'Enter 1 to 480 whole months.'],
])(
  '%s "%s" states the limit and gives no result',
  async (label, text, expectedError) => {
    await openCalculator({[label]: text});

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
    expect(screen.getAllByText('–')).toHaveLength(4);
    expect(
      screen.getByRole('button', {name: 'Copy to loan fields'}),
    ).toBeDisabled();
  },
);

test('groups the digits of the principal once it is typed', async () => {
  await openCalculator({Principal: '350000'});

  expect(
    screen.getByText('3,50,000', {includeHiddenElements: true}),
  ).toBeOnTheScreen();
});

test('a preset sets the tenure', async () => {
  const app = await openCalculator({});

  await app.press('60 months', 'radio');

  expect(screen.getByLabelText('Tenure')).toHaveDisplayValue('60');
});

test('copies the EMI to the clipboard', async () => {
  const app = await openCalculator(ONE_YEAR_LOAN);

  await app.press('Copy the EMI');

  expect(app.controls.history.clipboard).toEqual(['8884.88']);
});

test('Copy to loan fields saves the changed terms and returns to the case', async () => {
  const app = await openCalculator(ONE_YEAR_LOAN);

  await app.press('Copy to loan fields');
  await screen.findByText('Borrower and loan');

  expect(listJobs(app, 'editCase')[0].fields).toEqual({
    loanAmount: '100000',
    tenureMonths: 12,
  });
});

test('a forwarded case says why its fields cannot be filled', async () => {
  await openCalculator({}, {records: buildVisitedCase({status: 'forwarded'})});

  expect(screen.getByText('With the committee')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', {name: 'Copy to loan fields'}),
  ).toBeNull();
});
