import { alertSorts, alertStatuses, type Alert } from '@keyround/core/alerts/contract';
import { msBetween } from '@keyround/core/values/time';
import Alarm from 'iconsax-react-nativejs/dist/esm/Alarm';
import Radar from 'iconsax-react-nativejs/dist/esm/Radar';
import { Chip } from '../../components/Chip';
import { ChoiceChip } from '../../components/list/ChoiceChip';
import { FilterBar } from '../../components/list/FilterBar';
import { PagedList } from '../../components/list/PagedList';
import { Screen } from '../../components/screen/Screen';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { go, useParams } from '../../routes/navigate';
import { useClearable } from '../../routes/useFilters';
import { useSort } from '../../routes/useSort';
import { useSites } from '../../services/sites';
import { usePages } from '../../services/useRead';
import { useCan } from '../../session/useSession';
import { ConsentBanner } from '../inbox/ConsentBanner';
import { alertTitle, statusPill } from './looks';

/** It ignores the site switcher, which must never hide an open alert. */
export function AlertsScreen() {
  const t = useTexts('alerts');
  const common = useTexts('common');
  const format = useFormat();
  const { nameOf, zoneOf } = useSites();
  const [{ status }, setFilters] = useParams<'Alerts'>();
  const clearable = useClearable();
  const { order, sortable } = useSort(alertSorts, 'desc');
  const alerts = usePages('listAlerts', {
    ...order,
    status: status === 'open' ? ['active', 'acknowledged'] : status,
  });
  const drill = useCan('alerts.drill') && { label: t('drill.run'), onPress: () => go('Drill') };

  const when = (alert: Alert) => format.when(alert.raised_at, zoneOf(alert.site_id));
  const answeredIn = ({ received_at, ack_at }: Alert) =>
    ack_at && format.stopwatch(msBetween(received_at, ack_at));

  return (
    <Screen title={t('title')} subtitle={t('subtitle')} scroll={false}>
      <PagedList
        query={alerts}
        header={
          <>
            <ConsentBanner />
            <FilterBar>
              <ChoiceChip
                label={common('status')}
                value={status}
                options={(['open', ...alertStatuses] as const).map((value) => ({
                  value,
                  label: t(`status.${value}`),
                }))}
                onChange={(value) => setFilters({ status: value })}
              />
              {drill && <Chip {...drill} icon={Radar} />}
            </FilterBar>
          </>
        }
        row={(alert) => ({
          title: alertTitle(t, alert),
          icon: alert.drill ? Radar : Alarm,
          tone: alert.drill ? 'neutral' : 'danger',
          meta: [when(alert), nameOf(alert.site_id)],
          pill: statusPill(t, alert),
        })}
        {...sortable}
        columns={[
          { label: t('alert'), sortKey: 'sender', cell: (alert) => alertTitle(t, alert) },
          { label: common('site'), sortKey: 'site', cell: (alert) => nameOf(alert.site_id) },
          { label: t('event.raised'), sortKey: 'time', cell: when },
          { label: t('acknowledgedBy'), sortKey: 'acknowledger', cell: (alert) => alert.acknowledger?.name },
          { label: t('answeredIn'), sortKey: 'answered_in', cell: answeredIn, align: 'right' },
        ]}
        onOpen={({ id }) => go('Alert', { id })}
        {...clearable}
        empty={{ icon: Alarm, title: t('empty.title'), message: t('empty.message'), action: drill }}
      />
    </Screen>
  );
}
