export const TAP = {
  category: 'Plumbing',
  location: 'Floor 4 kitchen',
  description: 'The tap keeps dripping',
};

export const sendRequest = (person, site, fields = {}) =>
  person.call('submitRequest', { site_id: site.id, ...TAP, ...fields });

export const reportIncident = (server, person, site, fields = {}) =>
  person.call('reportIncident', {
    ...server.stamp(),
    site_id: site.id,
    category: 'maintenance',
    severity: 'medium',
    description: 'Dock door sticks',
    ...fields,
  });

/** Takes a request through triage and its work order to done. */
export async function resolveRequest({ supervisor, technician }, { id }) {
  const { work_order_id } = await supervisor.call('convertRequest', { id, assignee_id: technician.id });
  await technician.call('setWorkOrderStatus', { id: work_order_id, status: 'in_progress' });
  await technician.call('setWorkOrderStatus', { id: work_order_id, status: 'done', note: 'New washer' });
}

/** A new organization with one person in each of these roles. */
export async function staffedWith(server, ...roles) {
  const organization = await server.organization({ duty_phone: '+1 212 555 0110' });
  const people = await Promise.all(roles.map(async (role) => [role, await organization.add(role)]));
  return { ...organization, ...Object.fromEntries(people) };
}

export const issuePoster = async ({ admin, site }) =>
  (await admin.call('issuePoster', { id: site.id })).url.split('/').at(-1);
