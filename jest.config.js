// A zone with daylight saving, so that tests of forecast hours are the same on every machine.
process.env.TZ = 'America/Chicago';

function createProject(platform, testMatch) {
  // The caller enables React Compiler for the project's own files, as Metro does.
  const babelTransform = [
    'babel-jest',
    { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    transform: { '^(?!.*/node_modules/).*\\.(jsx?|mjs)$': babelTransform },
    modulePathIgnorePatterns: ['<rootDir>/(build|dev/build|server)/'],
    setupFilesAfterEnv: ['<rootDir>/test/support/jest-setup.js'],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    createProject('ios', ['<rootDir>/__tests__/**/*.test.js']),
    createProject('android', ['<rootDir>/__tests__/components/**/*.test.js']),
  ],
};
