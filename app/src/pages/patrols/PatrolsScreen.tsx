import { runSorts, runStatuses, type RunStatus } from '@keyround/core/patrols/contract';
import Routing from 'iconsax-react-nativejs/dist/esm/Routing';
import { PagedList } from '../../components/list/PagedList';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/screen/Screen';
import { Row } from '../../components/Stack';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { go, useParams } from '../../routes/navigate';
import { useClearable } from '../../routes/useFilters';
import { useSort } from '../../routes/useSort';
import { useSites } from '../../services/sites';
import { usePages, useRead } from '../../services/useRead';
import { useCan } from '../../session/useSession';
import { RunFilters } from './RunFilters';
import { useRunWords } from './useRunWords';

const pastStatuses = runStatuses.filter((status) => status !== 'scheduled');

export function PatrolsScreen() {
  const t = useTexts('patrols');
  const routeTexts = useTexts('patrolRoutes');
  const common = useTexts('common');
  const format = useFormat();
  const words = useRunWords();
  const sites = useSites();
  const mayCreate = useCan('routes.manage');
  const [{ view: chosenView, ...filters }] = useParams<'Patrols'>();
  const filtered = Object.values(filters).some(Boolean);
  const view = chosenView ?? (filtered ? 'history' : 'today');
  const clearable = useClearable({ view });

  const { route_id, guard_id, suspect, extra, from, to } = filters;
  const period = view === 'today' ? { today: true } : { from, to };
  const scope = { site_id: route_id ? undefined : sites.chosen?.id, route_id, ...period };
  const statusesInView = { today: undefined, history: pastStatuses, coming: ['scheduled'] as RunStatus[] }[
    view
  ];
  const status = (filters.status?.split(',') as RunStatus[] | undefined) ?? statusesInView;
  const { order, sortable } = useSort(runSorts, view === 'history' ? 'desc' : 'asc');
  const runs = usePages('listRuns', { ...scope, guard_id, suspect, extra, status, ...order });
  const isByTime = order.sort === 'time';
  const when = isByTime ? words.time : words.when;
  const routes = useRead('listRoutes', runs.data?.length === 0 ? { site_id: scope.site_id, limit: 1 } : null);
  const createLabel = routes.data?.items.length === 0 ? routeTexts('empty.action') : t('empty.action');
  // A missed run has no guard, so no guard has a figure of their own.
  const completion = useRead('getPatrolCompletion', guard_id ? null : scope).data;
  const subtitle = completion?.due
    ? t('completion', { ...completion, percent: format.percent(completion.completed / completion.due) })
    : completion && t('nothingDue');

  return (
    <Screen title={t('title')} subtitle={subtitle} scroll={false}>
      <PagedList
        query={runs}
        header={<RunFilters view={view} />}
        groupOf={isByTime ? words.day : undefined}
        row={(run) => ({
          ...words.sign(run),
          meta: [
            when(run),
            ...words.remarks(run),
            run.guard_name,
            words.progress(run),
            !sites.chosen && sites.nameOf(run.site_id),
          ],
        })}
        {...sortable}
        columns={[
          { label: routeTexts('route'), sortKey: 'route', cell: (run) => run.route_name },
          { label: common('time'), sortKey: 'time', cell: when },
          { label: common('site'), sortKey: 'site', cell: (run) => sites.nameOf(run.site_id) },
          { label: t('guard'), sortKey: 'guard', cell: (run) => run.guard_name },
          { label: t('scanned'), cell: words.progress, flex: 0.7 },
          {
            label: common('note'),
            cell: (run) => (
              <Row gap="tight" wrap>
                {run.suspect && <Pill label={t('suspect')} tone="danger" />}
                {!run.scheduled_at && <Pill label={t('extra')} />}
              </Row>
            ),
          },
        ]}
        onOpen={({ id }) => go('PatrolRun', { id })}
        filtered={filtered}
        onClearFilters={clearable.onClearFilters}
        empty={{
          icon: Routing,
          title: t('empty.title'),
          message: t('empty.message'),
          action: mayCreate && { label: createLabel, onPress: () => go('NewRoute') },
        }}
      />
    </Screen>
  );
}
