import {createCliActor} from './actors.js';
import {writeAuditEntry} from './audit.js';

/** More changes than a case or an officer can have had since the backup. */
const RESTORE_INCREMENT = 1_000_000;

/**
 * Makes every phone download all of its cases again. After a restore, phones hold cursors
 * and versions that are ahead of the database, and would otherwise ignore its changes.
 */
export const forceFullSync = ({database}) =>
  database.transaction(async transaction => {
    await transaction('cases').increment('version', RESTORE_INCREMENT);
    await transaction('users').increment('lastSyncSequence', RESTORE_INCREMENT);
    await transaction('caseAssignments').increment(
      'syncSequence',
      RESTORE_INCREMENT,
    );
    await writeAuditEntry(transaction, createCliActor(), {
      action: 'sync.forced',
    });
  });
