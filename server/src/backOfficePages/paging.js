import {buildUrl, readQueryText} from './queryString.js';

const PAGE_SIZE = 25;

const readPageRequest = request => {
  const text = readQueryText(request, 'page');
  return {
    page: /^[1-9]\d{0,5}$/.test(text) ? Number(text) : 1,
    pageSize: PAGE_SIZE,
  };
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
