import {CASE_STATUSES} from '@doorstep/domain/caseStatus.js';
import {Router} from 'express';
import {countCasesByStatus} from '../../services/caseCounts.js';
import {listCases} from '../../services/caseReports.js';
import {listOfficerOptions} from '../officerOptions.js';
import {describePaging, fetchRequestedPage} from '../paging.js';
import {summarizeFlags} from '../presenters/flags.js';
import {buildUrl, readQueryText, readSearchText} from '../queryString.js';
import {renderPage} from '../rendering.js';

const QUEUE_PATH = '/office';
const ALL_CASES_PATH = '/office/cases';

const sumCounts = counts =>
  Object.values(counts).reduce((sum, count) => sum + count);

/** The first tab, which has no `status`, lists every status. */
const createStatusTabs = (counts, filters) =>
  [undefined, ...CASE_STATUSES].map(status => ({
    status,
    count: status ? counts[status] : sumCounts(counts),
    url: buildUrl(ALL_CASES_PATH, {status, ...filters}),
  }));

export const createCaseListRouter = context => {
  const router = Router();

  const renderCaseList = async (request, response, {path, status}) => {
    const {actor} = request;
    const isQueue = path === QUEUE_PATH;
    const filters = {
      search: readSearchText(request),
      officerId: readQueryText(request, 'officerId'),
    };
    const result = await fetchRequestedPage(request, pageRequest =>
      listCases(context, actor, {...filters, status, ...pageRequest}),
    );
    const {caseCounts} = response.locals.viewer;
    const isFiltered = Object.values(filters).some(Boolean);
    const tabCounts = isFiltered
      ? await countCasesByStatus(context, actor, filters)
      : caseCounts;
    const statusParameter = isQueue ? {} : {status};

    renderPage(response, 'caseList', {
      isQueue,
      path,
      status,
      filters,
      isFiltered,
      totalCount: sumCounts(caseCounts),
      clearFiltersUrl: buildUrl(path, statusParameter),
      statusTabs: createStatusTabs(tabCounts, filters),
      officerOptions: await listOfficerOptions(context, actor),
      cases: result.items.map(loanCase => ({
        ...loanCase,
        flags: summarizeFlags(loanCase.flags),
      })),
      paging: describePaging(result, path, {...statusParameter, ...filters}),
    });
  };

  router.get('/', (request, response) =>
    renderCaseList(request, response, {path: QUEUE_PATH, status: 'forwarded'}),
  );

  router.get('/cases', (request, response) =>
    renderCaseList(request, response, {
      path: ALL_CASES_PATH,
      status: CASE_STATUSES.find(status => status === request.query.status),
    }),
  );

  return router;
};
