import {assertAdministrator} from '../services/actors.js';
import {getAppConfig} from '../services/appConfig.js';
import {countCasesByStatus} from '../services/caseCounts.js';
import {getOrganization} from '../services/organizations.js';
import {authenticateStaff} from '../services/tokens.js';
import {sessionCookie} from './cookies.js';
import {buildUrl} from './queryString.js';

const SIGN_IN_PATH_PATTERN = /^\/sign-in(\/|$)/;
const CASE_PATH_PATTERN = /^\/office\/cases\/[^/]+/;

/** Returns middleware that sets `request.actor` to the signed-in staff member, or null. */
export const authenticateSession =
  context => async (request, _response, next) => {
    const token = sessionCookie.read(request);
    request.actor = token && (await authenticateStaff(context, token));
    next();
  };

/** A form's action has no page of its own, so a case's forms return to the case. */
const getSignInParameters = ({method, path, originalUrl}) =>
  method === 'POST'
    ? {returnPath: CASE_PATH_PATTERN.exec(originalUrl)?.[0], hasExpired: true}
    : {returnPath: path !== '/' && originalUrl};

export const requireSignIn = (request, response, next) => {
  if (request.actor || SIGN_IN_PATH_PATTERN.test(request.path)) {
    next();
    return;
  }
  response.redirect(
    303,
    buildUrl('/office/sign-in', getSignInParameters(request)),
  );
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
      id: actor.id,
      name: actor.name,
      role: actor.role,
      isAdministrator: actor.role === 'administrator',
      organizationName: organization.name,
      caseCounts,
    };
  }
  next();
};
