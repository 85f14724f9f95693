import type { Role } from '@keyround/core/access/roles';
import type { User } from '@keyround/core/users/contract';
import { useWatch, type FieldValues } from 'react-hook-form';
import { SelectField } from '../../components/form/SelectField';
import type { ChoiceFieldProps } from '../../components/form/useChoiceField';
import { ChoiceChip } from '../../components/list/ChoiceChip';
import { useTexts } from '../../i18n/useTexts';
import { useListOptions } from '../../services/useListOptions';
import { useRead } from '../../services/useRead';
import { nameOf } from '../../services/users';

type Among = { roles?: readonly Role[]; siteId?: string; except?: string };
type FieldProps<Values extends FieldValues> = ChoiceFieldProps<Values> &
  Among & { placeholder?: string; withDeactivated?: boolean };
type ChipProps = Among & {
  label: string;
  value: string | undefined;
  onChange: (id: string | undefined) => void;
};

function usePersonOptions({ roles, siteId, except }: Among, chosen: unknown, active?: true) {
  const t = useTexts('common');
  const optionOf = (user: User) => ({ value: user.id, label: nameOf(user), meta: t(`role.${user.role}`) });
  const known = useRead('getUser', typeof chosen === 'string' && chosen ? { id: chosen } : null).data;
  const filters = { role: roles, site_id: siteId || undefined, active };
  const options = useListOptions('listUsers', filters, optionOf, known && [optionOf(known)]);
  return 'loaded' in options
    ? { ...options, loaded: options.loaded.filter(({ value }) => value !== except) }
    : options;
}

/** Chooses among the active people in these roles at this site. */
export function PersonField<Values extends FieldValues>({
  roles,
  siteId,
  except,
  withDeactivated,
  ...field
}: FieldProps<Values>) {
  const chosen = useWatch({ control: field.form.control, name: field.name });
  const options = usePersonOptions({ roles, siteId, except }, chosen, withDeactivated ? undefined : true);
  return <SelectField {...field} options={options} />;
}

/** Filters a list by person. It offers deactivated people too, since their history stays. */
export function PersonChip({ roles, siteId, except, ...chip }: ChipProps) {
  return <ChoiceChip {...chip} options={usePersonOptions({ roles, siteId, except }, chip.value)} />;
}
