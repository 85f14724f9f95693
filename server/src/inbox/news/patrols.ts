import type { RunNews } from '../../patrols/events';
import type { Feature } from '../../platform/feature';
import { inEachLanguage, siteOf, spellInstant, spellTime } from '../details';
import { notify } from '../notify';

const about = <Details>({ orgId, siteId, runId, routeName }: RunNews, details: Details) => ({
  orgId,
  siteId,
  recordId: runId,
  to: 'managers' as const,
  details: { route: routeName, ...details },
});

export const patrolNews: Feature['on'] = {
  async 'patrol.missed'(ctx, run) {
    const { timezone } = await siteOf(ctx, run);
    await notify(ctx, 'patrol_missed', about(run, { when: spellInstant(run.scheduledAt, timezone) }));
  },
  async 'patrol.overrun'(ctx, run) {
    const { name: site, timezone } = await siteOf(ctx, run);
    const last = run.lastCheckpoint;
    const checkpoint = last
      ? inEachLanguage((language) => `${last.name}, ${spellTime(last.at, timezone)[language]}`)
      : { en: 'none yet', es: 'ninguno todavía' };
    await notify(ctx, 'patrol_overrun', about(run, { guard: run.guardName, site, checkpoint }));
  },
  'patrol.suspect': (ctx, run) => notify(ctx, 'patrol_suspect', about(run, { guard: run.guardName })),
};
