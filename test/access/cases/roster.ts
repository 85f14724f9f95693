import { plusDays } from '@keyround/core/values/time';
import { addShift, putOnShift } from '../../support/attendance';
import { MANAGERS, STAFF } from '../expectations';

const CREW = ['technician', 'guard'];
const date = '2027-01-12';

let daysUsed = 0;
const freeDay = () => plusDays('2028-01-01', daysUsed++);

const aTemplate = async ({ admin, site }) => {
  const { id } = await addShift(admin, site);
  return { input: { id }, shows: id };
};
const entryOf = async ({ admin, site }, person) =>
  putOnShift(admin, await addShift(admin, site), person, '06-01');
const anEntry = async (place, caller) => {
  const { id } = await entryOf(place, caller);
  return { input: { id }, shows: id };
};
const leaveFor = (person, day = freeDay()) => ({ user_id: person.id, kind: 'holiday', from: day, to: day });

export default {
  listShiftTemplates: {
    roles: STAFF,
    async arrange({ admin, site }) {
      const { site_id } = await addShift(admin, site);
      return { input: { site_id }, shows: site_id };
    },
  },
  getShiftTemplate: { roles: STAFF, arrange: aTemplate },
  editShiftTemplate: { roles: MANAGERS, arrange: aTemplate },
  createShiftTemplate: {
    roles: MANAGERS,
    arrange: async ({ site }) => ({
      input: { site_id: site.id, name: 'Late', start_time: '14:00', end_time: '22:00' },
    }),
  },
  listRosterEntries: {
    roles: STAFF,
    personalTo: CREW,
    async arrange(place, caller) {
      const { id, site_id, user_id, template_id } = await entryOf(place, caller);
      return { input: { site_id, user_id, template_id }, shows: id };
    },
  },
  getRosterEntry: { roles: STAFF, personalTo: CREW, arrange: anEntry },
  removeRosterEntry: { roles: MANAGERS, arrange: anEntry },
  createRosterEntry: {
    roles: MANAGERS,
    arrange: async ({ admin, site, guard }) => ({
      input: { template_id: (await addShift(admin, site)).id, user_id: guard.id, date: freeDay() },
    }),
  },
  editRosterEntry: {
    roles: MANAGERS,
    async arrange(place) {
      const { id, template_id } = await entryOf(place, place.guard);
      return { input: { id, template_id, user_id: place.technician.id } };
    },
  },
  assignShifts: {
    roles: MANAGERS,
    arrange: async ({ admin, site, guard }) => ({
      input: { template_id: (await addShift(admin, site)).id, user_ids: [guard.id], dates: [freeDay()] },
    }),
  },
  copyRosterWeek: {
    roles: MANAGERS,
    arrange: async ({ admin, site }) => ({
      input: { site_id: site.id, template_id: (await addShift(admin, site)).id, from: date },
    }),
  },
  getRosterWeek: {
    roles: MANAGERS,
    arrange: async ({ site, guard }) => ({ input: { site_id: site.id, from: date }, shows: guard.id }),
  },
  listLeaves: {
    roles: STAFF,
    personalTo: CREW,
    arrange: async ({ admin }, caller) => ({
      input: { user_id: caller.id },
      shows: (await admin.call('recordLeave', leaveFor(caller))).id,
    }),
  },
  recordLeave: { roles: MANAGERS, arrange: async ({ guard }) => ({ input: leaveFor(guard) }) },
  editLeave: {
    roles: MANAGERS,
    arrange: async ({ admin, guard }) => ({
      input: { id: (await admin.call('recordLeave', leaveFor(guard))).id, kind: 'sick' },
    }),
  },
  removeLeave: {
    roles: MANAGERS,
    arrange: async ({ admin, guard }) => ({
      input: { id: (await admin.call('recordLeave', leaveFor(guard))).id },
    }),
  },
};
