import { fitsSlot } from '@keyround/core/patrols/slots';
import { HOUR_MS, MINUTE_MS, msBetween, type Instant } from '@keyround/core/values/time';
import Routing from 'iconsax-react-nativejs/dist/esm/Routing';
import type { RowContent } from '../../../components/list/ListRow';
import type { PillProps } from '../../../components/Pill';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { useSites } from '../../../services/sites';
import type { NextPatrol } from './nextPatrols';

/** Within a shift, the time alone says which round is meant. */
const THIS_SHIFT_MS = 12 * HOUR_MS;

export function useNextPatrolWords(now: Instant) {
  const t = useTexts('walking');
  const patrols = useTexts('patrols');
  const format = useFormat();
  const sites = useSites();

  function pillFor(slot: Instant | undefined): PillProps | false {
    if (!slot) return { label: t('anyTime') };
    const waitMs = msBetween(now, slot);
    if (waitMs < MINUTE_MS) return { label: t('dueNow'), tone: 'warning' };
    const span = format.duration(waitMs < HOUR_MS ? waitMs : Math.round(waitMs / HOUR_MS) * HOUR_MS);
    const tone = fitsSlot(slot, now) ? 'accent' : 'neutral';
    return waitMs < THIS_SHIFT_MS && { label: t('dueIn', { span }), tone };
  }

  return ({ route, slot }: NextPatrol): RowContent => ({
    title: route.name,
    icon: Routing,
    pill: pillFor(slot),
    meta: [
      slot &&
        format[msBetween(now, slot) < THIS_SHIFT_MS ? 'time' : 'when'](slot, sites.zoneOf(route.site_id)),
      patrols('checkpointCount', { count: route.checkpoints.length }),
      format.duration(route.expected_min * MINUTE_MS),
      sites.active.length > 1 && sites.nameOf(route.site_id),
    ],
  });
}
