import { addShift, guardedSite, putOnShift, work } from '@keyround/test/support/attendance';
import { serverForFile } from '@keyround/test/support/serverForFile';
import { expect, test } from 'vitest';

const server = await serverForFile();

test('a report holds none of the hours of another organization’s shift that has the same id', async () => {
  const [ours, theirs] = [await guardedSite(server), await guardedSite(server)];
  const { id, date } = await putOnShift(ours.admin, await addShift(ours.admin, ours.site), ours.guard);
  const { id: template_id } = await addShift(theirs.admin, theirs.site);
  await theirs.admin.call('createRosterEntry', {
    client_id: id,
    template_id,
    user_id: theirs.guard.id,
    date,
  });
  await work(theirs.guard, theirs.site, '01-12 08:00', '01-12 16:00');

  const day = { site_id: ours.site.id, from: date, to: date };
  expect((await ours.admin.call('getAttendanceReport', day)).items).toMatchObject([
    { id, stays: 0, in_at: null },
  ]);
  expect((await ours.admin.call('getServiceReport', day)).totals.hours).toEqual({
    covered_min: 0,
    rostered_min: 480,
  });
});
