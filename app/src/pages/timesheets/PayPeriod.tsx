import * as input from '@keyround/core/api/inputs';
import { monthOf, weekOf } from '@keyround/core/values/dateRange';
import { useState } from 'react';
import { Chip } from '../../components/Chip';
import { isSameRange } from '../../components/period/periods';
import { useTexts } from '../../i18n/useTexts';
import { useParams } from '../../routes/navigate';
import { useSiteToday } from '../../services/useSiteToday';
import { RangeSheet } from './RangeSheet';

/** The period in the screen's URL; this month unless it names one. */
export function usePayPeriod() {
  const [params, onChange] = useParams<'Timesheets'>();
  const today = useSiteToday();
  const [from, to] = [params.from, params.to].map((date) => input.date.safeParse(date).data);
  return { range: from && to ? { from, to } : monthOf(today), today, onChange };
}

export function PayPeriodChips({ range, today, onChange }: ReturnType<typeof usePayPeriod>) {
  const t = useTexts('timesheets');
  const [isChoosing, setChoosing] = useState(false);
  const anchor = range.from <= today && today <= range.to ? today : range.from;
  const [isWeek, isMonth] = [isSameRange(range, weekOf(anchor)), isSameRange(range, monthOf(anchor))];
  return (
    <>
      <Chip label={t('period.week')} selected={isWeek} onPress={() => onChange(weekOf(anchor))} />
      <Chip label={t('period.month')} selected={isMonth} onPress={() => onChange(monthOf(anchor))} />
      <Chip
        label={t('period.dates')}
        selected={!isWeek && !isMonth}
        opensSheet
        onPress={() => setChoosing(true)}
      />
      {isChoosing && <RangeSheet range={range} onChange={onChange} onClose={() => setChoosing(false)} />}
    </>
  );
}
