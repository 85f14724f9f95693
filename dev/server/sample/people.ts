import { joinByInvite } from '../cast';
import type { Sample } from './sample';

export async function samplePeople(sample: Sample) {
  const { admin, stage, tower, yard } = sample;
  const { supervisor, technician, electrician, guard, nightGuard, reliefGuard, yardGuard } = sample;
  await admin.call('editOrganization', { id: tower.org_id, labour_rate: 35, emergency_phone: '911' });
  const staff = [supervisor, technician, electrician, guard, nightGuard, reliefGuard, yardGuard];
  for (const [n, { id }] of staff.entries()) {
    await admin.call('editUser', {
      id,
      staff_number: `0${410 + n * 7}`,
      phone: `+1 212 555 01${41 + n * 3}`,
    });
  }

  // The sample is longer than the 90 days that a session may lie idle.
  const everyone = [...staff, sample.occupant, sample.neighbour];
  sample.at(sample.timeOn(-45, '08:30'), () => Promise.all(everyone.map((each) => each.call('getMe'))));

  const leaver = await joinByInvite(stage, admin, {
    name: 'Dmitri Volkov',
    email: 'dmitri.volkov@example.com',
    role: 'guard',
    site_ids: [yard.id],
  });
  sample.at(sample.timeOn(-40, '16:20'), () => admin.call('editUser', { id: leaver.id, active: false }));
  sample.at(sample.timeOn(-12, '10:05'), () =>
    admin.call('editUser', { id: electrician.id, labour_rate: 48 }),
  );
  sample.at(sample.timeOn(-9, '11:30'), () =>
    admin.call('createInvite', { email: 'lena.fischer@example.com', role: 'guard', site_ids: [yard.id] }),
  );
  sample.at(sample.timeOn(-1, '15:10'), () =>
    admin.call('createInvites', {
      emails: ['reception@example.com', 'sam.okafor@example.com'],
      role: 'occupant',
      site_ids: [tower.id],
    }),
  );
}
