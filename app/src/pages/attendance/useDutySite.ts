import { isManager } from '@keyround/core/access/roles';
import { MINUTE_MS } from '@keyround/core/values/time';
import { useNow } from '../../hooks/useNow';
import { useKept } from '../../outbox/useOutbox';
import { useSites } from '../../services/sites';
import { useMember } from '../../session/useSession';
import { dutyAt } from './dutyAt';

/** Where the person is checked in or next due. */
export function useDutySite() {
  const { byId, current } = useSites();
  const mine = useKept('getMyAttendance').data;
  const now = useNow(MINUTE_MS);
  const duty = mine && dutyAt(mine, now);
  return byId((duty?.stay ?? duty?.shift)?.site_id) ?? current;
}

/** Where something that is reported now belongs: a manager's chosen site, or else where the person is. */
export function useReportingSite() {
  const { chosen } = useSites();
  const onDuty = useDutySite();
  return (isManager(useMember().role) && chosen) || onDuty;
}
