import {errors} from '../errors.js';

/**
 * Whoever calls a service function. It decides access and is named in the audit log.
 *
 * @typedef {object} Actor
 * @property {'officer' | 'staff' | 'api_key' | 'cli'} type
 * @property {string | null} id
 * @property {string | null} orgId
 * @property {string} name
 * @property {'officer' | 'administrator' | 'reviewer'} role
 */

export const STAFF_ROLES = ['administrator', 'reviewer'];

export const ROLES_BY_USER_TYPE = {officer: ['officer'], staff: STAFF_ROLES};

/** @returns {Actor} */
export const createUserActor = ({id, orgId, name, role}) => ({
  type: role === 'officer' ? 'officer' : 'staff',
  id,
  orgId,
  name,
  role,
});

/** @returns {Actor} The server's operator, acting as an administrator of `orgId`. */
export const createCliActor = (orgId = null) => ({
  type: 'cli',
  id: null,
  orgId,
  name: 'Command line',
  role: 'administrator',
});

export const assertAdministrator = actor => {
  if (actor.role !== 'administrator') {
    throw errors.forbidden();
  }
};
