import {randomUUID} from 'node:crypto';
import {createUserActor} from '../../../server/src/services/actors.js';
import {updateAppConfig} from '../../../server/src/services/appConfig.js';
import {createCase} from '../../../server/src/services/caseAssignment.js';
import {
  acceptCase,
  returnCaseForRework,
} from '../../../server/src/services/caseDecisions.js';
import {
  completeCase,
  forwardCase,
} from '../../../server/src/services/officerCases.js';
import {createOrganization} from '../../../server/src/services/organizations.js';
import {
  createOfficer,
  createStaff,
} from '../../../server/src/services/users.js';
import {
  TEST_ADMINISTRATOR,
  TEST_OFFICER,
  TEST_REVIEWER,
} from '../testLogins.js';
import {DEMO_CASES} from './demoCases.js';
import {seedVisit} from './seedVisit.js';

const ORGANIZATION_NAME = 'Cauvery Rural Finance';

const FORWARDING_DELAY_MS = 40 * 60 * 1000;

const SECOND_OFFICER = {name: 'Second Officer', phone: '+919876543211'};

// The control panel's versions 0.8.0 and 0.9.0 show the update screen and the banner.
const APP_CONFIG = {
  minVersion: '0.9.0',
  latestVersion: '1.0.0',
  androidStoreUrl: 'https://store.example/android/doorstep',
  iosStoreUrl: 'https://store.example/ios/doorstep',
};

const seedAccounts = async context => {
  const created = await createOrganization(context, {
    name: ORGANIZATION_NAME,
    administrator: TEST_ADMINISTRATOR,
  });
  const administrator = createUserActor(created.administrator);
  const addOfficer = async fields =>
    createUserActor(await createOfficer(context, administrator, fields));

  return {
    administrator,
    reviewer: createUserActor(
      await createStaff(context, administrator, {
        ...TEST_REVIEWER,
        role: 'reviewer',
      }),
    ),
    officer: await addOfficer(TEST_OFFICER),
    secondOfficer: await addOfficer(SECOND_OFFICER),
  };
};

const backdateForwarding = async ({database}, caseId) => {
  const {endedAt} = await database('sessions').where({caseId}).first();
  await database('cases')
    .where({id: caseId})
    .update({forwardedAt: new Date(endedAt.getTime() + FORWARDING_DELAY_MS)});
};

/** Creates one case in the form of DEMO_CASES for the test officer, and returns its id. */
export const seedCase = async (
  context,
  actors,
  {status, fields, visits, reworkNotes},
) => {
  const {administrator, officer, reviewer} = actors;
  const loanCase = await createCase(context, administrator, {
    ...fields,
    officerId: officer.id,
  });
  const {id} = loanCase;

  for (const visit of visits) {
    await seedVisit(context, officer, loanCase, visit);
  }
  if (!['assigned', 'in_progress'].includes(status)) {
    await completeCase(context, officer, id, {operationId: randomUUID()});
  }
  if (['forwarded', 'rework', 'accepted'].includes(status)) {
    await forwardCase(context, officer, id, {
      operationId: randomUUID(),
      mediaIds: [],
    });
    await backdateForwarding(context, id);
  }
  if (status === 'rework') {
    await returnCaseForRework(context, reviewer, id, {notes: reworkNotes});
  }
  if (status === 'accepted') {
    await acceptCase(context, reviewer, id);
  }
  return id;
};

/** Creates the organization, its accounts and `cases`, and returns an actor for each account. */
export const seedDemoData = async (context, cases) => {
  await updateAppConfig(context, APP_CONFIG);
  const actors = await seedAccounts(context);
  for (const demoCase of cases) {
    await seedCase(context, actors, demoCase);
  }
  return actors;
};

/** Seeds in one transaction, so that an interrupted run starts again from nothing. */
export const seedDemoDataOnce = ({database, mediaStore}) =>
  database.transaction(async transaction => {
    if (
      !(await transaction('organizations')
        .where({name: ORGANIZATION_NAME})
        .first())
    ) {
      await seedDemoData({database: transaction, mediaStore}, DEMO_CASES);
    }
  });
