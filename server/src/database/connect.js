import {fileURLToPath} from 'node:url';
import knex from 'knex';
import {readDatabaseUrl} from '../environment.js';
import {SetupError} from '../errors.js';
import {convertRowKeys, toSnakeCase} from './naming.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);
const CONNECT_TIMEOUT_MS = 5000;

/** Returns a connected Knex instance. Code names columns in camelCase, and SQL in snake_case. */
export const connectDatabase = async (databaseUrl = readDatabaseUrl()) => {
  const database = knex({
    client: 'pg',
    connection: {
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    },
    pool: {
      min: 0,
      max: 10,
      // After a fatal error, a connection returns to the pool before its socket closes.
      validate: connection => connection.readyForQuery,
    },
    migrations: {directory: MIGRATIONS_DIRECTORY},
    wrapIdentifier: (identifier, wrap) => wrap(toSnakeCase(identifier)),
    postProcessResponse: convertRowKeys,
    // Bindings hold borrower data, so error messages keep the placeholders.
    compileSqlOnError: false,
    // Knex warns on the console about connection errors that it also throws.
    log: {warn: () => {}},
  });

  try {
    await database.raw('select 1');
  } catch (error) {
    await database.destroy();
    const {host, pathname} = new URL(databaseUrl);
    throw new SetupError(
      `Cannot connect to PostgreSQL at ${host}${pathname} (${error.message || error.code}). Start PostgreSQL and create the database, or correct DATABASE_URL.`,
    );
  }
  return database;
};

/** Applies pending migrations and returns their names. */
export const migrateDatabase = async database => {
  const [, migrationNames] = await database.migrate.latest();
  return migrationNames;
};

export const assertMigrated = async database => {
  const [, pendingMigrations] = await database.migrate.list();
  if (pendingMigrations.length > 0) {
    throw new SetupError(
      'The database has pending migrations. Run "npm run migrate" in server/.',
    );
  }
};
