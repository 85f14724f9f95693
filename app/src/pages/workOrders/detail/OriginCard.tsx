import type { Origin, WorkOrder } from '@keyround/core/workOrders/records';
import Call from 'iconsax-react-nativejs/dist/esm/Call';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import User from 'iconsax-react-nativejs/dist/esm/User';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { Fact } from '../../../components/detail/Fact';
import { useDevice } from '../../../domain/device';
import { toast } from '../../../feedback/toast';
import { useTexts } from '../../../i18n/useTexts';
import { go } from '../../../routes/navigate';
import { useSites } from '../../../services/sites';
import { useCan } from '../../../session/useSession';

const MAP_HEIGHT_PT = 180;

const sourceScreens = { request: 'Request', incident: 'Incident' } as const;

/** Where to go and whom to ask. */
export function OriginCard({ origin, order }: { origin: Origin; order: WorkOrder }) {
  const t = useTexts('workOrders');
  const common = useTexts('common');
  const { Map, telephone } = useDevice();
  const site = useSites().byId(order.site_id);
  const manages = useCan('work_orders.manage');
  const { id, source, location, contact_name, contact_phone, lat, lng } = origin;
  const place = lat != null && lng != null && { lat, lng };
  const additions = id === order.source_id ? order.thread.filter(({ kind }) => kind === 'added') : [];
  if (!manages && !place && !location && !contact_name && !contact_phone) return null;
  return (
    <Card
      title={t(`source.${source}`)}
      action={manages && { label: t(`open.${source}`), onPress: () => go(sourceScreens[source], { id }) }}
    >
      <Fact icon={Location} label={t('where')} value={location} />
      {additions.map(({ note }, index) => (
        <Banner key={index} message={t('reporterAdded', { note })} />
      ))}
      <Fact icon={User} label={t('askFor')} value={contact_name} />
      <Fact
        icon={Call}
        label={common('phone')}
        value={contact_phone}
        onPress={() => void telephone.call(contact_phone).catch(toast.failure)}
      />
      {place && (
        <Map accessibilityLabel={t('where')} height={MAP_HEIGHT_PT} fence={site} pins={[{ ...place, id }]} />
      )}
    </Card>
  );
}
