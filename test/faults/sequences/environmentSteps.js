// The back office's actions and the faults. See officerSteps.js for a step's parameters.
import {
  acceptCase,
  assignCase,
  fetchStatus,
  returnCase,
} from '../support/backOffice';
import {REGISTER, UPLOAD} from '../support/link';
import {
  abortAfter,
  dropRequest,
  loseResponse,
  respondWith,
  showCaptivePortal,
} from '../support/linkFaults';
import {SECOND_MS, goOffline, goOnline} from '../support/officer';
import {expireAccessTokens, expireAllTokens} from '../support/server';
import {pickItem} from './officerSteps';
import {releaseLatch} from './context';

const EDIT = 'PUT /cases/:id';
const ROUTES = [
  REGISTER,
  UPLOAD,
  EDIT,
  'POST /sessions',
  'POST /cases/:id/complete',
  'POST /cases/:id/forward',
  'DELETE /media/:id',
  'GET /cases',
  'POST /auth/refresh',
];

/** An edit that arrives late overwrites a newer one; docs/guarantees.md states that limit. */
const REORDERABLE_ROUTES = ROUTES.filter(route => route !== EDIT);

const STORAGE_OPERATIONS = [
  'storage.setMany',
  'storage.removeMany',
  'storage.getMany',
  'files.moveIn',
  'files.getSize',
];

const reviewCase = async ({reassignedCaseIds}, {caseId, choice}) => {
  if ((await fetchStatus(caseId)) === 'forwarded') {
    // Accepting is final, so it would reject a former assignee's unsent evidence.
    const canAccept = choice % 3 === 0 && !reassignedCaseIds.has(caseId);
    await (canAccept ? acceptCase(caseId) : returnCase(caseId, 'Go again'));
  }
};

const reassignCase = async (
  {officers, reassignedCaseIds},
  {caseId, choice},
) => {
  if ((await fetchStatus(caseId)) !== 'accepted') {
    reassignedCaseIds.add(caseId);
    await assignCase(caseId, pickItem(officers, choice));
  }
};

const addLinkFault =
  (getFault, count = 1) =>
  async (context, {choice}) =>
    context.phone.link.addFault(
      pickItem(ROUTES, choice),
      getFault(context),
      count,
    );

const loseOneResponseOfEachRoute = async ({phone}) =>
  ROUTES.forEach(route => phone.link.addFault(route, loseResponse));

const abortTransfers = async ({phone}, {choice}) =>
  phone.link.addFault(
    UPLOAD,
    abortAfter(1 + (choice % 2500)),
    1 + (choice % 3),
  );

const delayRequest = async (context, {choice}) => {
  context.hasLateRequest = true;
  context.phone.link.addFault(
    pickItem(REORDERABLE_ROUTES, choice),
    context.latch.deliverLate,
  );
};

const scheduleKill = async (context, {choice}) => {
  context.cancelKill();
  context.cancelKill = context.phone.killAfterWrites(choice % 30);
};

const failStorage = ({phone}, {choice}) =>
  phone.update({failingOperations: [pickItem(STORAGE_OPERATIONS, choice)]});

/** By name: `[weight, step]`. */
export const ENVIRONMENT_STEPS = {
  review: [8, reviewCase],
  reassign: [2, reassignCase],
  wait: [4, ({phone}) => phone.advance(21 * SECOND_MS)],
  goOffline: [2, ({phone}) => goOffline(phone)],
  goOnline: [5, ({phone}) => goOnline(phone)],
  failOnServer: [2, addLinkFault(() => respondWith(503))],
  failOnServerRepeatedly: [1, addLinkFault(() => respondWith(500), 12)],
  dropRequest: [1, addLinkFault(() => dropRequest)],
  loseResponse: [4, addLinkFault(() => loseResponse)],
  loseOneResponseOfEachRoute: [2, loseOneResponseOfEachRoute],
  showCaptivePortal: [1, addLinkFault(() => showCaptivePortal)],
  holdRequest: [2, addLinkFault(({latch}) => latch.holdRequest)],
  holdResponse: [3, addLinkFault(({latch}) => latch.holdResponse)],
  delayRequest: [1, delayRequest],
  releaseLatch: [3, releaseLatch],
  abortTransfers: [2, abortTransfers],
  expireAccessTokens: [2, ({officers}) => expireAccessTokens(officers[0])],
  expireSignIn: [1, ({officers}) => expireAllTokens(officers[0])],
  failStorage: [1, failStorage],
  repairStorage: [3, ({phone}) => phone.update({failingOperations: []})],
  killNow: [2, async ({phone}) => phone.kill()],
  scheduleKill: [6, scheduleKill],
};
