import {fork} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';

// Relative to the repository root, because Jest does not implement import.meta.
const CHILD_PATH = path.resolve('dev/server/child.js');

/**
 * Runs the server in a child process over plain HTTP, and returns `{url, port, pid, kill}`.
 * To restart it on the same data, call this again with the returned `port`.
 *
 * @param {{databaseUrl: string, mediaDirectory: string, port?: number, limits?: object, logLevel?: string}} options
 */
export const spawnServer = async options => {
  const child = fork(CHILD_PATH, [JSON.stringify(options)], {execArgv: []});
  const exit = once(child, 'exit');
  const [address] = await Promise.race([
    once(child, 'message'),
    exit.then(([exitCode]) => {
      throw new Error(
        `The server exited with code ${exitCode} before it listened`,
      );
    }),
  ]);

  const kill = async () => {
    child.kill('SIGKILL');
    await exit;
  };
  return {...address, pid: child.pid, kill};
};
