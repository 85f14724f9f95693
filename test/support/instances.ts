import { freePort } from '@keyround/dev/server/freePort';
import { realAdapters } from '@keyround/server/platform/realAdapters';
import { createServer } from '@keyround/server/server';
import { once } from 'node:events';
import { createServer as createTcpServer } from 'node:net';
import { onTestFinished } from 'vitest';

/** Another instance beside a test server, until the test ends: the same database, clock, mailbox and pushes. */
export async function secondInstance({ settings, clock, push }, changes = {}) {
  const own = { ...settings, ...changes, PORT: await freePort() };
  const instance = await createServer(own, { ...realAdapters(own), clock, push });
  await instance.start({ scheduleSweeps: false });
  onTestFinished(() => instance.stop());
  return {
    url: `http://127.0.0.1:${own.PORT}`,
    sweep: (name) => instance.sweeps[name].run(instance.newContext()),
  };
}

/** A port that accepts connections and never says a word, like a mail server or gateway that has hung. */
export async function hungServer(port = 0) {
  const links = [];
  const server = createTcpServer((link) => links.push(link.on('error', () => {})));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    host: `127.0.0.1:${server.address().port}`,
    links,
    stop() {
      server.close();
      for (const link of links) link.destroy();
    },
  };
}
