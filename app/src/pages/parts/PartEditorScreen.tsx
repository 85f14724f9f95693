import { partEndpoints, type Part } from '@keyround/core/parts/contract';
import { FieldRow, FormCard } from '../../components/form/FormCard';
import { FormScreen } from '../../components/form/FormScreen';
import { NumberField } from '../../components/form/NumberField';
import { TextField } from '../../components/form/TextField';
import { useSubmitForm } from '../../components/form/useSubmitForm';
import { Screen } from '../../components/screen/Screen';
import { NotLoaded } from '../../components/states/QueryState';
import { toast } from '../../feedback/toast';
import { useTexts } from '../../i18n/useTexts';
import { goBack, useParams } from '../../routes/navigate';
import { useFreshRead } from '../../services/useRead';
import { useSave, useWrite } from '../../services/useWrite';
import { useMember } from '../../session/useSession';

export const NewPartScreen = () => <PartForm />;

export function PartEditorScreen() {
  const t = useTexts('parts');
  const [{ id }] = useParams<'PartEditor'>();
  const part = useFreshRead('getPart', { id });
  if (part.data) return <PartForm part={part.data} />;
  return (
    <Screen title={t('one')}>
      <NotLoaded query={part} />
    </Screen>
  );
}

function PartForm({ part }: { part?: Part }) {
  const t = useTexts('parts');
  const common = useTexts('common');
  const { currency } = useMember().organization;
  const create = useSave('createPart', 'editPart');
  const write = useWrite();
  const form = useSubmitForm({
    schema: partEndpoints.createPart.input,
    defaults: part ?? { unit: t('usualUnit') },
    async onSubmit(values) {
      // An edit leaves the quantity alone: it may have moved since the form opened.
      await (part ? write('editPart', { ...values, id: part.id, qty: undefined }) : create(values));
      toast.success(t('saved'));
      goBack();
    },
  });

  return (
    <FormScreen form={form} title={t(part ? 'edit' : 'new')} subtitle={part?.name} submitLabel={t('save')}>
      <FormCard>
        <TextField form={form} name="name" label={common('name')} />
        <FieldRow>
          <TextField form={form} name="sku" kind="code" label={t('sku')} />
          <TextField form={form} name="unit" kind="code" label={t('unit')} />
        </FieldRow>
        <NumberField
          form={form}
          name="unit_cost"
          kind="decimal"
          label={t('unitCost')}
          unit={currency}
          hint={part && t('unitCost.hint')}
        />
      </FormCard>
      <FormCard title={t('stock')}>
        {!part && <NumberField form={form} name="qty" kind="decimal" label={t('qty')} />}
        <NumberField
          form={form}
          name="min_qty"
          kind="decimal"
          label={t('minimum')}
          hint={t('minimum.hint')}
        />
      </FormCard>
    </FormScreen>
  );
}
