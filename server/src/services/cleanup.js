import {addSecondsToNow} from '../database/queries.js';
import {removeMediaFiles} from './mediaDeletion.js';

const CLEANUP_INTERVAL_MS = 60 * 60_000;
const PARTIAL_FILE_RETENTION_MS = 7 * 24 * 60 * 60_000;

/** Longer than any upload or thumbnail request that was running at the time of a deletion. */
const FILE_REMOVAL_DELAY_SECONDS = 60 * 60;

const deleteExpiredCredentials = async database => {
  await database('otpCodes')
    .where('expiresAt', '<', database.fn.now())
    .delete();
  await database('tokens').where('expiresAt', '<', database.fn.now()).delete();
  await database('signIns')
    .whereNotExists(
      database('tokens').where('signInId', database.ref('signIns.id')),
    )
    .delete();
  await database('rateLimits').where('expire', '<', Date.now()).delete();
};

/** A crash between a deletion's commit and its file removal would leave the files. */
const finishFileRemovals = async context => {
  const {database} = context;
  const removals = await database('pendingFileRemovals').where(
    'createdAt',
    '<',
    addSecondsToNow(database, -FILE_REMOVAL_DELAY_SECONDS),
  );
  for (const {mediaId} of removals) {
    await removeMediaFiles(context, mediaId);
    await database('pendingFileRemovals').where({mediaId}).delete();
  }
};

/** Removes expired and abandoned data. Several instances can run it at once. */
export const runCleanup = async context => {
  await deleteExpiredCredentials(context.database);
  await finishFileRemovals(context);
  await context.mediaStore.removePartialsBefore(
    new Date(Date.now() - PARTIAL_FILE_RETENTION_MS),
  );
};

/** Runs the clean-up now and every hour. Returns a function that stops it and awaits the last run. */
export const scheduleCleanup = context => {
  const runAndLogErrors = () =>
    runCleanup(context).catch(error =>
      context.logger.error({err: error}, 'clean-up failed'),
    );

  let lastRun = runAndLogErrors();
  const timer = setInterval(() => {
    lastRun = runAndLogErrors();
  }, CLEANUP_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    return lastRun;
  };
};
