import {CASE_STATUSES, isCaseOpen} from '@doorstep/domain/caseStatus.js';
import {getReadScope} from './caseAccess.js';

/** Returns the count of the cases in `query` for each of `values` of `column`. */
const countByColumn = async (query, column, values) => {
  const rows = await query
    .whereIn(column, values)
    .groupBy(column)
    .select(column)
    .count();
  return Object.fromEntries([
    ...values.map(value => [value, 0]),
    ...rows.map(row => [row[column], Number(row.count)]),
  ]);
};

export const countCasesByStatus = ({database}, actor) =>
  countByColumn(
    database('cases').where(getReadScope(actor)),
    'status',
    CASE_STATUSES,
  );

/** Returns the count of the cases that each of `users` has yet to forward, by user id. */
export const countOpenCases = ({database}, actor, users) =>
  countByColumn(
    database('cases')
      .where(getReadScope(actor))
      .whereIn('status', CASE_STATUSES.filter(isCaseOpen)),
    'officerId',
    users.map(({id}) => id),
  );
