import type { Role } from '@keyround/core/access/roles';
import { joinByInvite, signUp } from '../cast';
import type { Stage } from '../stage';

export const SAMPLE_PASSWORD = 'keyround-sample';
export const sampleLogin = (role: Role) => `${role}@example.com`;

/** Two sites, one login for each role at the first, and their colleagues. */
export async function sampleOrganization(stage: Stage) {
  const admin = await signUp(stage, sampleLogin('admin'), 'Farah Malik');
  // The developer's own zone, so that "today" in the sample is their today.
  await admin.call('createOrganization', {
    name: 'Harbourside Estates',
    timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  const tower = await admin.call('createSite', {
    name: 'Harbour Tower',
    lat: 40.7033,
    lng: -74.017,
    radius_m: 120,
    address_note: '1 Quay Street, staff door by the loading dock',
    duty_phone: '+1 212 555 0110',
  });
  const yard = await admin.call('createSite', {
    name: 'Mill Yard',
    lat: 40.7301,
    lng: -73.9542,
    radius_m: 200,
    address_note: 'Gate 2, Mill Lane',
    duty_phone: '+1 212 555 0120',
  });

  const join = (name: string, role: Role, sites: { id: string }[], email = sampleLogin(role)) =>
    joinByInvite(stage, admin, { name, role, email, site_ids: sites.map(({ id }) => id) });
  const [
    supervisor,
    technician,
    guard,
    occupant,
    nightGuard,
    reliefGuard,
    yardGuard,
    electrician,
    neighbour,
  ] = await Promise.all([
    join('Sofía Ortega', 'supervisor', [tower, yard]),
    join('Tomasz Wren', 'technician', [tower, yard]),
    join('Nadia Greene', 'guard', [tower]),
    join('Oliver Chen', 'occupant', [tower]),
    join('Marcus Bell', 'guard', [tower], 'marcus.bell@example.com'),
    join('Amara Diallo', 'guard', [tower, yard], 'amara.diallo@example.com'),
    join('Iñigo Ruiz', 'guard', [yard], 'inigo.ruiz@example.com'),
    join('Priya Nair', 'technician', [yard, tower], 'priya.nair@example.com'),
    join('Hanna Berg', 'occupant', [tower], 'hanna.berg@example.com'),
  ]);
  const logins = { admin, supervisor, technician, guard, occupant };
  await Promise.all(
    Object.values(logins).map((person) => person.call('setPassword', { password: SAMPLE_PASSWORD })),
  );
  return { ...logins, nightGuard, reliefGuard, yardGuard, electrician, neighbour, tower, yard };
}
