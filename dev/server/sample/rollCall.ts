import { MINUTE_MS, plusMs, SECOND_MS } from '@keyround/core/values/time';
import { randomUUID } from 'node:crypto';
import type { Sample } from './sample';

const TICKS = 8;

/** A drill across the change of shift. It has ended, so that the app doesn't open on an emergency. */
export function sampleRollCall(sample: Sample) {
  const { admin, supervisor, tower } = sample;
  const [id, start] = [randomUUID(), sample.timeOn(-7, '13:59')];
  sample.at(start, () => supervisor.call('startEvacuation', { client_id: id, site_id: tower.id }));
  for (let n = 0; n < TICKS; n++) {
    sample.at(plusMs(start, (95 + n * 37) * SECOND_MS), async () => {
      const manager = n % 2 === 0 ? supervisor : admin;
      const next = (await manager.call('getEvacuation', { id })).people.find((each) => !each.accounted_for);
      if (next) await manager.call('markEvacuee', { id, user_id: next.user_id, accounted_for: true });
    });
  }
  sample.at(plusMs(start, 7 * MINUTE_MS), () =>
    supervisor.call('endEvacuation', { id, note: 'Fire drill. The east stair door was slow to release.' }),
  );
}
