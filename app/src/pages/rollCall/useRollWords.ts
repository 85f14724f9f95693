import type { Evacuee, LastSeen, PersonOnSite } from '@keyround/core/rollCall/records';
import { MINUTE_MS, type Instant } from '@keyround/core/values/time';
import { useNow } from '../../hooks/useNow';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { useSites } from '../../services/sites';
import { joinMeta } from '../../utils/joinMeta';

/** Where people were last known to be. A time has its date unless it is of the day of `asOf`, which is now unless given. */
export function useRollWords(siteId: string | null | undefined, asOf?: Instant | null) {
  const t = useTexts('rollCall');
  const format = useFormat();
  const now = useNow(MINUTE_MS);
  const zone = useSites().zoneOf(siteId);

  function when(at: Instant) {
    const time = format.time(at, zone);
    const isThatDay = format.dateOf(at, zone) === format.dateOf(asOf ?? now, zone);
    return isThatDay ? time : `${format.dateOf(at, zone, 'short')} ${time}`;
  }

  const lastSeen = ({ last_seen: seen }: { last_seen: LastSeen | null }) =>
    seen &&
    joinMeta([
      t(`seen.${seen.kind}`, { name: seen.name }),
      seen.location,
      asOf ? when(seen.at) : format.ago(seen.at),
    ]);

  function presence({ since, left_at }: Pick<Evacuee, 'since'> & Partial<Evacuee>) {
    if (left_at) return t('checkedOut', { when: when(left_at) });
    return since ? t('inSince', { when: when(since) }) : t('noCheckIn');
  }

  function doubt({ overdue, claimed }: PersonOnSite) {
    if (overdue) return { label: t('overdue'), tone: 'warning' } as const;
    return claimed && ({ label: t('claimed'), tone: 'accent' } as const);
  }

  const tick = ({ accounted_for, marked_at, marked_by_name }: Evacuee) =>
    accounted_for && marked_at ? t('tickedBy', { name: marked_by_name ?? '', time: when(marked_at) }) : null;

  return { when, lastSeen, presence, doubt, tick };
}
