import {randomBytes} from 'node:crypto';
import {readDatabaseUrl} from '../environment.js';
import {connectDatabase, migrateDatabase} from './connect.js';

/**
 * Creates and migrates a schema of its own inside the database at `baseUrl`, for tests
 * and benchmarks. The returned `databaseUrl` selects that schema, also in another process.
 */
export const createTemporaryDatabase = async (baseUrl = readDatabaseUrl()) => {
  const schemaName = `temporary_${randomBytes(8).toString('hex')}`;
  const url = new URL(baseUrl);
  url.searchParams.set('options', `--search_path=${schemaName}`);
  url.searchParams.set('application_name', schemaName);

  const database = await connectDatabase(url.href);
  await database.schema.createSchema(schemaName);
  await migrateDatabase(database);

  const drop = async () => {
    await database.schema.dropSchema(schemaName, true);
    await database.destroy();
  };
  return {database, databaseUrl: url.href, schemaName, drop};
};
