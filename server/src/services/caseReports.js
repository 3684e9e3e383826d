import {
  fetchPage,
  filterBySearch,
  readSnapshot,
  toUuidOrNull,
} from '../database/queries.js';
import {CASE_COLUMNS, getReadableCase, getReadScope} from './caseAccess.js';
import {attachEvidenceAndFlags} from './flags.js';
import {selectUsers} from './users.js';

const SEARCH_COLUMNS = [
  'dealNumber',
  'borrowerName',
  'borrowerPhone',
  'expectedAddress',
];
const REVIEW_QUEUE_ORDER = ['forwardedAt', 'dealNumber'];
const NEWEST_FIRST_ORDER = [{column: 'createdAt', order: 'desc'}, 'dealNumber'];

/** A Knex modifier that keeps the cases that `actor` reads and that match the filters. */
export const filterCases = (query, actor, {status, officerId, search} = {}) => {
  query
    .where(getReadScope(actor))
    .modify(filterBySearch, SEARCH_COLUMNS, search);
  if (status) {
    query.where({status});
  }
  if (officerId) {
    query.where({officerId: toUuidOrNull(officerId)});
  }
};

/** Returns a page of cases, each with its `officerName` and `flags`. */
export const listCases = (
  {database},
  actor,
  {status, officerId, search, page, pageSize} = {},
) =>
  readSnapshot(database, async transaction => {
    const query = transaction('cases')
      .leftJoin('users', 'users.id', 'cases.officerId')
      .modify(filterCases, actor, {status, officerId, search})
      .orderBy(status === 'forwarded' ? REVIEW_QUEUE_ORDER : NEWEST_FIRST_ORDER)
      .select(...CASE_COLUMNS, 'users.name as officerName');

    const casePage = await fetchPage(query, {page, pageSize});
    const cases = await attachEvidenceAndFlags(
      transaction,
      actor.orgId,
      casePage.items,
    );
    return {
      ...casePage,
      items: cases.map(({sessions, media, ...summary}) => summary),
    };
  });

const listEdits = history =>
  history
    .filter(({action}) => action === 'case.edited')
    .flatMap(({details, actorName, createdAt}) =>
      details.changes.map(({field, oldValue, newValue}) => ({
        field,
        oldValue: String(oldValue),
        newValue: String(newValue),
        officerName: actorName,
        editedAt: createdAt,
      })),
    );

export const getVisitReport = ({database}, actor, caseId) =>
  readSnapshot(database, async transaction => {
    const loanCase = await getReadableCase(transaction, actor, caseId);
    const [{sessions, media, flags}] = await attachEvidenceAndFlags(
      transaction,
      actor.orgId,
      [loanCase],
    );
    const officers = await selectUsers(transaction, actor, 'officer')
      .whereIn(
        'id',
        transaction('caseAssignments').where({caseId}).select('officerId'),
      )
      .orderBy('name');
    const history = await transaction('auditLog')
      .where({caseId})
      .orderBy('id')
      .select('action', 'actorType', 'actorName', 'details', 'createdAt');
    return {
      case: loanCase,
      officers,
      edits: listEdits(history),
      sessions,
      media,
      flags,
      history,
    };
  });
