import {isRetryableStatus} from '@domain/backoff';
import {AppError} from '@utils/AppError';
import {createSingleFlight} from '@utils/concurrency';
import {createCaptivePortalError} from './errors';

/** Resolves the keychain's `{officer, accessToken, refreshToken}`, or null. */
export const readSignIn = async keychain => JSON.parse(await keychain.read());

export const writeSignIn = (keychain, signIn) =>
  keychain.write(JSON.stringify(signIn));

/**
 * Holds one officer's tokens. After `close()` it supplies and stores none, so that
 * a request still in flight cannot act for, or overwrite, the next officer.
 */
export const createCredentials = ({signIn, keychain, publicApi, onExpire}) => {
  let currentSignIn = signIn;
  let isClosed = false;

  const assertOpen = () => {
    if (isClosed) {
      throw new AppError('sign_in_expired', 'The credentials are closed');
    }
  };

  const requestTokens = async () => {
    try {
      return await publicApi.refreshTokens(currentSignIn.refreshToken);
    } catch (error) {
      if (error.status === 401 && !isClosed) {
        isClosed = true;
        onExpire();
        await keychain.clear();
      }
      assertOpen();
      // The API refuses a refresh only with 401. Another 4xx must not fail the waiting job.
      throw error.status && !isRetryableStatus(error.status)
        ? createCaptivePortalError(error.status)
        : error;
    }
  };

  const rotateTokens = createSingleFlight(async () => {
    const nextSignIn = {...currentSignIn, ...(await requestTokens())};
    assertOpen();
    await writeSignIn(keychain, nextSignIn);
    currentSignIn = nextSignIn;
  });

  return {
    getAccessToken: () => {
      assertOpen();
      return currentSignIn.accessToken;
    },
    getRefreshToken: () => currentSignIn.refreshToken,
    /** Replaces `rejectedAccessToken`, unless another request already has. */
    refresh: async rejectedAccessToken => {
      assertOpen();
      if (rejectedAccessToken === currentSignIn.accessToken) {
        await rotateTokens();
      }
    },
    close: () => {
      isClosed = true;
    },
  };
};
