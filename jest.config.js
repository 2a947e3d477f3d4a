const nodeProject = {
  testEnvironment: 'node',
  transform: {'\\.m?[jt]s$': ['@swc/jest', {jsc: {target: 'es2022'}}]},
  // These packages ship ES modules only.
  transformIgnorePatterns: [
    '/node_modules/(?!(.*/)?(d3-random|jose|oauth4webapi|openid-client|request-filtering-agent)/)',
  ],
  moduleNameMapper: {
    '^@domain$': '<rootDir>/domain/src',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
    '^@functions/(.*)$': '<rootDir>/functions/src/$1',
  },
};

module.exports = {
  // Jest's default leaves one core idle, which is half of a 2-core CI machine.
  maxWorkers: '100%',
  testTimeout: 120_000,
  projects: [
    {...nodeProject, displayName: 'domain', roots: ['<rootDir>/domain']},
    {
      ...nodeProject,
      displayName: 'server',
      roots: ['<rootDir>/functions', '<rootDir>/dev'],
      setupFilesAfterEnv: ['<rootDir>/dev/testing/closeAdminApps.ts'],
    },
    {...nodeProject, displayName: 'rules', roots: ['<rootDir>/rules']},
    '<rootDir>/dev/testing/app/jest.config.js',
  ],
};
