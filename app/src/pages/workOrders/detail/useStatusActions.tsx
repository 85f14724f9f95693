import { Problem } from '@keyround/core/problems/problem';
import { stepsStillRequired } from '@keyround/core/workOrders/checklist';
import type { WorkOrder } from '@keyround/core/workOrders/records';
import { isClosed, mayTakeBack } from '@keyround/core/workOrders/transitions';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import Pause from 'iconsax-react-nativejs/dist/esm/Pause';
import Play from 'iconsax-react-nativejs/dist/esm/Play';
import ProfileAdd from 'iconsax-react-nativejs/dist/esm/ProfileAdd';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { useState } from 'react';
import { NoteSheet } from '../../../components/form/NoteSheet';
import { toast } from '../../../feedback/toast';
import { useTexts } from '../../../i18n/useTexts';
import { useAction } from '../../../services/useWrite';
import { useProgress } from '../../../services/workOrders';
import { useCan, useMember } from '../../../session/useSession';
import { AssignSheet } from '../AssignSheet';
import { DoneSheet } from './DoneSheet';

/** What this person can do next with the order: one main action, the lesser ones, and the sheet that is open. */
export function useStatusActions(order: WorkOrder) {
  const t = useTexts('workOrders');
  const me = useMember();
  const manages = useCan('work_orders.manage');
  const progress = useProgress();
  const [asking, setAsking] = useState<'assign' | 'done' | 'on_hold' | 'cancelled'>();
  const { id, status } = order;
  const starting = useAction(() => progress('setWorkOrderStatus', { id, status: 'in_progress' }));

  function askIfDone() {
    const [missing] = stepsStillRequired(order.checklist);
    if (missing) toast.failure(new Problem('checklist_incomplete', { step: missing.label }));
    else setAsking('done');
  }

  const assign = manages && {
    label: t(order.assignee_id ? 'reassign' : 'assign'),
    icon: ProfileAdd,
    onPress: () => setAsking('assign'),
  };
  const start = {
    label: t(status === 'on_hold' ? 'resume' : 'start'),
    icon: Play,
    busy: starting.busy,
    onPress: starting.run,
  };
  const finish = { label: t('markDone'), icon: TickCircle, onPress: askIfDone };
  const hold = { label: t('to.on_hold'), icon: Pause, onPress: () => setAsking('on_hold') };
  const cancel = !isClosed(status) &&
    mayTakeBack(me, order) && {
      label: t('to.cancelled'),
      icon: CloseCircle,
      tone: 'danger' as const,
      onPress: () => setAsking('cancelled'),
    };
  const work = status === 'in_progress' ? [finish, hold] : [start, finish];
  const [main, ...lesser] = isClosed(status)
    ? []
    : [...(order.assignee_id ? work : []), assign].filter((action) => action !== false);

  function sheetFor(question: NonNullable<typeof asking>) {
    const onClose = () => setAsking(undefined);
    if (question === 'assign') return <AssignSheet orders={[order]} onClose={onClose} />;
    if (question === 'done') return <DoneSheet order={order} onClose={onClose} />;
    return (
      <NoteSheet
        title={t(`to.${question}`)}
        message={t(`to.${question}.message`)}
        label={t('why')}
        optional
        submitLabel={t(`to.${question}`)}
        destructive={question === 'cancelled'}
        onSubmit={(note) => progress('setWorkOrderStatus', { id, status: question, note })}
        onClose={onClose}
      />
    );
  }

  return { main, lesser, cancel, sheet: asking && sheetFor(asking) };
}
