import {Option} from 'commander';
import {assertMigrated, connectDatabase} from '../database/connect.js';
import {SetupError} from '../errors.js';
import {createCliActor} from '../services/actors.js';
import {listOrganizations} from '../services/organizations.js';

export const withDatabase = async work => {
  const database = await connectDatabase();
  try {
    return await work(database);
  } finally {
    await database.destroy();
  }
};

/** Returns a Commander action that prints the result of `run(context, ...arguments)` as JSON. */
export const createAction =
  run =>
  (...commandArguments) =>
    withDatabase(async database => {
      await assertMigrated(database);
      console.log(
        JSON.stringify(await run({database}, ...commandArguments), null, 2),
      );
    });

export const createOrganizationOption = () =>
  new Option('--organization <name or id>', 'needed when there are several');

/** Returns the actor for the `--organization` option, which defaults to the only organization. */
export const resolveActor = async (context, {organization}) => {
  const organizations = await listOrganizations(context);
  const matches = organizations.filter(
    ({id, name}) =>
      organization === undefined || [id, name].includes(organization),
  );
  if (matches.length === 1) {
    return createCliActor(matches[0].id);
  }
  throw new SetupError(
    organizations.length === 0
      ? 'There is no organization. Run create-organization first.'
      : `Pass --organization with one of: ${organizations.map(({name}) => name).join(', ')}`,
  );
};
