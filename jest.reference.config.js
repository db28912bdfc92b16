const { projects } = require('./jest.config');

/** Compares the reports with hledger, which must be on PATH. `npm test` does not need it. */
module.exports = {
  ...projects.find((project) => project.displayName === 'logic'),
  displayName: 'reference',
  testMatch: ['<rootDir>/test/reference/*.reference.ts'],
  testTimeout: 120_000,
};
