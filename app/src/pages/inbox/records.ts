import type { RecordType } from '@keyround/core/api/recordTypes';
import type { PushPayload } from '@keyround/core/push/pushService';
import { go, navigationRef } from '../../routes/navigate';
import { useWrite } from '../../services/useWrite';

type Target = Parameters<typeof go>;

/** The records that a notice can be about. */
const records: Partial<Record<RecordType, (id: string) => Target>> = {
  alert: (id) => ['Alert', { id }],
  work_order: (id) => ['WorkOrder', { id }],
  part: (id) => ['Part', { id }],
  roster_entry: () => ['MyShifts'],
  shift_gap: (id) => ['ShiftGap', { id }],
  evacuation: (id) => ['Evacuation', { id }],
  attendance: (id) => ['Stay', { id }],
  patrol_run: (id) => ['PatrolRun', { id }],
  incident: (id) => ['Incident', { id }],
  request: (id) => ['Request', { id }],
};

/** A link or a tap that starts the app comes before its navigator. */
function whenNavigable(navigate: () => void) {
  if (navigationRef.isReady()) return navigate();
  const stop = navigationRef.addListener('ready', () => {
    stop();
    navigate();
  });
}

/** Opens a notice's record, or else the inbox, and marks the notices about that record as read. */
export function useOpenRecord() {
  const write = useWrite();
  return (record: PushPayload['opens'] | undefined, open = go) => {
    // With no signal it opens all the same, and stays unread.
    if (record) void write('markNoticesRead', { record_id: record.id }).catch(() => {});
    const target: Target = (record && records[record.type]?.(record.id)) ?? ['Inbox'];
    whenNavigable(() => open(...target));
  };
}
