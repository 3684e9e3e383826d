import {fireEvent, screen} from '@testing-library/react-native';

import {
  changeInSettings,
  listJobs,
  openCase,
  pressWhenEnabled,
} from '../../../../test/support/caseActions';

const EXPECTED_POINT = {lat: 12.9716, lng: 77.5946};
const CONFIRM_LABEL = 'Borrower agrees, start visit';
const MEBIBYTE = 1024 * 1024;

const openStartSheet = async deviceState => {
  const app = await openCase({deviceState});
  await app.press('Start visit');
  return app;
};

const findConfirmButton = options =>
  screen.findByRole('button', {name: CONFIRM_LABEL, ...options});

describe('location', () => {
  test.each([
    [150, "You're at the expected place", '150 m away · accurate to 12 m'],
    [340, "You're near the expected place", '340 m away · accurate to 12 m'],
    [
      1200,
      "You're far from the expected place",
      '1.2 km away · accurate to 12 m',
    ],
  ])(
    'at %i m says "%s" and allows the visit',
    async (distanceM, expectedTitle, expectedCaption) => {
      const app = await openCase();
      await app.controls.moveTo(EXPECTED_POINT, distanceM);

      await app.press('Start visit');

      expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
      expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
      expect(await findConfirmButton()).toBeEnabled();
    },
  );

  test('shows the live accuracy while it waits for a better fix', async () => {
    await openStartSheet({accuracyM: 240});

    expect(
      await screen.findByText('Accurate to 240 m so far'),
    ).toBeOnTheScreen();
    expect(await findConfirmButton()).toBeDisabled();
  });

  test('keeps a poor fix after 30 s, with a warning', async () => {
    const app = await openStartSheet({accuracyM: 240});
    await screen.findByText('Accurate to 240 m so far');

    await app.advance(30_000);

    expect(await screen.findByText(/signal is weak/)).toBeOnTheScreen();
    expect(await findConfirmButton()).toBeEnabled();
  });

  test('offers a retry after 30 s without a fix', async () => {
    const app = await openStartSheet({position: null});
    await screen.findByText('Finding your location…');
    await app.advance(30_000);
    await screen.findByText("Couldn't find your location");

    await app.press('Try again');

    expect(await screen.findByText('Finding your location…')).toBeOnTheScreen();
  });

  test('Cancel releases the location watch', async () => {
    const app = await openStartSheet({position: null});

    await app.press('Cancel');

    expect(app.store.getState().live.location.status).toBe('idle');
  });
});

describe('permissions', () => {
  test.each([
    ['location', 'denied', 'Allow location', 'Continue'],
    ['location', 'blocked', 'Allow location', 'Open settings'],
    ['location', 'approximate', 'Use precise location', 'Continue'],
    ['location', 'servicesOff', 'Turn on location', 'Open settings'],
    ['microphone', 'denied', 'Allow the microphone', 'Continue'],
    ['notifications', 'blocked', 'Allow notifications', 'Open settings'],
  ])(
    '%s %s shows "%s" with %s',
    async (name, status, expectedTitle, expectedAction) => {
      await openStartSheet({permissions: {[name]: status}});

      expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
      expect(
        screen.getByRole('button', {name: expectedAction}),
      ).toBeOnTheScreen();
      expect(screen.queryByRole('button', {name: CONFIRM_LABEL})).toBeNull();
    },
  );

  test('granting one leads to the next missing one', async () => {
    const app = await openStartSheet({
      permissions: {location: 'denied', microphone: 'denied'},
    });

    await app.press('Continue');

    expect(await screen.findByText('Allow the microphone')).toBeOnTheScreen();
  });

  test('a refusal leads to the system settings', async () => {
    const app = await openStartSheet({
      permissions: {location: 'denied'},
      permissionAnswers: {location: 'denied'},
    });
    await app.press('Continue');

    await pressWhenEnabled(app, 'Open settings');

    expect(app.controls.history.openedSettings).toEqual(['location']);
  });

  test('are checked again on return from the settings', async () => {
    const app = await openStartSheet({permissions: {microphone: 'blocked'}});
    await screen.findByText('Allow the microphone');

    await changeInSettings(app, {permissions: {microphone: 'granted'}});

    expect(await screen.findByText('Start this visit?')).toBeOnTheScreen();
  });

  test('Check again notices location that was switched on without leaving the app', async () => {
    const app = await openStartSheet({permissions: {location: 'servicesOff'}});
    await screen.findByText('Turn on location');
    await app.updateDevice({permissions: {location: 'granted'}});

    await app.press('Check again');

    expect(await screen.findByText('Start this visit?')).toBeOnTheScreen();
  });
});

describe('storage', () => {
  test('low storage warns and allows the visit', async () => {
    await openStartSheet({freeBytes: 200 * MEBIBYTE});

    expect(await screen.findByText(/low on storage/)).toBeOnTheScreen();
    expect(await findConfirmButton({disabled: false})).toBeOnTheScreen();
  });

  test('full storage prevents the visit', async () => {
    await openStartSheet({freeBytes: 20 * MEBIBYTE});
    await screen.findByText("You're at the expected place");

    expect(await screen.findByText(/isn't enough storage/)).toBeOnTheScreen();
    expect(await findConfirmButton()).toBeDisabled();
  });
});

describe('battery optimization', () => {
  test('the offer opens the battery settings', async () => {
    const app = await openStartSheet({isBatteryOptimized: true});

    await app.press('Open settings');

    expect(app.controls.history.openedSettings).toEqual(['battery']);
  });

  test('the offer is made once', async () => {
    const app = await openStartSheet({
      isBatteryOptimized: true,
      position: null,
    });
    await app.press('Not now');
    await app.press('Cancel');

    await app.press('Start visit');
    await screen.findByText('Start this visit?');

    expect(screen.queryByText(/Battery saving/)).toBeNull();
  });
});

test('a double press starts one visit', async () => {
  const app = await openStartSheet();
  const button = await findConfirmButton({disabled: false});

  fireEvent.press(button);
  fireEvent.press(button);
  await screen.findByRole('button', {name: 'End visit'});

  expect(listJobs(app, 'startSession')).toHaveLength(1);
});

test('a recorder failure is shown in the sheet', async () => {
  const app = await openStartSheet({failingOperations: ['recorder.start']});

  await pressWhenEnabled(app, CONFIRM_LABEL);

  expect(await screen.findByText(/Couldn't start recording/)).toBeOnTheScreen();
  expect(screen.getByText('Start this visit?')).toBeOnTheScreen();
});
