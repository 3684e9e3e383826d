import {runTransaction} from '../database/queries.js';
import {createCliActor} from './actors.js';
import {writeAuditEntry} from './audit.js';
import {NAME_RULE, parseFields} from './fields.js';
import {createStaff} from './users.js';

/** Creates an organization with its first `administrator` (`{name, phone}`), and returns both. */
export const createOrganization = ({database}, {name, administrator}) =>
  runTransaction(database, async transaction => {
    const [organization] = await transaction('organizations').insert(
      parseFields({name: NAME_RULE}, {name}),
      ['id', 'name'],
    );
    const actor = createCliActor(organization.id);
    await writeAuditEntry(transaction, actor, {
      action: 'organization.created',
      details: {name: organization.name},
    });
    return {
      organization,
      administrator: await createStaff({database: transaction}, actor, {
        ...administrator,
        role: 'administrator',
      }),
    };
  });

export const listOrganizations = ({database}) =>
  database('organizations').orderBy('name').select('id', 'name');

export const getOrganization = ({database}, actor) =>
  database('organizations').where({id: actor.orgId}).first('id', 'name');
