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

/** Runs `work(transaction)`, and rethrows a unique violation as its 409 error. */
export const runTransaction = async (database, work) => {
  try {
    return await database.transaction(work);
  } catch (error) {
    throw CONFLICTS_BY_CONSTRAINT[error.constraint]?.() ?? error;
  }
};

/** Runs `work(transaction)`, whose queries all see one snapshot. */
export const readSnapshot = (database, work) =>
  database.transaction(work, {
    isolationLevel: 'repeatable read',
    readOnly: true,
  });

/**
 * Runs the Knex `query` as a prepared statement, and resolves its rows. Each connection keeps
 * the plan of every distinct SQL text, so `query` must have few shapes and name its columns.
 */
export const runPrepared = async (database, query) => {
  const {sql, bindings} = query.toSQL();
  const name = hash('sha256', sql, 'base64url');
  const {rows} = await database.raw(sql, bindings).options({name});
  return convertRowKeys(rows);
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
