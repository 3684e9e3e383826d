import {screen, waitFor} from '@testing-library/react-native';

import {selectCaseMedia} from '@redux/selectors/evidence';

import {buildAudio, buildCase, buildPhoto, buildSession} from './buildRecords';
import {respondWith} from './createFakeApi';
import {renderApp} from './renderApp';

const COMPLETED_TAB_STATUSES = ['completed', 'forwarded', 'accepted'];

/** The records of a case that has one finished visit, with audio and a photo. */
export const buildVisitedCase = caseFields => ({
  cases: [buildCase({status: 'in_progress', ...caseFields})],
  sessions: [buildSession()],
  media: [buildAudio(), buildPhoto()],
});

/** Launches the app with the options of `renderApp`, and opens the first case of `records`. */
export const openCase = async ({records, ...options} = {}) => {
  const cases = records?.cases ?? [buildCase()];
  const app = await renderApp({records: {...records, cases}, ...options});
  if (COMPLETED_TAB_STATUSES.includes(cases[0].status)) {
    await app.press('Completed', 'tab');
  }
  await app.press(new RegExp(cases[0].borrowerName));
  await screen.findByText('Borrower and loan');
  return app;
};

/** Presses the button with the accessible `name` once it is enabled. */
export const pressWhenEnabled = async (app, name) =>
  app.user.press(await screen.findByRole('button', {name, disabled: false}));

/** Opens the default case and starts a visit. */
export const openVisit = async options => {
  const app = await openCase(options);
  await app.press(/^(Start|New) visit$/);
  await pressWhenEnabled(app, 'Borrower agrees, start visit');
  await screen.findByRole('button', {name: 'End visit'});
  return app;
};

/** Starts a visit, and returns to the Assigned tab while it runs. */
export const openTabsDuringVisit = async options => {
  const app = await openVisit(options);
  await app.press('Back');
  await app.press('Back');
  return app;
};

/** Leaves the app for the system settings, applies `changes` there, and returns. */
export const changeInSettings = async (app, changes) => {
  await app.updateDevice({isAppActive: false, ...changes});
  await app.updateDevice({isAppActive: true});
};

/** Returning to the foreground fetches the cases and the config. */
export const triggerSync = app => changeInSettings(app, {});

/** Assigns the default case to another officer on the server, and triggers a sync. */
export const reassignCase = app => {
  app.api.routes['GET /cases'] = respondWith({
    cases: [],
    removedCaseIds: ['case-1'],
    nextSince: 'cursor',
    hasMore: false,
  });
  return triggerSync(app);
};

/** The default case's undeleted media of one `kind`. */
export const listMedia = ({store}, kind) =>
  selectCaseMedia(store.getState(), 'case-1').filter(
    media => media.kind === kind,
  );

export const waitForMedia = (app, kind, count) =>
  waitFor(() => expect(listMedia(app, kind)).toHaveLength(count));

export const listJobs = ({store}, action) =>
  Object.values(store.getState().records.jobs).filter(
    job => job.action === action,
  );
