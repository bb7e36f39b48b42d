process.env.TZ = 'America/Lima';

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/test/phone/setUp.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
  transform: { '\\.mjs$': 'babel-jest' },
  modulePathIgnorePatterns: ['<rootDir>/.build/'],
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@?expo|@react-navigation|@exodus|hucre|@shopify|react-error-boundary|standard-navigation))',
  ],
});

module.exports = {
  projects: [project('android'), project('ios')],
  globalSetup: './test/temporaryFolder.ts',
  testTimeout: 120_000,
};
