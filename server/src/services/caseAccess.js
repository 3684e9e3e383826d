import {runPrepared, toUuidOrNull} from '../database/queries.js';
import {errors} from '../errors.js';

export const CASE_COLUMNS = [
  'id',
  'dealNumber',
  'officerId',
  'status',
  'reworkNotes',
  'expectedLat',
  'expectedLng',
  'expectedAddress',
  'borrowerName',
  'borrowerPhone',
  'loanAmount',
  'ratePct',
  'tenureMonths',
  'emi',
  'forwardedAt',
  'updatedAt',
  'version',
].map(column => `cases.${column}`);

/** Returns the condition for the cases that `actor` reads: an officer's own, or the organization's. */
export const getReadScope = actor =>
  actor.type === 'officer'
    ? {'cases.officerId': actor.id}
    : {'cases.orgId': actor.orgId};

const fetchCase = async (database, query, caseId) => {
  const [loanCase] = await runPrepared(
    database,
    query.where({'cases.id': toUuidOrNull(caseId)}).select(CASE_COLUMNS),
  );
  if (!loanCase) {
    throw errors.notFound('Case');
  }
  return loanCase;
};

export const getReadableCase = (database, actor, caseId) =>
  fetchCase(database, database('cases').where(getReadScope(actor)), caseId);

/*
 * Every change to a case, its sessions or its media starts with one of these locks.
 * That makes each status rule a plain check, also across instances.
 */

/** Locks a case of the staff member's or API key's organization. */
export const lockCaseForStaff = (transaction, actor, caseId) =>
  fetchCase(
    transaction,
    transaction('cases').where({orgId: actor.orgId}).forNoKeyUpdate(),
    caseId,
  );

/** Locks a case that is, or once was, assigned to `officer`. */
export const lockCaseForOfficer = (transaction, officer, caseId) =>
  fetchCase(
    transaction,
    transaction('cases')
      .join('caseAssignments', 'caseAssignments.caseId', 'cases.id')
      .where({'caseAssignments.officerId': officer.id})
      .forNoKeyUpdate('cases'),
    caseId,
  );
