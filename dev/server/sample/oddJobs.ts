import { weekdayOf } from '@keyround/core/values/time';
import { bookRepair } from './repair';
import type { Sample } from './sample';

type OddJob = [site: 'tower' | 'yard', title: string, note: string];

const FRIDAY = 5;

// prettier-ignore
const oddJobs = (floor: number, bay: number): OddJob[] => [
  ['tower', `Corridor light out, floor ${floor}`,      'New tube and starter.'],
  ['yard',  `Drain is blocked at bay ${bay}`,          'Lifted the grate and cleared the leaves.'],
  ['tower', `Door closer leaks oil, floor ${floor}`,   'Fitted a new closer and set its speed.'],
  ['tower', `Radiator stays cold, floor ${floor}`,     'Bled it and freed the valve.'],
  ['yard',  `Dock buffer is loose at bay ${bay}`,      'Fitted longer anchors.'],
  ['tower', `Stained ceiling tile, floor ${floor}`,    'Lagged the sweating pipe above it and changed the tile.'],
  ['tower', `Hand dryer is dead, floor ${floor}`,      'The fuse had blown. Replaced and tested.'],
  ['yard',  `Socket cover is broken at bay ${bay}`,    'New weatherproof cover.'],
  ['tower', `Window will not lock, floor ${floor}`,    'Moved the keep and oiled the handle.'],
];

/** The small work between the larger stories: one job on each working day. */
export function sampleOddJobs(sample: Sample) {
  for (let daysAgo = sample.fullDays; daysAgo > 1; daysAgo--) {
    if (weekdayOf(sample.day(-daysAgo)) > FRIDAY) continue;
    const jobs = oddJobs(2 + ((daysAgo * 5) % 13), 1 + (daysAgo % 4));
    const [site, title, note] = jobs[daysAgo % jobs.length] as OddJob;
    const technician = site === 'yard' ? sample.electrician : sample.technician;
    const order = {
      site_id: sample[site].id,
      title,
      priority: 'low',
      due_date: sample.day(7 - daysAgo),
    } as const;
    bookRepair(
      sample,
      { at: sample.timeOn(-daysAgo, `1${daysAgo % 4}:${15 + (daysAgo % 40)}`), technician, note },
      async (assignee_id) => (await sample.supervisor.call('createWorkOrder', { ...order, assignee_id })).id,
    );
  }
}
