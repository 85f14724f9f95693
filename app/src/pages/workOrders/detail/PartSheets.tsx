import type { KeptPart } from '@keyround/core/parts/contract';
import { stockAfter } from '@keyround/core/parts/stock';
import { Problem } from '@keyround/core/problems/problem';
import { negated } from '@keyround/core/values/decimals';
import { workOrderEndpoints } from '@keyround/core/workOrders/contract';
import { afterReturn } from '@keyround/core/workOrders/cost';
import type { WorkOrder } from '@keyround/core/workOrders/records';
import { FormSheet } from '../../../components/form/FormSheet';
import { NumberField } from '../../../components/form/NumberField';
import { SelectField } from '../../../components/form/SelectField';
import { useSubmitForm } from '../../../components/form/useSubmitForm';
import type { OptionSource } from '../../../components/sheet/options';
import { confirm } from '../../../feedback/confirm';
import { useLanguage, useTexts } from '../../../i18n/useTexts';
import { useKept } from '../../../outbox/useOutbox';
import { useListOptions } from '../../../services/useListOptions';
import { useProgress, useWorksOffline } from '../../../services/workOrders';
import { useSession } from '../../../session/useSession';
import { usePartWords } from '../../parts/usePartWords';
import { CorrectionReason } from './CorrectionReason';

type Props = { order: WorkOrder; onClose: () => void };
type SheetProps = Props & {
  endpoint: 'takePart' | 'returnPart';
  options: OptionSource;
  /** Gives the refusal that the server would, since a queued write hears of that only later. */
  foresee?: (partId: string, qty: string) => unknown;
};

function usePartOption() {
  const { row } = usePartWords();
  return (part: KeptPart) => ({ value: part.id, label: part.name, meta: row(part).meta });
}

export function TakePartSheet(props: Props) {
  return useWorksOffline() ? <TakeKeptPart {...props} /> : <TakeListedPart {...props} />;
}

function TakeListedPart(props: Props) {
  return (
    <PartSheet {...props} endpoint="takePart" options={useListOptions('listParts', {}, usePartOption())} />
  );
}

function TakeKeptPart(props: Props) {
  const t = useTexts('workOrders');
  const language = useLanguage();
  const { reachable } = useSession();
  const parts = useKept('getMyParts').data?.parts ?? [];

  async function foresee(partId: string, qty: string) {
    const part = parts.find(({ id }) => id === partId);
    const shortage = part && stockAfter(part, negated(qty));
    if (!(shortage instanceof Problem) || reachable.get()) return shortage;
    // With no signal the count may be old, and the part is in their hand.
    const message = `${shortage.wording(language)} ${t('shortage.message')}`;
    return (
      (await confirm({ title: t('shortage.title'), message, confirmLabel: t('shortage.confirm') })) ||
      shortage
    );
  }

  return <PartSheet {...props} endpoint="takePart" options={parts.map(usePartOption())} foresee={foresee} />;
}

export function ReturnPartSheet(props: Props) {
  const { parts } = props.order;
  const options = new Map(parts.map(({ part_id, name }) => [part_id, { value: part_id, label: name }]));
  return (
    <PartSheet
      {...props}
      endpoint="returnPart"
      options={[...options.values()]}
      foresee={(partId, qty) => afterReturn(parts, partId, qty)}
    />
  );
}

function PartSheet({ order, onClose, endpoint, options, foresee }: SheetProps) {
  const t = useTexts('workOrders');
  const progress = useProgress();
  const returns = endpoint === 'returnPart';
  const form = useSubmitForm({
    schema: workOrderEndpoints[endpoint].input,
    defaults: { qty: '1', part_id: returns ? order.parts.at(-1)?.part_id : undefined },
    async onSubmit(usage) {
      const outcome = await foresee?.(usage.part_id, usage.qty);
      if (outcome instanceof Problem) throw outcome;
      await progress(endpoint, { ...usage, id: order.id });
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={t(returns ? 'returnPart' : 'addPart')} onClose={onClose}>
      <SelectField form={form} name="part_id" label={t('part')} options={options} />
      <NumberField form={form} name="qty" kind="decimal" label={t('quantity')} />
      <CorrectionReason form={form} name="reason" order={order} />
    </FormSheet>
  );
}
