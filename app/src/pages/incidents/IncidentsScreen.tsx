import { incidentSorts, type ListedIncident } from '@keyround/core/incidents/contract';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import ShieldTick from 'iconsax-react-nativejs/dist/esm/ShieldTick';
import { Chip } from '../../components/Chip';
import { FilterBar } from '../../components/list/FilterBar';
import { PagedList } from '../../components/list/PagedList';
import { Pill } from '../../components/Pill';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/screen/Screen';
import type { EmptyStateProps } from '../../components/states/EmptyState';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { useKept, useOutboxItems } from '../../outbox/useOutbox';
import { go, useParams } from '../../routes/navigate';
import { useClearable } from '../../routes/useFilters';
import { useSort } from '../../routes/useSort';
import { useSites } from '../../services/sites';
import { usePages, useRead } from '../../services/useRead';
import { useCan, useMe } from '../../session/useSession';
import { IncidentFilterBar } from './IncidentFilterBar';
import { severityTones, useIncidentWords } from './useIncidentWords';

const report = () => go('ReportIncident');

export const IncidentsScreen = () => (useCan('incidents.manage') ? <AllIncidents /> : <OwnIncidents />);

function useListFrame() {
  const t = useTexts('incidents');
  const empty: EmptyStateProps = {
    icon: ShieldTick,
    title: t('empty.title'),
    message: t('empty.message'),
    action: { label: t('report'), onPress: report },
  };
  const actions = <RoundButton icon={Add} label={t('report')} variant="accent" onPress={report} />;
  return {
    screen: { title: t('title'), scroll: false, actions },
    list: { empty, onOpen: ({ id }: ListedIncident) => go('Incident', { id }) },
  };
}

/** A manager's own reports lead the list, whatever its filters, until the server has them. */
function useUnsentFirst<Query extends { data?: ListedIncident[] }>(query: Query) {
  const outbox = useOutboxItems();
  const isUnsent = ({ id }: ListedIncident) => outbox.some((item) => item.id === id);
  const unsent = useKept('getMyIncidents').data?.items.filter(isUnsent) ?? [];
  if (unsent.length === 0) return query;
  return { ...query, data: [...unsent, ...(query.data ?? []).filter((incident) => !isUnsent(incident))] };
}

function AllIncidents() {
  const t = useTexts('incidents');
  const common = useTexts('common');
  const format = useFormat();
  const frame = useListFrame();
  const words = useIncidentWords();
  const { chosen, nameOf, zoneOf } = useSites();
  const [filters] = useParams<'Incidents'>();
  const clearable = useClearable();
  const { order, sortable } = useSort(incidentSorts, 'desc');
  const incidents = useUnsentFirst(usePages('listIncidents', { ...filters, ...order, site_id: chosen?.id }));
  const counts = useRead('countIncidents', { site_id: chosen?.id }).data;

  return (
    <Screen
      {...frame.screen}
      subtitle={
        counts && [
          t('count.open', { count: counts.open }),
          counts.serious > 0 && t('count.serious', { count: counts.serious }),
        ]
      }
    >
      <PagedList
        {...frame.list}
        empty={{ ...frame.list.empty, action: { label: t('empty.action'), onPress: report } }}
        query={incidents}
        header={<IncidentFilterBar openCount={counts?.open} />}
        row={words.row}
        {...sortable}
        columns={[
          { label: t('incident'), cell: (incident) => words.row(incident).title, flex: 3 },
          {
            label: t('severity'),
            sortKey: 'severity',
            cell: ({ severity }) => <Pill label={t(`severity.${severity}`)} tone={severityTones[severity]} />,
            flex: 0.8,
          },
          chosen
            ? { label: t('location'), cell: words.place }
            : { label: common('site'), sortKey: 'site', cell: ({ site_id }) => nameOf(site_id) },
          { label: t('reporter'), sortKey: 'reporter', cell: (incident) => incident.reporter_name },
          {
            label: t('when'),
            sortKey: 'time',
            cell: ({ at, site_id }) => format.when(at, zoneOf(site_id)),
            flex: 1.2,
          },
        ]}
        {...clearable}
      />
    </Screen>
  );
}

/** What is kept on the device, unless the whole history is asked for. */
function OwnIncidents() {
  const t = useTexts('incidents');
  const frame = useListFrame();
  const { row } = useIncidentWords();
  const me = useMe();
  const [{ reporter_id }, setFilters] = useParams<'Incidents'>();
  const history = usePages('listIncidents', reporter_id ? { reporter_id } : null);
  const kept = useKept('getMyIncidents');
  const isClosed = ({ status }: ListedIncident) => status === 'closed';
  const openFirst =
    kept.data && [...kept.data.items].sort((a, b) => Number(isClosed(a)) - Number(isClosed(b)));

  return (
    <Screen {...frame.screen} subtitle={t(me.role === 'guard' ? 'subtitle.guard' : 'subtitle.own')}>
      <PagedList<ListedIncident, string>
        {...frame.list}
        query={reporter_id ? history : { ...kept, data: openFirst }}
        header={
          <FilterBar>
            <Chip
              label={t('view.current')}
              selected={!reporter_id}
              onPress={() => setFilters({ reporter_id: undefined })}
            />
            <Chip
              label={t('view.history')}
              selected={Boolean(reporter_id)}
              onPress={() => setFilters({ reporter_id: me.id })}
            />
          </FilterBar>
        }
        row={row}
        groupOf={reporter_id ? undefined : (incident) => t(isClosed(incident) ? 'group.closed' : 'notClosed')}
      />
    </Screen>
  );
}
