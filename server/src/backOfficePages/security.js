import {createHmac} from 'node:crypto';
import {doubleCsrf} from 'csrf-csrf';
import helmet from 'helmet';
import {COOKIE_OPTIONS, CSRF_COOKIE_NAME, sessionCookie} from './cookies.js';

export const CSRF_ERROR_CODE = 'EBADCSRFTOKEN';

/** Returns a key for one `purpose`, so that no two uses share the server's secret. */
export const deriveSecret = ({otpSecret}, purpose) =>
  createHmac('sha256', otpSecret).update(`office:${purpose}`).digest('hex');

export const setContentSecurityPolicy = helmet.contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: ["'none'"],
    baseUri: ["'none'"],
    fontSrc: ["'self'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
    imgSrc: ["'self'"],
    mediaSrc: ["'self'"],
    scriptSrc: ["'self'"],
    styleSrc: ["'self'"],
  },
});

/** Returns middleware that checks the field `csrfToken`, and gives templates a valid one. */
export const createCsrfProtection = context => {
  const secret = deriveSecret(context, 'csrf');
  const {doubleCsrfProtection} = doubleCsrf({
    getSecret: () => secret,
    getSessionIdentifier: request => sessionCookie.read(request) ?? '',
    getCsrfTokenFromRequest: request => request.body?.csrfToken,
    cookieName: CSRF_COOKIE_NAME,
    cookieOptions: COOKIE_OPTIONS,
    errorConfig: {code: CSRF_ERROR_CODE},
  });
  return doubleCsrfProtection;
};
