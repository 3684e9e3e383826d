import {Router} from 'express';
import {countOpenCases} from '../../services/caseCounts.js';
import {
  createOfficer,
  createStaff,
  getUser,
  listOfficers,
  listStaff,
  updateOfficer,
  updateStaff,
} from '../../services/users.js';
import {describePaging, fetchRequestedPage} from '../paging.js';
import {USER_TYPE_TEXTS} from '../presenters/labels.js';
import {readSearchText} from '../queryString.js';
import {
  createRefusedForm,
  redirectWithFlash,
  renderPage,
} from '../rendering.js';

const SERVICES_BY_USER_TYPE = {
  officer: {
    listUsers: listOfficers,
    createUser: createOfficer,
    updateUser: updateOfficer,
  },
  staff: {
    listUsers: listStaff,
    createUser: createStaff,
    updateUser: updateStaff,
  },
};

/** Returns the pages that list, add, edit and deactivate the users of `userType`. */
export const createUserRouter = (context, userType) => {
  const {listUsers, createUser, updateUser} = SERVICES_BY_USER_TYPE[userType];
  const texts = USER_TYPE_TEXTS[userType];
  const {path} = texts;
  const router = Router();

  const renderList = async (request, response, data = {}) => {
    const {actor} = request;
    const search = readSearchText(request);
    const result = await fetchRequestedPage(request, pageRequest =>
      listUsers(context, actor, {search, ...pageRequest}),
    );
    renderPage(response, 'userList', {
      userType,
      texts,
      search,
      users: result.items,
      openCaseCounts: await countOpenCases(context, actor, result.items),
      paging: describePaging(result, path, {search}),
      ...data,
    });
  };

  const renderForm = (response, data) =>
    renderPage(response, 'userForm', {userType, texts, ...data});

  router.get('/', (request, response) => renderList(request, response));

  router.get('/new', (_request, response) => renderForm(response));

  router.post('/new', async ({actor, body}, response) => {
    try {
      const {name} = await createUser(context, actor, body);
      redirectWithFlash(response, path, `${name} can now sign in.`);
    } catch (error) {
      renderForm(response, {form: createRefusedForm(response, error)});
    }
  });

  router.get('/:id', async ({actor, params}, response) => {
    const user = await getUser(context, actor, userType, params.id);
    renderForm(response, {user, form: {values: user, fieldErrors: {}}});
  });

  router.post('/:id', async ({actor, params, body}, response) => {
    const user = await getUser(context, actor, userType, params.id);
    try {
      const {name} = await updateUser(context, actor, user.id, body);
      redirectWithFlash(response, path, `Saved the changes to ${name}.`);
    } catch (error) {
      renderForm(response, {user, form: createRefusedForm(response, error)});
    }
  });

  const createActivationHandler = active => async (request, response) => {
    try {
      const {actor, params} = request;
      const {name} = await updateUser(context, actor, params.id, {active});
      const outcome = active ? 'can sign in again' : 'is deactivated';
      redirectWithFlash(response, path, `${name} ${outcome}.`);
    } catch (error) {
      const form = {
        ...createRefusedForm(response, error),
        message: error.message,
      };
      await renderList(request, response, {form});
    }
  };

  router.post('/:id/deactivate', createActivationHandler(false));
  router.post('/:id/reactivate', createActivationHandler(true));

  return router;
};
