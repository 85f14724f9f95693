import { Actor } from '@keyround/dev/server/actor';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { byDepth } from '../support/depth';
import { photoFile } from '../support/photos';

const WRITERS = 4;
const PAUSE_MS = byDepth({ quick: 120, thorough: 40 });

/** Writers that behave like outboxes behind a balancer: each write goes to the instances in turn until one confirms it. */
export async function startWriteLoad(instances, { tokens, site, part }) {
  const senders = instances.map(({ url }) => new Actor(url, tokens));
  const file = await photoFile();
  const load = { rounds: [], failures: new Set(), roundsOfEach: Array(WRITERS).fill(0) };
  let isStopped = false;
  let turn = 0;

  async function confirm(name, fields, extras = {}) {
    const input = { ...fields, client_id: randomUUID(), at: new Date().toISOString() };
    for (;;) {
      await sleep(PAUSE_MS);
      const sender = senders[turn++ % senders.length];
      const outcome = await sender.outcome(name, input, extras).catch(() => 'no answer');
      if (outcome.startsWith('2')) return input.client_id;
      load.failures.add(outcome);
      if (instances.every(({ isRunning }) => !isRunning)) return null;
    }
  }

  async function write(_, writer) {
    while (!isStopped) {
      const incident = { site_id: site.id, category: 'hazard', severity: 'low', description: 'Wet floor' };
      const id = await confirm('reportIncident', incident);
      const photo_id = await confirm('addIncidentPhoto', { id }, { file });
      // Unlike a create, this would count twice if it ran twice.
      await confirm('adjustStock', { id: part.id, delta: 1, reason: 'Delivery' });
      load.rounds.push({ id, photo_id });
      load.roundsOfEach[writer] += 1;
    }
  }
  const writing = Promise.all(Array.from({ length: WRITERS }, write));

  return Object.assign(load, {
    stop() {
      isStopped = true;
      return writing;
    },
  });
}
