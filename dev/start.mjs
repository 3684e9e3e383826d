import {existsSync} from 'node:fs';

// The modules below import the server's packages, and would fail with a stack trace.
if (!existsSync(new URL('../server/node_modules', import.meta.url))) {
  console.error(
    'The server\'s packages are missing. Run "npm ci --prefix server".',
  );
  process.exit(1);
}

const {reportSetupError} = await import('./reportSetupError.js');
const {runDevelopment} = await import('./runDevelopment.js');

await runDevelopment().catch(reportSetupError);
