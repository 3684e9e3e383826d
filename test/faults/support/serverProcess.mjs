// The real application in a process of its own, so that a test can kill it.
import {createFileMediaStore} from '../../../server/src/adapters/fileMediaStore.js';
import {createApp} from '../../../server/src/createApp.js';
import {connectDatabase} from '../../../server/src/database/connect.js';
import {startListener} from '../../../server/src/http/listen.js';
import {createLogger} from '../../../server/src/logger.js';

const {databaseUrl, mediaDirectory, otpCode} = JSON.parse(process.env.SETTINGS);

const app = createApp({
  database: await connectDatabase(databaseUrl),
  mediaStore: createFileMediaStore(mediaDirectory),
  smsGateway: {send: async () => {}},
  otpSecret: 'fault-test-secret',
  generateOtpCode: () => otpCode,
  limits: {otpCodesPerPhonePerHour: 1e6, otpCallsPerAddressPerHour: 1e6},
  trustProxy: 'loopback',
  logger: createLogger(process.env.FAULTS_SERVER_LOG ?? 'silent'),
});
const {url} = await startListener(app);

process.on('disconnect', () => process.exit());
process.send(url);
