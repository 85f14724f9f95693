import { DAY_MS } from '@keyround/core/values/time';
import type { MemberContext } from '../platform/context';
import { spend } from '../platform/throttle';

/** Counts mail that an organization sends to addresses of its own choosing. */
export const spendInvites = (ctx: MemberContext, count: number) =>
  spend(
    ctx,
    { name: 'invites', limit: ctx.settings.INVITES_PER_DAY, windowMs: DAY_MS, refusal: 'too_many_invites' },
    ctx.caller.orgId,
    count,
  );
