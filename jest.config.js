const untranspiledPackages = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@dr.pogodin',
  '@exodus/bytes',
  '@expo',
  '@shopify/flash-list',
  'd3-',
  'expo',
  'internmap',
  'standard-navigation',
  'uuid',
];

const commonOptions = {
  modulePathIgnorePatterns: ['<rootDir>/bench/(actual|.cache)/', '<rootDir>/dist/'],
  transformIgnorePatterns: [`/node_modules/(?!(${untranspiledPackages.join('|')}))`],
};

const logicProject = {
  ...commonOptions,
  displayName: 'logic',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{src,dev,test,scripts,bench}/**/*.test.ts'],
  transform: { '\\.(mjs|[jt]sx?)$': 'babel-jest' },
  setupFilesAfterEnv: ['<rootDir>/test/setUpLogicTests.ts'],
};

function createScreenProject(platform) {
  return {
    ...commonOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.tsx'],
    transform: { '\\.mjs$': 'babel-jest' },
    setupFilesAfterEnv: ['<rootDir>/test/setUpScreenTests.ts'],
  };
}

module.exports = {
  projects: [logicProject, createScreenProject('ios'), createScreenProject('android')],
  testTimeout: 60_000,
};
