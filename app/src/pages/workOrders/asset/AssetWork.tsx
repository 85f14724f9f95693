import { isClosed } from '@keyround/core/workOrders/transitions';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import ClipboardText from 'iconsax-react-nativejs/dist/esm/ClipboardText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/list/ListRow';
import { LoadMore } from '../../../components/list/LoadMore';
import { ShortList } from '../../../components/list/ShortList';
import { Section } from '../../../components/Section';
import { QueryState } from '../../../components/states/QueryState';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { go } from '../../../routes/navigate';
import { useSites } from '../../../services/sites';
import { usePages, useRead } from '../../../services/useRead';
import { useMyOpenOrders, useWorksOffline } from '../../../services/workOrders';
import { useMe } from '../../../session/useSession';
import { useOrderWords } from '../useOrderWords';
import { ReadingChart } from './ReadingChart';

type Props = { asset: { id: string; site_id: string; name: string } };

const HISTORY_PAGE_ITEMS = 10;

export function LogWorkButton({ asset }: Props) {
  const t = useTexts('workOrders');
  const label = t(useWorksOffline() ? 'logWork' : 'new');
  return (
    <Button
      label={label}
      icon={Add}
      onPress={() =>
        go('NewWorkOrder', { asset_id: asset.id, asset_name: asset.name, site_id: asset.site_id })
      }
    />
  );
}

/** The maintenance side of an asset's screen. */
export function AssetWork({ asset }: Props) {
  const t = useTexts('workOrders');
  const series = useRead('getAssetReadings', { id: asset.id }).data?.series ?? [];
  return (
    <>
      {useWorksOffline() && <OwnOpenOrders asset={asset} />}
      {series.length > 0 && (
        <Card title={t('readings')}>
          {series.map((each) => (
            <ReadingChart key={`${each.label} ${each.unit}`} series={each} siteId={asset.site_id} />
          ))}
        </Card>
      )}
      <History asset={asset} />
    </>
  );
}

/** These are on the phone, so a scan leads to them with no signal too. */
function OwnOpenOrders({ asset }: Props) {
  const t = useTexts('workOrders');
  const words = useOrderWords();
  const orders = useMyOpenOrders().data?.filter(({ asset_id }) => asset_id === asset.id) ?? [];
  if (orders.length === 0) return null;
  return (
    <Section title={t('yours')}>
      <ShortList
        items={orders}
        row={(order) => words.row({ ...order, asset_code: null })}
        onOpen={({ id }) => go('WorkOrder', { id })}
      />
    </Section>
  );
}

function History({ asset }: Props) {
  const t = useTexts('workOrders');
  const format = useFormat();
  const words = useOrderWords();
  const { zoneOf } = useSites();
  const me = useMe();
  const seesAll = !useWorksOffline();
  const history = usePages('listAssetHistory', { id: asset.id, limit: HISTORY_PAGE_ITEMS });
  const orders = history.data?.filter(
    (order) => seesAll || order.assignee_id !== me.id || isClosed(order.status),
  );

  return (
    <Section title={t('history')}>
      <QueryState query={{ ...history, data: orders }}>
        {(shown) =>
          shown.map((order) => (
            <ListRow
              key={order.id}
              {...words.heading(order)}
              meta={[
                `#${order.number}`,
                format.dayOf(order.completed_at ?? order.created_at, zoneOf(order.site_id)),
                order.assignee_name,
                order.cost && Number(order.cost) > 0 && words.money(order.cost),
                order.completion_note,
              ]}
              onPress={
                seesAll || order.assignee_id === me.id ? () => go('WorkOrder', { id: order.id }) : undefined
              }
            />
          ))
        }
      </QueryState>
      {orders?.length === 0 && !history.hasNextPage && (
        <ListRow
          icon={ClipboardText}
          tone="neutral"
          title={t('history.empty')}
          meta={t('history.empty.message')}
        />
      )}
      <LoadMore query={history} />
    </Section>
  );
}
