import {screen} from '@testing-library/react-native';

import {
  buildCase,
  buildJob,
  buildPhoto,
} from '../../../../test/support/buildRecords';
import {openTabsDuringVisit} from '../../../../test/support/caseActions';
import {renderApp} from '../../../../test/support/renderApp';

const openSettings = async options => {
  const app = await renderApp(options);
  await app.press('Settings');
  return app;
};

test.each(['Test Officer', '+91 98765 43210', '1.0.0', 'All allowed'])(
  'shows "%s"',
  async expectedText => {
    await openSettings();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test('choosing Dark applies the dark text colour', async () => {
  const {press} = await openSettings();

  await press('Dark', 'radio');

  expect(screen.getByText('Test Officer')).toHaveStyle({color: '#EBEBF0'});
});

test('a setting that cannot be stored is reported', async () => {
  const {press, updateDevice} = await openSettings();
  await updateDevice({failingOperations: ['storage.setMany']});

  await press('Dark', 'radio');

  expect(await screen.findByText(/^Couldn't save this/)).toBeOnTheScreen();
});

test('choosing Hindi translates the screen', async () => {
  const {press} = await openSettings();

  await press(/Language/);
  await press('हिन्दी', 'radio');

  expect(screen.getByRole('heading', {name: 'सेटिंग'})).toBeOnTheScreen();
});

describe('sign out', () => {
  test('opens sign-in after a confirmation', async () => {
    const {press} = await openSettings();

    await press('Sign out');
    await press('Yes, sign out');

    expect(await screen.findByText('Sign in to Doorstep')).toBeOnTheScreen();
  });

  test('warns of pending uploads', async () => {
    const {press} = await openSettings({
      records: {
        cases: [buildCase()],
        media: [buildPhoto()],
        jobs: [buildJob()],
      },
    });

    await press('Sign out');

    expect(screen.getByText('1 upload pending')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: 'Sign out anyway'}),
    ).toBeOnTheScreen();
  });

  test('is refused during a visit', async () => {
    const {press} = await openTabsDuringVisit();
    await press('Settings');

    await press('Sign out');

    expect(
      await screen.findByText('End your visit before you sign out.'),
    ).toBeOnTheScreen();
  });
});
