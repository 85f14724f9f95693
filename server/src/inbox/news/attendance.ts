import { groupBy } from '@keyround/core/values/groupBy';
import { isBefore, msBetween } from '@keyround/core/values/time';
import type { Events } from '../../platform/events';
import type { Feature } from '../../platform/feature';
import { siteOf, spellShifts } from '../details';
import { notify } from '../notify';
import { settleNotices } from '../withdrawNotices';

const about = ({ orgId, correction }: Events['correction.claimed']) => ({
  orgId,
  siteId: correction.site_id,
  recordId: correction.stay_id,
});

export const attendanceNews: Feature['on'] = {
  /** One notice for each person and site, however many shifts; and none for tidying up the past. */
  async 'roster.changed'(ctx, { orgId, actorId, change, entries }) {
    const coming = entries
      .filter(({ ends_at }) => isBefore(ctx.now, ends_at))
      .sort((a, b) => msBetween(b.starts_at, a.starts_at));
    for (const shifts of groupBy(coming, (entry) => entry.user_id + entry.site_id).values()) {
      const [first] = shifts;
      const place = { orgId, siteId: first.site_id };
      await notify(ctx, `shifts_${change}`, {
        ...place,
        recordId: first.id,
        to: [first.user_id],
        except: actorId,
        details: spellShifts(shifts, await siteOf(ctx, place)),
      });
    }
  },
  'correction.claimed'(ctx, event) {
    const { user_id, user_name: who, reason } = event.correction;
    return notify(ctx, 'correction_claimed', {
      ...about(event),
      to: 'managers',
      except: user_id,
      details: { who, reason },
    });
  },
  async 'correction.decided'(ctx, event) {
    const { status, user_id, decided_by, decided_by_name, decision_note, reason } = event.correction;
    await settleNotices(ctx, ['correction_claimed'], {
      orgId: event.orgId,
      recordIds: [event.correction.stay_id],
    });
    return notify(ctx, status === 'rejected' ? 'correction_rejected' : 'correction_approved', {
      ...about(event),
      to: [user_id],
      except: decided_by,
      details: { who: decided_by_name ?? '', reason: decision_note || reason },
    });
  },
};
