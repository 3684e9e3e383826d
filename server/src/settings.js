import {readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {createSecureContext} from 'node:tls';
import {cleanEnv, EnvMissingError, makeValidator, port, str} from 'envalid';
import express from 'express';
import {SMS_GATEWAY_TYPES} from './adapters/smsGateway.js';
import {readDatabaseUrl} from './environment.js';
import {SetupError} from './errors.js';
import {DEFAULT_LIMITS} from './limits.js';

const MIN_SECRET_LENGTH = 32;
const MIN_SECRET_DISTINCT_CHARACTERS = 10;

/** `parse` returns a falsy value for an invalid setting. The message never repeats the value. */
const createValidator = (parse, message) =>
  makeValidator(value => {
    const result = parse(value);
    if (!result) {
      throw new Error(message);
    }
    return result;
  });

const secret = createValidator(
  value =>
    value.length >= MIN_SECRET_LENGTH &&
    new Set(value).size >= MIN_SECRET_DISTINCT_CHARACTERS &&
    value,
  `must be at least ${MIN_SECRET_LENGTH} random characters, for example from "openssl rand -hex 32"`,
);

const directory = createValidator(
  value =>
    statSync(value, {throwIfNoEntry: false})?.isDirectory() &&
    path.resolve(value),
  'must be an existing directory',
);

const httpUrl = createValidator(
  value =>
    /^https?:\/\/[^/@]+(\/|$)/.test(value) && URL.canParse(value) && value,
  'must be an http:// or https:// URL without credentials',
);

const positiveInteger = createValidator(
  value => /^\d+$/.test(value) && Number(value),
  'must be a positive integer',
);

const fileContent = makeValidator(filePath => readFileSync(filePath));

const proxyAddresses = makeValidator(value => {
  // Express parses the list, and throws for an entry that is not an address or a subnet.
  express().set('trust proxy', value);
  return value;
});

const SPECIFICATION = {
  MEDIA_DIRECTORY: directory(),
  OTP_SECRET: secret(),
  HOST: str({default: '0.0.0.0'}),
  PORT: port({default: 8443}),
  TLS_KEY_FILE: fileContent({default: undefined}),
  TLS_CERT_FILE: fileContent({default: undefined}),
  TRUST_PROXY: proxyAddresses({default: undefined}),
  SMS_GATEWAY_TYPE: str({choices: SMS_GATEWAY_TYPES}),
  SMS_GATEWAY_URL: httpUrl(),
  SMS_GATEWAY_USERNAME: str(),
  SMS_GATEWAY_PASSWORD: str(),
  SMS_GATEWAY_TIMEOUT_MS: positiveInteger({default: 10_000}),
  OTP_CODES_PER_PHONE_PER_HOUR: positiveInteger({
    default: DEFAULT_LIMITS.otpCodesPerPhonePerHour,
  }),
  OTP_CALLS_PER_ADDRESS_PER_HOUR: positiveInteger({
    default: DEFAULT_LIMITS.otpCallsPerAddressPerHour,
  }),
  LOG_LEVEL: str({
    choices: ['info', 'warn', 'error', 'silent'],
    default: 'info',
  }),
};

const reportProblems = ({errors}) => {
  const problems = Object.entries(errors).map(
    ([name, error]) =>
      `${name}: ${error instanceof EnvMissingError ? 'not set' : error.message}`,
  );
  if (problems.length > 0) {
    throw new SetupError(
      `Correct these settings in the environment or server/.env. ${problems.join('; ')}`,
    );
  }
};

const parseTls = ({
  TLS_KEY_FILE: key,
  TLS_CERT_FILE: cert,
  TRUST_PROXY: trustProxy,
}) => {
  if (!key && !cert && trustProxy) {
    return undefined;
  }
  if (!key || !cert) {
    throw new SetupError(
      'HTTPS is required. Set both TLS_KEY_FILE and TLS_CERT_FILE, or only TRUST_PROXY behind a proxy that terminates TLS.',
    );
  }
  try {
    createSecureContext({key, cert});
  } catch (error) {
    throw new SetupError(
      `TLS_KEY_FILE and TLS_CERT_FILE are not a matching PEM key and certificate (${error.code}).`,
    );
  }
  return {key, cert};
};

/** Returns the production settings, or throws a SetupError. An empty variable counts as unset. */
export const parseSettings = environment => {
  const databaseUrl = readDatabaseUrl(environment);
  const values = cleanEnv(
    Object.fromEntries(
      Object.entries(environment).filter(([, value]) => value !== ''),
    ),
    SPECIFICATION,
    {reporter: reportProblems},
  );
  return {
    databaseUrl,
    mediaDirectory: values.MEDIA_DIRECTORY,
    otpSecret: values.OTP_SECRET,
    trustProxy: values.TRUST_PROXY,
    logLevel: values.LOG_LEVEL,
    listener: {host: values.HOST, port: values.PORT, tls: parseTls(values)},
    smsGateway: {
      type: values.SMS_GATEWAY_TYPE,
      url: values.SMS_GATEWAY_URL,
      username: values.SMS_GATEWAY_USERNAME,
      password: values.SMS_GATEWAY_PASSWORD,
      timeoutMs: values.SMS_GATEWAY_TIMEOUT_MS,
    },
    limits: {
      otpCodesPerPhonePerHour: values.OTP_CODES_PER_PHONE_PER_HOUR,
      otpCallsPerAddressPerHour: values.OTP_CALLS_PER_ADDRESS_PER_HOUR,
    },
  };
};
