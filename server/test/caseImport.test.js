import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {parse} from 'csv-parse/sync';
import {beforeEach, describe, expect, test} from 'vitest';
import {createCliActor} from '../src/services/actors.js';
import {IMPORT_TEMPLATE} from '../src/services/caseImport/columns.js';
import {importCases} from '../src/services/caseImport/importCases.js';
import {createLender} from './support/accounts.js';
import {runCli} from './support/processes.js';
import {useTestServer} from './support/testServer.js';

const HEADER =
  'Deal number,Borrower name,Borrower phone,Address,Latitude,Longitude,Loan amount,Annual rate %,Tenure in months,Officer phone';

const STORED_CASE = {
  dealNumber: 'DL-1',
  borrowerName: 'Café Traders',
  borrowerPhone: '+919845012345',
  expectedAddress: '14 Weavers Lane',
  expectedLat: 12.945,
  expectedLng: 77.5713,
  loanAmount: '1200000',
  ratePct: '12',
  tenureMonths: 48,
};

const server = useTestServer();
let lender;

beforeEach(async () => {
  lender = await createLender(server);
});

const buildRow = fields =>
  Object.values({...STORED_CASE, officerPhone: lender.officer.phone, ...fields})
    .map(value => (String(value).includes(',') ? `"${value}"` : value))
    .join(',');

const buildCsv = (...rows) => [HEADER, ...rows.map(buildRow), ''].join('\n');

const runImport = content =>
  importCases(server, createCliActor(lender.orgId), Buffer.from(content));

const listProblems = content =>
  runImport(content).then(
    () => [],
    error => error.details.problems,
  );

const listStoredCases = () =>
  server
    .database('cases')
    .where({orgId: lender.orgId})
    .orderBy('dealNumber')
    .select(Object.keys(STORED_CASE));

test("puts the cases into their officer's next sync", async () => {
  await runImport(buildCsv({}));

  expect((await lender.officer.get('/cases')).body.cases).toMatchObject([
    {...STORED_CASE, status: 'assigned', emi: '31600.60'},
  ]);
});

test.each([
  ['a byte-order mark', csv => `\ufeff${csv}`],
  ['Windows line ends', csv => csv.replaceAll('\n', '\r\n')],
  ['tabs', csv => csv.replaceAll(',', '\t')],
  [
    'semicolons and decimal commas',
    csv => csv.replaceAll(',', ';').replaceAll('.', ','),
  ],
  [
    'another header case and spacing',
    csv => csv.replace('Deal number', ' DEAL_NUMBER '),
  ],
  ['a title above the header', csv => `"March" cases; north, east\n\n${csv}`],
  ['empty rows', csv => `${csv.replace('\n', '\n\n,,,\n  \n')},,,,,,,,,\n`],
  ['an unknown column', csv => csv.replaceAll(/^(?=.)/gm, 'Branch,')],
  ['decomposed accents', csv => csv.normalize('NFD')],
])('reads a file with %s like a clean one', async (_name, rewrite) => {
  await runImport(rewrite(buildCsv({})));

  expect(await listStoredCases()).toEqual([STORED_CASE]);
});

test.each([
  {loanAmount: '₹ 12,00,000.00'},
  {loanAmount: '1.200.000'},
  {loanAmount: '1\u00a0200\u00a0000,00'},
  {loanAmount: '1.200000E+06'},
  {ratePct: '12.00%'},
  {expectedLat: '１２．９４５'},
  {borrowerPhone: '(+91) 98450 12345'},
  {borrowerPhone: "'+919845012345"},
])('reads %j like the clean value', async fields => {
  await runImport(buildCsv(fields));

  expect(await listStoredCases()).toEqual([STORED_CASE]);
});

test('reads "850,000" as grouped when another amount shows that commas group', async () => {
  await runImport(
    buildCsv(
      {loanAmount: '850,000'},
      {dealNumber: 'DL-2', loanAmount: '1,200,000'},
    ),
  );

  expect((await listStoredCases())[0].loanAmount).toBe('850000');
});

test.each([
  [{loanAmount: '1,500'}, 'Loan amount', '“1,500” could mean 1500 or 1.5.'],
  [
    {loanAmount: '1.500', ratePct: '12.5'},
    'Loan amount',
    '“1.500” could mean 1500 or 1.5.',
  ],
  [
    {loanAmount: '1.23E+06'},
    'Loan amount',
    'A spreadsheet shortened this to “1.23E+06”',
  ],
  [
    {borrowerPhone: '9.19877E+11'},
    'Borrower phone',
    'A spreadsheet shortened this to “9.19877E+11”',
  ],
  [
    {dealNumber: '2.02701E+11'},
    'Deal number',
    'A spreadsheet shortened this to “2.02701E+11”',
  ],
  [
    {borrowerPhone: '919845012345'},
    'Borrower phone',
    'does not start with + and a country code',
  ],
  [
    {expectedLat: '91'},
    'Latitude',
    '“91” is not valid. Enter decimal degrees from -90 to 90.',
  ],
  [{borrowerName: ''}, 'Borrower name', 'The cell is empty.'],
  [
    {officerPhone: '+919000000000'},
    'Officer phone',
    'No active officer has the number +919000000000.',
  ],
])('names the row, column and cause for %j', async (fields, column, cause) => {
  expect(await listProblems(buildCsv(fields))).toEqual([
    {rowNumber: 2, column, message: expect.stringContaining(cause)},
  ]);
});

test('numbers rows as a spreadsheet does', async () => {
  const rows = [
    buildRow({expectedAddress: 'Plot 8,\nMain Road'}),
    '',
    buildRow({dealNumber: 'DL-2', ratePct: '51'}),
  ];

  expect(
    await listProblems(['Title', '', HEADER, ...rows].join('\n')),
  ).toMatchObject([{rowNumber: 6}]);
});

test.each([
  ['is empty', () => '', 'The file is empty.'],
  [
    'has only a header',
    () => HEADER,
    'The file has no cases below its header.',
  ],
  [
    'has no header',
    () => buildRow({}),
    'None of the first 20 rows has the column names.',
  ],
  [
    'lacks a column',
    () => buildCsv({}).replace('Latitude', 'North'),
    'no column with this name',
  ],
  ['repeats a column', () => `Rate,${HEADER}`, 'this column more than once'],
  [
    'is not UTF-8',
    () => Buffer.from(buildCsv({}), 'latin1'),
    'save it as “CSV UTF-8”',
  ],
  [
    'has an unclosed quote',
    () => buildCsv({borrowerName: '"Café'}),
    'never closed',
  ],
  [
    'has an unquoted comma',
    () => buildCsv({}).replace('14 ', '14, '),
    'more cells than the header',
  ],
  ['repeats a deal number', () => buildCsv({}, {}), '“DL-1” is also in row 2.'],
  [
    'exceeds the row limit',
    () => buildCsv(...Array(20_001).fill({})),
    'more than 20,000 rows',
  ],
])('says so when the file %s', async (_name, buildContent, cause) => {
  expect(await listProblems(buildContent())).toMatchObject([
    {message: expect.stringContaining(cause)},
  ]);
});

test('imports nothing when one row is invalid', async () => {
  await listProblems(buildCsv({}, {dealNumber: 'DL-2', tenureMonths: 0}));

  expect(await listStoredCases()).toEqual([]);
});

test("refuses another organization's officer", async () => {
  const {officer} = await createLender(server);

  expect(
    await listProblems(buildCsv({officerPhone: officer.phone})),
  ).toMatchObject([{column: 'Officer phone'}]);
});

test('skips a stored deal number and leaves its case unchanged', async () => {
  await runImport(buildCsv({}));

  const result = await runImport(
    buildCsv({loanAmount: '5'}, {dealNumber: 'DL-2'}),
  );

  expect(result).toEqual({createdCount: 1, skippedDealNumbers: ['DL-1']});
  expect((await listStoredCases())[0]).toEqual(STORED_CASE);
});

test('creates a case once when the same file is imported twice at once', async () => {
  const results = await Promise.all([
    runImport(buildCsv({})),
    runImport(buildCsv({})),
  ]);

  expect(results.map(({createdCount}) => createdCount).sort()).toEqual([0, 1]);
});

test('imports a file at the row limit', {timeout: 120_000}, async () => {
  const rows = Array.from({length: 20_000}, (_, index) => ({
    dealNumber: `DL-${index}`,
  }));

  expect((await runImport(buildCsv(...rows))).createdCount).toBe(20_000);
});

test('has no cell in its template that a spreadsheet reads as a formula', () => {
  const cells = parse(IMPORT_TEMPLATE, {bom: true}).flat();

  expect(cells.filter(cell => /^[^=+\-@]/.test(cell))).toHaveLength(20);
});

describe('import-cases', () => {
  const runImportCommand = async content => {
    const filePath = path.join(server.mediaDirectory, 'cases.csv');
    await writeFile(filePath, content);
    return runCli(
      server,
      'import-cases',
      filePath,
      '--organization',
      lender.orgId,
    );
  };

  test('prints the result', async () => {
    const {stdout} = await runImportCommand(buildCsv({}));

    expect(JSON.parse(stdout)).toEqual({
      createdCount: 1,
      skippedDealNumbers: [],
    });
  });

  test('prints each problem and fails', async () => {
    expect(await runImportCommand(buildCsv({}, {}))).toMatchObject({
      exitCode: 1,
      stderr:
        'Row 3, Deal number: “DL-1” is also in row 2.\nNothing was imported.\n',
    });
  });
});
