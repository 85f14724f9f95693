import { Screen } from '../../components/screen/Screen';
import { TileGrid } from '../../components/tiles/TileGrid';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { useSites } from '../../services/sites';
import { useMember, useSession } from '../../session/useSession';
import { MyShiftsTile } from '../attendance/MyShiftsScreen';
import { ShiftCard } from '../attendance/ShiftCard';
import { ReportTile } from '../incidents/ReportTile';
import { NextPatrolCard } from '../patrols/walking/NextPatrolCard';
import { ScanTile } from '../tags/ScanButton';
import { TodayOrders } from '../workOrders/TodayOrders';

/** A guard's or technician's first screen. Each card belongs to its feature. */
export function TodayScreen() {
  const t = useTexts('common');
  const format = useFormat();
  const { role } = useMember();
  const { cache } = useSession();
  const { current, zoneOf } = useSites();
  return (
    <Screen
      home
      title={format.greeting(zoneOf(current?.id))}
      subtitle={[t(`role.${role}`), current?.name]}
      onRefresh={() => cache.queries.invalidateQueries()}
    >
      <ShiftCard />
      {role === 'guard' && <NextPatrolCard />}
      {role === 'technician' && <TodayOrders />}
      <TileGrid columns={3}>
        <ReportTile />
        <ScanTile />
        <MyShiftsTile />
      </TileGrid>
    </Screen>
  );
}
