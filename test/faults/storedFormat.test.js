import {readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {DEVICE_MIGRATIONS, OFFICER_MIGRATIONS} from '@records/migrations';
import {selectSettings} from '@redux/selectors/app';
import {
  selectAssignedCases,
  selectCompletedCases,
} from '@redux/selectors/cases';
import {selectVisitNotice} from '@redux/selectors/visit';
import {completeCase, editCase} from '@redux/thunks/cases';
import {deleteMedia} from '@redux/thunks/media';
import {changeSettings, refreshConfig} from '@redux/thunks/settings';
import {startVisit} from '@redux/thunks/visit';
import {createCase, createOfficer, fetchReport} from './support/backOffice';
import {
  KIBIBYTE,
  attachPdf,
  goOffline,
  goOnline,
  launchSignedIn,
  listJobs,
  recordVisit,
  signIn,
  takePhoto,
} from './support/officer';
import {createPhone} from './support/phone';
import {listStoredHashes} from './support/server';
import {exportStoredState, importStoredState} from './support/storedState';

/** Each migration of either database needs one more fixture. */
const FIXTURE_COUNT = 1 + DEVICE_MIGRATIONS.length + OFFICER_MIGRATIONS.length;
const FIXTURE_NAMES = Array.from(
  {length: FIXTURE_COUNT},
  (_, index) => `storedState${index + 1}.json`,
);

const getFixturePath = name => path.join(__dirname, 'fixtures', name);

const createAssignments = async () => {
  const officer = await createOfficer();
  const completedCase = await createCase(officer);
  const interruptedCase = await createCase(officer);
  return {
    officer,
    ids: {
      officer: officer.id,
      completedCase: completedCase.id,
      interruptedCase: interruptedCase.id,
    },
  };
};

/** An offline day: one case completed, and a second one's visit still recording. */
const createStoredState = async () => {
  const {officer, ids} = await createAssignments();
  const phone = await launchSignedIn(officer);
  await phone.dispatch(refreshConfig());
  await phone.dispatch(changeSettings({theme: 'dark'}));
  await goOffline(phone);
  await recordVisit(phone, ids.completedCase);
  await attachPdf(phone, ids.completedCase, KIBIBYTE);
  const photoId = await takePhoto(phone, ids.completedCase);
  await phone.dispatch(deleteMedia(ids.completedCase, [photoId]));
  await phone.dispatch(editCase(ids.completedCase, {tenureMonths: 24}));
  await phone.dispatch(completeCase(ids.completedCase));
  await phone.dispatch(startVisit(ids.interruptedCase));
  await phone.advance(1500);
  return {ids, ...(await exportStoredState(phone, officer))};
};

/** Launches offline on a fixture, with its ids replaced by those of this server's records. */
const launchOnFixture = async name => {
  const {officer, ids} = await createAssignments();
  let text = readFileSync(getFixturePath(name), 'utf8');
  for (const [key, fixtureId] of Object.entries(JSON.parse(text).ids)) {
    text = text.replaceAll(fixtureId, ids[key]);
  }
  const phone = createPhone();
  await phone.launch({isConnected: false});
  await importStoredState(phone, JSON.parse(text));
  await phone.restart();
  return {phone, officer, ids};
};

/** Lists `<record type>.<field>` for the records whose shape the app decides. */
const listStoredFields = ({ids, databases}) => {
  const fields = Object.entries(databases[`officer-${ids.officer}`])
    .map(([key, record]) => [key.split(':')[0], record])
    .filter(([type]) => ['jobs', 'media', 'meta'].includes(type))
    .flatMap(([type, record]) =>
      Object.keys(record).map(field => `${type}.${field}`),
    );
  return [...new Set(fields)].sort();
};

test('the app still writes the fields of the newest fixture', async () => {
  const fixturePath = getFixturePath(FIXTURE_NAMES.at(-1));
  const storedState = await createStoredState();
  if (process.env.FAULTS_WRITE_FIXTURE) {
    // An existing fixture is what phones in the field hold, so it is never replaced.
    writeFileSync(fixturePath, JSON.stringify(storedState), {flag: 'wx'});
  }

  expect(listStoredFields(storedState)).toEqual(
    listStoredFields(JSON.parse(readFileSync(fixturePath, 'utf8'))),
  );
});

describe.each(FIXTURE_NAMES)('a phone that holds %s', name => {
  test('keeps its settings', async () => {
    const {phone} = await launchOnFixture(name);

    expect(phone.select(selectSettings).theme).toBe('dark');
  });

  test('shows its cases with their unsent changes', async () => {
    const {phone, ids} = await launchOnFixture(name);

    expect(phone.select(selectCompletedCases)).toMatchObject([
      {id: ids.completedCase, status: 'completed', tenureMonths: 24},
    ]);
    expect(phone.select(selectAssignedCases)).toMatchObject([
      {id: ids.interruptedCase, status: 'in_progress'},
    ]);
  });

  test('recovers the audio of its interrupted visit', async () => {
    const {phone} = await launchOnFixture(name);

    expect(phone.select(selectVisitNotice).audioDurationMs).toBe(1000);
  });

  test('uploads all of its unsent work', async () => {
    const {phone, officer, ids} = await launchOnFixture(name);

    await goOnline(phone);
    await signIn(phone, officer);

    const report = await fetchReport(ids.completedCase);
    expect(listJobs(phone)).toEqual([]);
    expect(report.case).toMatchObject({status: 'completed', tenureMonths: 24});
    expect(report.media.flatMap(({id}) => listStoredHashes(id))).toHaveLength(
      3,
    );
  });
});
