import {beforeAll, describe, expect, test} from 'vitest';
import {createLender, provisionOfficer} from './support/accounts.js';
import {
  createAssignedCase,
  createCaseInStatus,
  forwardCase,
} from './support/cases.js';
import {buildPhoto, storeFile} from './support/media.js';
import {useTestServer} from './support/testServer.js';

const server = useTestServer();
let lender;
let colleague;

beforeAll(async () => {
  lender = await createLender(server);
  colleague = await provisionOfficer(server, lender.orgId, 'Second User');
  const forwardedLast = await createCaseInStatus(lender, 'completed', {
    dealNumber: 'DL-1',
  });
  await createCaseInStatus(lender, 'forwarded', {dealNumber: 'DL-2'});
  await storeFile(
    lender.officer,
    buildPhoto(forwardedLast, {source: 'gallery'}),
  );
  await forwardCase(lender.officer, forwardedLast);
  await createAssignedCase(lender, {
    dealNumber: 'DL-3',
    borrowerName: "Lakeside Baker's",
    expectedAddress: '100% Cotton Mills',
  });
  await createAssignedCase(lender, {
    dealNumber: 'DL-4',
    officerId: colleague.id,
    borrowerPhone: '+919811122233',
  });
});

const listCases = async query =>
  (await lender.reviewer.get('/back-office/cases').query(query).expect(200))
    .body;
const listDealNumbers = async query =>
  (await listCases(query)).items.map(({dealNumber}) => dealNumber);

test('the newest case is first', async () => {
  expect(await listDealNumbers()).toEqual(['DL-4', 'DL-3', 'DL-2', 'DL-1']);
});

test('the forwarded case that has waited longest is first', async () => {
  expect(await listDealNumbers({status: 'forwarded'})).toEqual([
    'DL-2',
    'DL-1',
  ]);
});

test('each case has its own flags', async () => {
  const {items} = await listCases({status: 'forwarded'});

  expect(items).toMatchObject([
    {flags: []},
    {flags: [{code: 'gallery_source'}]},
  ]);
});

test("the officer filter lists that officer's cases with their name", async () => {
  const {items} = await listCases({officerId: colleague.id});

  expect(items).toMatchObject([
    {dealNumber: 'DL-4', officerName: 'Second User'},
  ]);
});

test('a page reports the total count', async () => {
  expect(await listCases({page: 2, pageSize: 3})).toMatchObject({
    items: [{dealNumber: 'DL-1'}],
    page: 2,
    pageSize: 3,
    totalCount: 4,
  });
});

test.each([
  ['a page size above 200', 'pageSize=201'],
  ['a page above 1,000,000', 'page=99999999999999999999'],
  ['a search above 300 characters', `search=${'a'.repeat(301)}`],
])('%s is refused', async (_description, query) => {
  expect(
    (await lender.reviewer.get(`/back-office/cases?${query}`)).status,
  ).toBe(400);
});

describe('search', () => {
  test('for a % that is not percent-encoded finds it', async () => {
    expect(await listDealNumbers('search=100%')).toEqual(['DL-3']);
  });

  test.each([
    ['dl-2', ['DL-2']],
    ["  baker's lakeside ", ['DL-3']],
    ['+91 98111 22233', ['DL-4']],
    ['%', ['DL-3']],
    ['DL_1', []],
    ['\0lakeside', ['DL-3']],
    ['\\', []],
    ['', ['DL-4', 'DL-3', 'DL-2', 'DL-1']],
  ])('for %j finds %j', async (search, expectedDealNumbers) => {
    expect(await listDealNumbers({search})).toEqual(expectedDealNumbers);
  });
});
