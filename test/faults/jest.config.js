const {
  moduleNameMapper,
  transformIgnorePatterns,
} = require('../../jest.config');

module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/faults'],
  testMatch: ['**/*.test.js'],
  testEnvironment: '<rootDir>/test/faults/support/ServerEnvironment.mjs',
  setupFilesAfterEnv: ['<rootDir>/test/faults/support/setup.js'],
  testTimeout: 60_000,
  // Each worker runs a server process too.
  maxWorkers: 2,
  // The phone's time stands still until a test advances it.
  fakeTimers: {
    enableGlobally: true,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  },
  // Reading a global is slow in Jest's sandbox, and recording reads this one for each sample.
  sandboxInjectedGlobals: ['Math'],
  moduleNameMapper,
  transformIgnorePatterns,
};
