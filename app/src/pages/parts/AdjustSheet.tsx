import { partEndpoints, quantity, type Part } from '@keyround/core/parts/contract';
import { Problem } from '@keyround/core/problems/problem';
import { difference, negated } from '@keyround/core/values/decimals';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { ChipsField } from '../../components/form/ChipsField';
import { FormSheet } from '../../components/form/FormSheet';
import { NumberField } from '../../components/form/NumberField';
import { TextField } from '../../components/form/TextField';
import { useSubmitForm } from '../../components/form/useSubmitForm';
import { optionsOf } from '../../components/sheet/options';
import { useTexts } from '../../i18n/useTexts';
import { useWrite } from '../../services/useWrite';
import { usePartWords } from './usePartWords';

type Props = { part: Part; onClose: () => void };

const ways = ['add', 'remove', 'count'] as const;
const schema = z.object({
  way: z.enum(ways),
  qty: quantity,
  reason: partEndpoints.adjustStock.input.shape.reason,
});

export function AdjustSheet({ part, onClose }: Props) {
  const t = useTexts('parts');
  const common = useTexts('common');
  const words = usePartWords();
  const write = useWrite();
  const form = useSubmitForm({
    schema,
    defaults: { way: 'add' },
    async onSubmit({ way, qty, reason }) {
      const delta = { add: qty, remove: negated(qty), count: difference(qty, part.qty) }[way];
      if (Number(delta) !== 0) await write('adjustStock', { id: part.id, delta, reason });
      else if (way !== 'count') throw new Problem('invalid_input', {}, { qty: new Problem('zero_change') });
      onClose();
    },
  });
  const way = useWatch({ control: form.control, name: 'way' }) ?? 'add';
  return (
    <FormSheet
      form={form}
      title={t('adjust')}
      message={t('inStock', { amount: words.amount(part.qty, part.unit) })}
      onClose={onClose}
    >
      <ChipsField
        form={form}
        name="way"
        label={t('way')}
        options={optionsOf(ways, (each) => t(`way.${each}`))}
      />
      <NumberField
        form={form}
        name="qty"
        kind="decimal"
        label={t(way === 'count' ? 'counted' : 'quantity')}
        unit={part.unit}
        autoFocus
      />
      <TextField form={form} name="reason" label={common('reason')} placeholder={t(`way.${way}.example`)} />
    </FormSheet>
  );
}
