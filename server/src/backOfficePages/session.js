import {assertAdministrator} from '../services/actors.js';
import {getAppConfig} from '../services/appConfig.js';
import {countCasesByStatus} from '../services/caseCounts.js';
import {getOrganization} from '../services/organizations.js';
import {authenticateStaff} from '../services/tokens.js';
import {sessionCookie} from './cookies.js';

/** Returns middleware that sets `request.actor` to the signed-in staff member, or null. */
export const authenticate = context => async (request, _response, next) => {
  const token = sessionCookie.read(request);
  request.actor = token && (await authenticateStaff(context, token));
  next();
};

export const requireSignIn = publicPathPattern => (request, response, next) => {
  if (request.actor || publicPathPattern.test(request.path)) {
    next();
    return;
  }
  const query =
    request.method === 'GET' && request.path !== '/'
      ? `?${new URLSearchParams({returnPath: request.originalUrl})}`
      : '';
  response.redirect(303, `/office/sign-in${query}`);
};

export const requireAdministrator = (request, _response, next) => {
  assertAdministrator(request.actor);
  next();
};

/** Returns middleware that loads what the layout of every signed-in page shows. */
export const loadViewer = context => async (request, response, next) => {
  const {actor} = request;
  if (actor) {
    const [config, organization, caseCounts] = await Promise.all([
      getAppConfig(context),
      getOrganization(context, actor),
      countCasesByStatus(context, actor),
    ]);
    response.locals.config = config;
    response.locals.viewer = {
      name: actor.name,
      role: actor.role,
      isAdministrator: actor.role === 'administrator',
      organizationName: organization.name,
      caseCounts,
    };
  }
  next();
};
