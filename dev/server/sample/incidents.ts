import type { IncidentCategory, Severity } from '@keyround/core/incidents/rules';
import { HOUR_MS, plusMs } from '@keyround/core/values/time';
import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import { bookRepair } from './repair';
import type { Sample } from './sample';

type Story = [
  day: number,
  time: string,
  site: 'tower' | 'yard',
  category: IncidentCategory,
  severity: Severity,
  location: string,
  description: string,
  /** A review note that closes it, or for a hazard or fault, the technician's. It stays open without one. */
  outcome?: string,
];

// prettier-ignore
const stories: Story[] = [
  [-84, '23:40', 'tower', 'incident', 'low', 'Main lobby', 'Visitor without a pass tried to follow a tenant in', 'Turned away. Tenant reminded.'],
  [-71, '02:15', 'yard', 'maintenance', 'medium', 'North fence', 'Two floodlights are out', 'Replaced both drivers.'],
  [-58, '06:20', 'tower', 'hazard', 'high', 'Car park ramp', 'Oil spill across the ramp', 'Absorbent laid and swept up.'],
  [-44, '01:05', 'yard', 'incident', 'high', 'Gate 2', 'Padlock cut, nobody found on site', 'Police report filed. Nothing missing.'],
  [-31, '21:30', 'tower', 'maintenance', 'low', 'Floor 9 stairwell', 'Fire door does not latch', 'Adjusted the closer.'],
  [-20, '03:10', 'tower', 'incident', 'medium', 'Floor 12', 'Smoke alarm sounded, no fire found', 'Dust from the fit-out. Contractor told.'],
  [-13, '22:50', 'tower', 'hazard', 'critical', 'Pump room, B2', 'Water is pooling near the control panel', 'Replaced the pump seal and dried the floor.'],
  [-11, '19:25', 'yard', 'incident', 'low', 'Bay 3', 'Van left overnight with no permit', 'Belongs to unit 3. Permit issued.'],
  [-9, '04:35', 'tower', 'maintenance', 'medium', 'Car park, B1', 'Exit sign flickers by the east stairs', 'New battery pack.'],
  [-6, '00:45', 'tower', 'incident', 'medium', 'Roof', 'Roof door found propped open', 'Window cleaners. Their manager has been told.'],
  [-4, '20:10', 'yard', 'hazard', 'medium', 'Bay 1', 'Pallets are blocking the fire exit', 'Cleared, and the floor marked.'],
  [-3, '23:20', 'tower', 'maintenance', 'low', 'Loading dock', 'Intercom crackles and cuts out'],
  [-2, '02:40', 'yard', 'incident', 'high', 'South fence', 'Two people seen climbing the fence. They left when challenged'],
  [-1, '05:15', 'tower', 'hazard', 'medium', 'Pump room, B2', 'Floor grate is loose beside the booster pump'],
];

export function sampleIncidents(sample: Sample) {
  const { supervisor } = sample;
  stories.forEach(([day, time, siteName, category, severity, location, description, outcome], index) => {
    const site = sample[siteName];
    const towerGuard = day % 2 === 0 ? sample.nightGuard : sample.guard;
    const guard = siteName === 'yard' ? sample.yardGuard : towerGuard;
    const [id, at] = [randomUUID(), sample.timeOn(day, time)];
    const position = {
      lat: site.lat + Math.sin(index) / 2000,
      lng: site.lng + Math.cos(index) / 2000,
      accuracy_m: 12,
    };

    sample.at(at, async () => {
      await guard.call('reportIncident', {
        client_id: id,
        at,
        site_id: site.id,
        category,
        severity,
        location,
        description,
        ...position,
      });
      if (!location.startsWith('Pump room')) return;
      const file = await openAsBlob(new URL('../../device/pictures/plant-room.jpg', import.meta.url));
      await guard.call('addIncidentPhoto', { id, client_id: randomUUID() }, { file });
    });
    if (location === 'South fence') {
      const later = plusMs(at, HOUR_MS / 2);
      const note = 'They drove off in a white van, towards the canal bridge.';
      sample.at(later, () => guard.call('addToIncident', { id, client_id: randomUUID(), at: later, note }));
    }
    if (!outcome) return;

    const reviewedAt = severity === 'critical' ? plusMs(at, HOUR_MS / 4) : sample.timeOn(day + 1, '08:40');
    const isRepair = category !== 'incident';
    if (isRepair) {
      bookRepair(
        sample,
        {
          at: reviewedAt,
          note: outcome,
          technician: siteName === 'yard' ? sample.electrician : sample.technician,
        },
        async (assignee_id) => (await supervisor.call('orderIncidentRepair', { id, assignee_id })).id,
      );
    }
    sample.at(plusMs(reviewedAt, 6 * HOUR_MS), () =>
      supervisor.call('reviewIncident', { id, status: 'closed', note: isRepair ? '' : outcome }),
    );
  });
}
