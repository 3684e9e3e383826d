import {screen} from '@testing-library/react-native';

import {openCase, triggerSync} from '../../test/support/caseActions';
import {
  CONFIG,
  respondWith,
  respondWithError,
} from '../../test/support/createFakeApi';

const UPDATE_ROUTES = {
  'GET /config': respondWith({...CONFIG, minVersion: '1.1.0'}),
};
const EXPIRY_ROUTES = {
  'GET /cases': respondWithError(401, 'unauthorized'),
  'POST /auth/refresh': respondWithError(401, 'unauthorized'),
};

describe.each([
  ['the update gate', UPDATE_ROUTES, 'Update required'],
  ['an expired sign-in', EXPIRY_ROUTES, 'Sign in to Doorstep'],
])('%s', (_name, routes, gateTitle) => {
  const triggerGateWhileEditing = async () => {
    const app = await openCase();
    await app.press('Edit');
    await app.user.paste(screen.getByLabelText('Tenure'), '60');
    Object.assign(app.api.routes, routes);
    await triggerSync(app);
    await app.advance(0);
    return app;
  };

  test('keeps an unsaved form open', async () => {
    await triggerGateWhileEditing();

    expect(screen.getByLabelText('Tenure')).toHaveDisplayValue('60');
  });

  test('applies once the form is saved', async () => {
    const app = await triggerGateWhileEditing();

    await app.press('Save changes');

    expect(await screen.findByText(gateTitle)).toBeOnTheScreen();
  });
});
