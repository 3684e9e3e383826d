import {Router} from 'express';
import {getAppConfig} from '../services/appConfig.js';
import {checkHealth} from '../services/health.js';
import {requestOtp, signInOfficer} from '../services/otp.js';
import {refreshTokens, signOut} from '../services/tokens.js';

export const createPublicRouter = context => {
  const router = Router();

  router.get('/health', async (_request, response) => {
    await checkHealth(context);
    response.json({status: 'ok'});
  });

  router.head('/ping', (_request, response) => {
    response.sendStatus(204);
  });

  router.get('/config', async (_request, response) => {
    response.json(await getAppConfig(context));
  });

  router.post('/auth/otp/request', async ({body, ip}, response) => {
    response.json(
      await requestOtp(context, {
        userType: 'officer',
        phone: body.phone,
        address: ip,
      }),
    );
  });

  router.post('/auth/otp/verify', async ({body, ip}, response) => {
    response.json(
      await signInOfficer(context, {
        phone: body.phone,
        code: body.code,
        address: ip,
      }),
    );
  });

  router.post('/auth/refresh', async ({body}, response) => {
    response.json(await refreshTokens(context, body.refreshToken));
  });

  router.post('/auth/logout', async ({body}, response) => {
    await signOut(context, body.refreshToken);
    response.sendStatus(204);
  });

  return router;
};
