import type { Events } from '../../platform/events';
import type { Feature } from '../../platform/feature';
import { nameOf, spellAmount } from '../details';
import { notify } from '../notify';

const about = <Details>({ order, actorId }: Events['work_order.assigned'], details: Details) => ({
  orgId: order.org_id,
  siteId: order.site_id,
  recordId: order.id,
  to: [order.assignee_id],
  except: actorId,
  details: { number: order.number, title: order.title, ...details },
});

export const workNews: Feature['on'] = {
  'work_order.assigned': (ctx, event) => notify(ctx, 'work_assigned', about(event, {})),
  async 'work_order.commented'(ctx, event) {
    const news = about(event, { who: await nameOf(ctx, event.actorId), note: event.note });
    // What the assignee writes is for those who run the work, and what anyone else writes is for the assignee.
    const isForManagers = [event.actorId, null].includes(event.order.assignee_id);
    await notify(ctx, 'work_commented', isForManagers ? { ...news, to: 'managers' } : news);
  },
  async 'work_order.status_changed'(ctx, event) {
    if (event.order.status === 'cancelled') await notify(ctx, 'work_cancelled', about(event, {}));
  },
  async 'work_order.worked_after_cancel'(ctx, event) {
    const news = about(event, { who: await nameOf(ctx, event.actorId) });
    await notify(ctx, 'work_after_cancel', { ...news, to: 'managers' });
  },
  'part.ran_low': (ctx, { part }) =>
    notify(ctx, 'low_stock', {
      orgId: part.org_id,
      siteId: null,
      recordId: part.id,
      to: 'managers',
      details: {
        part: part.name,
        qty: spellAmount(part.qty),
        unit: part.unit,
        minimum: spellAmount(part.min_qty),
      },
    }),
};
