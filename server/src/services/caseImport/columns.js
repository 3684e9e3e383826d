/**
 * The columns of an import file. `aliases` are other accepted headers, besides `label` and
 * `field`. No `example` starts with a character that a spreadsheet reads as a formula.
 */
export const IMPORT_COLUMNS = [
  {
    field: 'dealNumber',
    label: 'Deal number',
    aliases: ['Deal no', 'Deal'],
    type: 'identifier',
    example: 'EXAMPLE-0001',
  },
  {
    field: 'borrowerName',
    label: 'Borrower name',
    aliases: ['Borrower'],
    type: 'text',
    example: 'Kaveri Textiles',
  },
  {
    field: 'borrowerPhone',
    label: 'Borrower phone',
    aliases: ['Borrower mobile'],
    type: 'phone',
    example: '(+91) 98450 12345',
  },
  {
    field: 'expectedAddress',
    label: 'Address',
    aliases: [],
    type: 'text',
    example: '14 Weavers Lane, Bengaluru',
  },
  {
    field: 'expectedLat',
    label: 'Latitude',
    aliases: ['Lat'],
    type: 'number',
    example: '12.9452',
  },
  {
    field: 'expectedLng',
    label: 'Longitude',
    aliases: ['Lng', 'Lon', 'Long'],
    type: 'number',
    example: '77.5713',
  },
  {
    field: 'loanAmount',
    label: 'Loan amount',
    aliases: ['Amount'],
    type: 'number',
    example: '1200000',
  },
  {
    field: 'ratePct',
    label: 'Annual rate %',
    aliases: ['Rate', 'Interest rate'],
    type: 'number',
    example: '12.5',
  },
  {
    field: 'tenureMonths',
    label: 'Tenure in months',
    aliases: [],
    type: 'number',
    example: '48',
  },
  {
    field: 'officerPhone',
    label: 'Officer phone',
    aliases: ['Officer mobile'],
    type: 'phone',
    example: '(+91) 90000 00000',
  },
];

const toHeaderKey = text => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

const COLUMNS_BY_HEADER_KEY = new Map(
  IMPORT_COLUMNS.flatMap(column =>
    [column.label, column.field, ...column.aliases].map(name => [
      toHeaderKey(name),
      column,
    ]),
  ),
);

/** Returns the column that `header` names, whatever its case, spacing and punctuation. */
export const findColumn = header =>
  COLUMNS_BY_HEADER_KEY.get(toHeaderKey(header));

const joinColumnValues = property =>
  IMPORT_COLUMNS.map(column => `"${column[property]}"`).join(',');

/** The byte-order mark makes Excel open and save the file as UTF-8. */
export const IMPORT_TEMPLATE = `\ufeff${joinColumnValues('label')}\r\n${joinColumnValues('example')}\r\n`;
