import {AppError} from '@utils/AppError';
import {createSerialRunner} from '@utils/concurrency';
import {applyChange, createEmptyRecords, putRecord} from './changes';
import {openDatabase} from './database';
import {listMediaPaths} from './mediaRecords';
import {OFFICER_MIGRATIONS} from './migrations';
import {findMedia} from './queries';

const toRecords = values => {
  const records = createEmptyRecords();
  for (const [key, record] of Object.entries(values)) {
    applyChange(records, putRecord(key.slice(0, key.indexOf(':')), record));
  }
  return records;
};

const toValues = changes =>
  Object.fromEntries(
    changes.map(({type, record, isRemoval}) => [
      `${type}:${record.id}`,
      isRemoval ? null : record,
    ]),
  );

/** Returns the files that a media record refers to before `changes`, but not after. */
const listReleasedPaths = (records, changes) =>
  changes
    .filter(({type}) => type === 'media')
    .flatMap(({record, isRemoval}) => {
      const previous = findMedia(records, record.caseId, record.id);
      const keptPaths = isRemoval ? [] : listMediaPaths(record);
      return previous
        ? listMediaPaths(previous).filter(path => !keptPaths.includes(path))
        : [];
    });

/**
 * Loads an officer's records into `state`, and returns the only way to change them.
 * `state` is `{getRecords, loadRecords, applyChanges}`.
 */
export const openRecordStore = async ({services, officerId, state}) => {
  const database = await openDatabase({
    storage: services.storage,
    name: `officer-${officerId}`,
    migrations: OFFICER_MIGRATIONS,
  });
  state.loadRecords(toRecords(database.values));

  const runSerially = createSerialRunner();
  let isClosed = false;

  const getRecords = () => {
    if (isClosed) {
      throw new AppError(
        'sign_in_expired',
        `The records of officer ${officerId} are closed`,
      );
    }
    return state.getRecords();
  };

  const removeFiles = paths =>
    // A file that cannot be removed now is an orphan, which the next launch removes.
    Promise.all(paths.map(path => services.files.remove(path).catch(() => {})));

  return {
    getRecords,

    /**
     * Calls `listChanges(records)` with the latest records, and stores the changes that
     * it returns in one atomic write. Only then do they reach `state`, and only then is
     * a file removed that no record refers to any more.
     */
    update: listChanges =>
      runSerially(async () => {
        const records = getRecords();
        const changes = listChanges(records);
        if (changes.length > 0) {
          await database.write(toValues(changes));
          state.applyChanges(changes);
          await removeFiles(listReleasedPaths(records, changes));
        }
      }),

    /** Finishes the updates already requested, and refuses later ones. */
    close: () =>
      runSerially(() => {
        isClosed = true;
      }),

    erase: database.clear,
  };
};
