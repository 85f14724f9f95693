import type { PmPlan } from '@keyround/core/pmPlans/contract';
import { dueDatesBetween } from '@keyround/core/pmPlans/schedule';
import { plusDays } from '@keyround/core/values/time';
import { titleAndBody } from '@keyround/core/workOrders/titleAndBody';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import Pause from 'iconsax-react-nativejs/dist/esm/Pause';
import Repeat from 'iconsax-react-nativejs/dist/esm/Repeat';
import { Banner } from '../../components/Banner';
import { Chip } from '../../components/Chip';
import { FilterBar } from '../../components/list/FilterBar';
import { PagedList } from '../../components/list/PagedList';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/screen/Screen';
import { useDevice } from '../../domain/device';
import { toast } from '../../feedback/toast';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { go, useParams } from '../../routes/navigate';
import { useSites } from '../../services/sites';
import { usePages } from '../../services/useRead';
import { useAction, useWrite } from '../../services/useWrite';
import { joinMeta } from '../../utils/joinMeta';
import { wallClock } from '../../utils/wallClock';
import { SiteChip } from '../sites/SiteChip';
import { TransferChip, useImportAction } from '../transfer/offers';
import { ComingWeeks } from './ComingWeeks';

const isRunning = (plan: PmPlan) => plan.active && !plan.asset_retired;
const titleOf = (plan: PmPlan) => titleAndBody(plan.task).title;

export function PlansScreen() {
  const t = useTexts('pmPlans');
  const orders = useTexts('workOrders');
  const format = useFormat();
  const { clock } = useDevice();
  const { chosen, zoneOf } = useSites();
  const write = useWrite();
  const [{ q, week, active, sort = 'next_due', direction = 'asc' }, setFilters] = useParams<'PmPlans'>();
  const plans = usePages('listPmPlans', { q, week, active, sort, direction, site_id: chosen?.id });
  const runNow = useAction(async () =>
    toast.success(t('created', { count: (await write('runPmPlans', {})).created })),
  );
  const importAction = useImportAction('pm-plans');
  const create = () => go('NewPmPlan');

  const someAreDue = plans.data?.some(
    (plan) => isRunning(plan) && plan.next_due <= wallClock(clock.now(), zoneOf(plan.site_id)).date,
  );
  const intervalOf = (plan: PmPlan) => t(`every.${plan.interval_unit}`, { count: plan.interval_count });
  function dueOf(plan: PmPlan) {
    const [date = plan.next_due] = week ? dueDatesBetween(plan, week, plusDays(week, 6)) : [];
    return isRunning(plan) ? format.day(date, zoneOf(plan.site_id)) : '';
  }

  return (
    <Screen
      title={t('title')}
      subtitle={t('subtitle')}
      scroll={false}
      actions={<RoundButton icon={Add} label={t('new')} variant="accent" onPress={create} />}
    >
      <PagedList
        query={plans}
        header={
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
              onChoose={(from) => setFilters({ week: from, active: undefined })}
            />
            <FilterBar
              search={{
                placeholder: t('search'),
                value: q,
                onChange: (text) => setFilters({ q: text || undefined }),
              }}
            >
              <Chip
                label={t('all')}
                selected={!week && !active}
                onPress={() => setFilters({ week: undefined, active: undefined })}
              />
              <Chip
                label={t('pausedOnes')}
                selected={Boolean(active)}
                onPress={() => setFilters({ week: undefined, active: 'false' })}
              />
              <SiteChip />
              <TransferChip kind="pm-plans" />
            </FilterBar>
          </>
        }
        row={(plan) => ({
          title: titleOf(plan),
          icon: isRunning(plan) ? Repeat : Pause,
          tone: isRunning(plan) ? 'accent' : 'neutral',
          meta: [plan.asset_code, intervalOf(plan), dueOf(plan)],
          pill: !isRunning(plan) && { label: t(plan.active ? 'assetRetired' : 'paused') },
        })}
        columns={[
          { label: t('task'), cell: titleOf, sortKey: 'task' },
          {
            label: orders('asset'),
            cell: (plan) => joinMeta([plan.asset_code, plan.asset_name]),
            flex: 2,
            sortKey: 'asset',
          },
          { label: t('repeats'), cell: intervalOf },
          { label: week ? orders('due') : t('nextDue'), cell: dueOf, sortKey: 'next_due' },
          { label: orders('assignee'), cell: (plan) => plan.assignee_name },
        ]}
        sort={{ key: sort, direction }}
        onSort={(next) => setFilters({ sort: next.key, direction: next.direction })}
        onOpen={({ id }) => go('PmPlan', { id })}
        filtered={Boolean(q ?? week ?? active)}
        onClearFilters={() => setFilters({ q: undefined, week: undefined, active: undefined })}
        empty={{
          icon: Repeat,
          title: t('empty.title'),
          message: t('empty.message'),
          action: { label: t('empty.action'), onPress: create },
          otherAction: importAction,
        }}
      />
    </Screen>
  );
}
