import {act, screen} from '@testing-library/react-native';

import {buildCase, buildJob, buildPhoto} from '../../test/support/buildRecords';
import {openTabsDuringVisit} from '../../test/support/caseActions';
import {CONFIG, respondWith} from '../../test/support/createFakeApi';
import {renderApp} from '../../test/support/renderApp';

const renderWithConfig = (config, options) =>
  renderApp({
    routes: {'GET /config': respondWith({...CONFIG, ...config})},
    ...options,
  });

describe('update gate', () => {
  const REQUIRED = {minVersion: '1.1.0', latestVersion: '1.2.0'};

  test('blocks a version below minVersion', async () => {
    await renderWithConfig(REQUIRED);

    expect(await screen.findByText('Update required')).toBeOnTheScreen();
    expect(screen.queryByRole('tab')).toBeNull();
  });

  test.each([
    ['android', 'Update on Google Play', 'https://store.doorstep.test/android'],
    ['ios', 'Update on the App Store', 'https://store.doorstep.test/ios'],
  ])('opens the %s store', async (platform, label, expectedUrl) => {
    const {controls, press} = await renderWithConfig(REQUIRED, {
      deviceState: {platform},
    });

    await press(label);

    expect(controls.history.openedUrls).toEqual([expectedUrl]);
  });

  test('refers to the administrator when no store URL is configured', async () => {
    await renderWithConfig({...REQUIRED, androidStoreUrl: null});

    expect(
      await screen.findByText(/^Ask your administrator/),
    ).toBeOnTheScreen();
  });

  test('warns against uninstalling while work is unsent', async () => {
    await renderWithConfig(REQUIRED, {
      records: {
        cases: [buildCase()],
        media: [buildPhoto()],
        jobs: [buildJob()],
      },
    });

    expect(await screen.findByText(/^Don't uninstall/)).toBeOnTheScreen();
  });

  test('a version below latestVersion gets a dismissible banner', async () => {
    const {press} = await renderWithConfig({latestVersion: '1.2.0'});
    await screen.findByText('Version 1.2.0 is available.');

    await press('Dismiss');

    expect(screen.queryByText('Version 1.2.0 is available.')).toBeNull();
  });
});

describe('launch', () => {
  test('a failed read can be retried without losing data', async () => {
    const {press, updateDevice} = await renderApp({
      records: {cases: [buildCase()]},
      deviceState: {failingOperations: ['storage.getMany']},
    });
    await screen.findByText("Couldn't open your saved work");
    await updateDevice({failingOperations: []});

    await press('Try again');

    expect(await screen.findByText('Kaveri Textiles')).toBeOnTheScreen();
  });

  test('data of a newer format requires an update', async () => {
    await renderApp({deviceValues: {formatVersion: 99}});

    expect(
      await screen.findByText(/saved by a newer version/),
    ).toBeOnTheScreen();
  });

  test.each([
    ['hi', 'Doorstep में साइन इन'],
    ['fr', 'Sign in to Doorstep'],
  ])('the phone language %s gives "%s"', async (languageCode, expectedText) => {
    await renderApp({isSignedIn: false, deviceState: {locale: {languageCode}}});

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('error boundary', () => {
  afterEach(() => jest.restoreAllMocks());

  test('Restart after a render error returns to the saved cases', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const {press} = await renderApp({
      records: {
        cases: [
          buildCase(),
          buildCase({id: 'case-2', borrowerName: null, status: 'accepted'}),
        ],
      },
    });
    await press('Completed', 'tab');
    await screen.findByText('Something went wrong');

    await press('Restart');

    expect(await screen.findByText('Kaveri Textiles')).toBeOnTheScreen();
  });
});

describe('during a visit', () => {
  test('a press on the notification opens the visit', async () => {
    const {controls} = await openTabsDuringVisit();

    act(() => controls.pressNotification());

    expect(
      await screen.findByRole('button', {name: 'End visit'}),
    ).toBeOnTheScreen();
  });

  test('mounting App again returns to the running visit', async () => {
    const {remount} = await openTabsDuringVisit();

    remount();

    expect(
      await screen.findByRole('button', {name: 'End visit'}),
    ).toBeOnTheScreen();
  });
});
