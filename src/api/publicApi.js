/** @typedef {import('./schema').components['schemas']} Schemas */

const TOKEN_RESPONSE = {expectedField: 'accessToken'};

/** The endpoints that need no bearer token. */
export const createPublicApi = client => ({
  /** @returns {Promise<Schemas['AppConfig']>} */
  fetchConfig: () => client.get('/config', {expectedField: 'minVersion'}),

  /** @returns {Promise<Schemas['OtpChallenge']>} */
  requestCode: phone => client.post('/auth/otp/request', {phone}),

  /** @returns {Promise<Schemas['SignIn']>} */
  verifyCode: (phone, code) =>
    client.post('/auth/otp/verify', {phone, code}, TOKEN_RESPONSE),

  /** @returns {Promise<Schemas['Tokens']>} */
  refreshTokens: refreshToken =>
    client.post('/auth/refresh', {refreshToken}, TOKEN_RESPONSE),

  revokeToken: refreshToken => client.post('/auth/logout', {refreshToken}),
});
