import type { Sent } from '@keyround/core/api/contract';
import { MISSED_AFTER_MS } from '@keyround/core/patrols/slots';
import {
  HOUR_MS,
  MINUTE_MS,
  plusMs,
  SECOND_MS,
  type Instant,
  type WallTime,
} from '@keyround/core/values/time';
import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import type { Person } from '../cast';
import { movedBy, sampleRoutes, type SampleRoute } from './patrolRoutes';
import type { Sample } from './sample';

const DOUBLED_DAYS = 14;
const BUSY_DAYS = 3;
const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const PICTURE = new URL('../../device/pictures/plant-room.jpg', import.meta.url);

type Mishap = 'missed' | 'late' | 'out of order' | 'locked out' | 'from afar' | 'no GPS';

interface Duty {
  route: SampleRoute;
  by: Person;
  times: WallTime[];
  /** More rounds, in the last few days only. */
  added: WallTime[];
  mishaps: Record<number, Mishap>;
}

/** The relief guard walks the rounds of one who is not checked in. */
async function guardOnDuty({ stage, reliefGuard }: Sample, site_id: string, usual: Person) {
  const stay = await stage.db
    .selectFrom('stays')
    .select('id')
    .where((eb) => eb.and({ site_id, user_id: usual.id, open: true }))
    .executeTakeFirst();
  return stay ? usual : reliefGuard;
}

/** Books one round as scenes. `variation` makes each a little different. */
function bookRound(
  sample: Sample,
  route: SampleRoute,
  usualGuard: Person,
  slot: Instant,
  variation: number,
  mishap?: Mishap,
) {
  if (mishap === 'missed')
    return sample.at(plusMs(slot, MISSED_AFTER_MS), () => sample.stage.sweep('sweepRuns'));
  const id = randomUUID();
  const startedAt = plusMs(slot, ((variation * 97) % 400) * SECOND_MS);
  const durationMs =
    route.expected_min * MINUTE_MS * (mishap === 'late' ? 1.42 : 0.74 + (variation % 7) * 0.037);
  const stops = [...route.checkpoints];
  if (mishap === 'out of order') stops.push(...stops.splice(-2, 1));

  function step(
    number: number,
    scene: (stamp: { id: string; client_id: string; at: Instant }) => Promise<unknown>,
  ) {
    const at = plusMs(
      startedAt,
      (durationMs * number) / (stops.length + 0.3) + ((number * 37) % 50) * SECOND_MS,
    );
    sample.at(at, () => scene({ id, client_id: randomUUID(), at }));
  }

  let guard = usualGuard;
  sample.at(startedAt, async () => {
    guard = await guardOnDuty(sample, route.site_id, usualGuard);
    await guard.call('startRun', { client_id: id, route_id: route.id, at: startedAt });
  });
  stops.forEach((stop, index) =>
    step(index + 1, async (stamp) => {
      if (mishap === 'locked out' && index === 1) {
        const reason = 'Contractors have taped the room off.';
        await guard.call('skipCheckpoint', { ...stamp, checkpoint_id: stop.id, reason });
        const file = await openAsBlob(PICTURE);
        return guard.call('addSkipPhoto', { id: stamp.client_id, client_id: randomUUID() }, { file });
      }
      const driftM = ((variation + index * 5) % 17) - 8;
      const awayM = mishap === 'from afar' && index > 1 ? 1200 : driftM;
      const isIndoors = mishap === 'no GPS' || /B\d$/.test(stop.name);
      return guard.call('scanCheckpoint', {
        ...stamp,
        ...(stop.nfc_uid
          ? { method: 'nfc', value: stop.nfc_uid }
          : { method: 'qr', value: stop.qr_value ?? '' }),
        ...(!isIndoors && { ...movedBy(stop, awayM, index - driftM), accuracy_m: 14 + driftM }),
      });
    }),
  );
  step(stops.length + 0.3, (stamp) => guard.call('finishRun', stamp));
}

/** Six times a day, one of which can be started when the sample is loaded. */
function everyFourHours({ now, tower }: Sample): WallTime[] {
  const first = Math.ceil(Date.parse(now) / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
  const clock = new Intl.DateTimeFormat('en-GB', { timeStyle: 'short', timeZone: tower.timezone });
  return Array.from({ length: 6 }, (_, round) => clock.format(first + round * 4 * HOUR_MS));
}

export async function samplePatrols(sample: Sample) {
  const { admin, stage, guard, nightGuard, yardGuard, fullDays } = sample;
  const { perimeter, plant, fence } = await sampleRoutes(sample);
  const duties: Duty[] = [
    {
      route: perimeter,
      by: nightGuard,
      times: ['23:00', '03:00'],
      added: ['07:00', '11:00'],
      mishaps: {
        2: 'out of order',
        5: 'missed',
        9: 'late',
        23: 'missed',
        42: 'late',
        66: 'late',
        75: 'missed',
        80: 'out of order',
      },
    },
    {
      route: plant,
      by: guard,
      times: ['16:00'],
      added: ['09:00', '20:00'],
      mishaps: { 3: 'locked out', 8: 'no GPS', 33: 'late', 54: 'locked out', 63: 'missed', 82: 'late' },
    },
    {
      route: fence,
      by: yardGuard,
      times: ['13:00'],
      added: ['10:00', '17:00'],
      mishaps: {
        1: 'from afar',
        6: 'late',
        11: 'missed',
        47: 'late',
        59: 'missed',
        73: 'missed',
        86: 'late',
      },
    },
  ];

  for (const { route, by, times, added, mishaps } of duties) {
    const lately = [...times, ...added];
    const atFirst = times.slice(0, 1);
    const change = (daysAgo: number, schedule: Omit<Sent<'editRoute'>, 'id'>) =>
      sample.at(sample.timeOn(-Math.min(daysAgo, fullDays), '00:00'), () =>
        admin.call('editRoute', { ...schedule, id: route.id }),
      );
    change(fullDays, { times: atFirst });
    change(DOUBLED_DAYS, { times });
    change(BUSY_DAYS, { times: lately });
    for (let daysAgo = fullDays; daysAgo >= 0; daysAgo--) {
      sample.at(sample.timeOn(-daysAgo, '00:00'), () => stage.sweep('planRuns'));
      const daily = daysAgo > BUSY_DAYS ? times : lately;
      (daysAgo > DOUBLED_DAYS ? atFirst : daily).forEach((time, index) => {
        const mishap = index === 0 ? mishaps[daysAgo] : undefined;
        bookRound(sample, route, by, sample.timeOn(-daysAgo, time), daysAgo * 2 + index, mishap);
      });
    }
  }

  sample.at(plusMs(sample.now, -1), async () => {
    await admin.call('editRoute', { id: perimeter.id, times: everyFourHours(sample) });
    await stage.sweep('planRuns');
  });
}
