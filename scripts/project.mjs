import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';

export const PLATFORMS = ['android', 'ios'];

const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

export const resolvePath = (...segments) =>
  path.resolve(ROOT_DIRECTORY, ...segments);

export const readText = (...segments) =>
  readFileSync(resolvePath(...segments), 'utf8');

export const readJson = (...segments) => JSON.parse(readText(...segments));

/** Runs a React Native CLI command and returns its standard output. */
export const runReactNative = commandArguments =>
  execFileSync(
    process.execPath,
    [resolvePath('node_modules/react-native/cli.js'), ...commandArguments],
    {cwd: ROOT_DIRECTORY, encoding: 'utf8', maxBuffer: Infinity},
  );
