import type { Run } from '@keyround/core/patrols/contract';
import { useDevice } from '../../domain/device';
import type { MapPin } from '../../domain/map';
import { useTexts } from '../../i18n/useTexts';
import { progressOf } from './progress';
import { scanTone } from './useRunWords';
import { Text } from '../../components/Text';

const MAP_HEIGHT_PT = 320;

export function RunMap({ run }: { run: Run }) {
  const t = useTexts('patrols');
  const { Map } = useDevice();
  const checkpoints = progressOf(run).map(({ id, lat, lng, number, scan }): MapPin => ({
    id,
    lat,
    lng,
    label: String(number),
    tone: scan ? scanTone(run, scan) : 'neutral',
  }));
  const positions = run.scans.flatMap(({ id, lat, lng, doubts }): MapPin[] =>
    lat === null || lng === null ? [] : [{ id, lat, lng, tone: doubts.length > 0 ? 'danger' : 'accent' }],
  );
  return (
    <>
      <Map
        accessibilityLabel={t('map')}
        height={MAP_HEIGHT_PT}
        pins={[...positions, ...checkpoints]}
        path={positions}
      />
      {positions.length > 0 && <Text variant="meta">{t('map.legend')}</Text>}
    </>
  );
}
