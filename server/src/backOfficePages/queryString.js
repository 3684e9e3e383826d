import {TEXT_LIMITS} from '@doorstep/domain/loanFields.js';
import {errors} from '../errors.js';

/** The length of the longest field that a search covers. */
export const MAX_SEARCH_LENGTH = TEXT_LIMITS.address;

/** Returns the query parameter `name` as text, also when it is absent or repeated. */
export const readQueryText = (request, name) =>
  [request.query[name] ?? ''].flat()[0];

/** Each word adds conditions to the SQL query, so the length is limited. */
export const readSearchText = request => {
  const search = readQueryText(request, 'search');
  if (search.length > MAX_SEARCH_LENGTH) {
    throw errors.invalidRequest(
      `search has ${search.length} characters, expected at most ${MAX_SEARCH_LENGTH}.`,
    );
  }
  return search;
};

/** Returns `path` with those of `parameters` that have a value. */
export const buildUrl = (path, parameters) => {
  const query = new URLSearchParams(
    Object.entries(parameters).filter(([, value]) => value),
  );
  return query.size > 0 ? `${path}?${query}` : path;
};
