import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const service = 'com.doorstep.fieldvisit.tokens';
const ACCOUNT_NAME = 'officer';

export const keychain = {
  read: async () => {
    const entry = await getGenericPassword({service});
    return entry ? entry.password : null;
  },
  write: async text => {
    await setGenericPassword(ACCOUNT_NAME, text, {
      service,
      // Uploads refresh the tokens while the phone is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  clear: async () => {
    await resetGenericPassword({service});
  },
};
