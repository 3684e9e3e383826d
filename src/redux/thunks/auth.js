import {writeSignIn} from '@api/credentials';
import {getOfficerDirectory} from '@records/paths';
import {AppError, runWithErrorCode} from '@utils/AppError';
import {openAccount} from '../account';
import {accountClosed, accountOpened, launchFailed} from '../slices/appSlice';

/** Closes the open account, then opens the one of `signIn` unless that is null. */
export const switchAccount = signIn => async (dispatch, getState, extra) => {
  if (extra.account) {
    await extra.account.close();
    extra.account = null;
    dispatch(accountClosed());
  }
  if (signIn) {
    extra.account = await openAccount(signIn, {dispatch, getState}, extra);
    dispatch(accountOpened(signIn.officer));
  }
};

export const requestCode =
  phone =>
  (dispatch, getState, {publicApi}) =>
    publicApi.requestCode(phone);

export const verifyCode =
  ({phone, code}) =>
  async (dispatch, getState, {publicApi, services}) => {
    const signIn = await publicApi.verifyCode(phone, code);
    await runWithErrorCode('save_failed', () =>
      writeSignIn(services.keychain, signIn),
    );
    try {
      await dispatch(switchAccount(signIn));
    } catch (error) {
      dispatch(launchFailed(error.code));
    }
  };

const eraseUnlessUnsent = async (account, files, records) => {
  if (Object.keys(records.jobs).length === 0) {
    await account.recordStore.erase();
    await files.remove(getOfficerDirectory(account.officerId));
  }
};

/**
 * Erases the officer's data from this phone, unless some of it is unsent. The tokens go
 * last, so that a kill leaves the officer signed in rather than their data behind.
 */
export const signOut = () => async (dispatch, getState, extra) => {
  const {account, publicApi, queryClient, services} = extra;
  if (getState().records.meta.visit) {
    throw new AppError('visit_running', 'Sign-out requires no running visit');
  }
  // The records cannot change once the account is closed.
  await account.close();
  try {
    await eraseUnlessUnsent(
      account,
      services.files,
      getState().records,
    ).finally(services.keychain.clear);
  } finally {
    await dispatch(switchAccount(null));
    queryClient.removeQueries({queryKey: ['media']});
    // Offline, the token cannot be revoked; it is no longer stored, and expires.
    publicApi
      .revokeToken(account.credentials.getRefreshToken())
      .catch(() => {});
  }
};
