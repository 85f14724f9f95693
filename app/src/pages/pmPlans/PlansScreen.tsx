import { planSorts, type PmPlan } from '@keyround/core/pmPlans/contract';
import { dueDatesBetween } from '@keyround/core/pmPlans/schedule';
import { plusDays } from '@keyround/core/values/time';
import { titleAndBody } from '@keyround/core/workOrders/titleAndBody';
import Pause from 'iconsax-react-nativejs/dist/esm/Pause';
import Repeat from 'iconsax-react-nativejs/dist/esm/Repeat';
import { Banner } from '../../components/Banner';
import { Chip } from '../../components/Chip';
import { useDevice } from '../../domain/device';
import { toast } from '../../feedback/toast';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { go, useParams } from '../../routes/navigate';
import { useSort } from '../../routes/useSort';
import { useSites } from '../../services/sites';
import { usePages } from '../../services/useRead';
import { useAction, useWrite } from '../../services/useWrite';
import { joinMeta } from '../../utils/joinMeta';
import { wallClock } from '../../utils/wallClock';
import { CatalogueScreen } from '../CatalogueScreen';
import { SiteChip } from '../sites/SiteChip';
import { ComingWeeks } from './ComingWeeks';
import { whyIdle } from './whyIdle';

const noView = { week: undefined, active: undefined, archived: undefined };
const isRunning = (plan: PmPlan) => !whyIdle(plan);
const titleOf = (plan: PmPlan) => titleAndBody(plan.task).title;

export function PlansScreen() {
  const t = useTexts('pmPlans');
  const orders = useTexts('workOrders');
  const format = useFormat();
  const { clock } = useDevice();
  const { chosen, zoneOf } = useSites();
  const write = useWrite();
  const [{ q, week, active, archived }, setFilters] = useParams<'PmPlans'>();
  const { order, sortable } = useSort(planSorts);
  const plans = usePages('listPmPlans', { q, week, active, archived, ...order, site_id: chosen?.id });
  const runNow = useAction(async () =>
    toast.success(t('created', { count: (await write('runPmPlans', {})).created })),
  );

  const someAreDue = plans.data?.some(
    (plan) => isRunning(plan) && plan.next_due <= wallClock(clock.now(), zoneOf(plan.site_id)).date,
  );
  const intervalOf = (plan: PmPlan) => t(`every.${plan.interval_unit}`, { count: plan.interval_count });
  function dueOf(plan: PmPlan) {
    const [date = plan.next_due] = week ? dueDatesBetween(plan, week, plusDays(week, 6)) : [];
    return isRunning(plan) ? format.day(date, zoneOf(plan.site_id)) : '';
  }

  return (
    <CatalogueScreen
      texts="pmPlans"
      subtitle={t('subtitle')}
      icon={Repeat}
      query={plans}
      onCreate={() => go('NewPmPlan')}
      importedAs="pm-plans"
      aboveFilters={
        <>
          {someAreDue && (
            <Banner
              tone="accent"
              message={t('dueNow')}
              action={{ label: t('runNow'), busy: runNow.busy, onPress: runNow.run }}
            />
          )}
          <ComingWeeks
            siteId={chosen?.id}
            chosen={week}
            onChoose={(from) => setFilters({ ...noView, week: from })}
          />
        </>
      }
      chips={
        <>
          <Chip
            label={t('all')}
            selected={!week && !active && !archived}
            onPress={() => setFilters(noView)}
          />
          <Chip
            label={t('pausedOnes')}
            selected={Boolean(active)}
            onPress={() => setFilters({ ...noView, active: 'false' })}
          />
          <Chip
            label={t('archivedOnes')}
            selected={Boolean(archived)}
            onPress={() => setFilters({ ...noView, archived: 'true' })}
          />
          <SiteChip />
        </>
      }
      row={(plan) => {
        const idle = whyIdle(plan);
        return {
          title: titleOf(plan),
          icon: idle ? Pause : Repeat,
          tone: idle ? 'neutral' : 'accent',
          meta: [plan.asset_code, intervalOf(plan), dueOf(plan)],
          pill: idle && { label: t(idle) },
        };
      }}
      columns={[
        { label: t('task'), cell: titleOf, sortKey: 'task' },
        {
          label: orders('asset'),
          cell: (plan) => joinMeta([plan.asset_code, plan.asset_name]),
          flex: 2,
          sortKey: 'asset',
        },
        { label: t('repeats'), cell: intervalOf, sortKey: 'interval' },
        { label: week ? orders('due') : t('nextDue'), cell: dueOf, sortKey: 'next_due' },
        { label: orders('assignee'), cell: (plan) => plan.assignee_name, sortKey: 'assignee' },
      ]}
      {...sortable}
      onOpen={({ id }) => go('PmPlan', { id })}
    />
  );
}
