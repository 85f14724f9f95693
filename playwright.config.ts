import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  globalSetup: './test/support/templateDatabase.ts',
  fullyParallel: true,
  // Each worker runs a server and a browser.
  workers: Math.min(availableParallelism(), 3),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  reporter: 'list',
  use: { actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
