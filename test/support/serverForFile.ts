import { afterAll, beforeEach } from 'vitest';
import { startTestServer, TEST_START } from './testServer';

/** One server for a test file. Each test starts at the same time, and makes its own organization. */
export async function serverForFile(settings = {}) {
  const server = await startTestServer(settings);
  beforeEach(() => void server.clock.set(TEST_START));
  afterAll(() => server.stop());
  return server;
}
