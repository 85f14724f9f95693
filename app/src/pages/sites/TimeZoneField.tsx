import timeZoneNames from '@vvo/tzdb/time-zones-names.json';
import { useWatch, type FieldValues } from 'react-hook-form';
import { SelectField } from '../../components/form/SelectField';
import type { FieldProps } from '../../components/form/useField';
import { useTexts } from '../../i18n/useTexts';
import { zoneName } from '../../utils/zoneName';

/** The names come from a list because Hermes has no `Intl.supportedValuesOf`. A stored alias stays a choice. */
export function TimeZoneField<Values extends FieldValues>(field: Omit<FieldProps<Values>, 'label'>) {
  const t = useTexts('sites');
  const chosen = String(useWatch({ control: field.form.control, name: field.name }));
  const options = [...new Set([chosen, ...timeZoneNames, 'UTC'])].map((value) => ({
    value,
    label: zoneName(value),
  }));
  return <SelectField {...field} label={t('timeZone')} options={options} />;
}
