// React Native's URL class does not validate its input.
const HTTPS_ORIGIN = /^https:\/\/([\w.-]+|\[[\da-f:]+\])(:\d{1,5})?$/i;

/** Returns the origin without a trailing slash, or throws when it is not HTTPS. */
export const parseApiUrl = (value = '') => {
  const origin = value.trim().replace(/\/+$/, '');
  if (!HTTPS_ORIGIN.test(origin)) {
    throw new Error(
      `API_URL must be an HTTPS origin such as https://doorstep.example.com, but is "${value}". ` +
        'Set it in .env (see .env.example), then restart Metro with --reset-cache.',
    );
  }
  return origin;
};
