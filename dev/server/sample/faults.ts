import { HOUR_MS, plusMs } from '@keyround/core/values/time';
import { randomUUID } from 'node:crypto';
import type { Person } from '../cast';
import { bookRepair } from './repair';
import type { Sample } from './sample';

/** Books a fault at one of the tower's checkpoints, and gives the ways to book what follows. */
async function bookFault(
  sample: Sample,
  by: Person,
  hoursAgo: number,
  { checkpoint, asset, description }: { checkpoint: string; asset?: string; description: string },
) {
  const { supervisor, technician, tower } = sample;
  const id = randomUUID();
  const before = (hours: number) => plusMs(sample.now, -hours * HOUR_MS);
  const checkpoints = await supervisor.call('listCheckpoints', { site_id: tower.id });
  const assets = asset ? await supervisor.call('listAssets', { q: asset }) : undefined;
  sample.at(before(hoursAgo), () =>
    by.call('reportIncident', {
      client_id: id,
      at: before(hoursAgo),
      site_id: tower.id,
      category: 'maintenance',
      severity: 'medium',
      description,
      checkpoint_id: checkpoints.items.find(({ name }) => name === checkpoint)?.id,
      asset_id: assets?.items[0]?.id,
    }),
  );
  return {
    repair: (hours: number, note?: string) =>
      bookRepair(
        sample,
        { at: before(hours), technician, note },
        async (assignee_id) => (await supervisor.call('orderIncidentRepair', { id, assignee_id })).id,
      ),
    check: (guard: Person, hours: number, fixed: boolean, note?: string) =>
      sample.at(before(hours), () =>
        guard.call('verifyRepair', { id, client_id: randomUUID(), at: before(hours), fixed, note }),
      ),
  };
}

/** One fault at each stage, along the perimeter round. Its first checkpoint asks whether one is fixed. */
export async function sampleFaults(sample: Sample) {
  const { guard, nightGuard, reliefGuard } = sample;
  const pump = await bookFault(sample, guard, 190, {
    checkpoint: 'Pump room, B2',
    asset: 'PUMP-01',
    description: 'The pump drips at its outlet flange',
  });
  pump.repair(178, 'Tightened the flange bolts.');
  pump.check(nightGuard, 165, false, 'Slower, but there is a fresh puddle.');
  pump.repair(154, 'Fitted a new gasket.');
  pump.check(nightGuard, 141, true);

  const gate = await bookFault(sample, nightGuard, 70, {
    checkpoint: 'Quay gate',
    description: 'The gate drags on the ground',
  });
  gate.repair(50, 'Packed the lower hinge.');
  gate.check(reliefGuard, 7, false, 'It still has to be lifted to close.');

  const door = await bookFault(sample, guard, 45, {
    checkpoint: 'Main lobby',
    asset: 'DOOR-01',
    description: 'The left street door does not lock',
  });
  door.repair(12, 'Realigned the strike plate.');

  const lamp = await bookFault(sample, reliefGuard, 5, {
    checkpoint: 'Loading dock',
    description: 'The light over the dock is out',
  });
  lamp.repair(3);
}
