import { MINUTE_MS } from '@keyround/core/values/time';
import type { OrderSummary } from '@keyround/core/workOrders/records';
import { isClosed, isOverdue, type OrderStatus } from '@keyround/core/workOrders/transitions';
import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import Flash from 'iconsax-react-nativejs/dist/esm/Flash';
import MessageQuestion from 'iconsax-react-nativejs/dist/esm/MessageQuestion';
import Repeat from 'iconsax-react-nativejs/dist/esm/Repeat';
import Setting2 from 'iconsax-react-nativejs/dist/esm/Setting2';
import type { RowContent } from '../../components/list/ListRow';
import { useNow } from '../../hooks/useNow';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { useSites } from '../../services/sites';
import { useMember } from '../../session/useSession';
import type { Tone } from '../../theme/palette';

type Marked = Pick<OrderSummary, 'title' | 'status' | 'priority' | 'source' | 'due_at'>;

const nearDays = ['yesterday', 'today', 'tomorrow'] as const;
const sourceIcons = { manual: Setting2, pm: Repeat, request: MessageQuestion, incident: Danger };

const statusTones: Record<OrderStatus, Tone> = {
  open: 'warning',
  assigned: 'neutral',
  in_progress: 'accent',
  on_hold: 'warning',
  done: 'good',
  cancelled: 'neutral',
};

/** How an order reads and looks, the same in every list and on its own screen. */
export function useOrderWords() {
  const t = useTexts('workOrders');
  const common = useTexts('common');
  const format = useFormat();
  const now = useNow(MINUTE_MS);
  const { zoneOf } = useSites();
  const { currency } = useMember().organization;

  const statusPill = (status: OrderStatus) => ({ label: t(`status.${status}`), tone: statusTones[status] });

  function heading(order: Marked): RowContent {
    const pressing = order.priority === 'urgent' && !isClosed(order.status);
    return {
      title: order.title,
      icon: pressing ? Flash : sourceIcons[order.source],
      tone: pressing ? 'danger' : statusTones[order.status],
      pill: isOverdue(order, now) ? { label: t('overdue'), tone: 'danger' } : statusPill(order.status),
    };
  }

  function due({
    due_at,
    due_date,
    site_id,
    timezone = zoneOf(site_id),
  }: OrderSummary & { timezone?: string }) {
    if (due_date) return format.day(due_date, timezone);
    return due_at ? format.when(due_at, timezone) : '';
  }

  const midSentence = (when: string) =>
    nearDays.some((day) => when.startsWith(common(day))) ? when.toLowerCase() : when;

  function timing(order: OrderSummary) {
    if (order.completed_at) return format.dayOf(order.completed_at, zoneOf(order.site_id));
    if (order.due_at) return t('dueOn', { when: midSentence(due(order)) });
    return order.source !== 'manual' && t(`source.${order.source}`);
  }

  return {
    now,
    statusPill,
    heading,
    due,
    money: (amount: string) => format.money(amount, currency),
    row: (order: OrderSummary, assignee?: string | null): RowContent => ({
      ...heading(order),
      meta: [
        order.number ? `#${order.number}` : t('unsent'),
        order.priority === 'urgent' && t('priority.urgent'),
        order.asset_code,
        timing(order),
        assignee,
      ],
    }),
  };
}
