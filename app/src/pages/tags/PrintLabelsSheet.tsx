import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { ChipsField } from '../../components/form/ChipsField';
import { FormSheet } from '../../components/form/FormSheet';
import { NumberField } from '../../components/form/NumberField';
import { useSubmitForm } from '../../components/form/useSubmitForm';
import { optionsOf } from '../../components/sheet/options';
import { useDevice } from '../../domain/device';
import { useTexts } from '../../i18n/useTexts';
import { labelsPerSheet, printLabels, type PrintedLabel } from '../../print/labelSheets';
import { usualPaper } from '../../print/pages';

type Props = {
  /** Which labels these are. */
  message?: string;
  /** `useListedLabels`, for all of a list. */
  loadLabels: () => Promise<PrintedLabel[]> | PrintedLabel[];
  onClose: () => void;
};

const papers = ['a4', 'letter'] as const;
const onPaper = <Paper extends (typeof papers)[number]>(paper: Paper) =>
  z.object({ paper: z.literal(paper), start: z.int().min(1).max(labelsPerSheet(paper)) });
const choices = z.discriminatedUnion('paper', [onPaper('a4'), onPaper('letter')]);

/** Mount it only while it is open. */
export function PrintLabelsSheet({ message, loadLabels, onClose }: Props) {
  const t = useTexts('tags');
  const { kind, printer, region } = useDevice();
  const outlet = useRef<keyof typeof printer>('print');
  const form = useSubmitForm({
    schema: choices,
    defaults: { paper: usualPaper(region().locale), start: 1 },
    async onSubmit({ paper, start }) {
      const printout = await printLabels({ name: t('labels'), paper }, await loadLabels(), start - 1);
      await printer[outlet.current](printout);
      onClose();
    },
  });
  const paper = useWatch({ control: form.control, name: 'paper' });
  function submitTo(chosen: keyof typeof printer) {
    outlet.current = chosen;
    form.submit();
  }

  return (
    <FormSheet
      form={{ ...form, unsaved: false, submit: () => submitTo('print') }}
      title={t('printLabels')}
      message={message}
      submitLabel={t('print')}
      onClose={onClose}
      footer={
        kind === 'phone' && (
          <Button label={t('sharePdf')} variant="link" onPress={() => submitTo('sharePdf')} />
        )
      }
    >
      <ChipsField
        form={form}
        name="paper"
        label={t('paper')}
        hint={paper ? t(`paper.${paper}.hint`) : undefined}
        options={optionsOf(papers, (each) => t(`paper.${each}`))}
      />
      <NumberField form={form} name="start" label={t('start')} hint={t('start.hint')} />
    </FormSheet>
  );
}
