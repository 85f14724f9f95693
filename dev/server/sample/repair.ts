import { HOUR_MS, plusMs, type Instant } from '@keyround/core/values/time';
import type { Person } from '../cast';
import type { Sample } from './sample';

interface Repair {
  at: Instant;
  technician: Person;
  /** Without one the work is still under way. */
  note?: string;
}

/** Books the life of the work order that `order` creates for a request or an incident. */
export function bookRepair(
  sample: Sample,
  { at, technician, note }: Repair,
  order: (assigneeId: string) => Promise<string | null>,
) {
  let id = '';
  sample.at(at, async () => (id = (await order(technician.id)) ?? ''));
  sample.at(plusMs(at, HOUR_MS), () => technician.call('setWorkOrderStatus', { id, status: 'in_progress' }));
  if (!note) return;
  sample.at(plusMs(at, 2 * HOUR_MS), async () => {
    await technician.call('logHours', { id, hours: 0.75 });
    await technician.call('setWorkOrderStatus', { id, status: 'done', note });
  });
}
