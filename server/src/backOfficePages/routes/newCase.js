import {Router} from 'express';
import {createCase} from '../../services/caseAssignment.js';
import {listOfficerOptions} from '../officerOptions.js';
import {
  createRefusedForm,
  redirectWithFlash,
  renderPage,
} from '../rendering.js';

export const createNewCaseRouter = context => {
  const router = Router();

  const renderForm = async ({actor}, response, data = {}) =>
    renderPage(response, 'newCase', {
      officerOptions: await listOfficerOptions(context, actor, {active: true}),
      ...data,
    });

  router.get('/', (request, response) => renderForm(request, response));

  router.post('/', async (request, response) => {
    try {
      const {id} = await createCase(context, request.actor, request.body);
      redirectWithFlash(
        response,
        `/office/cases/${id}`,
        'Case created. The officer gets it when their app next refreshes.',
      );
    } catch (error) {
      const form = createRefusedForm(response, error);
      await renderForm(request, response, {form});
    }
  });

  return router;
};
