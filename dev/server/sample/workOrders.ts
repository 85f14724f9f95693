import { HOUR_MS, plusMs } from '@keyround/core/values/time';
import type { Priority } from '@keyround/core/workOrders/records';
import type { OrderStatus } from '@keyround/core/workOrders/transitions';
import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import { sampleRegisters } from './parts';
import type { Sample } from './sample';

type Job = [
  day: number,
  asset: string,
  priority: Priority,
  title: string,
  reaches: OrderStatus,
  hours?: number,
  note?: string,
  used?: [sku: string, qty: number],
];

// prettier-ignore
const jobs: Job[] = [
  [-86, 'AHU-02',  'medium', 'Fan belt squeals',            'done', 1,    'Belt was glazed. Fitted a new one and set the tension.', ['BLT-1250', 1]],
  [-78, 'LGT-01',  'high',   'Two floodlights out',         'done', 2.5,  'Water in one driver box. Replaced and resealed.', ['FLD-150', 1]],
  [-69, 'PUMP-02', 'urgent', 'Pump leaks at the shaft',     'done', 3,    'New seal kit. Dry after an hour under load.', ['SEA-22', 1]],
  [-61, 'DOOR-01', 'low',    'Entrance door closes slowly', 'done', 0.5,  'Adjusted the closer.'],
  [-54, 'FIRE-01', 'high',   'Panel shows battery fault',   'done', 1,    'Both standby batteries replaced.', ['BAT-12', 2]],
  [-46, 'CHL-01',  'high',   'Chiller trips on start',      'done', 4,    'Contactor was pitted. Replaced, three starts without a trip.', ['CON-25', 1]],
  [-39, 'GATE-01', 'medium', 'Gate stops half open',        'done', 1.5,  'Cleared gravel from the track and greased it.', ['GRS-EP2', 0.25]],
  [-32, 'BLR-02',  'medium', 'Boiler loses pressure',       'done', 2,    'Recharged the expansion vessel.'],
  [-25, 'DOOR-11', 'low',    'Repaint the door frame',      'cancelled', 0, 'Part of the spring painting contract.'],
  [-20, 'AHU-01',  'medium', 'Fan bearing runs hot',        'done', 3.5,  'Replaced both bearings.', ['BRG-6204', 2]],
  [-14, 'MSB-01',  'medium', 'Label the new circuits',      'done', 1,    'Labelled, and updated the chart on the door.'],
  [-12, 'PUMP-01', 'urgent', 'No water above floor 12',     'done', 2.25, 'Seal had failed and the pump lost prime. Replaced and bled.', ['SEA-22', 1]],
  [-11, 'LIFT-03', 'low',    'Car light flickers',          'done', 0.5,  'New tubes.', ['LED-1200', 2]],
  [-9,  'RTU-01',  'medium', 'Warehouse office is cold',    'done', 1.5,  'Belt had snapped.', ['BLT-1250', 1]],
  [-8,  'CMP-01',  'high',   'Compressor cycles too often', 'on_hold', 1, 'Waiting for a pressure switch, promised for Thursday.'],
  [-7,  'GEN-01',  'medium', 'Oil is low',                  'done', 0.5,  'Topped up. No leak found.', ['OIL-1540', 3.5]],
  [-6,  'WH-01',   'low',    'Relief valve drips',          'assigned'],
  [-5,  'LGT-01',  'high',   'Cable damaged at mast 3',     'done', 3,    'Ran new cable and fitted a guard.', ['CBL-325', 18]],
  [-4,  'PUMP-02', 'high',   'Pump is noisy again',         'assigned'],
  [-3,  'AHU-03',  'medium', 'Condensate tray overflows',   'done', 1,    'Flushed the trap.'],
  [-2,  'FIRE-02', 'medium', 'Gauge glass is cracked',      'open'],
  [-1,  'DOOR-07', 'high',   'Dock door drags on its track', 'in_progress', 2, '', ['BRG-6204', 2]],
  [-1,  'GATE-01', 'low',    'Replace the faded sign',      'open'],
  [-1,  'LIFT-02', 'urgent', 'Lift 2 stuck on floor 7',     'assigned'],
];

const daysAllowed = { urgent: 1, high: 2, medium: 5, low: 14 };

export async function sampleWorkOrders(sample: Sample) {
  const { supervisor } = sample;
  const registers = await sampleRegisters(sample);
  const file = await openAsBlob(new URL('../../device/pictures/plant-room.jpg', import.meta.url));

  for (const [n, [day, code, priority, title, reaches, hours, note, used]] of jobs.entries()) {
    const { id: asset_id, site_id, category } = registers.asset(code);
    const worker =
      category === 'Electrical' || site_id === sample.yard.id ? sample.electrician : sample.technician;
    const id = randomUUID();
    const raised = plusMs(sample.timeOn(day, '07:40'), (n % 5) * 0.6 * HOUR_MS);
    const started = plusMs(raised, (priority === 'low' ? 25 : daysAllowed[priority] / 2) * HOUR_MS);
    sample.at(raised, () =>
      supervisor.call('createWorkOrder', {
        client_id: id,
        site_id,
        asset_id,
        title,
        priority,
        assignee_id: reaches === 'open' ? null : worker.id,
        due_date: sample.day(day + daysAllowed[priority]),
      }),
    );
    if (reaches === 'cancelled')
      sample.at(started, () => supervisor.call('setWorkOrderStatus', { id, status: reaches, note }));
    if (!hours) continue;
    sample.at(started, () => worker.call('setWorkOrderStatus', { id, status: 'in_progress' }));
    sample.at(plusMs(started, hours * HOUR_MS), async () => {
      if (used) await worker.call('takePart', { id, part_id: registers.part(used[0]).id, qty: used[1] });
      await worker.call('logHours', { id, hours });
      if (reaches === 'in_progress') return;
      const client_id = randomUUID();
      await worker.call('setWorkOrderStatus', { id, client_id, status: reaches, note });
      if (code.startsWith('PUMP'))
        await worker.call('addOrderEventPhoto', { id: client_id, client_id: randomUUID() }, { file });
    });
  }
}
