import { weekdayOf } from '@keyround/core/values/time';
import type { Sample } from './sample';

const FIRST_DAY = -90;
const LAST_DAY = 13;
const WEEKEND = [6, 7];

export async function sampleRoster(sample: Sample) {
  const { supervisor, tower, yard, guard, nightGuard, reliefGuard, yardGuard, technician, electrician } =
    sample;
  const shift = (site: { id: string }, name: string, start_time: string, end_time: string) =>
    supervisor.call('createShiftTemplate', { site_id: site.id, name, start_time, end_time });
  const day = await shift(tower, 'Day shift', '06:00', '14:00');
  const late = await shift(tower, 'Late shift', '14:00', '22:00');
  const night = await shift(tower, 'Night shift', '22:00', '06:00');
  const upkeep = await shift(tower, 'Maintenance', '08:00', '16:30');
  const gate = await shift(yard, 'Gate', '07:00', '19:00');
  const yardUpkeep = await shift(yard, 'Maintenance', '08:30', '17:00');

  // The sample logins always have a shift today, so their days off are counted from it.
  const today = weekdayOf(sample.day(0));
  const fromToday = (...offsets: number[]) => offsets.map((offset) => weekdayOf(sample.day(offset)));
  const patterns = [
    { person: guard, template: late, off: fromToday(3, 4) },
    { person: reliefGuard, template: day, off: fromToday(1, 2) },
    { person: nightGuard, template: night, off: fromToday(2, 3) },
    { person: technician, template: upkeep, off: WEEKEND.includes(today) ? fromToday(3, 4) : WEEKEND },
    { person: yardGuard, template: gate, off: fromToday(2, 3, 4) },
    { person: electrician, template: yardUpkeep, off: WEEKEND },
  ];
  const offsets = Array.from({ length: LAST_DAY - FIRST_DAY + 1 }, (_, n) => FIRST_DAY + n);
  for (const { person, template, off } of patterns) {
    const working = offsets.filter((offset) => !off.includes(weekdayOf(sample.day(offset))));
    const dates = working.filter((offset) => offset >= -sample.fullDays).map(sample.day);
    await supervisor.call('assignShifts', { template_id: template.id, user_ids: [person.id], dates });
  }

  const leaves = [
    { user_id: electrician.id, kind: 'holiday', from: sample.day(3), to: sample.day(7) },
    { user_id: yardGuard.id, kind: 'sick', from: sample.day(-9), to: sample.day(-8) },
  ] as const;
  for (const leave of leaves)
    sample.at(sample.timeOn(-9, '06:30'), () => supervisor.call('recordLeave', leave));
}
