/** The kinds of record that live events, the app's cache and the audit log speak of. */
export const recordTypes = [
  'organization',
  'site',
  'user',
  'invite',
  'shift_template',
  'roster_entry',
  'leave',
  'attendance',
  'correction',
  'asset',
  'part',
  'work_order',
  'pm_plan',
  'checkpoint',
  'route',
  'patrol_run',
  'incident',
  'alert',
  'request',
  'notice',
] as const;
export type RecordType = (typeof recordTypes)[number];
