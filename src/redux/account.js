import {createAuthorizedClient} from '@api/client';
import {createCredentials} from '@api/credentials';
import {createOfficerApi} from '@api/officerApi';
import {createVisitController} from '@recording/visitController';
import {listObsoleteRecords, removeOrphanFiles} from '@records/cleanup';
import {openRecordStore} from '@records/recordStore';
import {createUploadQueue} from '@uploads/uploadQueue';
import {createSerialRunner} from '@utils/concurrency';
import {reachabilityChanged, signInExpired} from './slices/appSlice';
import {
  audioLevelChanged,
  backoffChanged,
  jobEnded,
  jobProgressed,
  jobStarted,
  recordingChanged,
  recordingEnded,
} from './slices/liveSlice';
import {recordsChanged, recordsLoaded} from './slices/recordsSlice';

const createQueueListener = dispatch => ({
  onJobStart: job => dispatch(jobStarted(job)),
  onProgress: sentBytes => dispatch(jobProgressed(sentBytes)),
  onJobEnd: () => dispatch(jobEnded()),
  onBackoffChange: (jobId, nextAttemptAt) =>
    dispatch(backoffChanged({jobId, nextAttemptAt})),
});

const createVisitListener = dispatch => ({
  onChange: fields => dispatch(recordingChanged(fields)),
  onLevel: level => dispatch(audioLevelChanged(level)),
  onEnd: () => dispatch(recordingEnded()),
});

const removeUnusedData = async ({files, officerId, recordStore}) => {
  await recordStore.update(records =>
    Object.keys(records.cases).flatMap(caseId =>
      listObsoleteRecords(records, caseId),
    ),
  );
  await removeOrphanFiles({
    files,
    officerId,
    records: recordStore.getRecords(),
  });
};

/**
 * Opens everything that is bound to one officer: tokens, records, queue and visits.
 * After `close()` none of it can read, write or send anything.
 */
export const openAccount = async (signIn, {dispatch, getState}, extra) => {
  const {services, publicApi, locationTracker} = extra;
  const officerId = signIn.officer.id;
  let queue = null;

  const recordStore = await openRecordStore({
    services,
    officerId,
    state: {
      getRecords: () => getState().records,
      loadRecords: records => dispatch(recordsLoaded(records)),
      applyChanges: changes => {
        dispatch(recordsChanged(changes));
        queue?.advance();
      },
    },
  });

  const visits = createVisitController({
    services,
    recordStore,
    locationTracker,
    officerId,
    listener: createVisitListener(dispatch),
  });
  await visits.recover();
  // Clean-up only frees space, and the next launch repeats it.
  await removeUnusedData({files: services.files, officerId, recordStore}).catch(
    () => {},
  );

  const credentials = createCredentials({
    signIn,
    publicApi,
    keychain: services.keychain,
    onExpire: () => {
      queue.stop();
      dispatch(signInExpired());
    },
  });
  const client = createAuthorizedClient({
    services,
    credentials,
    onReachabilityChange: isReachable =>
      dispatch(reachabilityChanged(isReachable)),
  });
  const api = createOfficerApi(client, services);

  queue = createUploadQueue({
    api,
    services,
    recordStore,
    isConnected: () => getState().app.isConnected,
    listener: createQueueListener(dispatch),
  });
  queue.advance();

  return {
    officerId,
    api,
    credentials,
    queue,
    recordStore,
    visits,
    runSyncSerially: createSerialRunner(),
    close: async () => {
      credentials.close();
      queue.stop();
      await visits.stop();
      await recordStore.close();
    },
  };
};
