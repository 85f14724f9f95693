import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';

/** Below those that the system hands out by itself, one of which could go to a stranger before it is used. */
const anyPort = () => randomInt(11_000, 32_768);

/** The preferred port if nothing listens there, else any free one. */
export async function freePort(preferred = anyPort()): Promise<number> {
  const probe = createServer().listen(preferred);
  try {
    await once(probe, 'listening');
  } catch {
    return freePort();
  }
  await once(probe.close(), 'close');
  return preferred;
}
