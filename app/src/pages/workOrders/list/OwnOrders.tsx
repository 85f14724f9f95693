import { holdsText } from '@keyround/core/values/searchText';
import { daysBetween } from '@keyround/core/values/time';
import { orderSorts } from '@keyround/core/workOrders/contract';
import type { OrderSummary, WorkOrder } from '@keyround/core/workOrders/records';
import { isOverdue } from '@keyround/core/workOrders/transitions';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import ClipboardTick from 'iconsax-react-nativejs/dist/esm/ClipboardTick';
import { Chip } from '../../../components/Chip';
import { FilterBar } from '../../../components/list/FilterBar';
import { PagedList } from '../../../components/list/PagedList';
import { RoundButton } from '../../../components/RoundButton';
import { Screen } from '../../../components/screen/Screen';
import { useTexts } from '../../../i18n/useTexts';
import { go, useParams } from '../../../routes/navigate';
import { useClearable, useSearch } from '../../../routes/useFilters';
import { useSort } from '../../../routes/useSort';
import { usePages } from '../../../services/useRead';
import { orderRanks, useMyOpenOrders } from '../../../services/workOrders';
import { joinMeta } from '../../../utils/joinMeta';
import { sortedBy } from '../../../utils/sortedBy';
import { wallClock } from '../../../utils/wallClock';
import { PriorityChip } from '../fields';
import { useOrderColumns } from '../useOrderColumns';
import { useOrderWords } from '../useOrderWords';

const horizons = ['today', 'week', 'later', 'undated'] as const;
const noView = { all: undefined, overdue: undefined };

function horizonOf({ priority, status, due_at, timezone }: WorkOrder, now: string) {
  if (priority === 'urgent' || status === 'in_progress') return 'today';
  if (!due_at) return 'undated';
  const daysLeft = daysBetween(wallClock(now, timezone).date, wallClock(due_at, timezone).date);
  if (daysLeft <= 0) return 'today';
  return daysLeft < 7 ? 'week' : 'later';
}

/** A technician's list. Open orders come from the phone; only the closed ones need a connection. */
export function OwnOrders() {
  const t = useTexts('workOrders');
  const words = useOrderWords();
  const columns = useOrderColumns({ withAssignee: false });
  const [{ q, priority, overdue, all }, setFilters] = useParams<'WorkOrders'>();
  const clearable = useClearable();
  const search = useSearch(t('search'));
  const { asked: sort, sortable } = useSort(orderSorts, 'desc');
  const { direction } = sortable.sort;
  const open = useMyOpenOrders();
  const closed = usePages('listWorkOrders', all ? { q, priority, sort, direction, open: false } : null);

  const late = open.data?.filter((order) => isOverdue(order, words.now));
  const matches = (overdue ? late : open.data)?.filter(
    (order) =>
      (!priority || order.priority === priority) &&
      holdsText(joinMeta([`#${order.number}`, order.title, order.asset_code, order.asset_name]), q),
  );
  const horizonById = new Map(matches?.map((order) => [order.id, horizonOf(order, words.now)] as const));
  const horizon = ({ id }: OrderSummary) => horizonById.get(id) ?? 'undated';
  const listed: OrderSummary[] | undefined =
    matches &&
    (sort
      ? sortedBy(matches, orderRanks[sort], direction)
      : sortedBy(matches, (order) => horizons.indexOf(horizon(order))));
  const create = { label: t('logWork'), onPress: () => go('NewWorkOrder') };

  return (
    <Screen
      title={t('title')}
      subtitle={
        open.data && [
          t('openCount', { count: open.data.length }),
          late?.length ? t('overdueCount', { count: late.length }) : null,
        ]
      }
      scroll={false}
      actions={<RoundButton {...create} icon={Add} variant="accent" />}
    >
      <PagedList
        query={all ? closed : { ...open, data: listed }}
        header={
          <FilterBar search={search}>
            <Chip
              label={t('view.mine')}
              count={open.data?.length}
              selected={!all && !overdue}
              onPress={() => setFilters(noView)}
            />
            <Chip
              label={t('view.overdue')}
              count={late?.length}
              selected={Boolean(overdue)}
              onPress={() => setFilters({ ...noView, overdue: 'true' })}
            />
            <PriorityChip value={priority} onChange={(chosen) => setFilters({ priority: chosen })} />
            <Chip
              label={t('view.closed')}
              selected={Boolean(all)}
              onPress={() => setFilters({ ...noView, all: 'true' })}
            />
          </FilterBar>
        }
        row={(order) => words.row(order)}
        columns={columns}
        groupOf={(all ?? sort) ? undefined : (order) => t(`horizon.${horizon(order)}`)}
        {...sortable}
        sort={sort && sortable.sort}
        onOpen={({ id }) => go('WorkOrder', { id })}
        {...clearable}
        empty={{
          icon: ClipboardTick,
          tone: 'good',
          title: t('caughtUp.title'),
          message: t('caughtUp.message'),
          action: create,
        }}
      />
    </Screen>
  );
}
