import {errors} from '../errors.js';
import {authenticateApiKey} from '../services/apiKeys.js';
import {authenticateOfficer} from '../services/tokens.js';

/** Returns middleware that sets `request.actor` from the bearer token, or responds with 401. */
const requireBearer = authenticate => async (request, _response, next) => {
  const [, token] = /^Bearer (\S+)$/i.exec(request.get('Authorization')) ?? [];
  request.actor = token && (await authenticate(token));
  next(request.actor ? undefined : errors.unauthorized());
};

export const requireOfficer = context =>
  requireBearer(token => authenticateOfficer(context, token));

export const requireApiKey = context =>
  requireBearer(token => authenticateApiKey(context, token));
