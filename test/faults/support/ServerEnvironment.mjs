import {TestEnvironment} from 'jest-environment-node';
import {startTestServer} from './testServer.mjs';

/**
 * Gives each test file a server of its own, as the global `testServer`.
 * The server's ES modules load here, outside Jest's CommonJS sandbox.
 */
export default class ServerEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.server = await startTestServer();
    this.global.testServer = this.server;
  }

  async teardown() {
    await this.server?.close();
    await super.teardown();
  }
}
