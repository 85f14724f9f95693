import { randomUUID } from 'node:crypto';
import { addAsset } from './assets';

// Each takes an organization or an access test's place.

export const addPart = ({ admin }, fields = {}) =>
  admin.call('createPart', {
    name: 'Roller bearing',
    sku: randomUUID(),
    unit: 'pcs',
    qty: 5,
    min_qty: 0,
    unit_cost: 10,
    ...fields,
  });

export const addOrder = ({ admin, site }, fields = {}) =>
  admin.call('createWorkOrder', {
    site_id: site.id,
    title: 'Dock door sticks',
    priority: 'medium',
    ...fields,
  });

export async function addStartedOrder(place, technician, fields = {}) {
  const { id } = await addOrder(place, { assignee_id: technician.id, ...fields });
  return technician.call('setWorkOrderStatus', { id, status: 'in_progress' });
}

export const finishOrder = (person, { id }, fields = {}) =>
  person.call('setWorkOrderStatus', { id, status: 'done', note: 'Fixed', ...fields });

export const weeklyPlan = {
  task: 'Replace filters',
  interval_unit: 'week',
  interval_count: 1,
  next_due: '2027-01-12',
};

export const addPlan = async (place, fields = {}) =>
  place.admin.call('createPmPlan', {
    ...weeklyPlan,
    asset_id: fields.asset_id ?? (await addAsset(place)).id,
    ...fields,
  });
