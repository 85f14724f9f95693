import type { AlertWay } from '@keyround/core/alerts/contract';
import { setTimeout as sleep } from 'node:timers/promises';
import { emit, type Context } from '../platform/context';
import { layOut } from '../platform/mail/letter';
import { pushSenderOf } from '../push/sendPush';
import { respondersTo, type AlertRow } from './history';
import { recordReach } from './reach';
import { wordAlert, type PlacedAlert } from './wording';

/** A way that fails is tried again after each of these, rather than only with the next send. */
const RETRY_PAUSES_MS = [2000, 10_000, 30_000];

interface Errand {
  userId: string;
  way: AlertWay;
  /** Resolves with false where the person has no such way. */
  run: () => Promise<boolean>;
}

const isStillWanted = ({ db }: Context, { org_id, id, sends }: AlertRow) =>
  db
    .selectFrom('alerts')
    .select('id')
    .where((eb) => eb.and({ org_id, id, sends, status: 'active' }))
    .executeTakeFirst();

async function persist(ctx: Context, alert: AlertRow, { run, ...who }: Errand, signal: AbortSignal) {
  for (const pauseMs of [...RETRY_PAUSES_MS, null]) {
    const outcome = await run().catch((err: unknown) => ctx.log.warn({ err }, `an SOS ${who.way} failed`));
    if (outcome === false) return;
    await recordReach(ctx, alert, { ...who, worked: outcome === true });
    if (outcome === true || pauseMs === null) return;
    await sleep(pauseMs, undefined, { signal });
    if (!(await isStillWanted(ctx, alert))) return;
  }
}

/**
 * One send, to every responder by every way at once. It goes past the job queue, and nothing in it waits for anything
 * else, so neither other mail nor a dead server can hold it up. Resolves once all is under way, with the errands.
 */
export async function deliver(ctx: Context, alert: AlertRow & PlacedAlert, signal: AbortSignal) {
  const sender = pushSenderOf(ctx);
  const errands: Errand[] = [];
  for (const { id: userId, email, language, silent } of await respondersTo(ctx, alert)) {
    const { push, letter } = wordAlert(alert, language, ctx.settings.PUBLIC_URL);
    const mail = layOut({ ...letter, to: email });
    errands.push({ userId, way: 'mail', run: () => ctx.mailer.send(mail).then(() => true) });
    if (silent) continue;
    await emit(ctx, 'people.told', { userIds: [userId], notice: push });
    if (sender)
      errands.push({ userId, way: 'push', run: async () => (await sender.send([userId], push)).length > 0 });
  }
  return errands.map((errand) =>
    persist(ctx, alert, errand, signal).catch((err: unknown) => {
      if (!signal.aborted) ctx.log.warn({ err }, 'the fate of an SOS send could not be stored');
    }),
  );
}
