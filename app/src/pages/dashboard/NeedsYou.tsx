import type { Reply } from '@keyround/core/api/contract';
import type { ShiftGap } from '@keyround/core/cover/contract';
import type { Need, NeedKind } from '@keyround/core/dashboard/contract';
import type { DateRange } from '@keyround/core/values/dateRange';
import { MINUTE_MS } from '@keyround/core/values/time';
import Alarm from 'iconsax-react-nativejs/dist/esm/Alarm';
import CalendarRemove from 'iconsax-react-nativejs/dist/esm/CalendarRemove';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Flash from 'iconsax-react-nativejs/dist/esm/Flash';
import MessageQuestion from 'iconsax-react-nativejs/dist/esm/MessageQuestion';
import Routing from 'iconsax-react-nativejs/dist/esm/Routing';
import Setting2 from 'iconsax-react-nativejs/dist/esm/Setting2';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import UserRemove from 'iconsax-react-nativejs/dist/esm/UserRemove';
import { Card } from '../../components/Card';
import type { Glyph } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Well } from '../../components/Well';
import { useNow } from '../../hooks/useNow';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { go } from '../../routes/navigate';
import type { Tone } from '../../theme/palette';
import { Prompts } from './Prompts';

const openGaps =
  (reason: ShiftGap['reason']) =>
  ({ count, id }: Need) =>
    count === 1 ? go('ShiftGap', { id }) : go('ShiftGaps', { reason });

/** A need of one record opens that record, where it has a screen of its own, and any other its list. */
const kinds: Record<
  NeedKind,
  { icon: Glyph; tone: Tone; open: (need: Need, missedWithin: DateRange) => void }
> = {
  alerts: {
    icon: Alarm,
    tone: 'danger',
    open: ({ count, id }) => (count === 1 ? go('Alert', { id }) : go('Alerts', { status: 'open' })),
  },
  no_shows: { icon: UserRemove, tone: 'danger', open: openGaps('no_show') },
  leave_gaps: { icon: CalendarRemove, tone: 'warning', open: openGaps('leave') },
  urgent_orders: {
    icon: Flash,
    tone: 'danger',
    open: ({ count, id }) =>
      count === 1 ? go('WorkOrder', { id }) : go('WorkOrders', { unassigned: 'true', priority: 'urgent' }),
  },
  failed_repairs: {
    icon: Setting2,
    tone: 'danger',
    open: ({ count, id }) => (count === 1 ? go('Incident', { id }) : go('Incidents', { not_fixed: 'true' })),
  },
  missed_rounds: {
    icon: Routing,
    tone: 'warning',
    open: ({ count, id }, missedWithin) =>
      count === 1 ? go('PatrolRun', { id }) : go('Patrols', { status: 'missed', ...missedWithin }),
  },
  requests: {
    icon: MessageQuestion,
    tone: 'accent',
    open: ({ count, id }) => (count === 1 ? go('Request', { id }) : go('Requests')),
  },
  corrections: {
    icon: Clock,
    tone: 'accent',
    open: ({ count, id }) => (count === 1 ? go('Stay', { id }) : go('Attendance', { view: 'to_settle' })),
  },
};

export function NeedsYou({ needs, missed_within }: Reply<'getNeeds'>) {
  const t = useTexts('dashboard');
  const format = useFormat();
  const now = useNow(MINUTE_MS);
  if (needs.length === 0) {
    return (
      <Card tile>
        <Row>
          <Well icon={TickCircle} tone="good" size={36} />
          <Text variant="strong">{t('needs.none')}</Text>
        </Row>
      </Card>
    );
  }
  return (
    <Card tile title={t('needs')}>
      <Prompts
        prompts={needs.map((need) => ({
          ...kinds[need.kind],
          title: t(`need.${need.kind}`, { count: need.count }),
          detail: need.title,
          note: `${need.count > 1 ? `+${format.number(need.count - 1)} ` : ''}· ${format.ago(need.since, now)}`,
          onPress: () => kinds[need.kind].open(need, missed_within),
        }))}
      />
    </Card>
  );
}
