import type { FieldValues } from 'react-hook-form';
import { SelectField } from '../../components/form/SelectField';
import type { ChoiceFieldProps } from '../../components/form/useChoiceField';
import { useTexts } from '../../i18n/useTexts';
import { useSites } from '../../services/sites';

export function SiteField<Values extends FieldValues>(field: Omit<ChoiceFieldProps<Values>, 'label'>) {
  const t = useTexts('common');
  const options = useSites().active.map(({ id, name }) => ({ value: id, label: name }));
  return <SelectField {...field} label={t(field.multiple ? 'sites' : 'site')} options={options} />;
}
