import { everyWeekday, type ListedRoute } from '@keyround/core/patrolRoutes/contract';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { joinMeta } from '../../utils/joinMeta';
import { dateOnWeekday } from './schedule';

const MAX_TIMES_IN_A_ROW = 3;

export function useScheduleWords() {
  const t = useTexts('patrolRoutes');
  const format = useFormat();
  const weekday = (day: number) => format.date(dateOnWeekday(day), 'shortWeekday');
  const someDays = (weekdays: number[]) =>
    weekdays.length < everyWeekday.length && weekdays.map(weekday).join(', ');

  function summary({ times, weekdays }: ListedRoute) {
    if (times.length === 0) return t('onDemand');
    const when =
      times.length > MAX_TIMES_IN_A_ROW ? t('times.count', { count: times.length }) : times.join(', ');
    return joinMeta([when, someDays(weekdays)]);
  }

  return { weekday, summary, days: (weekdays: number[]) => someDays(weekdays) || t('everyDay') };
}
