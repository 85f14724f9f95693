import { SECOND_MS } from '@keyround/core/values/time';
import type { FastifyInstance } from 'fastify';
import type { Socket } from 'node:net';

const IDLE_CHECK_MS = 50;
/** Most supervisors kill a process 30 s after asking it to stop. */
const PATIENCE_MS = 25 * SECOND_MS;

/** Gives the function that stops listening, and resolves when the requests under way have been answered. */
export function prepareToDrain(http: FastifyInstance) {
  const links = new Set<Socket>();
  http.server.on('connection', (link) => links.add(link.once('close', () => links.delete(link))));

  // Node closes only the connections that are idle at the start, and does not count an unused one as idle.
  function closeIdle() {
    http.server.closeIdleConnections();
    for (const link of links) if (link.bytesRead === 0) link.destroy();
  }

  return async function drain() {
    const closingIdle = setInterval(closeIdle, IDLE_CHECK_MS);
    const givingUp = setTimeout(() => http.server.closeAllConnections(), PATIENCE_MS);
    try {
      await http.close();
    } finally {
      clearInterval(closingIdle);
      clearTimeout(givingUp);
    }
  };
}
