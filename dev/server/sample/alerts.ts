import { MINUTE_MS, plusMs, SECOND_MS, type Instant } from '@keyround/core/values/time';
import { randomUUID } from 'node:crypto';
import type { Person } from '../cast';
import type { Sample } from './sample';

interface Story {
  sender: Person;
  site: Sample['tower'];
  at: Instant;
  answeredInMs: number;
  note: string;
}

function tell(sample: Sample, { sender, site, at, answeredInMs, note }: Story) {
  const { stage, supervisor } = sample;
  const id = randomUUID();
  const send = () => stage.sweep('sendDueAlerts');
  const position = { lat: site.lat - 0.0003, lng: site.lng + 0.0005, accuracy_m: 18 };
  sample.at(at, () =>
    sender.call('raiseAlert', { client_id: id, at, site_id: site.id, ...position }).then(send),
  );
  sample.at(plusMs(at, 2 * MINUTE_MS), send);
  sample.at(plusMs(at, answeredInMs - 6 * SECOND_MS), () => supervisor.call('markAlertShown', { id }));
  sample.at(plusMs(at, answeredInMs), () => supervisor.call('acknowledgeAlert', { id }));
  const safeAt = plusMs(at, 7 * MINUTE_MS);
  sample.at(safeAt, () => sender.call('reportSafe', { client_id: randomUUID(), at: safeAt }));
  sample.at(plusMs(at, 16 * MINUTE_MS), () => supervisor.call('resolveAlert', { id, note }));
}

function drill(sample: Sample, at: Instant) {
  const { admin, supervisor, stage, tower } = sample;
  const id = randomUUID();
  sample.at(at, async () => {
    await admin.call('startDrill', { client_id: id, site_id: tower.id });
    await stage.sweep('sendDueAlerts');
  });
  sample.at(plusMs(at, 800), () => supervisor.call('markAlertShown', { id }));
  sample.at(plusMs(at, 19 * SECOND_MS), () => supervisor.call('acknowledgeAlert', { id }));
  sample.at(plusMs(at, MINUTE_MS), () => admin.call('resolveAlert', { id, note: 'Quarterly drill.' }));
}

/** All are resolved, so that the app doesn't open on an alarm. */
export function sampleAlerts(sample: Sample) {
  const { admin, supervisor, technician, guard, occupant } = sample;
  tell(sample, {
    sender: sample.electrician,
    site: sample.yard,
    at: sample.timeOn(-47, '15:32'),
    answeredInMs: 24 * SECOND_MS,
    note: 'Shut in the switch room when the handle came off. Let out by the gate guard, unhurt.',
  });
  drill(sample, sample.timeOn(-20, '10:00'));
  tell(sample, {
    sender: sample.nightGuard,
    site: sample.tower,
    at: sample.timeOn(-6, '02:14'),
    answeredInMs: 150 * SECOND_MS,
    note: 'Threatened by a man who would not leave the car park. Police came, and nobody was hurt.',
  });
  // Only the last few days' notices are left unread.
  sample.at(sample.timeOn(-2, '09:00'), () =>
    Promise.all([admin, supervisor, technician, guard, occupant].map((each) => each.call('markNoticesRead'))),
  );
}
