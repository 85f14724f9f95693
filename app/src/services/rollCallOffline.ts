import { managerRoles } from '@keyround/core/access/roles';
import { textsOf } from '../i18n/i18n';
import { queuedWrite, type OfflineFeature } from '../outbox/queuedWrite';
import { withEvacuation, withWaitingMark } from './rollCallOverlays';

const mark = queuedWrite<'markEvacuee', 'getMyEvacuations'>({
  endpoint: 'markEvacuee',
  describe({ user_id, accounted_for }, kept) {
    const person = kept?.evacuations.flatMap(({ people }) => people).find((each) => each.user_id === user_id);
    return textsOf('rollCall')(accounted_for ? 'queued.ticked' : 'queued.unticked', {
      name: person?.name ?? '',
    });
  },
  shows: { in: 'getMyEvacuations', waiting: withWaitingMark, confirmed: withEvacuation },
});

export const rollCallOffline = {
  kept: { getMyEvacuations: managerRoles },
  writes: [mark],
} satisfies OfflineFeature;
