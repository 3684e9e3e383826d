import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {SetupError} from '../errors.js';
import {IMPORT_TEMPLATE} from '../services/caseImport/columns.js';
import {importCases} from '../services/caseImport/importCases.js';
import {
  createAction,
  createOrganizationOption,
  resolveActor,
} from './support.js';

const readImportFile = async filePath => {
  try {
    // `npm run` changes to the package's directory, and keeps the caller's in INIT_CWD.
    return await readFile(path.resolve(process.env.INIT_CWD ?? '', filePath));
  } catch (error) {
    throw new SetupError(`Cannot read the file: ${error.message}`);
  }
};

const formatProblem = ({rowNumber, column, message}) =>
  rowNumber === null
    ? message
    : `Row ${rowNumber}${column ? `, ${column}` : ''}: ${message}`;

const importFile = async (context, filePath, options) => {
  const actor = await resolveActor(context, options);
  try {
    return await importCases(context, actor, await readImportFile(filePath));
  } catch (error) {
    if (error.code === 'invalid_import') {
      console.error(error.details.problems.map(formatProblem).join('\n'));
    }
    throw error;
  }
};

export const addImportCommands = program => {
  program
    .command('import-cases <file>')
    .description('create and assign the cases of a CSV file, all or none')
    .addOption(createOrganizationOption())
    .action(createAction(importFile));

  program
    .command('print-import-template')
    .description('print the CSV header and an example row')
    .action(() => process.stdout.write(IMPORT_TEMPLATE));
};
