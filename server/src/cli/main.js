import {Command} from 'commander';
import {ApiError, SetupError} from '../errors.js';
import {addAccountCommands} from './accountCommands.js';
import {addImportCommands} from './importCommands.js';
import {addServerCommands} from './serverCommands.js';

const program = new Command('npm run cli --').description(
  'Administers a Doorstep server through DATABASE_URL.',
);
addServerCommands(program);
addAccountCommands(program);
addImportCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  const isExpected = error instanceof ApiError || error instanceof SetupError;
  console.error(isExpected ? error.message : error);
  process.exitCode = 1;
}
