import type { NoticeKind } from '@keyround/core/inbox/kinds';
import { isPoorRating } from '@keyround/core/requests/records';
import type { Context } from '../../platform/context';
import type { Feature } from '../../platform/feature';
import type { RequestRow } from '../../requests/visibleRequests';
import { siteOf } from '../details';
import { notify } from '../notify';
import { settleNotices, withdrawNotices } from '../withdrawNotices';

const askingForTriage: NoticeKind[] = ['request_new', 'request_urgent'];

const about = <Details>(request: RequestRow, details: Details) => ({
  orgId: request.org_id,
  siteId: request.site_id,
  recordId: request.id,
  to: 'managers' as const,
  details: { what: request.description, place: request.location, ...details },
});

async function tellOfUrgency(ctx: Context, request: RequestRow, except: string | null) {
  const site = await siteOf(ctx, { orgId: request.org_id, siteId: request.site_id });
  await notify(ctx, 'request_urgent', { ...about(request, { site: site.name }), except });
}

export const requestNews: Feature['on'] = {
  async 'incident.serious'(ctx, incident) {
    await notify(ctx, incident.severity === 'critical' ? 'incident_critical' : 'incident_high', {
      ...incident,
      recordId: incident.incidentId,
      to: 'managers',
      except: incident.reporterId,
      details: {
        who: incident.reporterName,
        site: (await siteOf(ctx, incident)).name,
        what: incident.description,
      },
    });
  },
  'incident.added_to': (ctx, { incident, reporterName, note }) =>
    notify(ctx, 'incident_added_to', {
      orgId: incident.org_id,
      siteId: incident.site_id,
      recordId: incident.id,
      to: 'managers',
      except: incident.reporter_id,
      details: { who: reporterName, note },
    }),
  async 'request.stepped'(ctx, { request, kind, note, actorId }) {
    const news = about(request, { note });
    const records = { orgId: request.org_id, recordIds: [request.id] };
    if (kind === 'withdrawn') return withdrawNotices(ctx, askingForTriage, records);
    if (kind === 'accepted' || kind === 'rejected') await settleNotices(ctx, askingForTriage, records);
    if (kind === 'requester_reply') return notify(ctx, 'request_requester_reply', news);
    await notify(ctx, `request_${kind}`, { ...news, to: [request.requester_id] });
    if (kind !== 'received') return;
    if (request.urgent) await tellOfUrgency(ctx, request, actorId);
    else await notify(ctx, 'request_new', { ...news, except: actorId });
  },
  'request.made_urgent': (ctx, { request, actorId }) => tellOfUrgency(ctx, request, actorId),
  async 'request.rated'(ctx, { request, rating }) {
    if (isPoorRating(rating)) await notify(ctx, 'request_rated_poorly', about(request, { rating }));
  },
};
