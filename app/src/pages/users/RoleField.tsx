import { roles } from '@keyround/core/access/roles';
import { useWatch, type FieldValues } from 'react-hook-form';
import { ChipsField } from '../../components/form/ChipsField';
import type { FieldProps } from '../../components/form/useField';
import { optionsOf } from '../../components/sheet/options';
import { useTexts } from '../../i18n/useTexts';

/** The roles, with a sentence on what the chosen one may do. */
export function RoleField<Values extends FieldValues>(field: Omit<FieldProps<Values>, 'label'>) {
  const t = useTexts('users');
  const common = useTexts('common');
  const chosen: unknown = useWatch({ control: field.form.control, name: field.name });
  const role = roles.find((each) => each === chosen);
  return (
    <ChipsField
      {...field}
      label={common('role')}
      hint={role && t(`may.${role}`)}
      options={optionsOf(roles, (each) => common(`role.${each}`))}
    />
  );
}
