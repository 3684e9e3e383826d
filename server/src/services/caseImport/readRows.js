import {CsvError, parse} from 'csv-parse/sync';
import {errors} from '../../errors.js';
import {findColumn, IMPORT_COLUMNS} from './columns.js';

export const MAX_IMPORT_ROWS = 20_000;
export const MAX_IMPORT_MEGABYTES = 10;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;

const DELIMITERS = [',', ';', '\t'];
const HEADER_SEARCH_RECORD_COUNT = 20;

const createFileError = (message, rowNumber = null) =>
  errors.invalidImport([{rowNumber, column: null, message}]);

export const createFileTooLargeError = () =>
  createFileError(
    `The file is larger than ${MAX_IMPORT_MEGABYTES} MB. Split it into several files.`,
  );

const decodeText = bytes => {
  try {
    return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
  } catch {
    throw createFileError(
      'The file is not UTF-8 text. In your spreadsheet, save it as “CSV UTF-8”.',
    );
  }
};

const cleanCell = text =>
  text
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

/** Returns `{rowNumber, cells}` records. `rowNumber` is the row that a spreadsheet shows. */
const parseRecords = (text, options) =>
  parse(text, {
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
    ltrim: true,
    on_record: (cells, info) => ({
      rowNumber: info.records + info.empty_lines,
      cells: cells.map(cleanCell),
    }),
    ...options,
  });

/** Returns the record and delimiter that name the most columns, which skips any title rows. */
const findHeader = text => {
  const candidates = DELIMITERS.flatMap(delimiter =>
    parseRecords(text, {
      delimiter,
      to: HEADER_SEARCH_RECORD_COUNT,
      skip_records_with_error: true,
    }).map(({rowNumber, cells}, recordIndex) => {
      const columns = cells.map(findColumn);
      const matchCount = columns.filter(Boolean).length;
      return {delimiter, rowNumber, recordIndex, columns, matchCount};
    }),
  );
  const [header] = candidates.sort((a, b) => b.matchCount - a.matchCount);
  if (!header) {
    throw createFileError('The file is empty.');
  }
  if (header.matchCount === 0) {
    throw createFileError(
      `None of the first ${HEADER_SEARCH_RECORD_COUNT} rows has the column names. Start from the template.`,
    );
  }
  return header;
};

const assertEachColumnOnce = ({rowNumber, columns}) => {
  const problems = IMPORT_COLUMNS.filter(
    column => columns.filter(found => found === column).length !== 1,
  ).map(column => ({
    rowNumber,
    column: column.label,
    message: columns.includes(column)
      ? 'The header has this column more than once. Keep one.'
      : 'The header has no column with this name. Add it.',
  }));
  if (problems.length > 0) {
    throw errors.invalidImport(problems);
  }
};

const readRecordsBelow = (text, {delimiter, recordIndex}) => {
  const firstIndex = recordIndex + 1;
  try {
    const to = firstIndex + MAX_IMPORT_ROWS + 1;
    return parseRecords(text, {delimiter, to}).slice(firstIndex);
  } catch (error) {
    if (error instanceof CsvError) {
      throw createFileError(
        'A quotation mark (") opens a value and is never closed.',
        error.records + error.empty_lines + 1,
      );
    }
    throw error;
  }
};

/** Returns `{rowNumber, texts, hasExtraCells}` for each row with data. `texts` is keyed by field. */
export const readRows = bytes => {
  if (bytes.length > MAX_IMPORT_BYTES) {
    throw createFileTooLargeError();
  }
  const text = decodeText(bytes);
  const header = findHeader(text);
  assertEachColumnOnce(header);

  const records = readRecordsBelow(text, header);
  if (records.length > MAX_IMPORT_ROWS) {
    throw createFileError(
      `The file has more than ${MAX_IMPORT_ROWS.toLocaleString('en')} rows below its header. Split it into several files.`,
    );
  }
  const rows = records
    .filter(({cells}) => cells.some(Boolean))
    .map(({rowNumber, cells}) => ({
      rowNumber,
      texts: Object.fromEntries(
        IMPORT_COLUMNS.map(column => [
          column.field,
          cells[header.columns.indexOf(column)] ?? '',
        ]),
      ),
      hasExtraCells: cells.slice(header.columns.length).some(Boolean),
    }));
  if (rows.length === 0) {
    throw createFileError('The file has no cases below its header.');
  }
  return rows;
};
