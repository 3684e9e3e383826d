import {listOfficers} from '../services/users.js';

const PAGE_SIZE = 25;
const MAX_OFFICER_OPTIONS = 10_000;

/** Returns the query parameter `name` as text, also when it is absent or repeated. */
export const readQueryText = (request, name) =>
  [request.query[name] ?? ''].flat()[0];

const readPageRequest = request => {
  const text = readQueryText(request, 'page');
  return {
    page: /^[1-9]\d{0,5}$/.test(text) ? Number(text) : 1,
    pageSize: PAGE_SIZE,
  };
};

/** Returns `path` with those of `parameters` that have a value. */
export const buildUrl = (path, parameters) => {
  const query = new URLSearchParams(
    Object.entries(parameters).filter(([, value]) => value),
  );
  return query.size > 0 ? `${path}?${query}` : path;
};

/** Returns the requested page from `fetchItems`, or the last page when the list is shorter. */
export const fetchRequestedPage = async (request, fetchItems) => {
  const pageRequest = readPageRequest(request);
  const result = await fetchItems(pageRequest);
  const lastPage = Math.max(1, Math.ceil(result.totalCount / PAGE_SIZE));
  return result.page > lastPage
    ? fetchItems({...pageRequest, page: lastPage})
    : result;
};

export const describePaging = (result, path, filters) => {
  const {items, page, pageSize, totalCount} = result;
  const offset = (page - 1) * pageSize;
  const lastNumber = offset + items.length;
  return {
    firstNumber: offset + 1,
    lastNumber,
    totalCount,
    previousUrl: page > 1 && buildUrl(path, {...filters, page: page - 1}),
    nextUrl:
      lastNumber < totalCount && buildUrl(path, {...filters, page: page + 1}),
  };
};

/** Returns `{value, label}` for each officer. The phone number tells namesakes apart. */
export const listOfficerOptions = async (context, actor, filters = {}) => {
  const {items} = await listOfficers(context, actor, {
    ...filters,
    pageSize: MAX_OFFICER_OPTIONS,
  });
  // `items` is sorted by name, so namesakes are adjacent.
  return items.map(({id, name, phone}, index) => ({
    value: id,
    label: [items[index - 1]?.name, items[index + 1]?.name].includes(name)
      ? `${name} (${phone})`
      : name,
  }));
};
