import type { Run } from '@keyround/core/patrols/contract';
import { Text } from '../../components/Text';
import { useDevice } from '../../domain/device';
import type { MapPin } from '../../domain/map';
import { useTexts } from '../../i18n/useTexts';
import { progressOf } from './progress';
import { scanTone } from './useRunWords';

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
  const pins = [...positions, ...checkpoints];
  // A scan with no position is drawn at its checkpoint, or the line would seem to have skipped it.
  const path = run.scans.flatMap(
    ({ id, checkpoint_id }) => pins.find((pin) => pin.id === id || pin.id === checkpoint_id) ?? [],
  );
  return (
    <>
      <Map accessibilityLabel={t('map')} height={MAP_HEIGHT_PT} pins={pins} path={path} />
      {path.length > 0 && <Text variant="meta">{t('map.legend')}</Text>}
    </>
  );
}
