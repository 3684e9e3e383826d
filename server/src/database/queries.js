import {hash} from 'node:crypto';
import {errors} from '../errors.js';
import {convertRowKeys} from './naming.js';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const DEFAULT_PAGE_SIZE = 50;

const CONFLICTS_BY_CONSTRAINT = {
  cases_deal_number_unique: errors.dealNumberTaken,
  media_pkey: errors.mediaConflict,
  organizations_name_unique: errors.organizationNameTaken,
  sessions_pkey: errors.sessionConflict,
  users_phone_unique: errors.phoneTaken,
};

/** Rethrows a unique violation as its 409 error, and any other error unchanged. */
export const rethrowConflict = error => {
  throw CONFLICTS_BY_CONSTRAINT[error.constraint]?.() ?? error;
};

export const runTransaction = (database, work) =>
  database.transaction(work).catch(rethrowConflict);

/** Runs `work(transaction)`, whose queries all see one snapshot. */
export const readSnapshot = (database, work) =>
  database.transaction(work, {
    isolationLevel: 'repeatable read',
    readOnly: true,
  });

/**
 * Returns `(database, bindings) => rows` for `sql` with `:named` bindings. It is for the
 * statements that run for each uploaded file: they are built once and planned once a connection.
 */
export const prepareStatement = sql => {
  const name = hash('sha256', sql, 'base64url');
  return async (database, bindings) => {
    const {rows} = await database.raw(sql, bindings).options({name});
    return convertRowKeys(rows);
  };
};

/** Returns `id`, or null, which matches no row, when PostgreSQL would reject it as a uuid. */
export const toUuidOrNull = id => (UUID_PATTERN.test(id) ? id : null);

/** Returns the database's time plus `seconds`, so that instances' clocks need not agree. */
export const addSecondsToNow = (database, seconds) =>
  database.raw('now() + make_interval(secs => ?)', [seconds]);

/** A Knex modifier that keeps the rows in which each word of `search` is part of one of `columns`. */
export const filterBySearch = (query, columns, search = '') => {
  for (const word of search.match(/[^\s\0]+/g) ?? []) {
    const pattern = `%${word.replace(/[\\%_]/g, '\\$&')}%`;
    query.where(alternatives =>
      columns.forEach(column => alternatives.orWhereILike(column, pattern)),
    );
  }
};

export const fetchPage = async (
  query,
  {page = 1, pageSize = DEFAULT_PAGE_SIZE},
) => {
  const [{count}] = await query.clone().clearSelect().clearOrder().count();
  const items = await query.limit(pageSize).offset((page - 1) * pageSize);
  return {items, page, pageSize, totalCount: Number(count)};
};
