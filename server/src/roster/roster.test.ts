import { HOUR_MS, msBetween } from '@keyround/core/values/time';
import { addShift, checkIn, putOnShift, siteTime } from '@keyround/test/support/attendance';
import { serverForFile } from '@keyround/test/support/serverForFile';
import { expect, test } from 'vitest';

const server = await serverForFile();

async function setUp(hours = '08:00-16:00') {
  const organization = await server.organization();
  const { admin, site, add } = organization;
  return { ...organization, guard: await add('guard'), template: await addShift(admin, site, hours) };
}
const entriesOf = async (reader, filters = {}) => (await reader.call('listRosterEntries', filters)).items;

test('a night shift in New York lasts 7 hours from 13 March and 9 from 6 November', async () => {
  const { admin, guard, template } = await setUp('22:00-06:00');
  expect(template.grace_min).toBe(10);
  for (const [day, hours] of [
    ['03-12', 8],
    ['03-13', 7],
    ['11-06', 9],
  ]) {
    const entry = await putOnShift(admin, template, guard, day);
    expect([entry.date, msBetween(entry.starts_at, entry.ends_at) / HOUR_MS]).toEqual([`2027-${day}`, hours]);
  }
});

test('copying a week adds seven calendar days across a clock change, and copying twice adds nothing', async () => {
  const { admin, guard, site, template } = await setUp();
  const late = await addShift(admin, site, '16:00-22:00');
  await putOnShift(admin, template, guard, '03-08');
  await putOnShift(admin, late, guard, '03-14');
  const copy = (fields = {}) =>
    admin.call('copyRosterWeek', { site_id: site.id, from: '2027-03-08', ...fields });
  expect(await copy({ template_id: template.id })).toMatchObject({ created: 1, already_there: 0 });
  const twice = await Promise.all([copy(), copy()]);
  expect(twice.map(({ created }) => created).sort()).toEqual([0, 1]);
  expect((await entriesOf(guard, { from: '2027-03-15' })).map((entry) => entry.starts_at)).toEqual([
    '2027-03-15T12:00:00.000Z',
    '2027-03-21T20:00:00.000Z',
  ]);
});

test('a dry run warns of overlaps at other sites, leave and new members, and stores nothing', async () => {
  const { admin, guard, site, addSite, template } = await setUp();
  const yard = await addSite();
  const noon = await addShift(admin, yard, '12:00-20:00');
  await putOnShift(admin, template, guard, '01-13');
  await admin.call('recordLeave', {
    user_id: guard.id,
    kind: 'holiday',
    from: '2027-01-14',
    to: '2027-01-14',
  });
  const input = {
    template_id: noon.id,
    user_ids: [guard.id],
    dates: ['2027-01-13', '2027-01-14', '2027-01-14'],
  };

  const warned = await admin.call('assignShifts', { ...input, dry_run: true });
  expect(warned).toMatchObject({
    created: 2,
    overlaps: [{ user_id: guard.id, date: '2027-01-13', site_id: site.id }],
    on_leave: [{ date: '2027-01-14' }],
    joining: [{ user_id: guard.id }],
  });
  expect(await entriesOf(guard)).toHaveLength(1);
  expect((await guard.call('getMe')).site_ids).toEqual([site.id]);

  expect(await admin.call('assignShifts', input)).toEqual(warned);
  expect((await guard.call('getMe')).site_ids).toEqual([site.id, yard.id]);
  const { people } = await admin.call('getRosterWeek', { site_id: site.id, from: '2027-01-11' });
  expect(people).toMatchObject([{ scheduled_min: 480, elsewhere_min: 480, entries: [{ overlaps: true }] }]);
});

test('a supervisor is warned of an overlap without learning which other site it is at', async () => {
  const { admin, guard, add, addSite, template } = await setUp();
  await putOnShift(admin, await addShift(admin, await addSite()), guard);
  const supervisor = await add('supervisor');
  const input = { template_id: template.id, user_ids: [guard.id], dates: ['2027-01-12'], dry_run: true };
  expect((await supervisor.call('assignShifts', input)).overlaps).toMatchObject([{ site_id: null }]);
});

test('every staff role can be rostered, once, but rostering never gives a supervisor another site', async () => {
  const { admin, guard, add, addSite, template } = await setUp();
  const outcome = (person) =>
    admin.outcome('createRosterEntry', { template_id: template.id, user_id: person.id, date: '2027-01-13' });
  for (const person of [admin, guard, await add('technician'), await add('supervisor')])
    expect(await outcome(person)).toBe('201');
  expect(await outcome(guard)).toBe('409 already_rostered');
  expect(await outcome(await add('occupant'))).toBe('422 not_active_staff');
  expect(await outcome(await add('supervisor', { sites: [await addSite()] }))).toBe(
    '422 supervises_elsewhere',
  );
});

test('editing a template or the site’s zone moves coming shifts and never the past', async () => {
  const { admin, guard, site, template } = await setUp();
  for (const day of ['01-11', '01-12', '01-13']) await putOnShift(admin, template, guard, day);
  const starts = async () => (await entriesOf(guard)).map((entry) => [entry.starts_at, entry.grace_min]);
  await admin.call('editShiftTemplate', { id: template.id, start_time: '10:00', grace_min: 0 });
  const past = [
    [siteTime('01-11 08:00'), 10],
    [siteTime('01-12 08:00'), 10],
  ];
  expect(await starts()).toEqual([...past, [siteTime('01-13 10:00'), 0]]);
  await admin.call('editSite', { id: site.id, timezone: 'UTC' });
  expect(await starts()).toEqual([...past, ['2027-01-13T10:00:00.000Z', 0]]);
});

test('archiving a site frees its coming shifts, so that nobody is absent from a closed site', async () => {
  const { admin, guard, site, template } = await setUp();
  for (const day of ['01-11', '01-13']) await putOnShift(admin, template, guard, day);
  await admin.call('editSite', { id: site.id, archived: true });
  expect(await entriesOf(guard)).toMatchObject([{ date: '2027-01-11' }]);
});

test('a shift can be moved or removed until it is worked', async () => {
  const { admin, guard, site, template } = await setUp();
  const worked = await putOnShift(admin, template, guard);
  const next = await putOnShift(admin, await addShift(admin, site, '16:00-22:00'), guard);
  await checkIn(guard, site, '01-12 08:00');
  expect(await admin.outcome('removeRosterEntry', { id: worked.id })).toBe('409 shift_worked');
  const moved = await admin.call('editRosterEntry', { id: next.id, date: '2027-01-14' });
  expect(moved).toMatchObject({ id: next.id, starts_at: siteTime('01-14 16:00'), arrived_at: null });
  await admin.call('removeRosterEntry', { id: next.id });
  expect(await entriesOf(guard)).toMatchObject([{ id: worked.id }]);
});

test('someone covering from an agreed time is not late', async () => {
  const { admin, guard, site, template } = await setUp('22:00-06:00');
  const cover = { template_id: template.id, user_id: guard.id, date: '2027-01-11' };
  expect(await admin.outcome('createRosterEntry', { ...cover, start_time: '07:00' })).toBe(
    '422 start_outside_shift',
  );
  const entry = await admin.call('createRosterEntry', { ...cover, start_time: '00:30' });
  expect(entry).toMatchObject({ date: '2027-01-11', starts_at: siteTime('01-12 00:30') });
  expect(await checkIn(guard, site, '01-12 00:35')).toMatchObject({
    status: 'on_time',
    roster_entry_id: entry.id,
  });
});

test('leave marks the shifts on its days until it is taken back, and cannot overlap other leave', async () => {
  const { admin, guard, template } = await setUp();
  await putOnShift(admin, template, guard, '01-13');
  const input = { user_id: guard.id, kind: 'sick', from: '2027-01-13', to: '2027-01-14' };
  const leave = await admin.call('recordLeave', input);
  for (const day of ['01-14', '01-15']) await putOnShift(admin, template, guard, day);
  const marks = async () => (await entriesOf(guard)).map((entry) => entry.on_leave);
  expect(await marks()).toEqual([true, true, false]);
  expect(await admin.outcome('recordLeave', { ...input, from: '2027-01-14' })).toBe('409 leave_overlaps');
  expect(await admin.outcome('recordLeave', { ...input, from: '2027-02-01' })).toBe('422 range_backwards');
  await admin.call('removeLeave', { id: leave.id });
  expect(await marks()).toEqual([false, false, false]);
});

test('a leaver’s coming shifts go to their successor where that person is free, and the rest are freed', async () => {
  const { admin, guard, site, add, template } = await setUp();
  const successor = await add('guard');
  for (const day of ['01-11', '01-13', '01-14']) await putOnShift(admin, template, guard, day);
  const own = await putOnShift(admin, await addShift(admin, site, '12:00-20:00'), successor, '01-14');
  await admin.call('editUser', { id: guard.id, active: false, successor_id: successor.id });
  expect(await entriesOf(admin, { user_id: guard.id })).toMatchObject([{ date: '2027-01-11' }]);
  expect(await entriesOf(successor)).toMatchObject([
    { date: '2027-01-13', template_id: template.id },
    { id: own.id },
  ]);
  expect(await admin.call('copyRosterWeek', { site_id: site.id, from: '2027-01-11' })).toMatchObject({
    created: 2,
  });
});

test('someone taken off a site loses their coming shifts there, and keeps the past and those elsewhere', async () => {
  const { admin, guard, addSite, template } = await setUp();
  const yard = await addSite();
  for (const day of ['01-11', '01-13']) await putOnShift(admin, template, guard, day);
  await putOnShift(admin, await addShift(admin, yard), guard, '01-14');
  await admin.call('editUser', { id: guard.id, site_ids: [yard.id] });
  expect((await entriesOf(admin)).map(({ date }) => date)).toEqual(['2027-01-11', '2027-01-14']);
});
