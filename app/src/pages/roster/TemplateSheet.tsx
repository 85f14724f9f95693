import { rosterEndpoints } from '@keyround/core/roster/contract';
import type { ShiftTemplate } from '@keyround/core/roster/records';
import { useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { TimeField } from '../../components/form/DateField';
import { FieldRow } from '../../components/form/FormCard';
import { FormSheet } from '../../components/form/FormSheet';
import { NumberField } from '../../components/form/NumberField';
import { TextField } from '../../components/form/TextField';
import { useSubmitForm } from '../../components/form/useSubmitForm';
import { confirm } from '../../feedback/confirm';
import { useTexts } from '../../i18n/useTexts';
import { useAction, useSave, useWrite } from '../../services/useWrite';

type Props = { siteId: string; template?: ShiftTemplate; onClose: () => void };

const USUAL_GRACE_MIN = 10;

export function TemplateSheet({ siteId, template, onClose }: Props) {
  const t = useTexts('roster');
  const common = useTexts('common');
  const write = useWrite();
  const save = useSave('createShiftTemplate', 'editShiftTemplate', template?.id);
  const form = useSubmitForm({
    schema: rosterEndpoints.createShiftTemplate.input,
    defaults: template ?? { site_id: siteId, name: '', grace_min: USUAL_GRACE_MIN },
    async onSubmit(values) {
      await save(values);
      onClose();
    },
  });
  const [start, end] = useWatch({ control: form.control, name: ['start_time', 'end_time'] });
  const toggleArchived = useAction(async ({ id, archived }: ShiftTemplate) => {
    const question = {
      title: t('template.archiveTitle'),
      message: t('template.archiveMessage'),
      confirmLabel: t('template.archive'),
    };
    if (!archived && !(await confirm(question))) return;
    await write('editShiftTemplate', { id, archived: !archived });
    onClose();
  });

  return (
    <FormSheet
      form={form}
      title={t(template ? 'template.edit' : 'template.new')}
      message={template && t('template.editMessage')}
      onClose={onClose}
      footer={
        template && (
          <Button
            label={t(template.archived ? 'template.restore' : 'template.archive')}
            variant="link"
            onPress={() => toggleArchived.run(template)}
          />
        )
      }
    >
      <TextField form={form} name="name" label={common('name')} placeholder={t('template.example')} />
      <FieldRow>
        <TimeField form={form} name="start_time" label={t('template.start')} />
        <TimeField
          form={form}
          name="end_time"
          label={t('template.end')}
          hint={start && end && end <= start ? t('template.nextDay') : undefined}
        />
      </FieldRow>
      <NumberField
        form={form}
        name="grace_min"
        label={t('template.grace')}
        unit="min"
        hint={t('template.graceHint')}
      />
    </FormSheet>
  );
}
