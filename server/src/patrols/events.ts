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

type Announced = { org_id: string; id: string; site_id: string };

const recordOf = ({ id, org_id, site_id }: Announced) =>
  ({ type: 'patrol_run', id, orgId: org_id, siteId: site_id }) as const;

export const announceRun = (ctx: Context, run: Announced) =>
  emit(ctx, 'record.changed', { ...recordOf(run), alsoRoles: ['guard'] });

/** Leaves out the site's other guards, whose phones would each fetch their routes again at every scan. */
export const announceProgress = (ctx: Context, run: Announced & { guard_id: string }) =>
  emit(ctx, 'record.changed', { ...recordOf(run), alsoUsers: [run.guard_id] });
