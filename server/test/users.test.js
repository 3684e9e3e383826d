import {beforeEach, describe, expect, test} from 'vitest';
import {createCliActor} from '../src/services/actors.js';
import {revokeApiKey} from '../src/services/apiKeys.js';
import {createLender, generatePhone} from './support/accounts.js';
import {useTestServer} from './support/testServer.js';

const server = useTestServer();
let lender;
let administrator;

beforeEach(async () => {
  lender = await createLender(server);
  administrator = lender.administrator;
});

const createUser = (collection, fields) =>
  administrator.post(`/back-office/${collection}`, {
    name: 'Second User',
    phone: generatePhone(),
    ...fields,
  });
const updateUser = (collection, {id}, fields) =>
  administrator.patch(`/back-office/${collection}/${id}`, fields);
const listNames = async (collection, query) =>
  (
    await administrator
      .get(`/back-office/${collection}`)
      .query(query)
      .expect(200)
  ).body.items.map(({name}) => name);

describe('officers', () => {
  test('are stored with a trimmed name and an E.164 number', async () => {
    const {body} = await createUser('officers', {
      name: ' Second User ',
      phone: '0091 (97000) 12345',
    });

    expect(body).toMatchObject({
      name: 'Second User',
      phone: '+919700012345',
      role: 'officer',
      active: true,
    });
  });

  test("cannot share an active officer's number", async () => {
    const response = await createUser('officers', {
      phone: lender.officer.phone,
    });

    expect([response.status, response.body.code]).toEqual([409, 'phone_taken']);
  });

  test("can take over a deactivated officer's number", async () => {
    await updateUser('officers', lender.officer, {active: false});

    expect(
      (await createUser('officers', {phone: lender.officer.phone})).status,
    ).toBe(201);
  });

  test('cannot be reactivated while their number is in use', async () => {
    await updateUser('officers', lender.officer, {active: false});
    await createUser('officers', {phone: lender.officer.phone});

    expect(
      (await updateUser('officers', lender.officer, {active: true})).body.code,
    ).toBe('phone_taken');
  });

  test.each([
    [{}, ['Field Officer', 'Second User']],
    [{active: true}, ['Second User']],
    [{active: false}, ['Field Officer']],
    [{search: 'user second'}, ['Second User']],
    [{page: 2, pageSize: 1}, ['Second User']],
  ])('are listed with %j', async (query, expectedNames) => {
    await createUser('officers');
    await updateUser('officers', lender.officer, {active: false});

    expect(await listNames('officers', query)).toEqual(expectedNames);
  });

  test('cannot be made staff through the staff route', async () => {
    expect(
      (await updateUser('staff', lender.officer, {role: 'administrator'}))
        .status,
    ).toBe(404);
  });
});

describe('staff', () => {
  test('are listed apart from officers', async () => {
    await createUser('staff', {role: 'reviewer'});

    expect(await listNames('staff')).toEqual([
      'Second User',
      'Test Administrator',
    ]);
  });

  test('can have the number of their own officer account', async () => {
    expect(
      (
        await createUser('staff', {
          role: 'reviewer',
          phone: lender.officer.phone,
        })
      ).status,
    ).toBe(201);
  });

  test.each([{active: false}, {role: 'reviewer'}])(
    'keep their last administrator against %j',
    async fields => {
      const response = await updateUser(
        'staff',
        lender.firstAdministrator,
        fields,
      );

      expect([response.status, response.body.code]).toEqual([
        409,
        'last_administrator',
      ]);
    },
  );

  test('keep one of two administrators who are deactivated at once', async () => {
    const {body: secondAdministrator} = await createUser('staff', {
      role: 'administrator',
    });

    const responses = await Promise.all(
      [lender.firstAdministrator, secondAdministrator].map(user =>
        updateUser('staff', user, {active: false}),
      ),
    );

    expect(responses.map(({status}) => status).sort()).toEqual([200, 409]);
  });
});

test('a revoked API key is refused on its next request', async () => {
  await revokeApiKey(server, createCliActor(lender.orgId), administrator.id);

  expect((await administrator.get('/back-office/cases')).status).toBe(401);
});
