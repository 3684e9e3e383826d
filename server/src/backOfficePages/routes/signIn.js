import {normalizeDigits} from '@doorstep/domain/digits.js';
import {normalizePhone} from '@doorstep/domain/phone.js';
import {Router} from 'express';
import {errors} from '../../errors.js';
import {requestOtp, signInStaff} from '../../services/otp.js';
import {signOut} from '../../services/tokens.js';
import {pendingSignInCookie, sessionCookie} from '../cookies.js';
import {readQueryText} from '../queryString.js';
import {
  createRefusedForm,
  redirectWithFlash,
  renderPage,
} from '../rendering.js';

const PENDING_SIGN_IN_TTL_SECONDS = 30 * 60;

/** Only a back-office path is followed, so that a sign-in link cannot lead to another site. */
const toReturnPath = path =>
  typeof path === 'string' && path.startsWith('/office/') ? path : '/office';

const parseCode = text => {
  const code = normalizeDigits(String(text)).replace(/[\s-]/g, '');
  if (!/^\d{6}$/.test(code)) {
    throw errors.invalidFields({code: 'Enter the 6 digits that we sent you.'});
  }
  return code;
};

/** Each sign-in step has one field, which shows any refusal. */
const createSingleFieldForm = (response, error, field) => {
  const form = createRefusedForm(response, error);
  const {attemptsLeft} = error.details;
  const message = [
    form.fieldErrors[field] ?? form.message,
    attemptsLeft !== undefined && `Attempts left: ${attemptsLeft}.`,
  ];
  return {...form, fieldErrors: {[field]: message.filter(Boolean).join(' ')}};
};

const requirePendingSignIn = (request, response, next) => {
  request.pendingSignIn = pendingSignInCookie.read(request);
  if (request.pendingSignIn) {
    next();
  } else {
    response.redirect(303, '/office/sign-in');
  }
};

export const createSignInRouter = context => {
  const router = Router();

  const sendCode = (request, phone) =>
    requestOtp(context, {userType: 'staff', phone, address: request.ip});

  const renderCodePage = (request, response, data = {}) =>
    renderPage(response, 'signInCode', {
      phone: request.pendingSignIn.phone,
      codeTtlMs: context.limits.otpTtlSeconds * 1000,
      ...data,
    });

  router.get('/sign-in', (request, response) => {
    const returnPath = toReturnPath(readQueryText(request, 'returnPath'));
    if (request.actor) {
      response.redirect(303, returnPath);
    } else {
      const hasExpired = 'hasExpired' in request.query;
      renderPage(response, 'signIn', {returnPath, hasExpired});
    }
  });

  router.post('/sign-in', async (request, response) => {
    const {phone} = request.body;
    const returnPath = toReturnPath(request.body.returnPath);
    try {
      await sendCode(request, phone);
    } catch (error) {
      // After `resend_too_soon`, the code that was just sent is still the one to enter.
      if (error.code !== 'resend_too_soon') {
        const form = createSingleFieldForm(response, error, 'phone');
        renderPage(response, 'signIn', {returnPath, form});
        return;
      }
    }
    pendingSignInCookie.write(
      response,
      {phone: normalizePhone(String(phone)), returnPath},
      PENDING_SIGN_IN_TTL_SECONDS,
    );
    response.redirect(303, '/office/sign-in/code');
  });

  router.use(['/sign-in/code', '/sign-in/resend'], requirePendingSignIn);

  router.get('/sign-in/code', (request, response) => {
    renderCodePage(request, response);
  });

  router.post('/sign-in/code', async (request, response) => {
    const {phone, returnPath} = request.pendingSignIn;
    try {
      const {token, expiresInSeconds} = await signInStaff(context, {
        phone,
        code: parseCode(request.body.code),
        address: request.ip,
      });
      pendingSignInCookie.clear(response);
      sessionCookie.write(response, token, expiresInSeconds);
      response.redirect(303, returnPath);
    } catch (error) {
      const form = createSingleFieldForm(response, error, 'code');
      renderCodePage(request, response, {form: {...form, values: {}}});
    }
  });

  router.post('/sign-in/resend', async (request, response) => {
    try {
      await sendCode(request, request.pendingSignIn.phone);
      redirectWithFlash(
        response,
        '/office/sign-in/code',
        'We sent a new code.',
      );
    } catch (error) {
      const form = createSingleFieldForm(response, error, 'code');
      renderCodePage(request, response, {form});
    }
  });

  router.post('/sign-out', async (request, response) => {
    await signOut(context, sessionCookie.read(request));
    sessionCookie.clear(response);
    redirectWithFlash(response, '/office/sign-in', "You're signed out.");
  });

  return router;
};
