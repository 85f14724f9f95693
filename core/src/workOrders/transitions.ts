import { isManager, type Role } from '../access/roles';
import { Problem } from '../problems/problem';
import { isBefore, type Instant } from '../values/time';
import { stepsStillRequired, type Step } from './checklist';

export const orderStatuses = ['open', 'assigned', 'in_progress', 'on_hold', 'done', 'cancelled'] as const;
export type OrderStatus = (typeof orderStatuses)[number];

/** What can be asked for. An open order becomes `assigned` only by getting an assignee. */
const nextStatuses: Record<OrderStatus, OrderStatus[]> = {
  open: ['cancelled'],
  assigned: ['in_progress', 'cancelled'],
  in_progress: ['on_hold', 'done', 'cancelled'],
  on_hold: ['in_progress', 'cancelled'],
  done: [],
  cancelled: [],
};

export const isClosed = (status: OrderStatus) => status === 'done' || status === 'cancelled';

export const statusOnceAssigned = (status: OrderStatus) => (status === 'open' ? 'assigned' : status);

export const isOverdue = (order: { status: OrderStatus; due_at: Instant | null }, now: Instant) =>
  !isClosed(order.status) && order.due_at !== null && isBefore(order.due_at, now);

export function transitionProblem(
  order: { status: OrderStatus; checklist: Step[] },
  to: OrderStatus,
  note = '',
) {
  if (!nextStatuses[order.status].includes(to)) return new Problem('invalid_transition');
  if (to !== 'done') return undefined;
  if (note.trim() === '') return new Problem('completion_note_required');
  const [missing] = stepsStillRequired(order.checklist);
  return missing && new Problem('checklist_incomplete', { step: missing.label });
}

/** A technician can cancel or reword only what they logged themselves. */
export const mayTakeBack = (person: { id: string; role: Role }, order: { created_by: string }) =>
  isManager(person.role) || order.created_by === person.id;
