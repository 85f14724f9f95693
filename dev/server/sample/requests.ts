import type { UsualCategory } from '@keyround/core/requests/categories';
import { HOUR_MS, plusMs, type Instant } from '@keyround/core/values/time';
import { randomUUID } from 'node:crypto';
import type { Person } from '../cast';
import { bookRepair } from './repair';
import type { Sample } from './sample';

type Words = [category: UsualCategory, location: string, description: string];

// prettier-ignore
const resolved: [day: number, words: Words, done: string, rating?: number, feedback?: string][] = [
  [-86, ['Heating and cooling', 'Suite 7B', 'The meeting room is freezing'], 'Freed a stuck valve.', 5],
  [-77, ['Doors and locks', 'Floor 11', 'Our pass reader is dead'], 'Replaced its power supply.', 4],
  [-63, ['Plumbing', 'Floor 7 washroom', 'Toilet keeps running'], 'New fill valve.', 5, 'Same day, thank you'],
  [-52, ['Lights and power', 'Suite 11A', 'Sockets by the window have no power'], 'Reset the breaker.', 3],
  [-40, ['Cleaning', 'Lift 2', 'Coffee spilled on the floor'], 'Cleaned.', 5],
  [-27, ['Heating and cooling', 'Suite 11A', 'The vent rattles all day'], 'Tightened the grille.', 2, 'Quieter, but it still rattles'],
  [-18, ['Doors and locks', 'Bike store', 'The door won’t shut behind you'], 'Adjusted the closer.', 4],
  [-13, ['Heating and cooling', 'Suite 11A', 'The vent is rattling again'], 'Replaced the damper.', 5, 'Silence at last'],
  [-10, ['Lights and power', 'Floor 7 corridor', 'A ceiling light flickers'], 'New LED panel.', 5],
  [-7, ['Plumbing', 'Floor 11 kitchen', 'The sink drains very slowly'], 'Cleared the trap.', 4],
  [-3, ['Other', 'Suite 7B', 'A blind has come off its rail'], 'Refitted with new clips.'],
];

// prettier-ignore
const phonedFromTheYard: [day: number, words: Words, done: string][] = [
  [-68, ['Lights and power', 'Unit 3', 'The forklift charger trips the breaker'], 'Moved it to its own circuit.'],
  [-36, ['Plumbing', 'Drivers’ washroom', 'No hot water'], 'Replaced the heater’s thermostat.'],
  [-5, ['Doors and locks', 'Unit 3', 'The side door’s lock is stiff'], 'New cylinder. Both keys handed over.'],
];

export async function sampleRequests(sample: Sample) {
  const { admin, supervisor, technician, electrician, occupant, neighbour, tower, stage } = sample;
  const hoursAgo = (hours: number) => plusMs(sample.now, -hours * HOUR_MS);

  function send(sender: Person, at: Instant, [category, location, description]: Words, more = {}) {
    const id = randomUUID();
    sample.at(at, () =>
      sender.call('submitRequest', {
        client_id: id,
        site_id: tower.id,
        category,
        location,
        description,
        ...more,
      }),
    );
    return id;
  }
  const convert = (id: string) => async (assignee_id: string) =>
    (await supervisor.call('convertRequest', { id, assignee_id })).work_order_id;

  resolved.forEach(([day, words, note, rating, feedback], index) => {
    const sender = index % 2 === 0 ? occupant : neighbour;
    const id = send(sender, sample.timeOn(day, '09:10'), words);
    const at = sample.timeOn(day, `${10 + (index % 4)}:05`);
    bookRepair(
      sample,
      { at, note, technician: words[0] === 'Lights and power' ? electrician : technician },
      convert(id),
    );
    if (rating)
      sample.at(sample.timeOn(day, '17:30'), () => sender.call('rateRequest', { id, rating, feedback }));
  });

  const pictures = send(occupant, sample.timeOn(-8, '11:20'), [
    'Other',
    'Suite 7B',
    'Could someone hang our pictures?',
  ]);
  sample.at(sample.timeOn(-8, '12:05'), () =>
    supervisor.call('rejectRequest', {
      id: pictures,
      reason: 'Tenants arrange their own decorating. Reception can recommend a firm.',
    }),
  );

  const draught = send(occupant, sample.timeOn(-22, '10:40'), [
    'Heating and cooling',
    'Suite 7B',
    'A cold draught by the desks',
  ]);
  sample.at(sample.timeOn(-22, '11:05'), () => occupant.call('withdrawRequest', { id: draught }));

  const haulier = {
    site_id: sample.yard.id,
    contact_name: 'Canal Freight',
    contact_phone: '+1 212 555 0177',
  };
  for (const [day, words, note] of phonedFromTheYard) {
    const id = send(supervisor, sample.timeOn(day, '09:35'), words, haulier);
    bookRepair(sample, { at: sample.timeOn(day, '10:20'), note, technician: electrician }, convert(id));
  }

  const tap = send(occupant, sample.timeOn(-1, '08:50'), [
    'Plumbing',
    'Floor 7 kitchen',
    'The tap keeps dripping',
  ]);
  bookRepair(sample, { at: sample.timeOn(-1, '09:30'), technician }, convert(tap));
  sample.at(sample.timeOn(-1, '11:15'), () =>
    supervisor.call('replyToRequest', { id: tap, note: 'It needs a new cartridge, which is on its way.' }),
  );
  sample.at(sample.timeOn(-1, '11:40'), () =>
    occupant.call('replyToRequest', { id: tap, note: 'Great, thanks.' }),
  );

  send(neighbour, hoursAgo(5), ['Plumbing', 'Kitchen, floor 7', 'Dripping tap at the sink']);
  send(supervisor, hoursAgo(0.4), ['Lights and power', 'Ground floor café', 'No power to the fridges'], {
    urgent: true,
    contact_name: 'Quay Café',
    contact_phone: '+1 212 555 0142',
  });

  const { url } = await admin.call('issuePoster', { id: tower.id });
  const code = url?.split('/').at(-1) ?? '';
  sample.at(hoursAgo(2), () =>
    stage.visitor.call('submitPublicRequest', {
      code,
      category: 'Doors and locks',
      location: 'Main entrance',
      description: 'The side door slams in the wind',
    }),
  );
}
