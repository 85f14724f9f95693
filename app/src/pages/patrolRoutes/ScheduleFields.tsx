import { wallTime } from '@keyround/core/api/inputs';
import { everyWeekday } from '@keyround/core/patrolRoutes/contract';
import type { WallTime } from '@keyround/core/values/time';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipsField } from '../../components/form/ChipsField';
import { TimeField } from '../../components/form/DateField';
import { Field } from '../../components/form/Field';
import { FormSheet } from '../../components/form/FormSheet';
import { useField } from '../../components/form/useField';
import { useSubmitForm } from '../../components/form/useSubmitForm';
import { optionsOf } from '../../components/sheet/options';
import { Row } from '../../components/Stack';
import { useTexts } from '../../i18n/useTexts';
import type { RouteForm } from './RouteEditorScreen';
import { timesEvery } from './schedule';
import { useScheduleWords } from './useScheduleWords';

const ONCE_A_DAY_H = 24;
const REPEATS_H = [ONCE_A_DAY_H, 1, 2, 3, 4, 6, 8, 12];

export function ScheduleFields({ form }: { form: RouteForm }) {
  const t = useTexts('patrolRoutes');
  const common = useTexts('common');
  const { weekday } = useScheduleWords();
  const { value, onChange, error } = useField(form, 'times');
  const times = value as WallTime[];
  const [adding, setAdding] = useState(false);

  return (
    <>
      <Field
        label={t('times')}
        hint={times.length === 0 ? t('times.none') : undefined}
        error={error}
        action={times.length > 1 && { label: common('clear'), onPress: () => onChange([]) }}
      >
        <Row gap="small" wrap>
          {times.map((time) => (
            <Chip
              key={time}
              label={time}
              aria-label={t('remove', { name: time })}
              icon={CloseCircle}
              inCard
              onPress={() => onChange(times.filter((each) => each !== time))}
            />
          ))}
          <Button variant="quiet" compact icon={Add} label={t('times.add')} onPress={() => setAdding(true)} />
        </Row>
      </Field>
      {times.length > 0 && (
        <ChipsField
          form={form}
          name="weekdays"
          label={t('weekdays')}
          hint={t('weekdays.hint')}
          options={optionsOf(everyWeekday, weekday)}
          multiple
        />
      )}
      {adding && (
        <AddTimesSheet
          onAdd={(added) => onChange([...new Set([...times, ...added])].sort())}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}

function AddTimesSheet({ onAdd, onClose }: { onAdd: (times: WallTime[]) => void; onClose: () => void }) {
  const t = useTexts('patrolRoutes');
  const common = useTexts('common');
  const form = useSubmitForm({
    schema: z.object({ hours: z.number(), first: wallTime, last: wallTime.optional() }),
    defaults: { hours: ONCE_A_DAY_H },
    onSubmit({ hours, first, last }) {
      onAdd(timesEvery(hours, first, last));
      onClose();
    },
  });
  const repeats = useWatch({ control: form.control, name: 'hours' }) !== ONCE_A_DAY_H;
  const repeatLabel = (hours: number) =>
    hours === ONCE_A_DAY_H ? t('times.once') : t('times.every', { hours });

  return (
    <FormSheet form={form} title={t('times.add')} submitLabel={common('add')} onClose={onClose}>
      <ChipsField
        form={form}
        name="hours"
        label={t('times.repeat')}
        options={optionsOf(REPEATS_H, repeatLabel)}
      />
      <TimeField form={form} name="first" label={repeats ? t('times.first') : common('time')} />
      {repeats && (
        <TimeField form={form} name="last" label={t('times.last')} hint={t('times.last.hint')} optional />
      )}
    </FormSheet>
  );
}
