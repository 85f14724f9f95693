import { staffRoles } from '@keyround/core/access/roles';
import { incidentCategories, incidentStatuses, severities } from '@keyround/core/incidents/rules';
import { Chip } from '../../components/Chip';
import { ChoiceChip } from '../../components/list/ChoiceChip';
import { FilterBar } from '../../components/list/FilterBar';
import { optionsOf } from '../../components/sheet/options';
import { useTexts } from '../../i18n/useTexts';
import { useParams } from '../../routes/navigate';
import { useToggle, useSearch } from '../../routes/useFilters';
import { useSites } from '../../services/sites';
import { SiteChip } from '../sites/SiteChip';
import { PersonChip } from '../users/PersonPickers';
import { DatesChip } from '../../components/list/DatesChip';

export function IncidentFilterBar({ openCount }: { openCount?: number }) {
  const t = useTexts('incidents');
  const common = useTexts('common');
  const faults = useTexts('faults');
  const siteId = useSites().chosen?.id;
  const [filters, set] = useParams<'Incidents'>();
  const search = useSearch(t('search'));
  const notFixed = useToggle('not_fixed');
  return (
    <FilterBar search={search}>
      <Chip
        label={t('notClosed')}
        count={openCount}
        selected={Boolean(filters.open)}
        onPress={() => set({ open: filters.open ? undefined : 'true', status: undefined })}
      />
      <Chip label={faults('stage.not_fixed')} {...notFixed} />
      <SiteChip />
      <ChoiceChip
        label={t('severity')}
        options={optionsOf(severities, (severity) => t(`severity.${severity}`))}
        value={filters.severity}
        onChange={(severity) => set({ severity })}
      />
      <ChoiceChip
        label={t('category')}
        options={optionsOf(incidentCategories, (category) => t(`category.${category}`))}
        value={filters.category}
        onChange={(category) => set({ category })}
      />
      <ChoiceChip
        label={common('status')}
        options={optionsOf(incidentStatuses, (status) => t(`status.${status}`))}
        value={filters.status}
        onChange={(status) => set({ status, open: undefined })}
      />
      <DatesChip from={filters.from} to={filters.to} onChange={set} />
      <PersonChip
        label={t('reporter')}
        roles={staffRoles}
        siteId={siteId}
        value={filters.reporter_id}
        onChange={(reporter_id) => set({ reporter_id })}
      />
    </FilterBar>
  );
}
