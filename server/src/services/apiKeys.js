import {toUuidOrNull} from '../database/queries.js';
import {errors} from '../errors.js';
import {assertAdministrator} from './actors.js';
import {writeAuditEntry} from './audit.js';
import {NAME_RULE, parseFields, STAFF_ROLE_RULE} from './fields.js';
import {generateToken, hashToken} from './secrets.js';

/** Returns `{id, key}`. Only the key's hash is stored. */
export const createApiKey = async ({database}, actor, input) => {
  assertAdministrator(actor);
  const values = parseFields({name: NAME_RULE, role: STAFF_ROLE_RULE}, input);
  const key = `doorstep_${generateToken()}`;
  return database.transaction(async transaction => {
    const [{id}] = await transaction('apiKeys').insert(
      {...values, orgId: actor.orgId, keyHash: hashToken(key)},
      ['id'],
    );
    await writeAuditEntry(transaction, actor, {
      action: 'api_key.created',
      details: {apiKeyId: id, ...values},
    });
    return {id, key};
  });
};

export const listApiKeys = async ({database}, actor) => {
  assertAdministrator(actor);
  return database('apiKeys')
    .where({orgId: actor.orgId})
    .orderBy('createdAt')
    .select('id', 'name', 'role', 'createdAt', 'revokedAt');
};

export const revokeApiKey = async ({database}, actor, apiKeyId) => {
  assertAdministrator(actor);
  await database.transaction(async transaction => {
    const updatedCount = await transaction('apiKeys')
      .where({id: toUuidOrNull(apiKeyId), orgId: actor.orgId, revokedAt: null})
      .update({revokedAt: transaction.fn.now()});
    if (updatedCount === 0) {
      throw errors.notFound('Active API key');
    }
    await writeAuditEntry(transaction, actor, {
      action: 'api_key.revoked',
      details: {apiKeyId},
    });
  });
};

/** Returns the actor for `key`, or null. */
export const authenticateApiKey = async ({database}, key) => {
  const apiKey = await database('apiKeys')
    .where({keyHash: hashToken(key), revokedAt: null})
    .first('id', 'orgId', 'name', 'role');
  return apiKey ? {type: 'api_key', ...apiKey} : null;
};
