import {Option} from 'commander';
import {STAFF_ROLES} from '../services/actors.js';
import {createApiKey, listApiKeys, revokeApiKey} from '../services/apiKeys.js';
import {createOrganization} from '../services/organizations.js';
import {createStaff} from '../services/users.js';
import {
  createAction,
  createOrganizationOption,
  resolveActor,
} from './support.js';

export const addAccountCommands = program => {
  program
    .command('create-organization')
    .description('create an organization and its first administrator')
    .requiredOption('--name <name>')
    .requiredOption('--admin-name <name>')
    .requiredOption('--admin-phone <number>', 'with the country code')
    .action(
      createAction((context, {name, adminName, adminPhone}) =>
        createOrganization(context, {
          name,
          administrator: {name: adminName, phone: adminPhone},
        }),
      ),
    );

  program
    .command('create-administrator')
    .description('add an administrator, for when none can sign in')
    .requiredOption('--name <name>')
    .requiredOption('--phone <number>', 'with the country code')
    .addOption(createOrganizationOption())
    .action(
      createAction(async (context, options) =>
        createStaff(context, await resolveActor(context, options), {
          ...options,
          role: 'administrator',
        }),
      ),
    );

  program
    .command('create-api-key')
    .description('create a back-office API key, which is shown only once')
    .requiredOption('--name <name>', 'shown in the audit log')
    .addOption(
      new Option('--role <role>').choices(STAFF_ROLES).makeOptionMandatory(),
    )
    .addOption(createOrganizationOption())
    .action(
      createAction(async (context, options) =>
        createApiKey(context, await resolveActor(context, options), options),
      ),
    );

  program
    .command('list-api-keys')
    .description('list the API keys, without their secrets')
    .addOption(createOrganizationOption())
    .action(
      createAction(async (context, options) =>
        listApiKeys(context, await resolveActor(context, options)),
      ),
    );

  program
    .command('revoke-api-key <id>')
    .description('revoke an API key from its next request on')
    .addOption(createOrganizationOption())
    .action(
      createAction(async (context, id, options) => {
        await revokeApiKey(context, await resolveActor(context, options), id);
        return {id, revoked: true};
      }),
    );
};
