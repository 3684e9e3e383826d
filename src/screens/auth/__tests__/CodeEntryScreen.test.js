import {fireEvent, screen} from '@testing-library/react-native';

import {OFFICER} from '../../../../test/support/buildRecords';
import {
  respondWith,
  respondWithError,
} from '../../../../test/support/createFakeApi';
import {renderApp} from '../../../../test/support/renderApp';

const VERIFY_ROUTE = 'POST /auth/otp/verify';
const respondWithSignIn = respondWith({
  officer: OFFICER,
  accessToken: 'access-token',
  refreshToken: 'refresh-token',
});

const getCodeInput = () => screen.getByLabelText('6-digit code');

const openCodeEntry = async (respondToVerify = respondWithSignIn) => {
  const app = await renderApp({
    isSignedIn: false,
    routes: {
      'POST /auth/otp/request': respondWith({
        resendAfterSeconds: 30,
        expiresInSeconds: 300,
      }),
      [VERIFY_ROUTE]: respondToVerify,
    },
  });
  await app.user.paste(screen.getByLabelText('Phone number'), OFFICER.phone);
  await app.press('Send code');
  await screen.findByText('Enter your code');
  return app;
};

test('the sixth digit signs in and opens Assigned', async () => {
  await openCodeEntry();

  fireEvent.changeText(getCodeInput(), '481902');

  expect(await screen.findByText('No cases assigned')).toBeOnTheScreen();
});

test.each(['481 902', '४८१९०२', 'Valid for 5 minutes: 481902 is your code.'])(
  'reads the code from pasted "%s"',
  async pastedText => {
    const {api} = await openCodeEntry();

    fireEvent.changeText(getCodeInput(), pastedText);
    await screen.findByText('No cases assigned');

    expect(api.listRequestBodies(VERIFY_ROUTE)).toEqual([
      {phone: '+919876543210', code: '481902'},
    ]);
  },
);

test('Verify is disabled for an incomplete code', async () => {
  const {user} = await openCodeEntry();

  await user.type(getCodeInput(), '481');

  expect(screen.getByRole('button', {name: 'Verify'})).toBeDisabled();
});

test.each([
  [
    400,
    'code_incorrect',
    {attemptsLeft: 4},
    "That code isn't right. 4 attempts left.",
  ],
  [
    400,
    'code_incorrect',
    {attemptsLeft: 1},
    "That code isn't right. 1 attempt left.",
  ],
  [
    400,
    'code_incorrect',
    {attemptsLeft: 0},
    'Too many wrong attempts. Ask for a new code.',
  ],
  [400, 'code_expired', {}, 'This code has expired. Ask for a new one.'],
  [429, 'code_locked', {}, 'Too many wrong attempts. Ask for a new code.'],
])(
  '%i %s %j clears the code and says why',
  async (status, code, details, expectedMessage) => {
    const {user} = await openCodeEntry(respondWithError(status, code, details));

    await user.paste(getCodeInput(), '000000');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(getCodeInput()).toHaveDisplayValue('');
  },
);

test('Verify repeats a code that failed without a network', async () => {
  const {user, press, updateDevice} = await openCodeEntry();
  await updateDevice({isConnected: false});
  await user.paste(getCodeInput(), '481902');
  await screen.findByText(/^Can't reach the server/);
  await updateDevice({isConnected: true});

  await press('Verify');

  expect(await screen.findByText('No cases assigned')).toBeOnTheScreen();
});

test('resending is unavailable at first', async () => {
  await openCodeEntry();

  expect(screen.getByText(/^Resend code in 0:[23]\d$/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Resend code'})).toBeNull();
});

test('resending after 30 s restarts the timer', async () => {
  const {advance, press} = await openCodeEntry();
  await advance(30_000);

  await press('Resend code');

  expect(
    await screen.findByText(/^Resend code in 0:[23]\d$/),
  ).toBeOnTheScreen();
});

test('Change number returns to the typed number', async () => {
  const {press} = await openCodeEntry();

  await press('Change number');

  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue(
    '+919876543210',
  );
});
