import {beforeEach, describe, expect, test, vi} from 'vitest';
import {generateSecureOtpCode} from '../src/services/otp.js';
import {
  createLender,
  provisionOfficer,
  requestCode,
} from './support/accounts.js';
import {startInstance, useTestServer} from './support/testServer.js';

const server = useTestServer();
let lender;
let officer;

beforeEach(async () => {
  lender = await createLender(server);
  officer = await provisionOfficer(server, lender.orgId);
});

const sendRequest = (phone = officer.phone) =>
  server.anonymous.post('/auth/otp/request', {phone});
const sendVerify = code =>
  server.anonymous.post('/auth/otp/verify', {phone: officer.phone, code});
const getWrongCode = code => (code === '000000' ? '000001' : '000000');
const endResendInterval = () =>
  server
    .database('rateLimits')
    .whereLike('key', 'resend:%')
    .update({expire: 1});
const countMessages = phone =>
  server.sentMessages.filter(message => message.phone === phone).length;

describe('requesting a code', () => {
  test('states the 30 s resend interval and the 5 min lifetime', async () => {
    const response = await sendRequest();

    expect(response.body).toEqual({
      resendAfterSeconds: 30,
      expiresInSeconds: 300,
    });
  });

  test('generates six digits, leading zeros included', () => {
    const codes = Array.from({length: 2000}, generateSecureOtpCode);

    expect(codes.filter(code => !/^\d{6}$/.test(code))).toEqual([]);
    expect(codes.some(code => code.startsWith('0'))).toBe(true);
  });

  test('accepts a number typed with 00, spaces and dashes', async () => {
    await sendRequest(
      `0091 ${officer.phone.slice(3, 8)}-${officer.phone.slice(8)}`,
    );

    expect(countMessages(officer.phone)).toBe(1);
  });

  test('names the field for a number without a country code', async () => {
    const response = await sendRequest('98765 43210');

    expect(response.status).toBe(400);
    expect(response.body.fields.phone).toContain('country code');
  });

  test.each([
    ['an unprovisioned number', async () => '+919700000000'],
    ['a staff number', async () => lender.firstAdministrator.phone],
    [
      'a deactivated officer',
      async () => {
        await lender.administrator.patch(
          `/back-office/officers/${officer.id}`,
          {active: false},
        );
        return officer.phone;
      },
    ],
  ])('generates and sends no code for %s', async (_description, getPhone) => {
    const generateOtpCode = vi.fn();
    const instance = await startInstance(server, {generateOtpCode});

    const response = await instance.anonymous.post('/auth/otp/request', {
      phone: await getPhone(),
    });
    await instance.close();

    expect([response.status, response.body.code]).toEqual([
      404,
      'not_registered',
    ]);
    expect(generateOtpCode).not.toHaveBeenCalled();
    expect(instance.sentMessages).toEqual([]);
  });

  test('refuses a resend within 30 s, with Retry-After', async () => {
    await sendRequest();

    const response = await sendRequest();

    expect([response.status, response.body.code]).toEqual([
      429,
      'resend_too_soon',
    ]);
    expect(Number(response.get('Retry-After'))).toBeGreaterThan(20);
    expect(Number(response.get('Retry-After'))).toBeLessThanOrEqual(30);
  });

  test('sends one message for ten concurrent requests', async () => {
    await Promise.all(Array.from({length: 10}, () => sendRequest()));

    expect(countMessages(officer.phone)).toBe(1);
  });

  test('refuses the eleventh code of an hour for one phone', async () => {
    for (let index = 0; index < 10; index++) {
      await sendRequest().expect(200);
      await endResendInterval();
    }

    const response = await sendRequest();

    expect([response.status, response.body.code]).toEqual([
      429,
      'rate_limited',
    ]);
  });

  test('lets a branch of 50 officers behind one address request codes', async () => {
    const statuses = new Set();
    for (let index = 0; index < 50; index++) {
      const {phone} = await provisionOfficer(server, lender.orgId);
      statuses.add(
        (await sendRequest(phone).set('X-Forwarded-For', '192.0.2.1')).status,
      );
    }

    expect([...statuses]).toEqual([200]);
  });

  test.each([
    ['refuses an address that has used its hourly limit', '192.0.2.2', 429],
    ['serves other addresses meanwhile', '192.0.2.3', 200],
  ])('%s', async (_description, address, expectedStatus) => {
    await sendRequest('+919700000000').set('X-Forwarded-For', '192.0.2.2');
    await server
      .database('rateLimits')
      .where({key: 'address:192.0.2.2'})
      .update({points: 1000});

    const response = await sendRequest().set('X-Forwarded-For', address);

    expect(response.status).toBe(expectedStatus);
  });

  test('reports a failed send', async () => {
    vi.spyOn(server.smsGateway, 'send').mockRejectedValueOnce(
      new Error('gateway down'),
    );

    const response = await sendRequest();

    expect([response.status, response.body.code]).toEqual([502, 'sms_failed']);
  });

  test('counts failed sends against neither the resend interval nor the hourly limit', async () => {
    const send = vi
      .spyOn(server.smsGateway, 'send')
      .mockRejectedValue(new Error('gateway down'));
    for (let index = 0; index < 10; index++) {
      await sendRequest().expect(502);
    }
    send.mockRestore();

    expect((await sendRequest()).status).toBe(200);
  });
});

describe('verifying a code', () => {
  let code;

  beforeEach(async () => {
    code = await requestCode(server, officer.phone);
  });

  test('returns the officer', async () => {
    const response = await sendVerify(code);

    expect(response.body.officer).toEqual({
      id: officer.id,
      phone: officer.phone,
      name: 'Field Officer',
      orgId: lender.orgId,
      active: true,
    });
  });

  test('rejects the code under another secret, since its hash is keyed', async () => {
    const instance = await startInstance(server, {otpSecret: 'another secret'});

    const response = await instance.anonymous.post('/auth/otp/verify', {
      phone: officer.phone,
      code,
    });
    await instance.close();

    expect(response.body.code).toBe('code_incorrect');
  });

  test('accepts a code once, also under concurrent requests', async () => {
    const responses = await Promise.all(
      [1, 2, 3, 4].map(() => sendVerify(code)),
    );

    expect(responses.map(({status}) => status).sort()).toEqual([
      200, 400, 400, 400,
    ]);
  });

  test.each([
    ['4 minutes 30 seconds', 200],
    ['5 minutes', 400],
  ])('after %s responds with %i', async (age, expectedStatus) => {
    await server.database('otpCodes').update({
      expiresAt: server.database.raw('expires_at - ?::interval', [age]),
    });

    expect((await sendVerify(code)).status).toBe(expectedStatus);
  });

  test('counts down the attempts left', async () => {
    await sendVerify(getWrongCode(code));

    const response = await sendVerify(getWrongCode(code));

    expect(response.body).toMatchObject({
      code: 'code_incorrect',
      attemptsLeft: 3,
    });
  });

  test.each([
    [4, 200],
    [5, 429],
  ])(
    'after %i wrong attempts responds to the right code with %i',
    async (attemptCount, expectedStatus) => {
      for (let index = 0; index < attemptCount; index++) {
        await sendVerify(getWrongCode(code));
      }

      expect((await sendVerify(code)).status).toBe(expectedStatus);
    },
  );

  test('compares only five of twenty concurrent attempts', async () => {
    const responses = await Promise.all(
      Array.from({length: 20}, () => sendVerify(getWrongCode(code))),
    );

    const codes = responses.map(({body}) => body.code);
    expect(codes.filter(value => value === 'code_incorrect')).toHaveLength(5);
    expect(codes.filter(value => value === 'code_locked')).toHaveLength(15);
  });

  test('rejects a code that a resend replaced', async () => {
    const instance = await startInstance(server, {
      generateOtpCode: () => getWrongCode(code),
    });
    await endResendInterval();
    await requestCode(instance, officer.phone);
    await instance.close();

    expect((await sendVerify(code)).body.code).toBe('code_incorrect');
  });

  test('keeps the code valid when a resend fails', async () => {
    await endResendInterval();
    vi.spyOn(server.smsGateway, 'send').mockRejectedValueOnce(
      new Error('gateway down'),
    );
    await sendRequest().expect(502);

    expect((await sendVerify(code)).status).toBe(200);
  });
});
