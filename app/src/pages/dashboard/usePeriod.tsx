import { MINUTE_MS } from '@keyround/core/values/time';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { ChoiceChip } from '../../components/list/ChoiceChip';
import { DatesChip, DatesSheet } from '../../components/list/DatesChip';
import { optionsOf } from '../../components/sheet/options';
import { useNow } from '../../hooks/useNow';
import { useTexts } from '../../i18n/useTexts';
import { useParams } from '../../routes/navigate';
import { useSites } from '../../services/sites';
import { wallClock } from '../../utils/wallClock';
import { SiteChip } from '../sites/SiteChip';
import { periodFrom, periodNames, type PeriodName } from './periods';

/** An order becomes overdue, and a guard absent, by the clock alone, of which no live event tells. */
export const everyMinute = { refetchInterval: MINUTE_MS, placeholderData: keepPreviousData };

/** The site and period that a screen's figures are of, and the chips that change them. */
export function usePeriod(usual: PeriodName, { withArchived = false } = {}) {
  const t = useTexts('dashboard');
  const now = useNow(MINUTE_MS);
  const { active, chosen, zoneOf } = useSites({ withArchived });
  const [params, setParams] = useParams<'Overview' | 'Trends'>();
  const [isChoosing, setChoosing] = useState(false);

  // The latest of the sites' dates, so that no site's day is cut off.
  const zones = new Set((chosen ? [chosen] : active).map(({ timezone }) => timezone));
  const todays = [...zones].map((zone) => wallClock(now, zone).date);
  const today = todays.sort().at(-1) ?? wallClock(now, zoneOf(null)).date;
  const { name, range } = periodFrom(params, usual, today);

  const chips = (
    <>
      <SiteChip withArchived={withArchived} />
      <ChoiceChip
        required
        label={t('period')}
        options={optionsOf([...periodNames, 'dates' as const], (each) => t(`period.${each}`))}
        value={name}
        onChange={(period) =>
          period === 'dates' ? setChoosing(true) : setParams({ period, from: undefined, to: undefined })
        }
      />
      {name === 'dates' && <DatesChip {...range} onChange={setParams} />}
      {isChoosing && (
        <DatesSheet
          {...range}
          onChange={(dates) => setParams({ ...dates, period: undefined })}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
  return { today, chips, scope: { site_id: chosen?.id, ...range } };
}

export type Scope = ReturnType<typeof usePeriod>['scope'];
