import {setUpPhone} from './nativeModules/setUpPhone';

const setUp = () => ({...setUpPhone('ios'), ...require('../keychain')});

test('read returns the written text', async () => {
  const {keychain} = setUp();

  await keychain.write('tokens');

  expect(await keychain.read()).toBe('tokens');
});

test('read returns null after clear', async () => {
  const {keychain} = setUp();
  await keychain.write('tokens');

  await keychain.clear();

  expect(await keychain.read()).toBeNull();
});

test('the entry is readable while locked and never leaves the phone', async () => {
  const {keychain, modules} = setUp();

  await keychain.write('tokens');

  const [[options]] =
    modules.RNKeychainManager.setGenericPasswordForOptions.mock.calls;
  expect(options.accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
});
