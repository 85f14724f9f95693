import { isManager } from '@keyround/core/access/roles';
import { matchShift } from '@keyround/core/attendance/shiftMatch';
import { MINUTE_MS } from '@keyround/core/values/time';
import { useNow } from '../../hooks/useNow';
import { useKept } from '../../outbox/useOutbox';
import { useSites } from '../../services/sites';
import { useMember } from '../../session/useSession';
import { dutyAt } from './dutyAt';

/** Of the person's sites, the one where they are checked in or next due. */
export function useDutySite() {
  const { active, current } = useSites();
  const mine = useKept('getMyAttendance').data;
  const now = useNow(MINUTE_MS);
  const duty = mine && dutyAt(mine, now);
  const dueSince = mine && duty?.kind === 'forgotten' ? matchShift(mine.shifts, now) : undefined;
  const siteId = (dueSince ?? duty?.stay ?? duty?.shift)?.site_id;
  return active.find(({ id }) => id === siteId) ?? current;
}

/** Where something that is reported now belongs: a manager's chosen site, or else where the person is. */
export function useReportingSite() {
  const { active, implied } = useSites();
  const { role } = useMember();
  const { data, isFetching } = useKept('getMyAttendance');
  const onDuty = useDutySite();
  if (implied && (isManager(role) || active.length === 1)) return implied;
  // A form keeps the first site that it is given.
  return !data && isFetching ? undefined : onDuty;
}
