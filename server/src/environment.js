import {existsSync, readFileSync} from 'node:fs';
import {parseEnv} from 'node:util';
import {SetupError} from './errors.js';

const ENV_FILE_URL = new URL('../.env', import.meta.url);

/** Returns the process's environment variables over those in server/.env. */
export const readEnvironment = () => ({
  ...(existsSync(ENV_FILE_URL)
    ? parseEnv(readFileSync(ENV_FILE_URL, 'utf8'))
    : {}),
  ...process.env,
});

export const readDatabaseUrl = (environment = readEnvironment()) => {
  const databaseUrl = environment.DATABASE_URL ?? '';
  if (!/^postgres(ql)?:\/\//.test(databaseUrl) || !URL.canParse(databaseUrl)) {
    throw new SetupError(
      `DATABASE_URL is ${databaseUrl ? 'not a PostgreSQL URL' : 'not set'}. Set it in the environment or in server/.env, for example postgres://user:password@localhost:5432/doorstep`,
    );
  }
  return databaseUrl;
};
