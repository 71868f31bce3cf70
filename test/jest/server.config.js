const shared = { rootDir: process.cwd(), transform: {}, modulePathIgnorePatterns: ['/dist/'] };

export default {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...shared,
      displayName: 'domain',
      testMatch: ['<rootDir>/domain/**/*.test.js'],
      setupFiles: ['<rootDir>/test/jest/seed-properties.js'],
    },
    {
      ...shared,
      displayName: 'server',
      testMatch: ['<rootDir>/{functions,content,scripts,test}/**/*.test.js'],
      setupFiles: ['<rootDir>/test/jest/seed-properties.js'],
      setupFilesAfterEnv: ['<rootDir>/test/jest/server-setup.js'],
    },
  ],
};
