import { date } from '@keyround/core/api/inputs';
import type { CalendarDate } from '@keyround/core/values/time';
import { useState } from 'react';
import { z } from 'zod';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { Chip } from '../Chip';
import { DateField } from '../form/DateField';
import { FormSheet } from '../form/FormSheet';
import { useSubmitForm } from '../form/useSubmitForm';

type Dates = { from?: CalendarDate; to?: CalendarDate };
type Props = Dates & { onChange: (dates: Dates) => void };

/** A filter chip for a range of dates, either end of which may be left open. */
export function DatesChip(props: Props) {
  const t = useTexts('common');
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);
  // The ends come from a URL, where anything may have been typed.
  const inWords = (end?: string) => (end && date.safeParse(end).success ? format.date(end, 'short') : '…');
  const range = (props.from ?? props.to) && [...new Set([props.from, props.to])].map(inWords).join(' – ');
  return (
    <>
      <Chip
        label={range ?? t('dates')}
        aria-label={range ? `${t('dates')}: ${range}` : t('dates')}
        selected={Boolean(range)}
        opensSheet
        onPress={() => setOpen(true)}
      />
      {isOpen && <DatesSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

export function DatesSheet({ onChange, onClose, ...defaults }: Props & { onClose: () => void }) {
  const t = useTexts('common');
  const form = useSubmitForm({
    schema: z.object({ from: date.nullish(), to: date.nullish() }),
    defaults,
    onSubmit(values) {
      const ends = [values.from ?? undefined, values.to ?? undefined];
      const [from, to] = values.from && values.to ? ends.sort() : ends;
      onChange({ from, to });
      onClose();
    },
  });
  return (
    <FormSheet
      form={{ ...form, unsaved: false }}
      title={t('dates')}
      submitLabel={t('done')}
      onClose={onClose}
    >
      <DateField form={form} name="from" label={t('dates.from')} optional />
      <DateField form={form} name="to" label={t('dates.to')} optional />
    </FormSheet>
  );
}
