import { roles, type Role } from './roles';

type OnePer<List extends readonly unknown[]> = { [Column in keyof List]: boolean };
const Y = true;
const _ = false;

/** What each role may do. Which records it may do that to is each feature's scope, on the server. */
// prettier-ignore
const permissions = {
  //                         admin, supervisor, technician, guard, occupant
  'organization.read':      [Y, Y, Y, Y, Y],
  'organization.manage':    [Y, _, _, _, _],
  'audit.read':             [Y, _, _, _, _],
  'sites.read':             [Y, Y, Y, Y, Y],
  'sites.manage':           [Y, _, _, _, _],
  'users.read':             [Y, Y, Y, Y, _],
  'users.manage':           [Y, _, _, _, _],
  'roster.read':            [Y, Y, Y, Y, _],
  'roster.manage':          [Y, Y, _, _, _],
  'attendance.record':      [Y, Y, Y, Y, _],
  'attendance.manage':      [Y, Y, _, _, _],
  'tags.resolve':           [Y, Y, Y, Y, _],
  'assets.read':            [Y, Y, Y, _, _],
  'assets.manage':          [Y, _, _, _, _],
  'parts.read':             [Y, Y, Y, _, _],
  'parts.manage':           [Y, Y, _, _, _],
  'work_orders.work':       [Y, Y, Y, _, _],
  'work_orders.manage':     [Y, Y, _, _, _],
  'pm_plans.manage':        [Y, Y, _, _, _],
  'routes.read':            [Y, Y, _, Y, _],
  'routes.manage':          [Y, _, _, _, _],
  'patrols.walk':           [Y, Y, _, Y, _],
  'incidents.report':       [Y, Y, Y, Y, _],
  'incidents.manage':       [Y, Y, _, _, _],
  'alerts.raise':           [Y, Y, Y, Y, _],
  'alerts.manage':          [Y, Y, _, _, _],
  'alerts.drill':           [Y, _, _, _, _],
  'requests.submit':        [Y, Y, _, _, Y],
  'requests.withdraw':      [_, _, _, _, Y],
  'requests.rate':          [_, _, _, _, Y],
  'requests.triage':        [Y, Y, _, _, _],
  'inbox.read':             [Y, Y, Y, Y, Y],
  'reports.read':           [Y, Y, _, _, _],
} satisfies Record<string, OnePer<typeof roles>>;

export type Permission = keyof typeof permissions;

export const can = (role: Role | null, permission: Permission) =>
  role !== null && permissions[permission][roles.indexOf(role)] === true;
