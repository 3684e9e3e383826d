import {SetupError} from '../server/src/errors.js';

/** Exits with a SetupError's one-line message, and rethrows any other error. */
export const reportSetupError = error => {
  if (!(error instanceof SetupError)) {
    throw error;
  }
  console.error(error.message);
  process.exit(1);
};
