import {beforeEach, describe, expect, test} from 'vitest';
import {createTemporaryDatabase} from '../src/database/temporaryDatabase.js';
import {getAppConfig, updateAppConfig} from '../src/services/appConfig.js';
import {createLender, generatePhone} from './support/accounts.js';
import {createClient} from './support/client.js';
import {runCli} from './support/processes.js';
import {useTestServer} from './support/testServer.js';

const server = useTestServer();

const runForJson = async (target, ...cliArguments) =>
  JSON.parse((await runCli(target, ...cliArguments)).stdout);

describe('on a new database', () => {
  let target;

  beforeEach(async () => {
    target = await createTemporaryDatabase();
    return target.drop;
  });

  const createOrganization = phone =>
    runCli(
      target,
      'create-organization',
      '--name',
      'Kaveri Finance',
      '--admin-name',
      'Test Administrator',
      '--admin-phone',
      phone,
    );

  test('migrate creates the schema', async () => {
    await target.database.migrate.rollback();

    await runCli(target, 'migrate');

    expect((await getAppConfig(target)).matchRadiusM).toBe(200);
  });

  test('create-organization creates the first administrator', async () => {
    const {stdout} = await createOrganization('+91 97000 12345');

    expect(JSON.parse(stdout)).toMatchObject({
      organization: {name: 'Kaveri Finance'},
      administrator: {
        name: 'Test Administrator',
        phone: '+919700012345',
        role: 'administrator',
      },
    });
  });

  test('create-organization with an invalid number creates nothing', async () => {
    const result = await createOrganization('12345');

    expect(result).toMatchObject({
      exitCode: 1,
      stderr:
        'phone: Enter the number with its country code, such as +91 98765 43210.\n',
    });
    expect(await target.database('organizations')).toEqual([]);
  });

  test('--organization defaults to the only one', async () => {
    await createOrganization('+919700012345');

    expect(await runForJson(target, 'list-api-keys')).toEqual([]);
  });
});

describe('with several organizations', () => {
  let lender;

  beforeEach(async () => {
    await createLender(server);
    lender = await createLender(server);
  });

  const runForLender = (...cliArguments) =>
    runForJson(server, ...cliArguments, '--organization', lender.orgId);

  test('--organization is required', async () => {
    expect(await runCli(server, 'list-api-keys')).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/^Pass --organization with one of: Lender/),
    });
  });

  test('create-api-key prints a key that reaches that organization', async () => {
    const {key} = await runForLender(
      'create-api-key',
      '--name',
      'Loan system',
      '--role',
      'reviewer',
    );

    const {body} = await createClient([server.url], key).get(
      '/back-office/officers',
    );
    expect(body.items).toMatchObject([{id: lender.officer.id}]);
  });

  test('revoke-api-key stops the key', async () => {
    await runForLender('revoke-api-key', lender.reviewer.id);

    expect((await lender.reviewer.get('/back-office/cases')).status).toBe(401);
  });

  test('create-administrator adds one', async () => {
    const user = await runForLender(
      'create-administrator',
      '--name',
      'Second User',
      '--phone',
      generatePhone(),
    );

    expect(user).toMatchObject({orgId: lender.orgId, role: 'administrator'});
  });
});

describe('the app configuration', () => {
  test('is changed by set-config', async () => {
    await runCli(
      server,
      'set-config',
      '--min-version',
      '1.9.0',
      '--latest-version',
      '1.10.0',
      '--match-radius-m',
      '150',
      '--currency-code',
      'kes',
    );

    expect((await server.anonymous.get('/config')).body).toMatchObject({
      minVersion: '1.9.0',
      latestVersion: '1.10.0',
      matchRadiusM: 150,
      warnRadiusM: 500,
      currencyCode: 'KES',
    });
  });

  test.each([
    [{minVersion: '2'}, 'minVersion: Enter three numbers'],
    [
      {minVersion: '9.0.0'},
      'latestVersion: Must be at least minVersion (9.0.0).',
    ],
    [
      {matchRadiusM: '600'},
      'warnRadiusM: Must be at least matchRadiusM (600).',
    ],
    [{matchRadiusM: '0'}, 'matchRadiusM: Enter whole metres'],
    [{currencyCode: 'rupee'}, 'currencyCode: Enter an ISO 4217 code'],
    [
      {iosStoreUrl: 'http://example.com'},
      'iosStoreUrl: Enter an https:// URL.',
    ],
  ])('refuses %j', async (input, expectedMessage) => {
    await expect(updateAppConfig(server, input)).rejects.toThrow(
      expectedMessage,
    );
  });
});
