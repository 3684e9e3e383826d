import {randomUUID} from 'node:crypto';
import {beforeAll} from 'vitest';
import {createCliActor} from '../../src/services/actors.js';
import {createApiKey} from '../../src/services/apiKeys.js';
import {createOrganization} from '../../src/services/organizations.js';
import {createOfficer} from '../../src/services/users.js';
import {createClient} from './client.js';

let phoneCount = 0;

export const generatePhone = () =>
  `+9198${String(++phoneCount).padStart(8, '0')}`;

export const readLastCode = (server, phone) =>
  server.sentMessages
    .findLast(message => message.phone === phone)
    .text.match(/\d{6}/)[0];

/** Requests a code for `phone` and returns it. */
export const requestCode = async (server, phone) => {
  await server.anonymous.post('/auth/otp/request', {phone}).expect(200);
  return readLastCode(server, phone);
};

export const provisionOfficer = (server, orgId, name = 'Field Officer') =>
  createOfficer(server, createCliActor(orgId), {name, phone: generatePhone()});

/** Returns a new officer's record, with their `refreshToken` and a signed-in client's methods. */
export const signInNewOfficer = async (server, orgId, name) => {
  const {phone} = await provisionOfficer(server, orgId, name);
  const code = await requestCode(server, phone);
  const {body} = await server.anonymous
    .post('/auth/otp/verify', {phone, code})
    .expect(200);
  return {
    ...body.officer,
    refreshToken: body.refreshToken,
    ...createClient([server.url], body.accessToken),
  };
};

const createApiKeyClient = async (server, orgId, role) => {
  const {id, key} = await createApiKey(server, createCliActor(orgId), {
    name: `Loan system (${role})`,
    role,
  });
  return {id, ...createClient([server.url], key)};
};

/** Returns a new organization with a signed-in `officer`, and an API key client for each role. */
export const createLender = async server => {
  const {organization, administrator} = await createOrganization(server, {
    name: `Lender ${randomUUID()}`,
    administrator: {name: 'Test Administrator', phone: generatePhone()},
  });
  const orgId = organization.id;
  return {
    orgId,
    firstAdministrator: administrator,
    administrator: await createApiKeyClient(server, orgId, 'administrator'),
    reviewer: await createApiKeyClient(server, orgId, 'reviewer'),
    officer: await signInNewOfficer(server, orgId),
  };
};

/** Gives a file's tests one lender, whose accounts they must not change. It is filled before the first test. */
export const useLender = server => {
  const lender = {officer: {}};
  beforeAll(async () => {
    const {officer, ...accounts} = await createLender(server);
    Object.assign(lender, accounts);
    Object.assign(lender.officer, officer);
  });
  return lender;
};
