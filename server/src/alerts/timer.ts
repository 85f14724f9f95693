import { nextSendAt } from '@keyround/core/alerts/rules';
import { plusMs, SECOND_MS } from '@keyround/core/values/time';
import { sql } from 'kysely';
import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../platform/context';
import { lookUp } from '../platform/database/lookUp';
import { deliver } from './deliver';
import { addToTimeline, type AlertRow } from './history';
import { allAlerts } from './readAlerts';

const TICK_MS = SECOND_MS;
/** If the instance that claimed a send dies, another makes it after this long. */
const LEASE_MS = 15 * SECOND_MS;
/** A send counts as made after this long even if a way still hangs, or its lease would run out and it would go twice. */
const PATIENCE_MS = 10 * SECOND_MS;
/** Past this many, sends are only counted. */
const SENDS_ON_TIMELINE = 30;

async function claimDue({ db, now }: Context) {
  const { rows } = await sql<AlertRow>`
    update alerts set leased_until = ${plusMs(now, LEASE_MS)}, sends = sends + 1
    where (org_id, id) in (
      select org_id, id from alerts
      where next_send_at <= ${now} and (leased_until is null or leased_until <= ${now})
      for no key update skip locked
    )
    returning *`.execute(db);
  return rows;
}

const readPlaced = (ctx: Context, { org_id, id }: AlertRow) =>
  allAlerts(ctx)
    .innerJoin('organizations', 'organizations.id', 'alerts.org_id')
    .leftJoin('sites', (join) =>
      join.onRef('sites.org_id', '=', 'alerts.org_id').onRef('sites.id', '=', 'alerts.site_id'),
    )
    .select((eb) => [
      'sites.name as site_name',
      lookUp('users', 'email', 'alerts.user_id').$notNull().as('sender_email'),
      eb.fn.coalesce('sites.timezone', 'organizations.timezone').as('timezone'),
    ])
    .where('alerts.org_id', '=', org_id)
    .where('alerts.id', '=', id)
    .executeTakeFirstOrThrow();

async function send(ctx: Context, claimed: AlertRow, stopping: AbortSignal) {
  const { org_id, id, sends, next_send_at } = claimed;
  const errands = await deliver(ctx, await readPlaced(ctx, claimed), stopping);
  if (sends <= SENDS_ON_TIMELINE) await addToTimeline(ctx, claimed, { kind: 'sent', at: ctx.now });
  await Promise.race([Promise.all(errands), sleep(PATIENCE_MS, undefined, { ref: false })]);
  // An acknowledgement or a new hold meanwhile has ended the lease, and has the last word.
  await ctx.db
    .updateTable('alerts')
    .set({ next_send_at: nextSendAt(next_send_at ?? ctx.now, ctx.now), leased_until: null })
    .where((eb) => eb.and({ org_id, id, sends }))
    .where('leased_until', 'is not', null)
    .execute();
}

/** Makes the sends that are due. It keeps out of the job queue, where a killed worker's job stays locked for hours. */
export function createSosTimer(newContext: () => Context) {
  const stopping = new AbortController();
  const underWay = new Set<Promise<unknown>>();
  let interval: NodeJS.Timeout | undefined;

  function tick() {
    const ctx = newContext();
    const complain = (err: unknown) => ctx.log.error({ err }, 'an SOS that is due could not be sent');
    const work = claimDue(ctx)
      .then((due) => Promise.all(due.map((alert) => send(ctx, alert, stopping.signal).catch(complain))))
      .catch((err: unknown) => ctx.log.warn({ err }, 'the SOS timer could not read the database'))
      .finally(() => underWay.delete(work));
    underWay.add(work);
  }

  setMaxListeners(0, stopping.signal);
  return {
    tick,
    start: () => void (interval = setInterval(tick, TICK_MS)),
    settled: () => Promise.all(underWay),
    async stop() {
      clearInterval(interval);
      stopping.abort();
      await Promise.all(underWay);
    },
  };
}
