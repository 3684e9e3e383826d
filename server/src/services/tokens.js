import {addSecondsToNow, runPrepared} from '../database/queries.js';
import {errors} from '../errors.js';
import {createUserActor} from './actors.js';
import {writeAuditEntry} from './audit.js';
import {generateToken, hashToken} from './secrets.js';

export const issueToken = async (
  transaction,
  {signInId, kind, ttlSeconds, generation = 0},
) => {
  const token = generateToken();
  await transaction('tokens').insert({
    tokenHash: hashToken(token),
    signInId,
    kind,
    generation,
    expiresAt: addSecondsToNow(transaction, ttlSeconds),
  });
  return token;
};

export const issueOfficerTokens = async (transaction, limits, signIn) => ({
  accessToken: await issueToken(transaction, {
    ...signIn,
    kind: 'access',
    ttlSeconds: limits.accessTokenTtlSeconds,
  }),
  refreshToken: await issueToken(transaction, {
    ...signIn,
    kind: 'refresh',
    ttlSeconds: limits.refreshTokenTtlSeconds,
  }),
});

/** Selects an unexpired token of an active user, with that user. */
const selectValidToken = (database, token) =>
  database('tokens')
    .join('signIns', 'signIns.id', 'tokens.signInId')
    .join('users', 'users.id', 'signIns.userId')
    .where({tokenHash: hashToken(token), active: true})
    .where('expiresAt', '>', database.fn.now())
    .first('users.id', 'orgId', 'name', 'role', 'signInId', 'generation');

const authenticateUser = async (database, token, kind) => {
  const [user] = await runPrepared(
    database,
    selectValidToken(database, token).where({kind}),
  );
  return user ? createUserActor(user) : null;
};

/** Returns the actor for an access token, or null. */
export const authenticateOfficer = ({database}, token) =>
  authenticateUser(database, token, 'access');

/** Returns the actor for a token from `signInStaff`, or null. */
export const authenticateStaff = ({database}, token) =>
  authenticateUser(database, token, 'staff');

/**
 * Issues the next generation of tokens. `refreshToken` stays valid, in case the response
 * is lost, and its use revokes its predecessor and any unused token of its own generation.
 */
export const refreshTokens = ({database, limits}, refreshToken) =>
  database.transaction(async transaction => {
    const current = await selectValidToken(transaction, refreshToken)
      .where({kind: 'refresh'})
      .forUpdate('signIns');
    if (!current) {
      throw errors.unauthorized();
    }
    const {signInId, generation} = current;
    await transaction('tokens')
      .where({signInId, kind: 'refresh'})
      .where('generation', '<=', generation)
      .whereNot({tokenHash: hashToken(refreshToken)})
      .delete();
    return issueOfficerTokens(transaction, limits, {
      signInId,
      generation: generation + 1,
    });
  });

/** Revokes every token of the sign-in that `token` belongs to. */
export const signOut = ({database}, token) =>
  database.transaction(async transaction => {
    const user = await selectValidToken(transaction, token).forUpdate(
      'signIns',
    );
    if (user) {
      await transaction('signIns').where({id: user.signInId}).delete();
      await writeAuditEntry(transaction, createUserActor(user), {
        action: 'user.signed_out',
      });
    }
  });
