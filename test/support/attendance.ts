import { instantAt } from '@keyround/server/platform/wallClock';
import { randomUUID } from 'node:crypto';
import { SITE_CENTRE } from './testServer';

/** An instant in 2027 from the wall at a test site, as `01-12 08:00` or `01-12 08:00:30`. */
export function siteTime(text) {
  const [day, time] = text.split(' ');
  return instantAt(`2027-${day}`, time, 'America/New_York');
}

/** A template from hours such as `22:00-06:00`. */
export function addShift(manager, site, hours = '08:00-16:00', fields = {}) {
  const [start_time, end_time] = hours.split('-');
  return manager.call('createShiftTemplate', {
    site_id: site.id,
    name: 'Day shift',
    start_time,
    end_time,
    ...fields,
  });
}

export const putOnShift = (manager, template, person, day = '01-12') =>
  manager.call('createRosterEntry', { template_id: template.id, user_id: person.id, date: `2027-${day}` });

/** The body of a check-in or check-out at the site's centre. */
export const punch = (site, type, at, fields = {}) => ({
  client_id: randomUUID(),
  site_id: site.id,
  type,
  at: at.startsWith('20') ? at : siteTime(at),
  ...SITE_CENTRE,
  accuracy_m: 10,
  ...fields,
});

export const checkIn = (person, site, at, fields = {}) =>
  person.call('recordAttendance', punch(site, 'in', at, fields));
export const checkOut = (person, site, at, fields = {}) =>
  person.call('recordAttendance', punch(site, 'out', at, fields));

/** Checks in and out, and gives the stay. */
export async function work(person, site, from, to) {
  const { id } = await checkIn(person, site, from);
  await checkOut(person, site, to, { check_in_id: id });
  return person.call('getStay', { id });
}

/** An organization with a guard, at the end of the year so that any day of it can be recorded. */
export async function guardedSite(server, siteFields = {}) {
  server.clock.set(siteTime('12-31 12:00'));
  const organization = await server.organization(siteFields);
  const guard = await organization.add('guard');
  return { ...organization, guard };
}

export const timesheetOf = (reader, person, from = '01-01', to = '01-31') =>
  reader.call('getTimesheet', { user_id: person.id, from: `2027-${from}`, to: `2027-${to}` });
