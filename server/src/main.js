import {once} from 'node:events';
import {createFileMediaStore} from './adapters/fileMediaStore.js';
import {createSmsGateway} from './adapters/smsGateway.js';
import {createApp} from './createApp.js';
import {assertMigrated, connectDatabase} from './database/connect.js';
import {readEnvironment} from './environment.js';
import {SetupError} from './errors.js';
import {startListener} from './http/listen.js';
import {createMessageClasses} from './http/messageClasses.js';
import {createLogger} from './logger.js';
import {scheduleCleanup} from './services/cleanup.js';
import {parseSettings} from './settings.js';

const serveUntilSignal = async settings => {
  const logger = createLogger(settings.logLevel);
  const database = await connectDatabase(settings.databaseUrl);
  await assertMigrated(database);
  const mediaStore = createFileMediaStore(settings.mediaDirectory);

  const app = createApp({
    database,
    mediaStore,
    logger,
    smsGateway: createSmsGateway(settings.smsGateway),
    otpSecret: settings.otpSecret,
    limits: settings.limits,
    trustProxy: settings.trustProxy,
  });
  const listener = await startListener(app, {
    ...settings.listener,
    messageClasses: createMessageClasses(app),
  });
  const stopCleanup = scheduleCleanup({database, mediaStore, logger});
  const signal = Promise.race([
    once(process, 'SIGTERM'),
    once(process, 'SIGINT'),
  ]);
  logger.info({url: listener.url}, 'server started');

  await signal;
  logger.info('server stopping');
  await listener.close();
  await stopCleanup();
  await database.destroy();
};

try {
  await serveUntilSignal(parseSettings(readEnvironment()));
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
