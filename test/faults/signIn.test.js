import {normalizePhone} from '@domain/phone';
import {selectIsSignedIn, selectLaunchPhase} from '@redux/selectors/app';
import {requestCode} from '@redux/thunks/auth';
import {launchApp} from '@redux/thunks/launch';
import {createOfficer} from './support/backOffice';
import {signIn} from './support/officer';
import {createPhone} from './support/phone';

describe('a typed phone number', () => {
  beforeAll(async () => {
    await createOfficer({phone: '+919876543210'});
    await createOfficer({phone: '+911098765432'});
  });

  test.each([
    '+91 98765 43210',
    '+91-98765-43210',
    '(+91) 98765 43210',
    '0091 98765 43210',
    // No mobile number has this prefix today.
    '+91 10987 65432',
  ])('"%s" signs its officer in', async text => {
    const phone = createPhone();
    await phone.launch();

    await signIn(phone, {phone: normalizePhone(text)});

    expect(phone.select(selectIsSignedIn)).toBe(true);
  });

  test('of the right shape is left to the server to refuse', async () => {
    const phone = createPhone();
    await phone.launch();

    await expect(
      phone.dispatch(requestCode(normalizePhone('+91 00000 00000'))),
    ).rejects.toMatchObject({
      code: 'not_registered',
    });
  });
});

test('a sign-in whose records cannot be opened shows the recovery screen, and a retry finishes it', async () => {
  const phone = createPhone();
  await phone.launch();
  await phone.update({failingOperations: ['storage.setMany']});
  await signIn(phone, await createOfficer());
  expect(phone.select(selectLaunchPhase)).toBe('loadFailed');

  await phone.update({failingOperations: []});
  await phone.dispatch(launchApp());

  expect(phone.select(selectIsSignedIn)).toBe(true);
});
