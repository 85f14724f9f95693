import { MAX_STANDING_NOTES } from '@keyround/core/handover/contract';
import { addAsset } from '@keyround/test/support/assets';
import { checkIn, siteTime, work } from '@keyround/test/support/attendance';
import { repair, reportIncident } from '@keyround/test/support/incidents';
import { addOrder, addStartedOrder, finishOrder } from '@keyround/test/support/maintenance';
import { addRoute } from '@keyround/test/support/patrols';
import { staffedWith } from '@keyround/test/support/people';
import { serverForFile } from '@keyround/test/support/serverForFile';
import { expect, test } from 'vitest';

const server = await serverForFile();
const building = () => staffedWith(server, 'supervisor', 'guard', 'technician');
const moveTo = (time) => server.clock.set(siteTime(time));
const leave = (person, site, text, fields = {}) =>
  person.call('leaveHandoverNote', { ...server.stamp(), site_id: site.id, text, ...fields });
const confirm = (person, { id }, fields = {}, extras = {}) =>
  person.call('confirmNoteRead', { ...server.stamp(), id, ...fields }, extras);
const notesOf = async (person) => (await person.call('getMyHandover')).notes.map(({ text }) => text);
const newsOf = async (person) =>
  (await person.call('getMyHandover')).happenings.map(({ kind, title }) => `${kind}: ${title}`).sort();
const readersOf = async ({ supervisor, site }, kind) =>
  (await supervisor.call('listSiteNotes', { site_id: site.id, kind })).items[0].readers;

test('a note stays until it is read and that shift is over, and managers see who read it when', async () => {
  const place = await building();
  const { guard, technician, site } = place;
  const note = await leave(technician, site, 'Lift 2 is isolated');
  moveTo('01-12 18:00');
  await work(guard, site, '01-12 10:00', '01-12 18:00');
  expect((await guard.call('getMyHandover')).notes).toMatchObject([
    { author_name: 'Test technician', read: false },
  ]);

  moveTo('01-13 18:00');
  await confirm(guard, note, { at: siteTime('01-13 10:01') });
  await confirm(guard, note);
  await work(guard, site, '01-13 10:00', '01-13 18:00');
  expect(await notesOf(guard)).toEqual([]);
  expect(await readersOf(place, 'handover')).toEqual([
    { user_id: guard.id, name: 'Test guard', at: siteTime('01-13 10:01') },
  ]);
});

test('whoever left a note can take it back, and a colleague can’t', async () => {
  const { guard, technician, site } = await building();
  const { id } = await leave(technician, site, 'Lift 2 is safe to use');
  expect(await guard.outcome('withdrawHandoverNote', { id })).toBe('404 not_found');
  expect(await notesOf(guard)).toEqual(['Lift 2 is safe to use']);
  await technician.call('withdrawHandoverNote', { id });
  expect(await notesOf(guard)).toEqual([]);
});

test('an older note that has just been read is still at hand for that shift', async () => {
  const { guard, technician, site } = await building();
  const note = await leave(technician, site, 'Lift 2 is isolated');
  moveTo('01-13 10:00');
  await work(guard, site, '01-12 10:00', '01-12 18:00');
  await checkIn(guard, site, '01-13 10:00');
  await confirm(guard, note);
  expect((await guard.call('getMyHandover')).notes).toMatchObject([{ id: note.id, read: true }]);
});

test('a note written before its author left the site is stored, once', async () => {
  const { admin, guard, technician, site, addSite } = await building();
  const stamp = server.stamp();
  moveTo('01-12 10:00');
  await admin.call('editUser', { id: guard.id, site_ids: [(await addSite()).id] });
  expect(await leave(guard, site, 'Gate 2 is chained', stamp)).toEqual(
    await leave(guard, site, 'Gate 2 is chained', stamp),
  );
  await expect(leave(guard, site, 'Too late')).rejects.toThrow('404');
  expect(await notesOf(technician)).toEqual(['Gate 2 is chained']);
  expect(await notesOf(guard)).toEqual([]);
});

test('a reworded standing note must be read again, by any phone’s clock', async () => {
  const place = await building();
  const { supervisor, guard, technician, site } = place;
  const note = await supervisor.call('createStandingNote', { site_id: site.id, text: 'Lock up at 20:00' });
  await confirm(guard, note);
  moveTo('01-12 10:00');
  await supervisor.call('editSiteNote', { id: note.id, text: note.text });
  expect(await readersOf(place, 'standing')).toHaveLength(1);
  await supervisor.call('editSiteNote', { id: note.id, text: 'Lock up at 19:00' });
  await confirm(technician, note, { at: siteTime('01-12 09:30') });
  expect(await readersOf(place, 'standing')).toEqual([]);

  const slow = siteTime('01-12 09:50');
  await confirm(guard, note, { at: slow }, { headers: { 'x-device-time': slow } });
  expect(await readersOf(place, 'standing')).toMatchObject([{ user_id: guard.id }]);
  await supervisor.call('editSiteNote', { id: note.id, archived: true });
  await confirm(technician, note);
  expect(await notesOf(guard)).toEqual([]);
});

test('handover notes are final, and standing notes are limited', async () => {
  const { supervisor, guard, site } = await building();
  const { id } = await leave(guard, site, 'All quiet');
  expect(await supervisor.outcome('editSiteNote', { id, text: 'Not so' })).toBe('422 handover_note_final');
  await expect(leave(guard, site, '  ')).rejects.toThrow('400');
  const outcomes = await Promise.all(
    Array.from({ length: MAX_STANDING_NOTES + 1 }, () =>
      supervisor.outcome('createStandingNote', { site_id: site.id, text: 'Rule' }),
    ),
  );
  expect(outcomes.filter((outcome) => outcome !== '201')).toEqual(['422 too_many_standing_notes']);
});

test('each role hears of what it may see', async () => {
  const place = await building();
  const { supervisor, guard, technician, site, add } = place;
  const [otherGuard, colleague] = [await add('guard', { name: 'Omar' }), await add('technician')];
  await addRoute(place, { times: ['09:30'] });
  await reportIncident(server, otherGuard, site, { category: 'incident', description: 'Laptop stolen' });
  const fault = await reportIncident(server, otherGuard, site, { description: 'Door sticks\nSince Monday' });
  await repair({ supervisor, technician: colleague }, fault, { asset_id: (await addAsset(place)).id });
  await finishOrder(colleague, await addStartedOrder(place, colleague, { title: 'Move desks' }));
  await addOrder(place, { title: 'Bleed radiators', assignee_id: technician.id });
  await otherGuard.call('raiseAlert', { ...server.stamp(), site_id: site.id });
  moveTo('01-12 10:05');
  await server.sweep('sweepRuns');

  expect(await newsOf(guard)).toEqual([
    'repaired: Door sticks',
    'reported: Door sticks',
    'round_missed: Perimeter round',
  ]);
  expect(await newsOf(technician)).toEqual([
    'asset_serviced: Door sticks',
    'order_assigned: Bleed radiators',
  ]);
  expect(await newsOf(supervisor)).toEqual([
    'order_done: Door sticks',
    'order_done: Move desks',
    'reported: Door sticks',
    'reported: Laptop stolen',
    'round_missed: Perimeter round',
    'sos: Omar',
  ]);
});

test('the news runs from the last check-out to this check-in, and takes in what synced late', async () => {
  const { guard, technician, site } = await building();
  const report = (time, description, fields = {}) => {
    moveTo(time);
    return reportIncident(server, technician, site, { description, ...fields });
  };
  await report('01-12 12:00', 'In the last shift');
  await report('01-12 19:00', 'Synced late', { at: siteTime('01-12 13:00') });
  await work(guard, site, '01-12 10:00', '01-12 18:00');
  await report('01-13 02:00', 'In the night');
  await report('01-13 11:00', 'In this shift');
  await checkIn(guard, site, '01-13 10:00');
  expect(await newsOf(guard)).toEqual(['reported: In the night', 'reported: Synced late']);
});
