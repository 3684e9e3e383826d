// Each step is `(world, {caseId, choice})`, where `choice` is a random natural number.
import {selectIsSignedIn} from '@redux/selectors/app';
import {selectCaseMedia} from '@redux/selectors/evidence';
import {selectRunningSession} from '@redux/selectors/visit';
import {signOut} from '@redux/thunks/auth';
import {completeCase, editCase, forwardCase} from '@redux/thunks/cases';
import {deleteMedia} from '@redux/thunks/media';
import {retryJobs} from '@redux/thunks/uploads';
import {endVisit, startVisit} from '@redux/thunks/visit';
import {attachPdf, signIn, takePhoto} from '../support/officer';
import {relaunchIfStopped, startSync} from './world';

const RETRY_COUNT = 4;

export const pickItem = (items, choice) => items[choice % items.length];

const beginVisit = async ({phone}, {caseId}) => {
  await phone.dispatch(startVisit(caseId));
  await phone.advance(1500);
};

const finishVisit = ({phone}) => phone.dispatch(endVisit('Shop was open'));

const addPhoto = ({phone}, {caseId}) => takePhoto(phone, caseId);

const runVisit = async (world, input) => {
  if (!world.phone.select(selectRunningSession)) {
    await beginVisit(world, input);
  }
  await addPhoto(world, input);
  await finishVisit(world);
};

const complete = ({phone}, {caseId}) => phone.dispatch(completeCase(caseId));

const forward = ({phone}, {caseId}) => phone.dispatch(forwardCase(caseId));

const retryUploads = ({phone}) => phone.dispatch(retryJobs());

const finishCase = async (world, input) => {
  await complete(world, input);
  for (let retryCount = 0; retryCount < RETRY_COUNT; retryCount += 1) {
    await retryUploads(world);
  }
  await forward(world, input);
};

const runWholeCase = async (world, input) => {
  await runVisit(world, input);
  await finishCase(world, input);
};

const edit = async ({phone, editedTenures}, {caseId, choice}) => {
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
const signInOfficer = async (world, {choice}) => {
  await signIn(world.phone, world.officers[choice % 4 === 3 ? 1 : 0]);
  await relaunchIfStopped(world);
  await startSync(world);
};

/** While the sign-in screen shows, signing in is all that an officer can do. */
const requireSignIn = step => async (world, input) => {
  if (!world.phone.select(selectIsSignedIn)) {
    await signInOfficer(world, input);
  }
  await step(world, input);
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
    edit: [3, edit],
    deleteItem: [6, deleteItem],
    complete: [3, complete],
    forward: [2, forward],
    finishCase: [4, finishCase],
    refresh: [5, startSync],
    retryUploads: [2, retryUploads],
    signOut: [3, ({phone}) => phone.dispatch(signOut())],
  }).map(([name, [weight, step]]) => [name, [weight, requireSignIn(step)]]),
);
