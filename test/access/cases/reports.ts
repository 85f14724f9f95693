import { HOUR_MS, plusDays, plusMs } from '@keyround/core/values/time';
import { randomUUID } from 'node:crypto';
import { addShift } from '../../support/attendance';
import { reportIncident } from '../../support/incidents';
import { addStartedOrder, finishOrder } from '../../support/maintenance';
import { addRoute, startWalk } from '../../support/patrols';
import { MANAGERS } from '../expectations';

let daysUsed = 0;

/** Each report as JSON and as CSV, for one site and for all. `record` makes something with the name that it is given. */
const casesFor = (record, bySite = [true, false]) =>
  ['json', 'csv'].flatMap((format) =>
    bySite.map((namesSite) => ({
      roles: MANAGERS,
      async arrange(place) {
        const shows = randomUUID();
        const day = (await record(place, shows))?.date ?? place.server.clock.now();
        const period = { from: plusDays(day, -1), to: plusDays(day, 1), format, limit: 200 };
        return { shows, input: { ...period, ...(namesSite && { site_id: place.site.id }) } };
      },
    })),
  );

const aShift = async ({ admin, site, guard }, name) =>
  admin.call('createRosterEntry', {
    template_id: (await addShift(admin, site, undefined, { name })).id,
    user_id: guard.id,
    date: plusDays('2015-01-01', daysUsed++),
  });

async function aRound(place, name) {
  const { route } = await addRoute(place, { name, names: ['Gate'] });
  const at = plusMs(place.server.clock.now(), -HOUR_MS);
  await (await startWalk(place.supervisor, route, at)).finish(at);
}

const aDoneOrder = async (place, title) =>
  finishOrder(place.technician, await addStartedOrder(place, place.technician, { title }));

export default {
  getAttendanceReport: casesFor(aShift),
  getPatrolReport: casesFor(aRound),
  getIncidentReport: casesFor(({ server, guard, site }, description) =>
    reportIncident(server, guard, site, { description }),
  ),
  getCostReport: casesFor(aDoneOrder),
  getServiceReport: casesFor(aDoneOrder, [true]),
};
