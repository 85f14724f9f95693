import type { Site } from '@keyround/core/sites/contract';
import { DAY_MS, isBefore, MINUTE_MS, plusMs, type Instant } from '@keyround/core/values/time';
import { randomUUID } from 'node:crypto';
import type { Person } from '../cast';
import type { Sample } from './sample';

const NOTED_DAYS = 4;

const standing = {
  tower: [
    'The master keys are in the cabinet behind reception. Sign each one out and back in.',
    'If the fire panel sounds, call the duty phone first, then meet the brigade at the quay gate.',
    'Street doors are locked from 20:00 to 06:30. Deliveries go to the loading dock.',
  ],
  yard: ['No vehicle stays overnight without a permit on its dashboard.'],
};

/** The latest first. */
const handedOver = [
  'The cleaners have key 14 until tomorrow.',
  'Contractors are on floor 12 all week. Their passes are at the desk.',
  'A blue van in B1 has no permit. I left a notice on it.',
  'Radio 3 will not hold its charge. Take radio 5.',
  'A parcel for floor 9 is locked in the post room.',
];

export async function sampleHandover(sample: Sample) {
  const { supervisor, guard, nightGuard, reliefGuard, yardGuard, technician, tower, yard } = sample;
  const towerCrew = [guard, nightGuard, reliefGuard, technician];
  const read = (person: Person | undefined, id: string, at: Instant) =>
    person && sample.at(at, () => person.call('confirmNoteRead', { id, client_id: randomUUID(), at }));

  function post(site: Site, texts: string[], crew: Person[]) {
    texts.forEach((text, index) => {
      const [client_id, day] = [randomUUID(), -6 - index * 3];
      sample.at(sample.timeOn(day, '09:20'), () =>
        supervisor.call('createStandingNote', { client_id, site_id: site.id, text }),
      );
      crew.forEach((person, n) => read(person, client_id, sample.timeOn(day + n, '14:05')));
    });
  }
  post(tower, standing.tower, towerCrew);
  post(yard, standing.yard, [yardGuard]);

  const range = { from: sample.day(-NOTED_DAYS), to: sample.day(0) };
  const { items: shifts } = await supervisor.call('listRosterEntries', { ...range, site_id: tower.id });
  const workerOf = (shift: { user_id: string }) => towerCrew.find(({ id }) => id === shift.user_id);
  const finished = shifts.filter(
    (shift) => isBefore(shift.ends_at, sample.now) && workerOf(shift) !== technician,
  );
  for (const [index, text] of handedOver.entries()) {
    const shift = finished.at(-1 - index);
    const author = shift && workerOf(shift);
    if (!author) continue;
    const note = { client_id: randomUUID(), at: shift.ends_at, site_id: tower.id, text };
    sample.at(note.at, () => author.call('leaveHandoverNote', note));
    // The latest two are left unread, so that every login has one waiting.
    if (index < 2) continue;
    const later = shifts.filter(
      ({ starts_at }) => !isBefore(starts_at, note.at) && isBefore(starts_at, plusMs(note.at, DAY_MS)),
    );
    for (const next of later.filter((each) => workerOf(each) !== author))
      read(workerOf(next), note.client_id, plusMs(next.starts_at, 2 * MINUTE_MS));
  }
}
