import type { Received } from '@keyround/core/api/contract';
import { sql } from 'kysely';
import type { MemberContext } from '../platform/context';
import { onOurClock } from '../platform/deviceClock';
import { AlreadyStored } from '../platform/http/handler';
import { sendAfterCommit } from './events';
import { addToTimeline, announceAlert, changeAlert, type AlertRow } from './history';
import { lockOwnAlert } from './ownSos';
import { newerPosition, siteOfSos } from './whereabouts';

type Hold = Received<'raiseAlert'>;

async function holdAgain(ctx: MemberContext, alert: AlertRow, hold: Hold, site_id: string | null) {
  const hasMoved = site_id !== alert.site_id;
  // One that is already ringing for the same people keeps its rhythm.
  const isNews = alert.status !== 'active' || alert.safe_at !== null || hasMoved;
  await changeAlert(
    ctx,
    alert,
    {
      ...newerPosition(ctx, hold, alert.located_at),
      ...(isNews && { next_send_at: ctx.now, leased_until: null }),
      site_id,
      status: 'active',
      last_held_at: hold.at,
      safe_at: null,
      ack_by: null,
      ack_at: null,
    },
    { kind: 'raised_again', at: onOurClock(ctx, hold.at), user_id: alert.user_id },
  );
  if (hasMoved) await announceAlert(ctx, alert);
  if (isNews) await sendAfterCommit(ctx, alert.id);
  return new AlreadyStored(alert.id);
}

export async function raiseAlert(ctx: MemberContext, hold: Hold) {
  const { db, caller, now } = ctx;
  // Two holds at once take turns, so that the second finds the first's alert instead of being refused.
  await sql`select pg_advisory_xact_lock(hashtextextended(${`sos ${caller.id}`}, 0))`.execute(db);
  const open = await lockOwnAlert(ctx);
  const site_id = await siteOfSos(ctx, hold.site_id, open?.site_id);
  if (open) return holdAgain(ctx, open, hold, site_id ?? open.site_id);

  const alert = await db
    .insertInto('alerts')
    .values({
      ...newerPosition(ctx, hold, null),
      org_id: caller.orgId,
      id: hold.client_id,
      user_id: caller.id,
      site_id,
      at: hold.at,
      last_held_at: hold.at,
      raised_at: onOurClock(ctx, hold.at),
      received_at: now,
      next_send_at: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await addToTimeline(ctx, alert, { kind: 'raised', at: alert.raised_at, user_id: caller.id });
  await sendAfterCommit(ctx, alert.id);
  return alert.id;
}
