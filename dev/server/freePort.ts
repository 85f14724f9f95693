import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

/** The preferred port if nothing listens there, else any free one. */
export async function freePort(preferred = 0): Promise<number> {
  const probe = createServer().listen(preferred);
  try {
    await once(probe, 'listening');
  } catch {
    return freePort();
  }
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}
