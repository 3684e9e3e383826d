import {expect, test} from 'vitest';
import {parseSettings} from '../src/settings.js';
import {useDeploymentFiles} from './support/deployment.js';

const WITHOUT_TLS = {TLS_KEY_FILE: '', TLS_CERT_FILE: ''};

const deployment = useDeploymentFiles();

const parseWith = overrides =>
  parseSettings({
    ...deployment.environment,
    DATABASE_URL: 'postgres://localhost/doorstep',
    SMS_GATEWAY_URL: 'http://localhost:13013/cgi-bin/sendsms',
    ...overrides,
  });

test('optional settings have their defaults', () => {
  expect(parseWith({PORT: ''})).toMatchObject({
    listener: {host: '0.0.0.0', port: 8443},
    trustProxy: undefined,
    smsGateway: {timeoutMs: 10_000},
    limits: {otpCodesPerPhonePerHour: 10, otpCallsPerAddressPerHour: 1000},
  });
});

test('a trusted proxy replaces the certificate', () => {
  const settings = parseWith({
    ...WITHOUT_TLS,
    TRUST_PROXY: 'loopback, 10.0.0.0/8',
  });

  expect(settings).toMatchObject({
    listener: {tls: undefined},
    trustProxy: 'loopback, 10.0.0.0/8',
  });
});

test.each([
  [{DATABASE_URL: ''}, 'DATABASE_URL is not set'],
  [
    {DATABASE_URL: 'mysql://localhost/doorstep'},
    'DATABASE_URL is not a PostgreSQL URL',
  ],
  [{OTP_SECRET: ''}, 'OTP_SECRET: not set'],
  [
    {OTP_SECRET: '0123456789abcdef'},
    'OTP_SECRET: must be at least 32 random characters',
  ],
  [
    {OTP_SECRET: 'changeme'.repeat(8)},
    'OTP_SECRET: must be at least 32 random characters',
  ],
  [
    {MEDIA_DIRECTORY: '/does/not/exist'},
    'MEDIA_DIRECTORY: must be an existing directory',
  ],
  [WITHOUT_TLS, 'HTTPS is required'],
  [{TLS_KEY_FILE: '', TRUST_PROXY: 'loopback'}, 'HTTPS is required'],
  [{TLS_KEY_FILE: '/does/not/exist.pem'}, 'TLS_KEY_FILE: ENOENT'],
  [{TRUST_PROXY: 'true'}, 'TRUST_PROXY: invalid IP address'],
  [{SMS_GATEWAY_TYPE: 'console'}, 'SMS_GATEWAY_TYPE'],
  [
    {SMS_GATEWAY_URL: 'http://user:password@localhost/send'},
    'SMS_GATEWAY_URL: must be',
  ],
  [{SMS_GATEWAY_PASSWORD: ''}, 'SMS_GATEWAY_PASSWORD: not set'],
  [{OTP_CODES_PER_PHONE_PER_HOUR: '0'}, 'must be a positive integer'],
])('%j is refused', (overrides, expectedMessage) => {
  expect(() => parseWith(overrides)).toThrow(expectedMessage);
});

test('a key file that holds no key is refused', () => {
  expect(() =>
    parseWith({TLS_KEY_FILE: deployment.environment.TLS_CERT_FILE}),
  ).toThrow('not a matching PEM key and certificate');
});

test('several problems are reported together', () => {
  expect(() => parseWith({MEDIA_DIRECTORY: '', OTP_SECRET: ''})).toThrow(
    'MEDIA_DIRECTORY: not set; OTP_SECRET: not set',
  );
});
