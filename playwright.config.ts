import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  globalSetup: './test/support/templateDatabase.ts',
  fullyParallel: true,
  // Each runs a server and a browser. On two cores, the third fills the time that the others spend waiting.
  workers: 3,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  reporter: 'list',
  use: { actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
