import { isBefore, MINUTE_MS, plusMs, SECOND_MS } from '@keyround/core/values/time';
import { randomUUID } from 'node:crypto';
import { joinByInvite, type Person } from '../cast';
import type { Sample } from './sample';

/** The gate guard's two sick days: the first is covered, and the second goes without. */
function sickDays(sample: Sample, standby: Person) {
  const { supervisor, yardGuard, yard } = sample;
  sample.at(sample.timeOn(-9, '06:50'), async () => {
    const { items: gaps } = await supervisor.call('listShiftGaps', { user_id: yardGuard.id });
    for (const { id, date } of gaps) {
      if (date === sample.day(-9))
        await supervisor.call('coverShift', { id, user_id: standby.id, start_time: '08:00' });
      else await supervisor.call('dismissShiftGaps', { ids: [id] });
    }
  });
  for (const [type, time] of [
    ['in', '07:56'],
    ['out', '19:03'],
  ] as const) {
    const at = sample.timeOn(-9, time);
    const place = { site_id: yard.id, lat: yard.lat, lng: yard.lng, accuracy_m: 9 };
    sample.at(at, () => standby.call('recordAttendance', { client_id: randomUUID(), type, at, ...place }));
  }
}

/** Whatever the hour, someone has not come for the tower's latest shift. */
async function noShow(sample: Sample, person: Person) {
  const { supervisor, tower, now } = sample;
  const { items: templates } = await supervisor.call('listShiftTemplates', { site_id: tower.id });
  const guarding = templates.filter(({ name }) => name.endsWith('shift'));
  const latest = [-1, 0]
    .flatMap((offset) => guarding.map((template) => ({ offset, template })))
    .findLast(({ offset, template }) => isBefore(sample.timeOn(offset, template.start_time), now));
  if (!latest) return;
  const entry = { template_id: latest.template.id, user_id: person.id, date: sample.day(latest.offset) };
  const { starts_at, grace_min } = await supervisor.call('createRosterEntry', entry);
  sample.at(plusMs(starts_at, grace_min * MINUTE_MS + SECOND_MS), () => sample.stage.sweep('noticeGaps'));
}

export async function sampleCover(sample: Sample) {
  const { stage, admin, tower, yard } = sample;
  const guard = (name: string, email: string) =>
    joinByInvite(stage, admin, { name, email, role: 'guard', site_ids: [tower.id, yard.id] });
  sickDays(sample, await guard('Lucía Paredes', 'lucia.paredes@example.com'));
  await noShow(sample, await guard('Jonas Weber', 'jonas.weber@example.com'));
}
