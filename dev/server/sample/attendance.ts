import type { RosterEntry } from '@keyround/core/roster/records';
import { HOUR_MS, isBefore, MINUTE_MS, plusMs, SECOND_MS, type Instant } from '@keyround/core/values/time';
import { randomUUID } from 'node:crypto';
import type { Person } from '../cast';
import type { Sample } from './sample';

type Mishap = 'absent' | 'forgotAndApproved' | 'forgotAndWaiting' | 'deadPhone' | 'leftEarly' | 'overtime';

/** The same scatter on every load, from 0 up to `range`. */
const scatter = (n: number, range: number) => (n * 7919 + 13) % range;

function playShift(sample: Sample, person: Person, shift: RosterEntry, n: number, mishap?: Mishap) {
  const { supervisor } = sample;
  const site = shift.site_id === sample.tower.id ? sample.tower : sample.yard;
  const stayId = randomUUID();
  const lateMs = n % 9 === 4 ? 26 * MINUTE_MS : 0;
  const extraMs = { leftEarly: -1.5 * HOUR_MS, overtime: 2 * HOUR_MS }[mishap as string] ?? 0;
  const inAt = plusMs(shift.starts_at, lateMs - scatter(n, 720) * SECOND_MS);
  const outAt = plusMs(shift.ends_at, extraMs + scatter(n, 420) * SECOND_MS);
  const record = (type: 'in' | 'out', at: Instant) =>
    sample.at(at, () =>
      person.call('recordAttendance', {
        ...(type === 'in' ? { client_id: stayId } : { client_id: randomUUID(), check_in_id: stayId }),
        site_id: site.id,
        type,
        at,
        lat: site.lat + (scatter(n, 90) - 45) / 1e5,
        lng: site.lng + (scatter(n + type.length, 110) - 55) / 1e5,
        accuracy_m: 5 + scatter(n, 18),
      }),
    );

  if (mishap === 'absent') return;
  if (mishap === 'deadPhone') {
    const stay = { user_id: person.id, site_id: site.id, in_at: shift.starts_at, out_at: shift.ends_at };
    return sample.at(outAt, () =>
      supervisor.call('recordStay', { ...stay, reason: 'Phone would not charge. Signed the desk book.' }),
    );
  }
  record('in', inAt);
  if (mishap !== 'forgotAndApproved' && mishap !== 'forgotAndWaiting') return record('out', outAt);
  sample.at(plusMs(outAt, HOUR_MS), async () => {
    const reason = 'Handed over at the desk and forgot to check out.';
    const { id } = await person.call('claimTime', {
      site_id: site.id,
      stay_id: stayId,
      out_at: shift.ends_at,
      reason,
    });
    if (mishap === 'forgotAndApproved') await supervisor.call('approveClaim', { id });
  });
}

export async function sampleAttendance(sample: Sample) {
  const { guard, nightGuard, reliefGuard, yardGuard, technician, electrician } = sample;
  // Each mishap is on the person's nth last finished shift.
  const crew: [Person, Record<number, Mishap>][] = [
    [guard, { 4: 'forgotAndApproved', 31: 'overtime' }],
    [nightGuard, { 1: 'forgotAndWaiting', 24: 'forgotAndApproved' }],
    [reliefGuard, { 3: 'absent', 27: 'absent', 44: 'leftEarly' }],
    [yardGuard, { 2: 'deadPhone' }],
    [technician, { 2: 'overtime', 6: 'overtime', 19: 'overtime', 38: 'deadPhone' }],
    [electrician, { 5: 'leftEarly' }],
  ];
  let n = 0;
  for (const [person, mishaps] of crew) {
    const { items: shifts } = await person.call('listRosterEntries', { to: sample.day(0), limit: 200 });
    const finished = shifts.filter((shift) =>
      isBefore(plusMs(shift.ends_at, 3 * HOUR_MS), sample.now),
    ).length;
    shifts.forEach((shift, index) => playShift(sample, person, shift, n++, mishaps[finished - index]));
  }
}
