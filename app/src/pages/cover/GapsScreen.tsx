import { staffRoles } from '@keyround/core/access/roles';
import { gapSorts, gapReasons } from '@keyround/core/cover/contract';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { Button } from '../../components/Button';
import { ChoiceChip } from '../../components/list/ChoiceChip';
import { FilterBar } from '../../components/list/FilterBar';
import { PagedList } from '../../components/list/PagedList';
import { Screen } from '../../components/screen/Screen';
import { optionsOf } from '../../components/sheet/options';
import { useTexts } from '../../i18n/useTexts';
import { go, useParams } from '../../routes/navigate';
import { useClearable } from '../../routes/useFilters';
import { useSort } from '../../routes/useSort';
import { useSites } from '../../services/sites';
import { usePages } from '../../services/useRead';
import { SiteChip } from '../sites/SiteChip';
import { PersonChip } from '../users/PersonPickers';
import { useDismiss } from './useDismiss';
import { useGapWords } from './useGapWords';

export function GapsScreen() {
  const t = useTexts('cover');
  const common = useTexts('common');
  const words = useGapWords();
  const { chosen, nameOf } = useSites();
  const [{ reason, user_id }, setFilters] = useParams<'ShiftGaps'>();
  const clearable = useClearable();
  const { order, sortable } = useSort(gapSorts);
  const gaps = usePages('listShiftGaps', { site_id: chosen?.id, reason, user_id, ...order });
  const listedIds = (!gaps.isPlaceholderData && gaps.data?.map(({ id }) => id)) || [];
  const dismiss = useDismiss(listedIds);

  return (
    <Screen
      title={t('title')}
      subtitle={t('subtitle')}
      scroll={false}
      footer={listedIds.length > 1 && <Button {...dismiss} label={t('dismissAll')} variant="quiet" />}
    >
      <PagedList
        query={gaps}
        header={
          <FilterBar>
            <SiteChip />
            <ChoiceChip
              label={common('reason')}
              value={reason}
              options={optionsOf(gapReasons, (each) => t(`reason.${each}`))}
              onChange={(value) => setFilters({ reason: value })}
            />
            <PersonChip
              label={common('name')}
              roles={staffRoles}
              value={user_id}
              onChange={(id) => setFilters({ user_id: id })}
            />
          </FilterBar>
        }
        row={(gap) => ({
          title: gap.user_name,
          avatar: gap.user_name,
          meta: [words.when(gap), gap.shift_name, !chosen && nameOf(gap.site_id)],
          pill: words.pill(gap),
        })}
        {...sortable}
        statusSortKey="reason"
        columns={[
          { label: common('name'), sortKey: 'name', cell: (gap) => gap.user_name },
          { label: common('role'), sortKey: 'role', cell: (gap) => common(`role.${gap.role}`) },
          { label: t('when'), sortKey: 'time', cell: words.when, flex: 2 },
          { label: t('shift'), cell: (gap) => gap.shift_name, flex: 1.5 },
          { label: common('site'), sortKey: 'site', cell: (gap) => nameOf(gap.site_id), flex: 1.5 },
        ]}
        onOpen={({ id }) => go('ShiftGap', { id })}
        {...clearable}
        empty={{ icon: TickCircle, tone: 'good', title: t('empty.title'), message: t('empty.message') }}
      />
    </Screen>
  );
}
