import type { PushPayload } from '@keyround/core/push/pushService';
import { HOUR_MS, isBefore, plusMs, type Instant } from '@keyround/core/values/time';
import { sql } from 'kysely';
import { emit, type Context } from '../platform/context';
import { enqueue, type Jobs } from '../platform/jobs/enqueue';
import { gatewaySender } from './gateway';

declare module '../platform/jobs/enqueue' {
  interface Jobs {
    sendPush: { userIds: string[]; payload: PushPayload; staleAt: Instant };
  }
}

const AHEAD_OF_MAIL = -2;
const WORTH_SENDING_MS = HOUR_MS;

/** Whether the `users` row in the enclosing query has an SOS open. They may be hiding, so their phone stays silent. */
export const mustStaySilent = sql<boolean>`exists (
  select from alerts where user_id = users.id and status <> 'resolved' and not drill and safe_at is null
)`;

/** Undefined where the operator runs no gateway. */
export function pushSenderOf(ctx: Context) {
  const address = ctx.settings.PUSH_GATEWAY_URL;
  return address ? gatewaySender(ctx, address) : ctx.push;
}

/** After the commit, tells open apps down their sockets, and closed ones through the gateway, with retries. */
export async function queuePush(ctx: Context, userIds: string[], payload: PushPayload) {
  await emit(ctx, 'people.told', { userIds, notice: payload });
  if (!pushSenderOf(ctx)) return;
  await enqueue(
    ctx,
    'sendPush',
    { userIds, payload, staleAt: plusMs(ctx.now, WORTH_SENDING_MS) },
    AHEAD_OF_MAIL,
  );
}

export async function sendPush(ctx: Context, { userIds, payload, staleAt }: Jobs['sendPush']) {
  if (isBefore(ctx.now, staleAt)) await pushSenderOf(ctx)?.send(userIds, payload);
}
