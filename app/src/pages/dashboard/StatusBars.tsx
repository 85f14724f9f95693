import { assetStatuses } from '@keyround/core/assets/contract';
import type { BoardState } from '@keyround/core/attendance/records';
import type { Figures } from '@keyround/core/dashboard/contract';
import { Card } from '../../components/Card';
import { StackedBar } from '../../components/charts/StackedBar';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { go } from '../../routes/navigate';
import { useSites } from '../../services/sites';
import { useRead } from '../../services/useRead';
import { assetTones } from '../assets/assetLooks';
import { stateTones } from '../attendance/board/StateCounts';
import { everyMinute } from './usePeriod';

const rostered = ['present', 'late', 'absent', 'due'] as const;
const countedApart = ['unscheduled', 'on_leave'] as const;

export function StatusBars({ figures }: { figures: Figures }) {
  const t = useTexts('dashboard');
  const format = useFormat();
  const board = useRead('getBoardCounts', { site_id: useSites().chosen?.id }, everyMinute).data;
  const peopleWhoAre = (state: BoardState, value = 0) => ({
    value,
    label: t(`state.${state}`),
    tone: stateTones[state],
    onPress: () => go('Attendance', { state }),
  });
  return (
    <>
      <Card
        tile
        title={t('attendance')}
        action={
          board && {
            label: t('onSite', { number: format.number(board.on_site) }),
            onPress: () => go('Attendance', { view: 'on_site' }),
          }
        }
      >
        <StackedBar
          parts={rostered.map((state) => peopleWhoAre(state, figures.attendance[state]))}
          apart={countedApart
            .map((state) => peopleWhoAre(state, board?.[state]))
            .filter(({ value }) => value > 0)}
        />
      </Card>
      <Card tile title={t('assets')}>
        <StackedBar
          parts={assetStatuses
            .filter((status) => status !== 'retired' || figures.assets.retired > 0)
            .map((status) => ({
              value: figures.assets[status],
              label: t(`asset.${status}`, { count: figures.assets[status] }),
              tone: assetTones[status],
              onPress: () => go('Assets', { status }),
            }))}
        />
      </Card>
    </>
  );
}
