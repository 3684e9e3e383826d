import {
  fetchPage,
  filterBySearch,
  runTransaction,
  toUuidOrNull,
} from '../database/queries.js';
import {errors} from '../errors.js';
import {assertAdministrator, ROLES_BY_USER_TYPE} from './actors.js';
import {listFieldChanges, writeAuditEntry} from './audit.js';
import {
  NAME_RULE,
  parseFields,
  parsePresentFields,
  PHONE_RULE,
  STAFF_ROLE_RULE,
} from './fields.js';

export const USER_COLUMNS = ['id', 'phone', 'name', 'orgId', 'active', 'role'];

const OFFICER_RULES = {name: NAME_RULE, phone: PHONE_RULE};
const STAFF_RULES = {...OFFICER_RULES, role: STAFF_ROLE_RULE};
const ACTIVE_RULE = {
  parse: value => (typeof value === 'boolean' ? value : null),
  message: 'Must be true or false.',
};

/** Selects the users of `userType` ('officer' or 'staff') in the actor's organization. */
export const selectUsers = (database, actor, userType) =>
  database('users')
    .where({orgId: actor.orgId})
    .whereIn('role', ROLES_BY_USER_TYPE[userType])
    .select(USER_COLUMNS);

const listUsers = (query, {search, active, page, pageSize}) => {
  query
    .modify(filterBySearch, ['name', 'phone'], search)
    .orderBy(['name', 'id']);
  if (active !== undefined) {
    query.where({active});
  }
  return fetchPage(query, {page, pageSize});
};

const insertUser = (database, actor, values) =>
  runTransaction(database, async transaction => {
    const [user] = await transaction('users').insert(
      {...values, orgId: actor.orgId},
      USER_COLUMNS,
    );
    await writeAuditEntry(transaction, actor, {
      action: 'user.created',
      details: {userId: user.id, ...values},
    });
    return user;
  });

const fetchUser = async (query, userType, userId) => {
  const user = await query.where({id: toUuidOrNull(userId)}).first();
  if (!user) {
    throw errors.notFound(userType === 'officer' ? 'Officer' : 'Staff member');
  }
  return user;
};

export const getUser = async ({database}, actor, userType, userId) => {
  assertAdministrator(actor);
  return fetchUser(selectUsers(database, actor, userType), userType, userId);
};

const updateUser = async (transaction, actor, {userType, userId, values}) => {
  const user = await fetchUser(
    selectUsers(transaction, actor, userType).forNoKeyUpdate(),
    userType,
    userId,
  );
  const changes = listFieldChanges(user, values);
  if (changes.length === 0) {
    return user;
  }

  await transaction('users').where({id: userId}).update(values);
  // A new number or a deactivation can follow a lost phone, so no earlier credential survives.
  if (changes.some(({field}) => field === 'active' || field === 'phone')) {
    await transaction('otpCodes').where({userId}).delete();
    await transaction('signIns').where({userId}).delete();
  }
  await writeAuditEntry(transaction, actor, {
    action: 'user.edited',
    details: {userId, changes},
  });
  return {...user, ...values};
};

export const listOfficers = ({database}, actor, filters = {}) =>
  listUsers(selectUsers(database, actor, 'officer'), filters);

export const createOfficer = async ({database}, actor, input) => {
  assertAdministrator(actor);
  return insertUser(database, actor, {
    ...parseFields(OFFICER_RULES, input),
    role: 'officer',
  });
};

export const updateOfficer = async ({database}, actor, userId, input) => {
  assertAdministrator(actor);
  const values = parsePresentFields(
    {...OFFICER_RULES, active: ACTIVE_RULE},
    input,
  );
  return runTransaction(database, transaction =>
    updateUser(transaction, actor, {userType: 'officer', userId, values}),
  );
};

export const listStaff = async ({database}, actor, filters = {}) => {
  assertAdministrator(actor);
  return listUsers(selectUsers(database, actor, 'staff'), filters);
};

export const createStaff = async ({database}, actor, input) => {
  assertAdministrator(actor);
  return insertUser(database, actor, parseFields(STAFF_RULES, input));
};

export const updateStaff = async ({database}, actor, userId, input) => {
  assertAdministrator(actor);
  const values = parsePresentFields(
    {...STAFF_RULES, active: ACTIVE_RULE},
    input,
  );
  return runTransaction(database, async transaction => {
    // The lock keeps two administrators from deactivating each other at once.
    await transaction('organizations')
      .where({id: actor.orgId})
      .forNoKeyUpdate();
    const user = await updateUser(transaction, actor, {
      userType: 'staff',
      userId,
      values,
    });
    const administrator = await selectUsers(transaction, actor, 'staff')
      .where({role: 'administrator', active: true})
      .first();
    if (!administrator) {
      throw errors.lastAdministrator();
    }
    return user;
  });
};
