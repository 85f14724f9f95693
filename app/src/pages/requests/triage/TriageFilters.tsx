import { Chip } from '../../../components/Chip';
import { ChoiceChip } from '../../../components/list/ChoiceChip';
import { FilterBar } from '../../../components/list/FilterBar';
import { useTexts } from '../../../i18n/useTexts';
import { useParams } from '../../../routes/navigate';
import { useSearch } from '../../../routes/useFilters';
import { useRead } from '../../../services/useRead';
import { SiteChip } from '../../sites/SiteChip';
import { useRequestWords } from '../useRequestWords';
import { DatesChip } from '../../../components/list/DatesChip';

const views = ['submitted', 'accepted', 'resolved', 'rejected', 'all'] as const;

export function TriageFilters({ counts }: { counts?: Partial<Record<(typeof views)[number], number>> }) {
  const t = useTexts('requests');
  const words = useRequestWords();
  const [{ status = 'submitted', category, from, to }, set] = useParams<'Requests'>();
  const search = useSearch(t('search'));
  const categories = useRead('getRequestCategories', {}).data?.names ?? [];
  return (
    <FilterBar search={search}>
      {views.map((view) => (
        <Chip
          key={view}
          label={t(`view.${view}`)}
          count={counts?.[view]}
          selected={view === status}
          onPress={() => set({ status: view })}
        />
      ))}
      <SiteChip />
      <ChoiceChip
        label={t('category')}
        options={categories.map(words.category)}
        value={category}
        onChange={(value) => set({ category: value })}
      />
      <DatesChip from={from} to={to} onChange={set} />
    </FilterBar>
  );
}
