import {errors} from '../../errors.js';
import {assertAdministrator} from '../actors.js';
import {createCases} from '../caseAssignment.js';
import {selectUsers} from '../users.js';
import {findColumn, IMPORT_COLUMNS} from './columns.js';
import {findThousandsSeparator, parseCell, quoteCell} from './parseCell.js';
import {readRows} from './readRows.js';

/** Returns `{rowNumber, values, problems}`. `values` omits each field that has a problem. */
const parseRow = ({rowNumber, texts, hasExtraCells}, thousandsSeparator) => {
  const row = {rowNumber, values: {}, problems: []};
  if (hasExtraCells) {
    row.problems.push({
      column: null,
      message:
        'The row has more cells than the header. Put a value that contains the separator in quotation marks.',
    });
    return row;
  }
  for (const column of IMPORT_COLUMNS) {
    const text = texts[column.field];
    const {value, message} = parseCell(text, column, thousandsSeparator);
    if (message) {
      row.problems.push({column: column.label, message});
    } else {
      row.values[column.field] = value;
    }
  }
  return row;
};

const addProblem = (row, field, message) =>
  row.problems.push({column: findColumn(field).label, message});

const markRepeatedDealNumbers = rows => {
  const firstRowNumbers = new Map();
  for (const row of rows.filter(({values}) => values.dealNumber)) {
    const {dealNumber} = row.values;
    if (firstRowNumbers.has(dealNumber)) {
      addProblem(
        row,
        'dealNumber',
        `${quoteCell(dealNumber)} is also in row ${firstRowNumbers.get(dealNumber)}.`,
      );
    } else {
      firstRowNumbers.set(dealNumber, row.rowNumber);
    }
  }
};

const resolveOfficers = async (transaction, actor, rows) => {
  const officers = await selectUsers(transaction, actor, 'officer').where({
    active: true,
  });
  const idsByPhone = new Map(officers.map(({id, phone}) => [phone, id]));
  for (const row of rows.filter(({values}) => values.officerPhone)) {
    row.values.officerId = idsByPhone.get(row.values.officerPhone);
    if (!row.values.officerId) {
      addProblem(
        row,
        'officerPhone',
        `No active officer has the number ${row.values.officerPhone}.`,
      );
    }
  }
};

const findStoredDealNumbers = async (transaction, actor, rows) => {
  const cases = await transaction('cases')
    .where({orgId: actor.orgId})
    .whereIn(
      'dealNumber',
      rows.map(({values}) => values.dealNumber).filter(Boolean),
    )
    .select('dealNumber');
  return new Set(cases.map(({dealNumber}) => dealNumber));
};

/**
 * Creates a case for each row of the CSV file `bytes` whose deal number is new. If any row is
 * invalid, creates none and throws `invalid_import` with `problems`.
 *
 * @returns {Promise<{createdCount: number, skippedDealNumbers: string[]}>}
 */
export const importCases = async ({database}, actor, bytes) => {
  assertAdministrator(actor);
  const textRows = readRows(bytes);
  const thousandsSeparator = findThousandsSeparator(textRows);
  const rows = textRows.map(row => parseRow(row, thousandsSeparator));
  markRepeatedDealNumbers(rows);

  return database.transaction(async transaction => {
    // With this lock, the second of two simultaneous imports skips the first one's cases.
    await transaction('organizations')
      .where({id: actor.orgId})
      .forNoKeyUpdate();
    const stored = await findStoredDealNumbers(transaction, actor, rows);
    const newRows = rows.filter(({values}) => !stored.has(values.dealNumber));
    await resolveOfficers(transaction, actor, newRows);

    const problems = rows.flatMap(row =>
      row.problems.map(problem => ({rowNumber: row.rowNumber, ...problem})),
    );
    if (problems.length > 0) {
      throw errors.invalidImport(problems);
    }
    await createCases(
      {database: transaction},
      actor,
      newRows.map(({values}) => values),
    );
    return {
      createdCount: newRows.length,
      skippedDealNumbers: [...stored].sort(),
    };
  });
};
