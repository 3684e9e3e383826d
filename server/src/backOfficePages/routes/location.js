import {Router} from 'express';
import {getReadableCase} from '../../services/caseAccess.js';
import {
  canCorrectLocation,
  correctLocation,
} from '../../services/expectedLocation.js';
import {
  createRefusedForm,
  redirectWithFlash,
  renderPage,
} from '../rendering.js';

/** Returns the page that corrects the expected location of the case `params.id`. */
export const createLocationRouter = context => {
  const router = Router({mergeParams: true});

  const renderForm = async ({actor, params}, response, form) => {
    const loanCase = await getReadableCase(context.database, actor, params.id);
    renderPage(response, 'location', {
      loanCase,
      canCorrectLocation: canCorrectLocation(loanCase),
      form: form ?? {values: loanCase, fieldErrors: {}},
    });
  };

  router.get('/', (request, response) => renderForm(request, response));

  router.post('/', async (request, response) => {
    const {actor, params, body} = request;
    try {
      const {id} = await correctLocation(context, actor, params.id, body);
      redirectWithFlash(
        response,
        `/office/cases/${id}`,
        'Expected place saved. The officer gets it when their app next refreshes.',
      );
    } catch (error) {
      await renderForm(request, response, createRefusedForm(response, error));
    }
  });

  return router;
};
