import {searchCases} from '../searchCases';

const CASES = [
  {
    id: 'textiles',
    borrowerName: 'Kaveri Textiles',
    dealNumber: 'DL-2027-0142',
    expectedAddress: '14 Weavers Lane, Bengaluru',
  },
  {
    id: 'cafe',
    borrowerName: 'Baker’s Café',
    dealNumber: 'DL-2027-0157',
    expectedAddress: '8 Market Road, Mysuru',
  },
];

test.each([
  ['  ', ['textiles', 'cafe']],
  ['KAVERI ', ['textiles']],
  ['0157', ['cafe']],
  ['dl20270142', ['textiles']],
  ['०१४२', ['textiles']],
  ["baker's cafe", ['cafe']],
  ['bengaluru kaveri', ['textiles']],
  ['kaveri mysuru', []],
  ['(', []],
])('"%s" finds %j', (query, expectedIds) => {
  expect(searchCases(CASES, query).map(({id}) => id)).toEqual(expectedIds);
});
