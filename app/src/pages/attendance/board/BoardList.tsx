import type { Sent } from '@keyround/core/api/contract';
import { boardSorts } from '@keyround/core/attendance/contract';
import type { BoardRow } from '@keyround/core/attendance/records';
import type { Instant } from '@keyround/core/values/time';
import Call from 'iconsax-react-nativejs/dist/esm/Call';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import People from 'iconsax-react-nativejs/dist/esm/People';
import UserAdd from 'iconsax-react-nativejs/dist/esm/UserAdd';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { PagedList } from '../../../components/list/PagedList';
import { Sheet } from '../../../components/sheet/Sheet';
import { useDevice } from '../../../domain/device';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { go } from '../../../routes/navigate';
import { useSort } from '../../../routes/useSort';
import { useSites } from '../../../services/sites';
import { usePages } from '../../../services/useRead';
import { useAction } from '../../../services/useWrite';
import { joinMeta } from '../../../utils/joinMeta';
import { useRosterPrompt } from '../../roster/useRosterPrompt';
import { useStayWords } from '../useStayWords';
import { stateTones } from './StateCounts';

type Props = { filters: Sent<'listBoard'>; header: ReactNode; onClearFilters: () => void };

export function BoardList({ filters, ...list }: Props) {
  const t = useTexts('attendance');
  const common = useTexts('common');
  const format = useFormat();
  const words = useStayWords();
  const { zoneOf, nameOf } = useSites();
  const { order, sortable } = useSort(boardSorts);
  const rows = usePages('listBoard', { ...filters, ...order });
  const rosterPrompt = useRosterPrompt(rows);
  const [awaited, setAwaited] = useState<BoardRow>();

  const timeOf = (row: BoardRow, at: Instant | null) =>
    at && row.state !== 'due' ? format.time(at, zoneOf(row.site_id)) : null;
  function shiftOf({ date, site_id, starts_at, ends_at }: BoardRow) {
    const day = format.day(date, zoneOf(site_id));
    return [day !== common('today') && day, starts_at && ends_at && words.span(site_id, starts_at, ends_at)]
      .filter(Boolean)
      .join(' ');
  }
  function presenceOf(row: BoardRow) {
    const [from, to] = [timeOf(row, row.arrived_at), timeOf(row, row.left_at)];
    return [from && t('stay.inAt', { time: from }), to && t('stay.outAt', { time: to })]
      .filter(Boolean)
      .join(', ');
  }

  return (
    <>
      <PagedList
        {...list}
        query={rows}
        row={(row) => ({
          title: row.name,
          avatar: row.name,
          meta: [shiftOf(row), presenceOf(row), !filters.site_id && nameOf(row.site_id)],
          pill:
            row.stay_id && !row.arrived_at
              ? { label: t('problem.claimed'), tone: 'accent' }
              : { label: t(`state.${row.state}`), tone: stateTones[row.state] },
        })}
        {...sortable}
        statusSortKey="state"
        columns={[
          { label: common('name'), sortKey: 'name', cell: (row) => row.name },
          {
            label: t('board.shift'),
            sortKey: 'shift',
            cell: (row) => joinMeta([row.shift_name, shiftOf(row)]),
            flex: 2.5,
          },
          { label: common('site'), sortKey: 'site', cell: (row) => nameOf(row.site_id), flex: 1.5 },
          { label: t('record.in'), sortKey: 'arrival', cell: (row) => timeOf(row, row.arrived_at) },
          { label: t('record.out'), sortKey: 'departure', cell: (row) => timeOf(row, row.left_at) },
        ]}
        onOpen={(row) => (row.stay_id ? go('Stay', { id: row.stay_id }) : setAwaited(row))}
        filtered={Boolean(filters.q ?? filters.state)}
        empty={{
          icon: People,
          title: t('board.empty.title'),
          message: t('board.empty.message'),
          action: rosterPrompt,
        }}
      />
      {awaited && (
        <AwaitedSheet
          row={awaited}
          shift={joinMeta([awaited.shift_name, shiftOf(awaited)])}
          onClose={() => setAwaited(undefined)}
        />
      )}
    </>
  );
}

/** What a manager can do about someone who has not checked in. */
function AwaitedSheet({ row, shift, onClose }: { row: BoardRow; shift: string; onClose: () => void }) {
  const t = useTexts('attendance');
  const cover = useTexts('cover');
  const { telephone } = useDevice();
  const call = useAction(() => telephone.call(row.phone));
  function findCover() {
    onClose();
    go('ShiftGap', { id: row.id });
  }
  function recordArrival() {
    onClose();
    const in_at = (row.state === 'absent' && row.starts_at) || undefined;
    go('RecordStay', { user_id: row.user_id, site_id: row.site_id, in_at });
  }
  return (
    <Sheet title={row.name} message={joinMeta([t(`state.${row.state}`), shift])} onClose={onClose}>
      {row.phone !== '' && (
        <Button label={t('board.call', { phone: row.phone })} icon={Call} onPress={() => call.run()} />
      )}
      {row.state !== 'due' && (
        <Button label={cover('find')} icon={UserAdd} variant="quiet" onPress={findCover} />
      )}
      <Button label={t('entry.title')} icon={Edit2} variant="quiet" onPress={recordArrival} />
    </Sheet>
  );
}
