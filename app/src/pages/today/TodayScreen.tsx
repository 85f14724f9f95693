import { useWindowDimensions } from 'react-native';
import { Screen } from '../../components/screen/Screen';
import { TileGrid } from '../../components/tiles/TileGrid';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { useSites } from '../../services/sites';
import { useMember, useSession } from '../../session/useSession';
import { MyShiftsTile } from '../attendance/MyShiftsTile';
import { ShiftCard } from '../attendance/ShiftCard';
import { useDutySite } from '../attendance/useDutySite';
import { FromLastShift, SiteNotesTile } from '../handover/OnToday';
import { ReportTile } from '../incidents/ReportTile';
import { NextPatrolCard } from '../patrols/walking/NextPatrolCard';
import { ScanTile } from '../tags/ScanButton';
import { TodayOrders } from '../workOrders/TodayOrders';

const FOUR_TILES_FROM_PT = 380;

/** A guard's or technician's first screen. Each card belongs to its feature. */
export function TodayScreen() {
  const t = useTexts('common');
  const format = useFormat();
  const { role } = useMember();
  const { cache } = useSession();
  const { zoneOf } = useSites();
  const site = useDutySite();
  const { width, fontScale } = useWindowDimensions();
  return (
    <Screen
      home
      title={format.greeting(zoneOf(site?.id))}
      subtitle={[t(`role.${role}`), site?.name]}
      onRefresh={() => cache.queries.invalidateQueries()}
    >
      <ShiftCard />
      {role === 'guard' && <NextPatrolCard />}
      <TileGrid columns={width / fontScale < FOUR_TILES_FROM_PT ? 2 : 4}>
        <ReportTile />
        <ScanTile />
        <SiteNotesTile siteId={site?.id} />
        <MyShiftsTile />
      </TileGrid>
      {role === 'technician' && <TodayOrders />}
      <FromLastShift siteId={site?.id} />
    </Screen>
  );
}
