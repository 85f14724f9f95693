import { defineConfig } from 'vitest/config';

// Far from every test site's zone, so that nothing can lean on the server's own.
process.env.TZ = 'Asia/Kathmandu';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Files share no state but loaded modules, and loading the server for each one would take longer than its tests.
    isolate: false,
    // Each worker's server takes up to 16 of PostgreSQL's default 100 connections.
    maxWorkers: 2,
    setupFiles: ['test/support/seedProperties.ts'],
    projects: [
      {
        extends: true,
        test: {
          name: 'rules',
          include: ['{core,app,web}/src/**/*.test.ts'],
          exclude: ['**/*.phone.test.ts'],
        },
      },
      {
        extends: true,
        test: {
          name: 'api',
          include: ['{server/src,dev/server,test}/**/*.test.ts'],
          exclude: ['**/node_modules', 'test/services'],
          globalSetup: 'test/support/templateDatabase.ts',
        },
      },
    ],
  },
});
