import {AxiosError} from 'axios';
import {createAuthorizedClient, createPublicClient} from '../client';
import {createCredentials} from '../credentials';
import {createPublicApi} from '../publicApi';

const UNAUTHORIZED = {status: 401, data: {code: 'unauthorized'}};
const NEW_TOKENS = {
  status: 200,
  data: {accessToken: 'new', refreshToken: 'refresh-2'},
};

const failWithoutResponse = () => {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
};

const acceptOnlyNewToken = ({headers}) =>
  headers.Authorization === 'Bearer new'
    ? {status: 200, data: {cases: []}}
    : UNAUTHORIZED;

const createClient = ({
  respond = acceptOnlyNewToken,
  respondToRefresh = () => NEW_TOKENS,
}) => {
  const services = {
    apiUrl: 'https://api.doorstep.test',
    httpAdapter: async config => ({
      headers: {},
      config,
      ...(await (config.url === '/auth/refresh' ? respondToRefresh : respond)(
        config,
      )),
    }),
  };
  const keychain = {write: jest.fn(), clear: jest.fn()};
  const onExpire = jest.fn();
  const onReachabilityChange = jest.fn();
  const credentials = createCredentials({
    signIn: {accessToken: 'old', refreshToken: 'refresh-1'},
    publicApi: createPublicApi(
      createPublicClient({services, onReachabilityChange}),
    ),
    keychain,
    onExpire,
  });
  const client = createAuthorizedClient({
    services,
    credentials,
    onReachabilityChange,
  });
  return {client, credentials, keychain, onExpire, onReachabilityChange};
};

test('a 401 is retried with a refreshed token', async () => {
  const {client} = createClient({});

  expect(await client.get('/cases')).toEqual({cases: []});
});

test('a retried request keeps its JSON body', async () => {
  const respond = jest.fn(acceptOnlyNewToken);
  const {client} = createClient({respond});

  await client.put('/cases/1', {ratePct: '12'});

  expect(respond.mock.lastCall[0].data).toBe('{"ratePct":"12"}');
});

test('refreshed tokens are stored in the keychain', async () => {
  const {client, keychain} = createClient({});

  await client.get('/cases');

  expect(keychain.write).toHaveBeenCalledWith(
    '{"accessToken":"new","refreshToken":"refresh-2"}',
  );
});

test('a second 401 is not retried', async () => {
  const respond = jest.fn(() => UNAUTHORIZED);
  const {client} = createClient({respond});

  await client.get('/cases').catch(() => {});

  expect(respond).toHaveBeenCalledTimes(2);
});

test.each([
  ['is rejected', () => UNAUTHORIZED, 1],
  ['gets no response', failWithoutResponse, 0],
  ['gets a 503', () => ({status: 503, data: ''}), 0],
  ["gets a captive portal's 401", () => ({status: 401, data: '<html>'}), 0],
])(
  'counts sign-in expiries when the refresh %s',
  async (description, respondToRefresh, expectedCount) => {
    const {client, onExpire} = createClient({respondToRefresh});

    await client.get('/cases').catch(() => {});

    expect(onExpire).toHaveBeenCalledTimes(expectedCount);
  },
);

test('a refresh that finishes after sign-out does not write the keychain', async () => {
  const {client, credentials, keychain} = createClient({
    respondToRefresh: () => {
      credentials.close();
      return NEW_TOKENS;
    },
  });

  await client.get('/cases').catch(() => {});

  expect(keychain.write).not.toHaveBeenCalled();
});

test.each([
  ['no response', failWithoutResponse, 'offline'],
  ['an HTML page', () => ({status: 200, data: '<html>'}), 'captive_portal'],
  ['a redirect', () => ({status: 302, data: ''}), 'captive_portal'],
  ["a proxy's 502", () => ({status: 502, data: 'Bad Gateway'}), 'server_error'],
  [
    'an API error',
    () => ({status: 409, data: {code: 'uploads_pending'}}),
    'uploads_pending',
  ],
])('classifies %s', async (description, respond, expectedCode) => {
  const {client} = createClient({respond});

  await expect(client.get('/cases')).rejects.toMatchObject({
    code: expectedCode,
  });
});

test.each([
  [409, true],
  [500, false],
])('status %d reports reachability %s', async (status, expected) => {
  const {client, onReachabilityChange} = createClient({
    respond: () => ({status, data: {code: 'error'}}),
  });

  await client.get('/cases').catch(() => {});

  expect(onReachabilityChange).toHaveBeenLastCalledWith(expected);
});

test('an error does not contain the bearer token', async () => {
  const {client} = createClient({
    respond: config => {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    },
  });

  const error = await client.get('/cases').catch(rejection => rejection);

  expect(JSON.stringify([error, error.cause])).not.toContain('Bearer');
});
