import {expect, onTestFinished, test} from 'vitest';
import {createSmsGateway} from '../src/adapters/smsGateway.js';
import {startMockSmsGateway} from './support/mockSmsGateway.js';

const MESSAGE = {phone: '+919876543210', text: '123456 is your code'};
const CREDENTIALS = {username: 'doorstep', password: 'p&ss=w ord'};

const setUpGateway = async ({
  status,
  type = 'kannel',
  path = '/cgi-bin/sendsms',
  timeoutMs = 10_000,
}) => {
  const mock = await startMockSmsGateway(status);
  onTestFinished(mock.close);
  return {
    mock,
    gateway: createSmsGateway({
      type,
      url: mock.url + path,
      timeoutMs,
      ...CREDENTIALS,
    }),
  };
};

test.each([
  ['kannel', '/cgi-bin/sendsms', 202, 'text'],
  ['jasmin', '/send', 200, 'content'],
])(
  'sends the parameters that %s takes',
  async (type, path, status, textParameter) => {
    const {mock, gateway} = await setUpGateway({type, path, status});

    await gateway.send(MESSAGE);

    expect(mock.requests).toEqual([
      {
        pathname: path,
        ...CREDENTIALS,
        to: '+919876543210',
        [textParameter]: '123456 is your code',
      },
    ]);
  },
);

test('keeps the parameters of the configured URL', async () => {
  const {mock, gateway} = await setUpGateway({
    path: '/cgi-bin/sendsms?from=LENDER',
  });

  await gateway.send(MESSAGE);

  expect(mock.requests[0].from).toBe('LENDER');
});

test.each([302, 403, 503])(
  'rejects status %i, with a message that has no credentials',
  async status => {
    const {gateway} = await setUpGateway({status});

    await expect(gateway.send(MESSAGE)).rejects.toThrow(
      new Error(`SMS gateway responded with status ${status}`),
    );
  },
);

test('rejects after the timeout', async () => {
  const {gateway} = await setUpGateway({status: null, timeoutMs: 100});

  await expect(gateway.send(MESSAGE)).rejects.toMatchObject({
    name: 'TimeoutError',
  });
});
