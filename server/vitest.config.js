import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    globalSetup: 'test/support/globalSetup.js',
    // Each worker holds up to 20 of PostgreSQL's default 100 connections.
    maxWorkers: 2,
    testTimeout: 30_000,
    hookTimeout: 30_000,
    restoreMocks: true,
  },
});
