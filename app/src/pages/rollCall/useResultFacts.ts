import type { Evacuation } from '@keyround/core/rollCall/records';
import { msBetween, type Instant } from '@keyround/core/values/time';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { useSites } from '../../services/sites';
import { tallyOf } from './people';

/** What the screen and the PDF both say of an evacuation that has ended. */
export function useResultFacts(evacuation: Evacuation): [label: string, value: string | null][] {
  const t = useTexts('rollCall');
  const format = useFormat();
  const zone = useSites().zoneOf(evacuation.site_id);
  const { started_at, ended_at, people } = evacuation;
  const timeUntil = (at?: Instant | null) => (at ? format.stopwatch(msBetween(started_at, at)) : null);
  const ticks = tallyOf(evacuation).missing === 0 ? people.flatMap((person) => person.marked_at ?? []) : [];
  return [
    [t('started'), format.dateTime(started_at, zone)],
    [t('startedBy'), evacuation.started_by_name],
    [t('lastTick'), timeUntil(ticks.sort().at(-1))],
    [t('took'), timeUntil(ended_at)],
    [t('endedBy'), evacuation.ended_by_name],
  ];
}
