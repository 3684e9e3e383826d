import {connectDatabase} from '../../src/database/connect.js';

/** Reports a missing or unreachable database in one line, instead of once for each test file. */
export const setup = async () => {
  try {
    await (await connectDatabase()).destroy();
  } catch (error) {
    console.error(error.message);
    process.exit(1);
  }
};
