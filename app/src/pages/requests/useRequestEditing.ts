import { useRead } from '../../services/useRead';
import { useWrite } from '../../services/useWrite';
import type { Editing } from './EditSheet';

/** How someone with an account edits a request. */
export function useRequestEditing(id: string): Editing {
  const write = useWrite();
  return {
    categories: useRead('getRequestCategories', {}).data?.names,
    onSave: (values) => write('editRequest', { ...values, id }),
  };
}
