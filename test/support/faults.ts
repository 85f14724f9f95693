import { finishOrder } from './maintenance';

/** Orders the repair of a fault, and has the technician finish it. */
export async function repair({ supervisor, technician }, { id }, fields = {}) {
  const order = await supervisor.call('orderIncidentRepair', { id, assignee_id: technician.id, ...fields });
  await technician.call('setWorkOrderStatus', { id: order.id, status: 'in_progress' });
  return finishOrder(technician, order);
}
