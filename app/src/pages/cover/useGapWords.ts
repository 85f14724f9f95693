import type { ShiftGap } from '@keyround/core/cover/contract';
import { isBefore, MINUTE_MS } from '@keyround/core/values/time';
import type { PillProps } from '../../components/Pill';
import { useNow } from '../../hooks/useNow';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { useSites } from '../../services/sites';
import { useStayWords } from '../attendance/useStayWords';

export function useGapWords() {
  const t = useTexts('cover');
  const format = useFormat();
  const now = useNow(MINUTE_MS);
  const { zoneOf } = useSites();
  const { span } = useStayWords();
  const isOver = (gap: ShiftGap) => !isBefore(now, gap.ends_at);

  function pill(gap: ShiftGap): PillProps {
    const { status, reason } = gap;
    if (status !== 'open')
      return { label: t(`status.${status}`), tone: status === 'dismissed' ? 'neutral' : 'good' };
    if (isOver(gap)) return { label: t('over') };
    return { label: t(`reason.${reason}`), tone: reason === 'no_show' ? 'danger' : 'warning' };
  }

  return {
    isOver,
    pill,
    when: ({ date, site_id, starts_at, ends_at }: ShiftGap) =>
      `${format.day(date, zoneOf(site_id))} ${span(site_id, starts_at, ends_at)}`,
  };
}
