import { evacuationSorts } from '@keyround/core/rollCall/contract';
import { msBetween } from '@keyround/core/values/time';
import UserTick from 'iconsax-react-nativejs/dist/esm/UserTick';
import type { ReactNode } from 'react';
import { PagedList } from '../../components/list/PagedList';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { go } from '../../routes/navigate';
import { useSort } from '../../routes/useSort';
import { useSites } from '../../services/sites';
import { usePages, type ItemOf } from '../../services/useRead';

type Result = ItemOf<'listEvacuations'>;

export function PastEvacuations({ siteId, header }: { siteId: string | undefined; header: ReactNode }) {
  const t = useTexts('rollCall');
  const common = useTexts('common');
  const format = useFormat();
  const { zoneOf } = useSites();
  const { order, sortable } = useSort(evacuationSorts, 'desc');
  const when = (result: Result) => format.when(result.started_at, zoneOf(result.site_id));
  const took = (result: Result) => format.duration(msBetween(result.started_at, result.ended_at));
  return (
    <PagedList
      query={usePages('listEvacuations', { site_id: siteId, ...order })}
      header={header}
      row={(result) => {
        const tone = result.accounted_for < result.headcount ? 'danger' : 'good';
        const label = t('tally', { part: result.accounted_for, whole: result.headcount });
        return {
          title: when(result),
          icon: UserTick,
          tone,
          meta: [took(result), result.note],
          pill: { label, tone },
        };
      }}
      {...sortable}
      statusSortKey="missing"
      columns={[
        { label: t('started'), sortKey: 'time', cell: when },
        { label: t('startedBy'), sortKey: 'started_by', cell: (result) => result.started_by_name, flex: 1.5 },
        { label: t('took'), sortKey: 'length', cell: took },
        { label: common('note'), cell: (result) => result.note, flex: 3 },
      ]}
      onOpen={({ id }) => go('Evacuation', { id })}
      empty={{ icon: UserTick, title: t('evacuations.empty.title'), message: t('evacuations.empty.message') }}
    />
  );
}
