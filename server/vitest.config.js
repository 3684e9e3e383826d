import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    globalSetup: 'test/support/globalSetup.js',
    // Each worker holds up to 20 of PostgreSQL's default 100 connections.
    maxWorkers: 2,
    // Each test file has its own schema and server, and reimporting the code is slow.
    isolate: false,
    testTimeout: 30_000,
    hookTimeout: 30_000,
    restoreMocks: true,
  },
});
