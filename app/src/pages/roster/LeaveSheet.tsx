import { staffRoles } from '@keyround/core/access/roles';
import { rosterEndpoints } from '@keyround/core/roster/contract';
import { leaveKinds, type Leave } from '@keyround/core/roster/records';
import type { CalendarDate } from '@keyround/core/values/time';
import { ChipsField } from '../../components/form/ChipsField';
import { DateField } from '../../components/form/DateField';
import { FieldRow } from '../../components/form/FormCard';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useSubmitForm } from '../../components/form/useSubmitForm';
import { rangeInWords } from '../../components/period/periods';
import { optionsOf } from '../../components/sheet/options';
import { confirm } from '../../feedback/confirm';
import { toast } from '../../feedback/toast';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { useAction, useSave, useWrite } from '../../services/useWrite';
import { PersonField } from '../users/PersonPickers';

type Props = { leave?: Leave; userId?: string; date: CalendarDate; onClose: () => void };

export function LeaveSheet({ leave, userId, date, onClose }: Props) {
  const t = useTexts('roster');
  const common = useTexts('common');
  const save = useSave('recordLeave', 'editLeave', leave?.id);
  const form = useSubmitForm({
    schema: rosterEndpoints.recordLeave.input,
    defaults: leave ?? { user_id: userId, kind: 'holiday', from: date, to: date, note: '' },
    async onSubmit(values) {
      await save(values);
      toast.success(t('leave.recorded'));
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={t(leave ? 'leave.edit' : 'leave.record')} onClose={onClose}>
      <PersonField
        form={form}
        name="user_id"
        label={t('person')}
        roles={staffRoles}
        withDeactivated
        disabled={leave !== undefined}
      />
      <ChipsField
        form={form}
        name="kind"
        label={t('leave.kind')}
        options={optionsOf(leaveKinds, (kind) => t(`leave.${kind}`))}
      />
      <FieldRow>
        <DateField form={form} name="from" label={t('from')} />
        <DateField form={form} name="to" label={t('to')} />
      </FieldRow>
      <TextField form={form} name="note" label={common('note')} optional />
    </FormSheet>
  );
}

export function useRemoveLeave() {
  const t = useTexts('roster');
  const format = useFormat();
  const write = useWrite();
  return useAction(async (leave: Leave) => {
    const question = {
      title: t('leave.removeTitle'),
      message: t('leave.removeMessage', { dates: rangeInWords(format, leave) }),
    };
    if (await confirm({ ...question, confirmLabel: t('leave.remove'), destructive: true }))
      await write('removeLeave', { id: leave.id });
  });
}
