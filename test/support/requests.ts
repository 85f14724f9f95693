export const TAP = {
  category: 'Plumbing',
  location: 'Floor 4 kitchen',
  description: 'The tap keeps dripping',
};

export const sendRequest = (person, site, fields = {}) =>
  person.call('submitRequest', { site_id: site.id, ...TAP, ...fields });

/** Takes a request through triage and its work order to done. */
export async function resolveRequest({ supervisor, technician }, { id }) {
  const { work_order_id } = await supervisor.call('convertRequest', { id, assignee_id: technician.id });
  await technician.call('setWorkOrderStatus', { id: work_order_id, status: 'in_progress' });
  await technician.call('setWorkOrderStatus', { id: work_order_id, status: 'done', note: 'New washer' });
}

export const issuePoster = async ({ admin, site }) =>
  (await admin.call('issuePoster', { id: site.id })).url.split('/').at(-1);
