import { categoryInput, requestWords } from '@keyround/core/requests/inputs';
import type { ListedRequest } from '@keyround/core/requests/records';
import { FormSheet } from '../../components/form/FormSheet';
import { SelectField } from '../../components/form/SelectField';
import { SwitchField } from '../../components/form/SwitchField';
import { useSubmitForm } from '../../components/form/useSubmitForm';
import { useTexts } from '../../i18n/useTexts';
import { useRead } from '../../services/useRead';
import { useWrite } from '../../services/useWrite';
import { DescriptionField, LocationField } from './ProblemFields';
import { useRequestWords } from './useRequestWords';

type Props = { request: ListedRequest; onClose: () => void };

const schema = requestWords.extend({ category: categoryInput });

export function EditSheet({ request, onClose }: Props) {
  const t = useTexts('requests');
  const words = useRequestWords();
  const write = useWrite();
  // Its own category may have left the list since it was sent.
  const categories = new Set(useRead('getRequestCategories', {}).data?.names).add(request.category);
  const form = useSubmitForm({
    schema,
    defaults: request,
    onSubmit: (values) => write('editRequest', { ...values, id: request.id }).then(onClose),
  });
  return (
    <FormSheet form={form} title={t('edit')} onClose={onClose}>
      <SelectField
        form={form}
        name="category"
        label={t('category')}
        options={[...categories].map(words.category)}
      />
      <DescriptionField form={form} name="description" />
      <LocationField form={form} name="location" />
      <SwitchField form={form} name="urgent" label={t('urgent.switch')} hint={t('urgent.hint')} />
    </FormSheet>
  );
}
