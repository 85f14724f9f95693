import { categoryInput, requestWords } from '@keyround/core/requests/inputs';
import type { FollowedRequest } from '@keyround/core/requests/records';
import type { z } from 'zod';
import { FormSheet } from '../../components/form/FormSheet';
import { SelectField } from '../../components/form/SelectField';
import { SwitchField } from '../../components/form/SwitchField';
import { useSubmitForm } from '../../components/form/useSubmitForm';
import { useTexts } from '../../i18n/useTexts';
import { DescriptionField, LocationField } from './ProblemFields';
import { useRequestWords } from './useRequestWords';

export interface Editing {
  /** Without them, the request keeps its own. */
  categories?: string[];
  onSave: (values: z.output<typeof schema>) => Promise<unknown>;
}

type Props = Editing & { request: Pick<FollowedRequest, keyof typeof schema.shape>; onClose: () => void };

const schema = requestWords.extend({ category: categoryInput });

export function EditSheet({ request, categories, onSave, onClose }: Props) {
  const t = useTexts('requests');
  const words = useRequestWords();
  // Its own category may have left the list since it was sent.
  const options = [...new Set(categories).add(request.category)].map(words.category);
  const form = useSubmitForm({
    schema,
    defaults: request,
    onSubmit: (values) => onSave(values).then(onClose),
  });
  return (
    <FormSheet form={form} title={t('edit')} onClose={onClose}>
      {options.length > 1 && (
        <SelectField form={form} name="category" label={t('category')} options={options} />
      )}
      <DescriptionField form={form} name="description" />
      <LocationField form={form} name="location" />
      <SwitchField form={form} name="urgent" label={t('urgent.switch')} hint={t('urgent.hint')} />
    </FormSheet>
  );
}
