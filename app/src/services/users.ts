import type { User } from '@keyround/core/users/contract';
import { textsOf } from '../i18n/i18n';
import { useCan } from '../session/useSession';
import { useRead } from './useRead';

/** Someone who has only just joined has no name yet. */
export const nameOf = ({ name, email }: User) => name || (email ?? textsOf('users')('unnamed'));

export function useIsSoleMember() {
  const { data } = useRead('listUsers', useCan('users.manage') ? {} : null);
  return data?.next_cursor === null && data.items.filter(({ deleted }) => !deleted).length === 1;
}
