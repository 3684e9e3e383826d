/** With the `__Host-` prefix, a browser refuses the cookie from a subdomain or over plain HTTP. */
const PREFIX = '__Host-doorstep-';

export const CSRF_COOKIE_NAME = `${PREFIX}csrf`;

export const COOKIE_OPTIONS = {
  httpOnly: true,
  secure: true,
  sameSite: 'lax',
  path: '/',
};

const defineSignedCookie = name => ({
  read: request => request.signedCookies?.[PREFIX + name] || null,
  write: (response, value, ttlSeconds) =>
    response.cookie(PREFIX + name, value, {
      ...COOKIE_OPTIONS,
      signed: true,
      maxAge: ttlSeconds * 1000,
    }),
  clear: response => response.clearCookie(PREFIX + name, COOKIE_OPTIONS),
});

/** The token from `signInStaff`. */
export const sessionCookie = defineSignedCookie('session');

/** `{phone, returnPath}` between the two sign-in steps, which keeps the number out of URLs. */
export const pendingSignInCookie = defineSignedCookie('sign-in');

/** A confirmation for the page that follows a redirect. */
export const flashCookie = defineSignedCookie('flash');
