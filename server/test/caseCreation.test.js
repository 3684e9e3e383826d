import {beforeEach, expect, test} from 'vitest';
import {createCliActor} from '../src/services/actors.js';
import {createCases} from '../src/services/caseAssignment.js';
import {CASE_RULES, validateFields} from '../src/services/fields.js';
import {createLender} from './support/accounts.js';
import {buildCase, createAssignedCase} from './support/cases.js';
import {useTestServer} from './support/testServer.js';

const server = useTestServer();
let lender;

beforeEach(async () => {
  lender = await createLender(server);
});

const createCase = (fields, {administrator, officer} = lender) =>
  administrator.post('/back-office/cases', buildCase(officer, fields));

test('a new case is assigned and has its EMI', async () => {
  expect((await createCase()).body).toMatchObject({
    officerId: lender.officer.id,
    status: 'assigned',
    emi: '8884.88',
    version: 1,
  });
});

test('a deal number is unique in its organization', async () => {
  await createAssignedCase(lender, {dealNumber: 'DL-1'});

  const response = await createCase({dealNumber: ' DL-1 '});

  expect([response.status, response.body.code]).toEqual([
    409,
    'deal_number_taken',
  ]);
});

test('another organization can use the same deal number', async () => {
  await createAssignedCase(lender, {dealNumber: 'DL-1'});

  expect(
    (await createCase({dealNumber: 'DL-1'}, await createLender(server))).status,
  ).toBe(201);
});

test('a staff member cannot be the assignee', async () => {
  const response = await createCase({officerId: lender.firstAdministrator.id});

  expect(response.body.fields).toEqual({
    officerId: 'Choose an active officer.',
  });
});

test('every invalid field is reported at once', async () => {
  const response = await createCase({borrowerName: '', ratePct: '51'});

  expect(response.body.fields).toEqual({
    borrowerName: 'Enter 1 to 120 characters.',
    ratePct: 'Enter a rate from 0 to 50, with at most 4 decimals.',
  });
});

test('a batch with one conflict creates no case', async () => {
  const inputs = ['DL-1', 'DL-2', 'DL-1'].map(dealNumber =>
    buildCase(lender.officer, {dealNumber}),
  );

  await expect(
    createCases(server, createCliActor(lender.orgId), inputs),
  ).rejects.toMatchObject({code: 'deal_number_taken'});

  expect(
    (await lender.administrator.get('/back-office/cases')).body.totalCount,
  ).toBe(0);
});

test.each([
  ['loanAmount', '₹ 8,50,000.00', '850000'],
  ['ratePct', '12.50 %', '12.5'],
  ['tenureMonths', '३६', 36],
  ['expectedLat', ' -12.971 ', -12.971],
  ['expectedLng', 0.0000001, 0.0000001],
  ['expectedLat', '', undefined],
  ['expectedLat', '91', undefined],
  ['tenureMonths', '12.5', undefined],
])('%s typed as %j is read as %j', (field, text, expectedValue) => {
  expect(validateFields(CASE_RULES, {[field]: text}).values[field]).toBe(
    expectedValue,
  );
});
