import type { MyPatrols } from '@keyround/core/patrols/contract';
import { SECOND_MS } from '@keyround/core/values/time';
import Routing from 'iconsax-react-nativejs/dist/esm/Routing';
import { ListRow } from '../../../components/list/ListRow';
import { ShortList } from '../../../components/list/ShortList';
import { Screen } from '../../../components/screen/Screen';
import { Section } from '../../../components/Section';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryState } from '../../../components/states/QueryState';
import { useNow } from '../../../hooks/useNow';
import { useTexts } from '../../../i18n/useTexts';
import { useKept } from '../../../outbox/useOutbox';
import { go, useParams } from '../../../routes/navigate';
import { useSites } from '../../../services/sites';
import { useRunWords } from '../useRunWords';
import { nextPatrols } from './nextPatrols';
import { ResumeCard } from './ResumeCard';
import { StartCard } from './StartCard';
import { useNextPatrolWords } from './useNextPatrolWords';

export function MyPatrolsScreen() {
  const kept = useKept('getMyPatrols');
  return (
    <Screen title={useTexts('patrols')('title')} subtitle={useSites().chosen?.name} onRefresh={kept.refetch}>
      <QueryState query={kept}>{(patrols) => <Rounds {...patrols} />}</QueryState>
    </Screen>
  );
}

function Rounds({ routes, runs }: MyPatrols) {
  const t = useTexts('walking');
  const common = useTexts('common');
  const routesTitle = useTexts('patrolRoutes')('title');
  const now = useNow(5 * SECOND_MS);
  const describe = useNextPatrolWords(now);
  const words = useRunWords();
  const [{ route_id }, setParams] = useParams<'MyPatrols'>();
  const patrols = nextPatrols(routes, now);
  const underWay = runs.find((run) => !run.ended_at);
  const unfolded = route_id ?? (underWay ? undefined : patrols[0]?.route.id);
  const ended = runs.filter((run) => run.ended_at);

  return (
    <>
      {underWay && <ResumeCard run={underWay} />}
      {patrols.length === 0 ? (
        <EmptyState icon={Routing} title={t('empty.title')} message={t('empty.message')} />
      ) : (
        <Section title={routesTitle}>
          {patrols.map((patrol) => {
            const { id } = patrol.route;
            return id === unfolded ? (
              <StartCard key={id} patrol={patrol} now={now} />
            ) : (
              <ListRow key={id} {...describe(patrol)} onPress={() => setParams({ route_id: id })} />
            );
          })}
        </Section>
      )}
      {ended.length > 0 && (
        <Section
          title={t('latest')}
          action={{ label: common('seeAll'), onPress: () => go('Patrols', { view: 'history' }) }}
        >
          <ShortList
            items={ended}
            row={(run) => ({
              ...words.sign(run),
              meta: [words.when(run), words.progress(run), ...words.remarks(run)],
            })}
            onOpen={(run) => go('Walk', { id: run.client_id })}
          />
        </Section>
      )}
    </>
  );
}
