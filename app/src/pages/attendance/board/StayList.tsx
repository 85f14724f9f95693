import type { Sent } from '@keyround/core/api/contract';
import { staySorts } from '@keyround/core/attendance/contract';
import type { Stay } from '@keyround/core/attendance/records';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import People from 'iconsax-react-nativejs/dist/esm/People';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type { ReactNode } from 'react';
import { PagedList } from '../../../components/list/PagedList';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { go } from '../../../routes/navigate';
import { useSort } from '../../../routes/useSort';
import { useSites } from '../../../services/sites';
import { usePages } from '../../../services/useRead';
import { joinMeta } from '../../../utils/joinMeta';
import { useStayWords } from '../useStayWords';

const views = {
  on_site: { icon: People, only: { open: true } },
  to_settle: { icon: TickCircle, only: { to_settle: true } },
  history: { icon: Clock, only: {} },
};

type Props = {
  view: keyof typeof views;
  filters: Sent<'listStays'>;
  header: ReactNode;
  onClearFilters: () => void;
};

export function StayList({ view, filters, ...list }: Props) {
  const t = useTexts('attendance');
  const common = useTexts('common');
  const format = useFormat();
  const words = useStayWords();
  const { zoneOf, nameOf } = useSites();
  const { order, sortable } = useSort(staySorts, 'desc');
  const stays = usePages('listStays', { ...filters, ...views[view].only, ...order });
  const isByTime = order.sort === 'time';
  const dayOf = (stay: Stay) => format.day(stay.date, zoneOf(stay.site_id));
  const when = (stay: Stay) => joinMeta([!isByTime && dayOf(stay), words.times(stay)]);
  return (
    <PagedList
      {...list}
      query={stays}
      groupOf={isByTime ? dayOf : undefined}
      row={(stay) => ({
        title: stay.user_name,
        avatar: stay.user_name,
        meta: [when(stay), words.length(stay), !filters.site_id && nameOf(stay.site_id)],
        pill: words.pill(stay),
      })}
      {...sortable}
      columns={[
        { label: common('name'), sortKey: 'name', cell: (stay) => stay.user_name },
        { label: t('board.shift'), cell: (stay) => stay.shift_name },
        { label: common('site'), sortKey: 'site', cell: (stay) => nameOf(stay.site_id) },
        { label: common('time'), sortKey: 'time', cell: when, flex: 1.5 },
        { label: t('stay.length'), sortKey: 'length', cell: words.length, align: 'right' },
      ]}
      onOpen={({ id }) => go('Stay', { id })}
      filtered={Boolean(filters.q)}
      empty={{ icon: views[view].icon, title: t(`view.${view}.empty`), message: t(`view.${view}.about`) }}
    />
  );
}
