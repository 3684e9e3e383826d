// Each step is `(context, {caseId, choice})`, where `choice` is a random natural number.
import {selectIsSignedIn} from '@redux/selectors/app';
import {selectCaseMedia} from '@redux/selectors/evidence';
import {selectRunningSession} from '@redux/selectors/visit';
import {signOut} from '@redux/thunks/auth';
import {completeCase, editCase, forwardCase} from '@redux/thunks/cases';
import {deleteMedia} from '@redux/thunks/media';
import {retryJobs} from '@redux/thunks/uploads';
import {endVisit, startVisit} from '@redux/thunks/visit';
import {attachPdf, signIn, takePhoto} from '../support/officer';
import {relaunchIfStopped, startSync} from './context';

const RETRY_COUNT = 4;

export const pickItem = (items, choice) => items[choice % items.length];

const beginVisit = async ({phone}, {caseId}) => {
  await phone.dispatch(startVisit(caseId));
  await phone.advance(1500);
};

const finishVisit = ({phone}) => phone.dispatch(endVisit('Shop was open'));

const addPhoto = ({phone}, {caseId}) => takePhoto(phone, caseId);

const runVisit = async (context, input) => {
  if (!context.phone.select(selectRunningSession)) {
    await beginVisit(context, input);
  }
  await addPhoto(context, input);
  await finishVisit(context);
};

const requestCompletion = ({phone}, {caseId}) =>
  phone.dispatch(completeCase(caseId));

const requestForward = ({phone}, {caseId}) =>
  phone.dispatch(forwardCase(caseId));

const retryUploads = ({phone}) => phone.dispatch(retryJobs());

const finishCase = async (context, input) => {
  await requestCompletion(context, input);
  for (let retryCount = 0; retryCount < RETRY_COUNT; retryCount += 1) {
    await retryUploads(context);
  }
  await requestForward(context, input);
};

const runWholeCase = async (context, input) => {
  await runVisit(context, input);
  await finishCase(context, input);
};

const editTenure = async ({phone, editedTenures}, {caseId, choice}) => {
  const tenureMonths = 1 + (choice % 480);
  editedTenures.set(caseId, null);
  await phone.dispatch(editCase(caseId, {tenureMonths}));
  editedTenures.set(caseId, tenureMonths);
};

const deleteItem = async ({phone, ledger}, {caseId, choice}) => {
  const runningSessionId = phone.select(selectRunningSession)?.id;
  const media = phone
    .select(selectCaseMedia, caseId)
    .filter(
      item => item.kind !== 'audio' || item.sessionId !== runningSessionId,
    );
  if (media.length > 0) {
    const {id} = pickItem(media, choice);
    ledger.deletions.set(id, ledger.deletions.get(id) ?? 'requested');
    await phone.dispatch(deleteMedia(caseId, [id]));
    ledger.deletions.set(id, 'confirmed');
  }
};

/** The first officer signs in three times out of four. */
const signInOfficer = async (context, {choice}) => {
  await signIn(context.phone, context.officers[choice % 4 === 3 ? 1 : 0]);
  await relaunchIfStopped(context);
  await startSync(context);
};

/** While the sign-in screen shows, signing in is all that an officer can do. */
const requireSignIn = step => async (context, input) => {
  if (!context.phone.select(selectIsSignedIn)) {
    await signInOfficer(context, input);
  }
  await step(context, input);
};

/** By name: `[weight, step]`. */
export const OFFICER_STEPS = Object.fromEntries(
  Object.entries({
    beginVisit: [3, beginVisit],
    finishVisit: [2, finishVisit],
    runVisit: [6, runVisit],
    runWholeCase: [7, runWholeCase],
    addPhoto: [5, addPhoto],
    addDocument: [2, ({phone}, {caseId}) => attachPdf(phone, caseId)],
    edit: [3, editTenure],
    deleteItem: [6, deleteItem],
    complete: [3, requestCompletion],
    forward: [2, requestForward],
    finishCase: [4, finishCase],
    refresh: [5, startSync],
    retryUploads: [2, retryUploads],
    signOut: [3, ({phone}) => phone.dispatch(signOut())],
  }).map(([name, [weight, step]]) => [name, [weight, requireSignIn(step)]]),
);
