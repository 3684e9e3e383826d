import {screen} from '@testing-library/react-native';

import {buildCase} from '../../../../test/support/buildRecords';
import {
  respondWith,
  respondWithError,
} from '../../../../test/support/createFakeApi';
import {renderApp} from '../../../../test/support/renderApp';

const REQUEST_ROUTE = 'POST /auth/otp/request';
const respondWithChallenge = respondWith({
  resendAfterSeconds: 30,
  expiresInSeconds: 300,
});

const submitPhone = async (phoneText, respond, deviceState) => {
  const app = await renderApp({
    isSignedIn: false,
    routes: {[REQUEST_ROUTE]: respond},
    deviceState,
  });
  await app.user.paste(screen.getByLabelText('Phone number'), phoneText);
  await app.press('Send code');
  return app;
};

test.each(['+91 98765-43210', '0091 (98765) 43210', '+९१ ९८७६५ ४३२१०'])(
  'requests a code for "%s" in E.164 format',
  async phoneText => {
    const {api} = await submitPhone(phoneText, respondWithChallenge);

    expect(await screen.findByText('Enter your code')).toBeOnTheScreen();
    expect(api.listRequestBodies(REQUEST_ROUTE)).toEqual([
      {phone: '+919876543210'},
    ]);
  },
);

test.each([
  ['', 'Enter your phone number.'],
  [
    '9876543210',
    'Enter the full number with its country code, such as +91 98765 43210.',
  ],
])('rejects "%s" without a request', async (phoneText, expectedMessage) => {
  const {api} = await submitPhone(phoneText, respondWithChallenge);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(api.listRequestBodies(REQUEST_ROUTE)).toEqual([]);
});

test.each([
  [
    404,
    'not_registered',
    {},
    'This number is not registered with your organization.',
  ],
  [
    429,
    'rate_limited',
    {'retry-after': '290'},
    'Too many attempts. Try again in 5 minutes.',
  ],
  [502, 'sms_failed', {}, "We couldn't send the text message. Try again."],
])(
  'explains a %i %s response',
  async (status, code, headers, expectedMessage) => {
    await submitPhone(
      '+919876543210',
      respondWithError(status, code, {}, headers),
    );

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  },
);

test('opens code entry when a code was sent moments ago', async () => {
  await submitPhone(
    '+919876543210',
    respondWithError(429, 'resend_too_soon', {}, {'retry-after': '20'}),
  );

  expect(
    await screen.findByText(/^Resend code in 0:(20|1\d)$/),
  ).toBeOnTheScreen();
});

test('explains a request without a network', async () => {
  await submitPhone('+919876543210', respondWithChallenge, {
    isConnected: false,
  });

  expect(
    await screen.findByText(
      "Can't reach the server. Check your connection and try again.",
    ),
  ).toBeOnTheScreen();
});

test("an expired sign-in shows a notice and the officer's number", async () => {
  await renderApp({
    records: {cases: [buildCase()]},
    routes: {
      'GET /cases': respondWithError(401, 'unauthorized'),
      'POST /auth/refresh': respondWithError(401, 'unauthorized'),
    },
  });

  expect(
    await screen.findByText(/^Your sign-in has expired/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue(
    '+91 98765 43210',
  );
});
