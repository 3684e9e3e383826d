import {createHmac, randomInt} from 'node:crypto';
import {addSecondsToNow} from '../database/queries.js';
import {errors} from '../errors.js';
import {createUserActor, ROLES_BY_USER_TYPE} from './actors.js';
import {writeAuditEntry} from './audit.js';
import {parseFields, PHONE_RULE} from './fields.js';
import {createSignInLimits} from './rateLimits.js';
import {issueOfficerTokens, issueToken} from './tokens.js';
import {USER_COLUMNS} from './users.js';

export const generateSecureOtpCode = () =>
  String(randomInt(1_000_000)).padStart(6, '0');

const hashCode = (otpSecret, userId, code) =>
  createHmac('sha256', otpSecret).update(`${userId}:${code}`).digest('hex');

/** Counts the call against `address` first, which also bounds guessing registered numbers. */
const identifyUser = async (context, {userType, phone, address}) => {
  await createSignInLimits(context).addressLimit.consume(address);
  const user = await context
    .database('users')
    .where({...parseFields({phone: PHONE_RULE}, {phone}), active: true})
    .whereIn('role', ROLES_BY_USER_TYPE[userType])
    .first(USER_COLUMNS);
  if (!user) {
    throw errors.notRegistered();
  }
  return user;
};

/** Sends a code to the active user of `userType` ('officer' or 'staff') who has `phone`. */
export const requestOtp = async (context, {userType, phone, address}) => {
  const {database, limits, logger, otpSecret} = context;
  const {phoneLimit, resendLimit} = createSignInLimits(context);
  const user = await identifyUser(context, {userType, phone, address});
  await resendLimit.consume(user.id);
  await phoneLimit.consume(user.phone);

  const code = context.generateOtpCode(user.phone);
  try {
    await context.smsGateway.send({
      phone: user.phone,
      text: `${code} is your Doorstep sign-in code. Do not share it with anyone.`,
    });
  } catch (error) {
    logger.error({err: error.cause ?? error}, 'SMS delivery failed');
    await resendLimit.reset(user.id);
    await phoneLimit.refund(user.phone);
    throw errors.smsFailed();
  }

  // Stored after sending, so that a failed send leaves the previous code and its attempt count.
  await database('otpCodes')
    .insert({
      userId: user.id,
      codeHash: hashCode(otpSecret, user.id, code),
      attemptCount: 0,
      expiresAt: addSecondsToNow(database, limits.otpTtlSeconds),
    })
    .onConflict('userId')
    .merge();
  return {
    resendAfterSeconds: limits.otpResendSeconds,
    expiresInSeconds: limits.otpTtlSeconds,
  };
};

/** Counts an attempt in one atomic statement, so that concurrent guesses share the limit. */
const checkCode = async ({database, limits}, userId, codeHash) => {
  const [stored] = await database('otpCodes')
    .where({userId})
    .where('expiresAt', '>', database.fn.now())
    .increment('attemptCount')
    .returning(['codeHash', 'attemptCount']);
  if (!stored) {
    throw errors.codeExpired();
  }
  if (stored.attemptCount > limits.otpMaxAttempts) {
    throw errors.codeLocked();
  }
  if (stored.codeHash !== codeHash) {
    throw errors.codeIncorrect(limits.otpMaxAttempts - stored.attemptCount);
  }
};

/** Redeems the code, and returns the result of `createResult(transaction, user, signInId)`. */
const signIn = async (
  context,
  {userType, phone, code, address},
  createResult,
) => {
  const user = await identifyUser(context, {userType, phone, address});
  const codeHash = hashCode(context.otpSecret, user.id, code);
  await checkCode(context, user.id, codeHash);
  await createSignInLimits(context).resendLimit.reset(user.id);

  return context.database.transaction(async transaction => {
    const deletedCount = await transaction('otpCodes')
      .where({userId: user.id, codeHash})
      .delete();
    if (deletedCount === 0) {
      throw errors.codeExpired();
    }
    const [{id}] = await transaction('signIns').insert({userId: user.id}, [
      'id',
    ]);
    await writeAuditEntry(transaction, createUserActor(user), {
      action: 'user.signed_in',
      details: {address},
    });
    return createResult(transaction, user, id);
  });
};

export const signInOfficer = (context, credentials) =>
  signIn(
    context,
    {...credentials, userType: 'officer'},
    async (transaction, {role, ...officer}, signInId) => ({
      ...(await issueOfficerTokens(transaction, context.limits, {signInId})),
      officer,
    }),
  );

export const signInStaff = (context, credentials) =>
  signIn(
    context,
    {...credentials, userType: 'staff'},
    async (transaction, _user, signInId) => {
      const ttlSeconds = context.limits.staffTokenTtlSeconds;
      return {
        token: await issueToken(transaction, {
          signInId,
          kind: 'staff',
          ttlSeconds,
        }),
        expiresInSeconds: ttlSeconds,
      };
    },
  );
