import type { Correction, StayDetail } from '@keyround/core/attendance/records';
import type { Instant } from '@keyround/core/values/time';
import { Card } from '../../../components/Card';
import { Timeline, type TimelineEvent } from '../../../components/detail/Timeline';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { useSites } from '../../../services/sites';

/** Who changed what, and why. A claim that still waits has a card of its own. */
export function CorrectionHistory({ stay }: { stay: StayDetail }) {
  const t = useTexts('attendance');
  const format = useFormat();
  const zone = useSites().zoneOf(stay.site_id);
  const decided = stay.corrections.filter(({ status }) => status !== 'pending');
  if (decided.length === 0) return null;

  const noteOf = (inAt: Instant | null, outAt: Instant | null, reason: string) =>
    [
      inAt && `${t('record.in')}: ${format.when(inAt, zone)}`,
      outAt && `${t('record.out')}: ${format.when(outAt, zone)}`,
      reason,
    ]
      .filter(Boolean)
      .join('\n');

  function eventsOf(each: Correction): TimelineEvent[] {
    const isClaim = each.kind === 'claim';
    const answer = each.status === 'rejected' ? 'rejection' : 'approval';
    const decision: TimelineEvent = {
      title: t(`history.${each.kind === 'claim' ? answer : each.kind}`, { name: each.decided_by_name ?? '' }),
      meta: format.when(each.decided_at ?? each.at, zone),
      note: noteOf(each.approved_in_at, each.approved_out_at, isClaim ? each.decision_note : each.reason),
      tone: each.status === 'rejected' || each.kind === 'cancellation' ? 'danger' : 'good',
    };
    const asked: TimelineEvent = {
      title: t('history.claim', { name: each.user_name }),
      meta: format.when(each.at, zone),
      note: noteOf(each.in_at, each.out_at, each.reason),
      tone: 'accent',
    };
    return isClaim ? [asked, decision] : [decision];
  }

  return (
    <Card title={t('history.title')}>
      <Timeline events={decided.flatMap(eventsOf)} />
    </Card>
  );
}
