import {readSnapshot} from '../database/queries.js';
import {CASE_COLUMNS} from './caseAccess.js';
import {attachEvidence} from './evidence.js';

/** Returns the next page of the officer's cases that changed after the cursor `since`. */
export const syncCases = ({database, limits}, officer, since = '0') =>
  readSnapshot(database, async transaction => {
    const rows = await transaction('caseAssignments')
      .join('cases', 'cases.id', 'caseAssignments.caseId')
      .where({'caseAssignments.officerId': officer.id})
      .where('syncSequence', '>', since)
      .orderBy('syncSequence')
      .limit(limits.syncPageSize + 1)
      .select('syncSequence', ...CASE_COLUMNS);

    const pageRows = rows.slice(0, limits.syncPageSize);
    const ownCases = pageRows
      .filter(row => row.officerId === officer.id)
      .map(({syncSequence, ...loanCase}) => loanCase);
    return {
      cases: await attachEvidence(
        transaction,
        ownCases,
        ({status}) => status !== 'accepted',
      ),
      removedCaseIds: pageRows
        .filter(row => row.officerId !== officer.id)
        .map(({id}) => id),
      nextSince: pageRows.at(-1)?.syncSequence ?? since,
      hasMore: rows.length > pageRows.length,
    };
  });
