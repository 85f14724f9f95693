import type { Stop } from '@keyround/core/patrolRoutes/contract';
import { useDevice } from '../../domain/device';
import { useTexts } from '../../i18n/useTexts';

const MAP_HEIGHT_PT = 280;

export function RouteMap({ stops }: { stops: readonly Stop[] }) {
  const t = useTexts('patrolRoutes');
  const { Map } = useDevice();
  const pins = stops.map(({ id, lat, lng }, index) => ({ id, lat, lng, label: String(index + 1) }));
  return <Map accessibilityLabel={t('map')} height={MAP_HEIGHT_PT} pins={pins} path={pins} />;
}
