import type { WorkOrder } from '@keyround/core/workOrders/records';
import { titleAndBody } from '@keyround/core/workOrders/titleAndBody';
import { isOverdue } from '@keyround/core/workOrders/transitions';
import Box from 'iconsax-react-nativejs/dist/esm/Box';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import User from 'iconsax-react-nativejs/dist/esm/User';
import { Banner } from '../../../components/Banner';
import type { Action } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { Fact } from '../../../components/detail/Fact';
import { SummaryCard } from '../../../components/detail/SummaryCard';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { useUnsent } from '../../../outbox/useOutbox';
import { go } from '../../../routes/navigate';
import { useAsset } from '../../../services/assets';
import { useSites } from '../../../services/sites';
import { useCan } from '../../../session/useSession';
import { joinMeta } from '../../../utils/joinMeta';
import { useOrderWords } from '../useOrderWords';

type AssetProps = { id: string } & Partial<Record<'code' | 'name' | 'location', string | null>>;

export function OrderFacts({ order, actions }: { order: WorkOrder; actions: Action[] }) {
  const t = useTexts('workOrders');
  const format = useFormat();
  const words = useOrderWords();
  const { active } = useSites();
  const manages = useCan('work_orders.manage');
  const { asset_id, asset_code, asset_name, asset_location, skipped_dates, status } = order;
  // An order made from a request or an incident keeps its whole text, title included.
  const split = titleAndBody(order.description);
  const { description } = split.title === order.title ? split : order;
  const overdue = isOverdue(order, words.now);
  const standing = order.events.filter(({ kind }) => kind === status).at(-1);
  const unsent = useUnsent(standing?.id);

  return (
    <SummaryCard
      {...words.heading(order)}
      pill={words.statusPill(status)}
      meta={[t(`priorityInFull.${order.priority}`), order.source !== 'manual' && t(`source.${order.source}`)]}
    >
      {standing?.note ? (
        <Banner
          tone={unsent ? 'warning' : words.statusPill(status).tone}
          title={joinMeta([
            t(`status.${status}`),
            unsent ? t('unsent') : format.when(standing.at, order.timezone),
          ])}
          message={standing.note}
        />
      ) : null}
      {description ? <Text selectable>{description}</Text> : null}
      {asset_id &&
        (asset_name ? (
          <AssetFacts
            id={asset_id}
            code={asset_code}
            name={asset_name}
            location={asset_location}
            outOfReach={!active.some(({ id }) => id === order.site_id) && !manages}
          />
        ) : (
          <KeptAssetFacts id={asset_id} />
        ))}
      <Fact
        icon={Calendar}
        label={t('due')}
        value={joinMeta([words.due(order), overdue && t('overdue')])}
        color={overdue ? 'danger' : undefined}
      />
      {manages && <Fact icon={User} label={t('assignee')} value={order.assignee_name ?? t('nobody')} />}
      {skipped_dates > 0 && <Banner message={t('skippedDates', { count: skipped_dates })} />}
      {actions.length > 0 && (
        <Row gap="small" wrap>
          {actions.map(({ label, icon, onPress }) => (
            <Chip key={label} label={label} icon={icon} inCard onPress={onPress} />
          ))}
        </Row>
      )}
    </SummaryCard>
  );
}

function AssetFacts({ id, code, name, location, outOfReach }: AssetProps & { outOfReach?: boolean }) {
  const t = useTexts('workOrders');
  return (
    <>
      <Fact
        icon={Box}
        label={t('asset')}
        value={joinMeta([code, name])}
        onPress={outOfReach ? undefined : () => go('Asset', { id })}
      />
      <Fact icon={Location} label={t('where')} value={location} />
    </>
  );
}

/** An order that is still only on the phone knows its asset by id alone. */
function KeptAssetFacts({ id }: AssetProps) {
  return <AssetFacts {...useAsset(id).data} id={id} />;
}
