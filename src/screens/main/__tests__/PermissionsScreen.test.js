import {screen} from '@testing-library/react-native';

import {renderApp} from '../../../../test/support/renderApp';

const openPermissions = async deviceState => {
  const app = await renderApp({deviceState});
  await app.press('Settings');
  await app.press(/Permissions/);
  return app;
};

test('Allow requests a denied permission', async () => {
  const {press} = await openPermissions({permissions: {camera: 'denied'}});

  await press('Allow, Camera');

  expect(screen.getAllByText('Allowed')).toHaveLength(4);
});

test.each(['blocked', 'servicesOff'])(
  'a location status of %s leads to the system settings',
  async status => {
    const {controls, press} = await openPermissions({
      permissions: {location: status},
    });

    await press('Open settings, Location');

    expect(controls.history.openedSettings).toEqual(['location']);
  },
);

test('battery optimization leads to the battery settings', async () => {
  const {controls, press} = await openPermissions({isBatteryOptimized: true});

  await press('Open settings, Battery');

  expect(controls.history.openedSettings).toEqual(['battery']);
});
