import { contract, type EndpointName, type Reply, type Sent } from '@keyround/core/api/contract';
import { Problem } from '@keyround/core/problems/problem';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { Api } from '../api/api';
import { isRefusal, wasSavedDifferently } from '../api/failure';
import { createWriteIds } from '../api/writeIds';
import { useDevice } from '../domain/device';
import { toast } from '../feedback/toast';
import { useSession } from '../session/useSession';

/** Sends a write that needs a connection, then fetches again whatever shows what it changed. */
export function useWrite(): Api['call'] {
  const { api, cache } = useSession();
  const { newId } = useDevice();
  const [withId] = useState(() => createWriteIds(newId));
  return async (name, input, options) => {
    const reply = await withId(name, input, (client_id) => api.call(name, { client_id, ...input }, options));
    void cache.refresh(contract[name].records);
    return reply;
  };
}

/** For a button with no form around it: busy while `work` runs, and a failure is a toast. */
export function useAction<Input = void>(work: (input: Input) => Promise<unknown>) {
  const { mutate, isPending } = useMutation({ mutationFn: work, onError: toast.failure });
  return { run: mutate, busy: isPending };
}

/** An edit passes over what only a create can set, such as the site. */
function checkReferencesTaken(sent: object, saved: object) {
  const stored = new Map(Object.entries(saved));
  const passedOver = Object.entries(sent).find(
    ([field, id]) => field.endsWith('_id') && id && stored.has(field) && stored.get(field) !== id,
  );
  if (passedOver)
    throw new Problem('invalid_input', {}, { [passedOver[0]]: new Problem('fixed_by_first_try') });
}

/**
 * An editor's save: an edit of record `id`, or else a create under an id made when the form opened. If a create that
 * timed out did arrive, and the form has been changed since, it carries on as an edit.
 */
export function useSave<Create extends EndpointName, Edit extends EndpointName>(
  create: Create,
  edit: Edit,
  id?: string,
  formsId?: string,
) {
  const write = useWrite();
  const { newId } = useDevice();
  const [clientId] = useState(formsId ?? newId);
  return async (values: Sent<Create>): Promise<Reply<Create> | Reply<Edit>> => {
    const asEdit = () => write(edit, { ...values, id: id ?? clientId } as unknown as Sent<Edit>);
    if (id) return asEdit();
    return write(create, { ...values, client_id: clientId }).catch(async (error: unknown) => {
      if (!wasSavedDifferently(error)) throw error;
      const edited = await asEdit().catch((failure: unknown) => {
        // The first try made something other than this one record.
        throw isRefusal(failure) && failure.status === 404 ? error : failure;
      });
      checkReferencesTaken(values, edited);
      return edited;
    });
  };
}
