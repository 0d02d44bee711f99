// A zone with daylight saving, so that tests of forecast hours are the same on every machine.
process.env.TZ = 'America/Chicago';

function createProject(platform, testMatch) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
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
