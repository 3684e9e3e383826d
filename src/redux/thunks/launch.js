import {readSignIn} from '@api/credentials';
import {openDatabase} from '@records/database';
import {DEVICE_MIGRATIONS} from '@records/migrations';
import {
  configChanged,
  launchFailed,
  launchFinished,
  launchStarted,
  settingsChanged,
} from '../slices/appSlice';
import {switchAccount} from './auth';

/** Loads the stored data. It never rejects: the launch phase reports a failure, and a retry is safe. */
export const launchApp = () => async (dispatch, getState, extra) => {
  const {device, keychain, storage} = extra.services;
  dispatch(launchStarted(device.getAppVersion()));
  try {
    extra.deviceDatabase = await openDatabase({
      storage,
      name: 'device',
      migrations: DEVICE_MIGRATIONS,
    });
    const {values, isNew} = extra.deviceDatabase;
    dispatch(settingsChanged(values.settings));
    dispatch(configChanged(values.config));

    // The iOS keychain survives a reinstall.
    if (isNew) {
      await keychain.clear();
    }
    await dispatch(switchAccount(await readSignIn(keychain)));
    dispatch(launchFinished());
  } catch (error) {
    dispatch(launchFailed(error.code));
  }
};
