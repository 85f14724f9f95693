import type { Sent } from '@keyround/core/api/contract';
import { HOUR_MS, plusMs } from '@keyround/core/values/time';
import type { Step } from '@keyround/core/workOrders/checklist';
import { sampleRegisters } from './parts';
import type { Sample } from './sample';

type Plan = Omit<Sent<'applyPmPlan'>, 'asset_ids' | 'next_due'> & {
  codes: string[];
  firstDay: number;
  by: 'technician' | 'electrician';
};

const FIRST_DAY = -84;
const required = true;

const plans: Plan[] = [
  {
    task: 'Test generator\nRun it on load for 30 minutes. Tell the front desk first.',
    codes: ['GEN-01'],
    by: 'technician',
    firstDay: FIRST_DAY,
    interval_unit: 'week',
    interval_count: 1,
    checklist: [
      { kind: 'tick', label: 'Check oil and coolant', required },
      { kind: 'pass_fail', label: 'Starts within 10 seconds', required },
      { kind: 'reading', label: 'Battery voltage', unit: 'V', min: 24, max: 28, required },
    ],
  },
  {
    task: 'Check booster pump',
    codes: ['PUMP-01'],
    by: 'technician',
    firstDay: -73,
    interval_unit: 'week',
    interval_count: 2,
    checklist: [
      { kind: 'reading', label: 'Outlet pressure', unit: 'bar', min: 5.5, max: 7, required },
      { kind: 'pass_fail', label: 'Shaft seal is dry' },
    ],
  },
  {
    task: 'Replace filters',
    codes: ['AHU-01', 'AHU-02', 'AHU-03'],
    by: 'technician',
    firstDay: -80,
    interval_unit: 'month',
    interval_count: 1,
    checklist: [
      { kind: 'tick', label: 'Isolate the fan', required },
      { kind: 'reading', label: 'Pressure drop', unit: 'Pa', min: 40, max: 150 },
    ],
  },
  {
    task: 'Test fire alarm panel',
    codes: ['FIRE-01', 'FIRE-11'],
    by: 'electrician',
    firstDay: -67,
    interval_unit: 'month',
    interval_count: 1,
    priority: 'high',
    checklist: [{ kind: 'pass_fail', label: 'Sounders work on every floor', required }],
  },
  {
    task: 'Grease the gate',
    codes: ['GATE-01'],
    by: 'electrician',
    firstDay: -51,
    interval_unit: 'week',
    interval_count: 6,
    priority: 'low',
  },
  {
    task: 'Yearly boiler service',
    codes: ['BLR-01', 'BLR-02'],
    by: 'technician',
    firstDay: 17,
    interval_unit: 'month',
    interval_count: 12,
  },
];

/** Readings wander within their limits. */
function answerTo({ kind, min, max }: Step, day: number) {
  if (kind !== 'reading') return { result: kind === 'tick' ? 'done' : 'pass' } as const;
  const share = 0.5 + 0.35 * Math.sin(day / 9);
  return { value: (Number(min) + share * (Number(max) - Number(min))).toFixed(1) };
}

export async function samplePmPlans(sample: Sample) {
  const { supervisor, technician, electrician, stage } = sample;
  const { asset, part } = await sampleRegisters(sample);
  for (const { codes, firstDay, by, ...plan } of plans) {
    const asset_ids = codes.map((code) => asset(code).id);
    await supervisor.call('applyPmPlan', {
      ...plan,
      asset_ids,
      next_due: sample.day(firstDay),
      assignee_id: sample[by].id,
    });
  }

  async function workWhatIsDue(day: number) {
    for (const { id, title, assignee_id } of (
      await supervisor.call('listWorkOrders', { source: 'pm', open: true })
    ).items) {
      const worker = assignee_id === technician.id ? technician : electrician;
      const at = plusMs(stage.clock.now(), -HOUR_MS / 4);
      const { checklist } = await worker.call('setWorkOrderStatus', { id, at, status: 'in_progress' });
      for (const step of checklist)
        await worker.call('answerStep', { id, step: step.key, ...answerTo(step, day) });
      if (title === 'Replace filters')
        await worker.call('takePart', { id, part_id: part('FLT-592').id, qty: 4 });
      await worker.call('logHours', { id, hours: 0.5 });
      await worker.call('setWorkOrderStatus', {
        id,
        status: 'done',
        note: 'Done as planned. Nothing to report.',
      });
    }
  }

  for (let day = Math.max(FIRST_DAY, -sample.fullDays); day <= 0; day++) {
    sample.at(sample.timeOn(day, '00:00'), () => stage.sweep('createDueOrders'));
    // Some days are too busy, which leaves some orders late, and today's still open.
    if (day % 8 !== 0 && day % 21 !== 0) sample.at(sample.timeOn(day, '14:30'), () => workWhatIsDue(day));
  }
}
