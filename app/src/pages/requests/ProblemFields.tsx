import Location from 'iconsax-react-nativejs/dist/esm/Location';
import type { FieldValues } from 'react-hook-form';
import { TextField } from '../../components/form/TextField';
import { TilesField } from '../../components/form/TilesField';
import type { FieldProps } from '../../components/form/useField';
import { useTexts } from '../../i18n/useTexts';
import { useRequestWords } from './useRequestWords';

type Props<Values extends FieldValues> = Pick<FieldProps<Values>, 'form' | 'name'>;

export function CategoryField<Values extends FieldValues>({
  categories,
  ...field
}: Props<Values> & { categories: string[] }) {
  const t = useTexts('requests');
  const words = useRequestWords();
  return <TilesField {...field} label={t('category.question')} options={categories.map(words.category)} />;
}

export function DescriptionField<Values extends FieldValues>(field: Props<Values>) {
  const t = useTexts('requests');
  return (
    <TextField {...field} kind="multiline" label={t('description')} placeholder={t('description.example')} />
  );
}

export function LocationField<Values extends FieldValues>(field: Props<Values>) {
  const t = useTexts('requests');
  return <TextField {...field} icon={Location} label={t('location')} placeholder={t('location.example')} />;
}
