import { HOUR_MS, plusDays, plusMs } from '@keyround/core/values/time';
import { checkIn, checkOut, punch, work } from '../../support/attendance';
import { photoFile } from '../../support/photos';
import { MANAGERS, STAFF } from '../expectations';

const own = { roles: STAFF, personalTo: ['technician', 'guard'] };

let daysUsed = 0;
function freeHours() {
  const in_at = `${plusDays('2020-01-01', daysUsed++)}T15:00:00.000Z`;
  return { in_at, out_at: plusMs(in_at, HOUR_MS) };
}

function stayOf({ site }, person) {
  const { in_at, out_at } = freeHours();
  return work(person, site, in_at, out_at);
}
const claimOf = ({ site }, person) =>
  person.call('claimTime', { site_id: site.id, ...freeHours(), reason: 'Phone died' });

const byId = (make) => async (place, caller) => {
  const { id } = await make(place, caller);
  return { input: { id }, shows: id };
};
const listed = (make) => async (place, caller) => ({
  input: { site_id: place.site.id, user_id: caller.id },
  shows: (await make(place, caller)).id,
});
const decidedOn = (make) => ({
  roles: MANAGERS,
  async arrange(place) {
    const { id, out_at } = await make(place, place.guard);
    return { input: { id, out_at, reason: 'Checked the gate log' } };
  },
});
async function aWorkedDay(place, person = place.guard) {
  const { date } = await stayOf(place, person);
  return { site_id: place.site.id, from: date, to: date };
}

export default {
  recordAttendance: [
    {
      roles: STAFF,
      async arrange(place, caller) {
        const input = punch(place.site, 'in', freeHours().in_at);
        // A later stay keeps this one from staying open in the way of other cases.
        await stayOf(place, caller);
        return { input };
      },
    },
    {
      roles: STAFF,
      dropped: ['check_in_id'],
      async arrange(place, caller) {
        const { in_at, out_at } = freeHours();
        await stayOf(place, caller);
        const { id } = await checkIn(caller, place.site, in_at);
        return { input: punch(place.site, 'out', out_at, { check_in_id: id }) };
      },
    },
  ],
  listAttendance: { ...own, arrange: listed(stayOf) },
  getAttendance: { ...own, arrange: byId(stayOf) },
  getSelfie: {
    ...own,
    async arrange({ site }, caller) {
      const { in_at, out_at } = freeHours();
      const { id, photos } = await caller.call('recordAttendance', punch(site, 'in', in_at), {
        file: await photoFile(),
      });
      await checkOut(caller, site, out_at);
      return { input: { id, photo_id: photos[0].id } };
    },
  },
  getMyAttendance: {
    ...own,
    async arrange({ admin }, caller) {
      const day = plusDays('2040-01-01', daysUsed++);
      return {
        shows: (await admin.call('recordLeave', { user_id: caller.id, kind: 'sick', from: day, to: day })).id,
      };
    },
  },
  listStays: { ...own, arrange: listed(stayOf) },
  getStay: { ...own, arrange: byId(stayOf) },
  listOnSite: {
    roles: MANAGERS,
    async arrange({ organization, site, server }) {
      const guard = await organization.add('guard', { sites: [site] });
      await checkIn(guard, site, server.clock.now());
      return { input: { id: site.id }, shows: guard.id };
    },
  },
  listBoard: {
    roles: MANAGERS,
    arrange: async (place) => ({ input: await aWorkedDay(place), shows: place.guard.id }),
  },
  getBoardCounts: {
    roles: MANAGERS,
    arrange: async (place) => ({ input: await aWorkedDay(place), shows: '"unscheduled":1' }),
  },
  claimTime: {
    ...own,
    async arrange(place, caller) {
      const { id, site_id, out_at } = await stayOf(place, caller);
      return { input: { stay_id: id, site_id, out_at, reason: 'Left later' } };
    },
  },
  listCorrections: { ...own, arrange: listed(claimOf) },
  getCorrection: { ...own, arrange: byId(claimOf) },
  approveClaim: decidedOn(claimOf),
  rejectClaim: decidedOn(claimOf),
  correctStay: decidedOn(stayOf),
  approveStay: decidedOn(stayOf),
  cancelStay: decidedOn(stayOf),
  recordStay: {
    roles: MANAGERS,
    arrange: async ({ site, guard }) => ({
      input: { site_id: site.id, user_id: guard.id, ...freeHours(), reason: 'No phone' },
    }),
  },
  listTimesheets: {
    roles: MANAGERS,
    arrange: async (place) => ({
      input: { ...(await aWorkedDay(place)), user_id: place.guard.id },
      shows: place.guard.id,
    }),
  },
  getTimesheet: {
    ...own,
    arrange: async (place, caller) => ({
      input: { ...(await aWorkedDay(place, caller)), user_id: caller.id },
      shows: '"worked_min":60',
    }),
  },
  downloadPayroll: {
    roles: MANAGERS,
    arrange: async (place) => ({ input: await aWorkedDay(place), shows: 'Test guard' }),
  },
};
