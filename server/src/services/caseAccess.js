import {toUuidOrNull} from '../database/queries.js';
import {errors} from '../errors.js';

/** The case's fields that a change can set. */
export const CASE_VALUE_FIELDS = [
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
];

export const CASE_COLUMNS = [
  'id',
  ...CASE_VALUE_FIELDS,
  'updatedAt',
  'version',
].map(field => `cases.${field}`);

/** Returns the condition for the cases that `actor` reads: an officer's own, or the organization's. */
export const getReadScope = actor =>
  actor.type === 'officer'
    ? {'cases.officerId': actor.id}
    : {'cases.orgId': actor.orgId};

const fetchCase = async (query, caseId) => {
  const loanCase = await query
    .where({'cases.id': toUuidOrNull(caseId)})
    .first(CASE_COLUMNS);
  if (!loanCase) {
    throw errors.notFound('Case');
  }
  return loanCase;
};

export const getReadableCase = (database, actor, caseId) =>
  fetchCase(database('cases').where(getReadScope(actor)), caseId);

/*
 * A change to a case or its evidence starts with one of these locks, which makes each status
 * rule a plain check, also across instances. Uploads compare versions: see caseChanges.js.
 */

/** Locks a case of the staff member's or API key's organization. */
export const lockCaseForStaff = (transaction, actor, caseId) =>
  fetchCase(
    transaction('cases').where({orgId: actor.orgId}).forNoKeyUpdate(),
    caseId,
  );

/** Locks a case that is, or once was, assigned to `officer`. */
export const lockCaseForOfficer = (transaction, officer, caseId) =>
  fetchCase(
    transaction('cases')
      .join('caseAssignments', 'caseAssignments.caseId', 'cases.id')
      .where({'caseAssignments.officerId': officer.id})
      .forNoKeyUpdate('cases'),
    caseId,
  );
