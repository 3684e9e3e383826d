import {Router} from 'express';
import {assignCase} from '../../services/caseAssignment.js';
import {acceptCase, returnCaseForRework} from '../../services/caseDecisions.js';
import {getVisitReport} from '../../services/caseReports.js';
import {listOfficerOptions} from '../officerOptions.js';
import {presentReport} from '../presenters/report.js';
import {
  createRefusedForm,
  redirectWithFlash,
  renderPage,
} from '../rendering.js';

export const createReportRouter = context => {
  const router = Router();

  const renderReport = async ({actor, params}, response, data = {}) => {
    const {config, viewer} = response.locals;
    const report = await getVisitReport(context, actor, params.id);
    renderPage(response, 'report', {
      report: presentReport(report, config),
      officerOptions: viewer.isAdministrator
        ? await listOfficerOptions(context, actor, {active: true})
        : [],
      ...data,
    });
  };

  /** `change(request)` returns the `{url, message}` to show. A refusal shows the report again. */
  const createChangeHandler = change => async (request, response) => {
    try {
      const {url, message} = await change(request);
      redirectWithFlash(response, url, message);
    } catch (error) {
      const form = createRefusedForm(response, error);
      await renderReport(request, response, {form});
    }
  };

  router.get('/:id', (request, response) => renderReport(request, response));

  router.post(
    '/:id/accept',
    createChangeHandler(async ({actor, params, body}) => {
      const {dealNumber} = await acceptCase(context, actor, params.id, {
        version: Number(body.version),
      });
      return {url: '/office', message: `${dealNumber} is accepted.`};
    }),
  );

  router.post(
    '/:id/rework',
    createChangeHandler(async ({actor, params, body}) => {
      const {dealNumber} = await returnCaseForRework(
        context,
        actor,
        params.id,
        {
          version: Number(body.version),
          notes: body.notes,
        },
      );
      return {
        url: '/office',
        message: `${dealNumber} is back with its officer for rework.`,
      };
    }),
  );

  router.post(
    '/:id/assign',
    createChangeHandler(async ({actor, params, body}) => {
      const {id} = await assignCase(context, actor, params.id, body);
      return {url: `/office/cases/${id}`, message: 'Case reassigned.'};
    }),
  );

  return router;
};
