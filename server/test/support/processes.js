import {execFile} from 'node:child_process';
import {fileURLToPath} from 'node:url';

export const resolveSourcePath = relativePath =>
  fileURLToPath(new URL(`../../src/${relativePath}`, import.meta.url));

/** Runs a script under src/ to its end, and returns `{exitCode, stdout, stderr}`. */
export const runScript = (relativePath, scriptArguments, environment) =>
  new Promise(resolve => {
    execFile(
      process.execPath,
      [resolveSourcePath(relativePath), ...scriptArguments],
      {env: {...process.env, ...environment}},
      (error, stdout, stderr) =>
        resolve({exitCode: error?.code ?? 0, stdout, stderr}),
    );
  });

export const runCli = ({databaseUrl}, ...cliArguments) =>
  runScript('cli/main.js', cliArguments, {DATABASE_URL: databaseUrl});
