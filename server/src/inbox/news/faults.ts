import type { IncidentRow } from '../../incidents/visibleIncidents';
import type { Feature } from '../../platform/feature';
import { siteOf } from '../details';
import { notify } from '../notify';

const about = (fault: IncidentRow) => ({ orgId: fault.org_id, siteId: fault.site_id, recordId: fault.id });

export const faultNews: Feature['on'] = {
  'incident.repaired': (ctx, { fault, actorId }) =>
    notify(ctx, 'fault_repaired', {
      ...about(fault),
      to: [fault.reporter_id],
      except: actorId,
      details: { what: fault.description },
    }),
  async 'incident.not_fixed'(ctx, { fault, checker }) {
    const site = await siteOf(ctx, about(fault));
    await notify(ctx, 'fault_not_fixed', {
      ...about(fault),
      to: 'managers',
      except: checker.id,
      details: { who: checker.name, site: site.name, what: fault.description },
    });
  },
};
