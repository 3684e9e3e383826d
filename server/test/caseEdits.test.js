import {beforeEach, expect, test} from 'vitest';
import {useLender} from './support/accounts.js';
import {createAssignedCase, createCaseInStatus} from './support/cases.js';
import {useTestServer} from './support/testServer.js';

const server = useTestServer();
const lender = useLender(server);
let loanCase;

beforeEach(async () => {
  loanCase = await createAssignedCase(lender);
});

const editCase = (fields, {id} = loanCase) =>
  lender.officer.put(`/cases/${id}`, fields);

test('an edit changes only the fields that it names', async () => {
  const {body} = await editCase({borrowerName: 'Riverside Rice Mills'});

  expect(body).toEqual({
    ...loanCase,
    borrowerName: 'Riverside Rice Mills',
    version: 2,
    updatedAt: expect.any(String),
  });
});

test('the server derives the EMI and ignores the one that was sent', async () => {
  const {body} = await editCase({ratePct: '0', tenureMonths: 10, emi: '1.00'});

  expect(body.emi).toBe('10000.00');
});

test('decimals are stored in canonical form', async () => {
  const {body} = await editCase({loanAmount: '0850000.00', ratePct: '12.500'});

  expect(body).toMatchObject({loanAmount: '850000', ratePct: '12.5'});
});

test.each([
  ['loanAmount', '0'],
  ['loanAmount', '1000000000.01'],
  ['loanAmount', '10.001'],
  ['ratePct', '50.01'],
  ['tenureMonths', 0],
  ['tenureMonths', 481],
  ['borrowerName', '   '],
  ['borrowerPhone', '12345'],
])('%s %j is refused with a message for that field', async (field, value) => {
  const response = await editCase({[field]: value});

  expect(response.status).toBe(400);
  expect(Object.keys(response.body.fields)).toEqual([field]);
});

test.each([{status: 'accepted'}, {expectedLat: 0}])(
  'an officer cannot set %j',
  async fields => {
    expect((await editCase(fields)).status).toBe(400);
  },
);

test("another case's deal number is refused", async () => {
  const {dealNumber} = await createAssignedCase(lender);

  const response = await editCase({dealNumber});

  expect([response.status, response.body.code]).toEqual([
    409,
    'deal_number_taken',
  ]);
});

test.each([
  ['in_progress', 200],
  ['completed', 200],
  ['rework', 200],
  ['forwarded', 403],
  ['accepted', 403],
])(
  'an edit of a case that is %s responds with %i',
  async (status, expectedStatus) => {
    const response = await editCase(
      {ratePct: '9'},
      await createCaseInStatus(lender, status),
    );

    expect(response.status).toBe(expectedStatus);
  },
);

test('repeating stored values on a forwarded case changes nothing', async () => {
  const forwardedCase = await createCaseInStatus(lender, 'forwarded');

  const response = await editCase(
    {loanAmount: '100000.00', tenureMonths: 12},
    forwardedCase,
  );

  expect([response.status, response.body.version]).toEqual([
    200,
    forwardedCase.version,
  ]);
});
