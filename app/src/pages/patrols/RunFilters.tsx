import { runStatuses, settledStatuses } from '@keyround/core/patrols/contract';
import { Chip } from '../../components/Chip';
import { ChoiceChip } from '../../components/list/ChoiceChip';
import { DatesChip } from '../../components/list/DatesChip';
import { FilterBar } from '../../components/list/FilterBar';
import { optionsOf } from '../../components/sheet/options';
import { useTexts } from '../../i18n/useTexts';
import { useParams } from '../../routes/navigate';
import { useSites } from '../../services/sites';
import { useListOptions } from '../../services/useListOptions';
import { useRead } from '../../services/useRead';
import { SiteChip } from '../sites/SiteChip';
import { PersonChip } from '../users/PersonPickers';

const views = ['today', 'history', 'coming'] as const;
const optionOf = ({ id, name }: { id: string; name: string }) => ({ value: id, label: name });

export function RunFilters({ view }: { view: (typeof views)[number] }) {
  const t = useTexts('patrols');
  const common = useTexts('common');
  const routeLabel = useTexts('patrolRoutes')('route');
  const siteId = useSites().chosen?.id;
  const [filters, setParams] = useParams<'Patrols'>();
  const set: typeof setParams = (changes) => setParams({ view, ...changes });
  const route = useRead('getRoute', filters.route_id ? { id: filters.route_id } : null).data;
  const routes = useListOptions('listRoutes', { site_id: siteId }, optionOf, route && [optionOf(route)]);
  const statuses = [
    ...optionsOf(runStatuses, (status) => t(`status.${status}`)),
    { value: settledStatuses.join(), label: t('settled') },
  ];

  return (
    <FilterBar>
      {views.map((each) => (
        <Chip
          key={each}
          label={each === 'today' ? common('today') : t(each)}
          selected={each === view}
          onPress={() => set({ view: each, from: undefined, to: undefined, status: undefined })}
        />
      ))}
      <Chip
        label={t('suspect')}
        selected={Boolean(filters.suspect)}
        onPress={() => set({ suspect: filters.suspect ? undefined : 'true' })}
      />
      <SiteChip />
      {view !== 'coming' && (
        <ChoiceChip
          label={common('status')}
          options={statuses}
          value={filters.status}
          onChange={(status) => set({ status })}
        />
      )}
      {view === 'history' && <DatesChip from={filters.from} to={filters.to} onChange={set} />}
      <ChoiceChip
        label={routeLabel}
        options={routes}
        value={filters.route_id}
        onChange={(route_id) => set({ route_id })}
      />
      <PersonChip
        label={t('guard')}
        roles={['guard', 'supervisor', 'admin']}
        siteId={siteId}
        value={filters.guard_id}
        onChange={(guard_id) => set({ guard_id })}
      />
      <ChoiceChip
        label={t('kind')}
        options={optionsOf(['false', 'true'] as const, (extra) => t(`kind.${extra}`))}
        value={filters.extra}
        onChange={(extra) => set({ extra })}
      />
    </FilterBar>
  );
}
