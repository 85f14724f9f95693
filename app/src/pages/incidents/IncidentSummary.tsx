import type { Incident } from '@keyround/core/incidents/contract';
import Box from 'iconsax-react-nativejs/dist/esm/Box';
import ClipboardText from 'iconsax-react-nativejs/dist/esm/ClipboardText';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import Routing from 'iconsax-react-nativejs/dist/esm/Routing';
import User from 'iconsax-react-nativejs/dist/esm/User';
import { Banner } from '../../components/Banner';
import { Fact } from '../../components/detail/Fact';
import { SummaryCard } from '../../components/detail/SummaryCard';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { go } from '../../routes/navigate';
import { useAssetName } from '../../services/assets';
import { useSites } from '../../services/sites';
import { useCan } from '../../session/useSession';
import { joinMeta } from '../../utils/joinMeta';
import { PhotoGrid } from '../photos/PhotoGrid';
import { useIncidentWords } from './useIncidentWords';

export function IncidentSummary({ incident }: { incident: Incident }) {
  const t = useTexts('incidents');
  const orders = useTexts('workOrders');
  const format = useFormat();
  const words = useIncidentWords();
  const zone = useSites().zoneOf(incident.site_id);
  const manages = useCan('incidents.manage');
  const { asset_id, run_id, work_order_id, work_order_status } = incident;
  const assetName = useAssetName(incident.asset_name ? null : asset_id) ?? incident.asset_name;
  const opens = (screen: 'Asset' | 'PatrolRun' | 'WorkOrder', id: string | null) =>
    manages && id ? () => go(screen, { id }) : undefined;
  const additions = incident.reviews.filter((review) => review.addition);
  const status = t(`status.${incident.status}`);

  return (
    <SummaryCard
      {...words.row(incident)}
      title={t(`category.${incident.category}`)}
      // The pill may tell of the repair, and the lists filter by status.
      meta={[
        words.pill(incident).label !== status && status,
        t(`ofSeverity.${incident.severity}`),
        format.when(incident.at, zone),
      ]}
    >
      <Text selectable>{incident.description}</Text>
      {additions.map(({ note }, index) => (
        <Banner key={index} tone="accent" title={t('review.addition')} message={note} />
      ))}
      <PhotoGrid photos={incident.photos} ownerId={incident.id} />
      <Fact icon={User} label={t('reporter')} value={incident.reporter_name} />
      <Fact icon={Location} label={t('location')} value={words.place(incident)} />
      <Fact icon={Box} label={t('asset')} value={assetName} onPress={opens('Asset', asset_id)} />
      <Fact
        icon={Routing}
        label={t('patrol')}
        value={manages && run_id && t('patrol.open')}
        onPress={opens('PatrolRun', run_id)}
      />
      <Fact
        icon={ClipboardText}
        label={t('order')}
        value={
          work_order_status &&
          joinMeta([`#${incident.work_order_number}`, orders(`status.${work_order_status}`)])
        }
        onPress={opens('WorkOrder', work_order_id)}
      />
    </SummaryCard>
  );
}
