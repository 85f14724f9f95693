import type { Instant } from '@keyround/core/values/time';
import { emit, type Context } from '../platform/context';

/** What a notice needs to say which run it is about. */
export interface RunNews {
  orgId: string;
  siteId: string;
  runId: string;
  routeName: string;
}

declare module '../platform/events' {
  interface Events {
    'patrol.missed': RunNews & { scheduledAt: Instant };
    /** Still under way past its expected time and tolerance. Raised once. */
    'patrol.overrun': RunNews & {
      guardId: string;
      guardName: string;
      startedAt: Instant;
      lastCheckpoint: { name: string; at: Instant } | null;
    };
    /** Raised when a run turns suspect, not for each further scan. */
    'patrol.suspect': RunNews & { guardId: string; guardName: string };
  }
}

export const announceRun = (ctx: Context, run: { org_id: string; id: string; site_id: string }) =>
  emit(ctx, 'record.changed', {
    type: 'patrol_run',
    id: run.id,
    orgId: run.org_id,
    siteId: run.site_id,
    alsoRoles: ['guard'],
  });
