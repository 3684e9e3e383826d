import {createApp} from '../../server/src/createApp.js';
import {startListener} from '../../server/src/http/listen.js';
import {createLogger} from '../../server/src/logger.js';
import {generateSecureOtpCode} from '../../server/src/services/otp.js';
import {addMediaStoreSwitches} from '../fakes/addMediaStoreSwitches.js';
import {createPanelHandler} from './createPanelHandler.js';
import {
  TEST_ADMINISTRATOR,
  TEST_CODE,
  TEST_OFFICER,
  TEST_REVIEWER,
} from './testLogins.js';

const TEST_PHONES = [TEST_OFFICER, TEST_ADMINISTRATOR, TEST_REVIEWER].map(
  ({phone}) => phone,
);

const generateOtpCode = phone =>
  TEST_PHONES.includes(phone) ? TEST_CODE : generateSecureOtpCode();

export const printSms = ({phone, text}) =>
  console.log(`SMS to ${phone}: ${text}`);

/** Marks each request as HTTPS, as a proxy that terminates TLS does. */
const addForwardedProtocol = handler => (request, response) => {
  request.headers['x-forwarded-proto'] = 'https';
  handler(request, response);
};

/**
 * Starts the real application on the loopback interface, with the test logins' fixed code and
 * the media store's switches. Without `tls` (`{key, cert}`) it serves plain HTTP.
 */
export const startServer = async ({
  database,
  mediaStore: innerStore,
  tls,
  port,
  limits,
  logLevel = 'silent',
  onSms = () => {},
}) => {
  const {mediaStore, switches} = addMediaStoreSwitches(innerStore);
  const app = createApp({
    database,
    mediaStore,
    smsGateway: {send: async message => onSms(message)},
    otpSecret: 'development-only-otp-secret',
    generateOtpCode,
    limits: {otpCodesPerPhonePerHour: 1000, ...limits},
    trustProxy: tls ? false : 'loopback',
    logger: createLogger(logLevel),
  });

  const handler = createPanelHandler({app, database, switches});
  const listener = await startListener(
    tls ? handler : addForwardedProtocol(handler),
    {port, tls},
  );
  return {...listener, switches};
};
