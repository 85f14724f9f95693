import { defineConfig } from 'vitest/config';

// What needs more than `npm test` may ask for: PostgreSQL's own programs, or an S3 server.
export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      { extends: true, test: { name: 'services', include: ['test/services/*.test.ts'] } },
      { extends: true, test: { name: 'fixtures', include: ['test/stored/record.ts'] } },
    ],
  },
});
