import {addSecondsToNow, prepareStatement} from '../database/queries.js';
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
const VALID_TOKEN_SQL = `
  select users.id, org_id, name, role, sign_in_id, kind, generation
  from tokens
  join sign_ins on sign_ins.id = tokens.sign_in_id
  join users on users.id = sign_ins.user_id
  where token_hash = :tokenHash and active and expires_at > now()`;

const selectValidToken = prepareStatement(VALID_TOKEN_SQL);
const lockValidToken = prepareStatement(
  `${VALID_TOKEN_SQL} for update of sign_ins`,
);

const authenticateUser = async (database, token, kind) => {
  const [user] = await selectValidToken(database, {
    tokenHash: hashToken(token),
  });
  return user?.kind === kind ? createUserActor(user) : null;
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
    const tokenHash = hashToken(refreshToken);
    const [current] = await lockValidToken(transaction, {tokenHash});
    if (current?.kind !== 'refresh') {
      throw errors.unauthorized();
    }
    const {signInId, generation} = current;
    await transaction('tokens')
      .where({signInId, kind: 'refresh'})
      .where('generation', '<=', generation)
      .whereNot({tokenHash})
      .delete();
    return issueOfficerTokens(transaction, limits, {
      signInId,
      generation: generation + 1,
    });
  });

/** Revokes every token of the sign-in that `token` belongs to. */
export const signOut = ({database}, token) =>
  database.transaction(async transaction => {
    const [user] = await lockValidToken(transaction, {
      tokenHash: hashToken(token),
    });
    if (user) {
      await transaction('signIns').where({id: user.signInId}).delete();
      await writeAuditEntry(transaction, createUserActor(user), {
        action: 'user.signed_out',
      });
    }
  });
