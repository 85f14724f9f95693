import type { Feature } from '../../platform/feature';
import { siteOf, spellInstant } from '../details';
import { notify } from '../notify';

export const patrolNews: Feature['on'] = {
  async 'patrol.missed'(ctx, run) {
    const when = spellInstant(run.scheduledAt, (await siteOf(ctx, run)).timezone);
    const details = { route: run.routeName, when };
    await notify(ctx, 'patrol_missed', { ...run, recordId: run.runId, to: 'managers', details });
  },
};
