import type { Role } from '@keyround/core/access/roles';
import type { RecordType } from '@keyround/core/api/recordTypes';

/**
 * What a feature tells those above it. Each feature adds its own to this interface, in its `events.ts`.
 * Handlers run in the transaction that raised the event.
 */
export interface Events {
  /** A hint for open screens. It reaches the managers of the site (of any, if null), and the others named. */
  'record.changed': {
    type: RecordType;
    id: string;
    orgId: string;
    siteId: string | null;
    /** Narrows them, for a record that supervisors may not read. */
    managers?: readonly ['admin'];
    alsoRoles?: readonly Role[];
    alsoUsers?: readonly (string | null)[];
  };
  /** A change that an admin may have to account for. `before` is null for a new record, `after` for a removed one. */
  'record.audited': {
    type: RecordType;
    id: string;
    orgId: string;
    actorId: string;
    label: string;
    before: Record<string, unknown> | null;
    after: Record<string, unknown> | null;
  };
  /** The same for many at once. */
  'records.audited': Events['record.audited'][];
}
