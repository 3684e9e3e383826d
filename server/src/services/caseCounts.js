import {CASE_STATUSES, isCaseOpen} from '@doorstep/domain/caseStatus.js';
import {filterCases} from './caseReports.js';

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

/** `filters` are the `officerId` and `search` of `listCases`. */
export const countCasesByStatus = ({database}, actor, filters) =>
  countByColumn(
    database('cases').modify(filterCases, actor, filters),
    'status',
    CASE_STATUSES,
  );

/** Returns the count of the cases that each of `users` has yet to forward, by user id. */
export const countOpenCases = ({database}, actor, users) =>
  countByColumn(
    database('cases')
      .modify(filterCases, actor)
      .whereIn('status', CASE_STATUSES.filter(isCaseOpen)),
    'officerId',
    users.map(({id}) => id),
  );
