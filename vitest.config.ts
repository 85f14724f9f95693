import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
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
    ],
  },
});
