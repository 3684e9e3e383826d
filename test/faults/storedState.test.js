import {selectIsUpdateRequired, selectLaunchPhase} from '@redux/selectors/app';
import {selectAssignedCases} from '@redux/selectors/cases';
import {launchApp} from '@redux/thunks/launch';
import {refreshConfig} from '@redux/thunks/settings';
import {syncCases} from '@redux/thunks/sync';
import {buildCaseInput, createCase} from './support/backOffice';
import {
  MEBIBYTE,
  goOffline,
  goOnline,
  listJobs,
  listLocalFiles,
  setUpAssignedCase,
  setUpUnsentVisit,
  setUpVisitedCase,
  takePhoto,
} from './support/officer';
import {listStoredHashes, server} from './support/server';
import {readDatabaseTexts} from './support/storedState';

const openDatabase = (phone, name) => phone.getServices().storage.open(name);

const readOfficerTexts = async (phone, officer) =>
  Object.values(await readDatabaseTexts(phone, `officer-${officer.id}`));

/** Restarts the app, and resolves the names of the writes that its launch made. */
const listLaunchWrites = async (phone, state) => {
  const names = [];
  const unsubscribe = phone.subscribeToWrites(name => names.push(name));
  await phone.restart(state);
  unsubscribe();
  return names;
};

describe('loading', () => {
  test('more than 4 MB of records load without a network', async () => {
    const {phone, officer} = await setUpAssignedCase();
    const expectedAddress = 'Long Road '.repeat(30);
    await server.createCases(
      Array.from({length: 6000}, () =>
        buildCaseInput(officer, {expectedAddress}),
      ),
    );
    await phone.store.dispatch(syncCases());

    await phone.restart({isConnected: false});

    const texts = await readOfficerTexts(phone, officer);
    expect(texts.join('').length).toBeGreaterThan(4 * MEBIBYTE);
    expect(phone.select(selectAssignedCases)).toHaveLength(6001);
  });

  test.each(['storage.getAllKeys', 'storage.getMany', 'keychain.read'])(
    'a failure of %s shows the recovery screen, and writes nothing',
    async operation => {
      const {phone} = await setUpUnsentVisit();

      const writes = await listLaunchWrites(phone, {
        failingOperations: [operation],
      });

      expect(phone.select(selectLaunchPhase)).toBe('loadFailed');
      expect(writes).toEqual([]);
    },
  );

  test('one unreadable record shows the recovery screen, and its file is not removed', async () => {
    const {phone, officer, photoId} = await setUpUnsentVisit();
    await openDatabase(phone, `officer-${officer.id}`).setMany({
      [`media:${photoId}`]: '{"id":',
    });

    const writes = await listLaunchWrites(phone);

    expect(phone.select(selectLaunchPhase)).toBe('loadFailed');
    expect(writes).toEqual([]);
  });

  test('a retry after a failed read uploads the saved work', async () => {
    const {phone, photoId} = await setUpUnsentVisit();
    await phone.restart({failingOperations: ['storage.getMany']});
    await phone.update({failingOperations: [], isConnected: true});

    await phone.dispatch(launchApp());

    expect(listStoredHashes(photoId)).toHaveLength(1);
  });

  test.each([
    ["an officer's records", officer => `officer-${officer.id}`],
    ['the settings', () => 'device'],
  ])('%s in a newer format are refused untouched', async (_, getName) => {
    const {phone, officer} = await setUpUnsentVisit();
    await openDatabase(phone, getName(officer)).setMany({formatVersion: '999'});

    const writes = await listLaunchWrites(phone);

    expect(phone.select(selectLaunchPhase)).toBe('newerFormat');
    expect(writes).toEqual([]);
  });

  test('queued files are found after the documents directory moves', async () => {
    const {phone, officer, photoId} = await setUpUnsentVisit();
    const texts = await readOfficerTexts(phone, officer);

    // No URI of the fake device survives a restart.
    await phone.restart({appVersion: '1.1.0'});
    await goOnline(phone);

    expect(texts.filter(text => /"(file:|\/)/.test(text))).toEqual([]);
    expect(listJobs(phone)).toEqual([]);
    expect(listStoredHashes(photoId)).toHaveLength(1);
  });

  test('a sync that is killed before its write is repeated', async () => {
    const {phone, officer} = await setUpAssignedCase();
    await createCase(officer);
    phone.killAfterWrites(0);
    await expect(phone.dispatch(syncCases())).rejects.toThrow('killed');

    await phone.restart();
    await phone.dispatch(syncCases());

    expect(phone.select(selectAssignedCases)).toHaveLength(2);
  });
});

test('a launch removes the files that no record refers to, and no others', async () => {
  const {phone, caseId} = await setUpUnsentVisit();
  const savedFiles = listLocalFiles(phone);
  // The photo and its thumbnail are moved in, and their record is the third write.
  phone.killAfterWrites(2);
  await expect(takePhoto(phone, caseId)).rejects.toThrow('killed');
  expect(listLocalFiles(phone)).toHaveLength(savedFiles.length + 2);

  await phone.restart();

  expect(listLocalFiles(phone)).toEqual(savedFiles);
});

describe('the update gate', () => {
  const setUpVersions = async (appVersion, minVersion) => {
    await server.updateAppConfig({minVersion, latestVersion: minVersion});
    const {phone} = await setUpAssignedCase({appVersion});
    await phone.dispatch(refreshConfig());
    return phone;
  };

  test.each([
    ['1.9.0', '1.10.0', true],
    ['1.10.0', '1.9.0', false],
  ])(
    'for version %s and minimum %s, requires an update: %s',
    async (appVersion, minVersion, expected) => {
      const phone = await setUpVersions(appVersion, minVersion);

      expect(phone.select(selectIsUpdateRequired)).toBe(expected);
    },
  );

  test('applies the last known config at an offline launch', async () => {
    const phone = await setUpVersions('1.9.0', '1.10.0');

    await phone.restart({isConnected: false});

    expect(phone.select(selectIsUpdateRequired)).toBe(true);
  });

  test('lets the queue run behind it', async () => {
    await server.updateAppConfig({minVersion: '2.0.0', latestVersion: '2.0.0'});
    const {phone, caseId} = await setUpVisitedCase();
    await phone.dispatch(refreshConfig());
    await goOffline(phone);
    const photoId = await takePhoto(phone, caseId);

    await phone.restart({isConnected: true});

    expect(phone.select(selectIsUpdateRequired)).toBe(true);
    expect(listStoredHashes(photoId)).toHaveLength(1);
  });
});
