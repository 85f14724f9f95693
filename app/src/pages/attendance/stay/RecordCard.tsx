import type { AttendanceRecord } from '@keyround/core/attendance/records';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import { Card } from '../../../components/Card';
import { Fact } from '../../../components/detail/Fact';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useDevice } from '../../../domain/device';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { useSites } from '../../../services/sites';
import { joinMeta } from '../../../utils/joinMeta';
import { PhotoGrid } from '../../photos/PhotoGrid';
import { useStayWords } from '../useStayWords';

const MAP_PT = 170;

/** What the device recorded, against the fence as it was then. */
export function RecordCard({ record }: { record: AttendanceRecord }) {
  const t = useTexts('attendance');
  const format = useFormat();
  const words = useStayWords();
  const { Map } = useDevice();
  const { zoneOf, nameOf } = useSites();
  const zone = zoneOf(record.site_id);
  const fence = { lat: record.fence_lat, lng: record.fence_lng, radius_m: record.fence_radius_m };
  return (
    <Card>
      <Row>
        <Text variant="strong" heading={2} fill>
          {joinMeta([t(`record.${record.type}`), format.timeWithSeconds(record.at, zone)])}
        </Text>
        <Pill {...words.statusPill(record.status)} />
      </Row>
      <Map
        accessibilityLabel={t('gate.map', { site: nameOf(record.site_id) })}
        height={MAP_PT}
        fence={fence}
        position={record}
      />
      <Fact label={t('record.distance')} value={format.metres(record.distance_m)} />
      <Fact label={t('record.accuracy')} value={`±${format.metres(record.accuracy_m)}`} />
      <Fact
        label={t('record.received')}
        value={record.flags.includes('received_late') && format.when(record.received_at, zone)}
      />
      {record.flags.length > 0 && (
        <Row gap="small" wrap>
          {record.flags.map((flag) => (
            <Pill key={flag} icon={Flag} tone="warning" label={t(`flag.${flag}`)} />
          ))}
        </Row>
      )}
      <PhotoGrid photos={record.photos} />
    </Card>
  );
}
