import { staffRoles } from '@keyround/core/access/roles';
import type { Instant } from '@keyround/core/values/time';
import { textsOf } from '../i18n/i18n';
import { queuedWrite, type OfflineFeature, type OutboxItem } from '../outbox/queuedWrite';
import { go } from '../routes/navigate';
import { joinMeta } from '../utils/joinMeta';
import { wallClock } from '../utils/wallClock';
import { withClaimWaiting, withRecordWaiting } from './attendanceOverlays';
import { keptSite } from './sitesOffline';

/** A refused check-in or check-out can be sent on for a manager to judge, unless its position was simulated. */
export const claimInstead = ({ id, input }: OutboxItem, open = go) =>
  input.mocked
    ? undefined
    : { label: textsOf('attendance')('claim.instead'), onPress: () => open('Claim', { parked: id }) };

export const attendanceOffline = {
  kept: { getMyAttendance: staffRoles },
  writes: [
    queuedWrite({
      endpoint: 'recordAttendance',
      keepsItsTurn: true,
      shows: { in: 'getMyAttendance', waiting: withRecordWaiting },
      describe: ({ type, site_id }, _data, kept) =>
        joinMeta([textsOf('attendance')(`record.${type}`), keptSite(kept, site_id)?.name]),
      remedy: (item) => claimInstead(item),
    }),
    queuedWrite({
      endpoint: 'claimTime',
      keepsItsTurn: true,
      shows: { in: 'getMyAttendance', waiting: withClaimWaiting },
      describe({ site_id, in_at, out_at }, _data, kept) {
        const t = textsOf('attendance');
        const site = keptSite(kept, site_id);
        const claimed = (type: 'in' | 'out', at?: Instant) => {
          const wall = at && site && wallClock(at, site.timezone);
          return wall && `${t(`record.${type}`)} ${wall.date} ${wall.time}`;
        };
        return joinMeta([t('claim.noun'), site?.name, claimed('in', in_at), claimed('out', out_at)]);
      },
    }),
  ],
} satisfies OfflineFeature;
