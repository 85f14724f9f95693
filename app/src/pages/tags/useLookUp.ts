import type { Sent } from '@keyround/core/api/contract';
import type { LabelOwner } from '@keyround/core/tags/contract';
import { useMutation } from '@tanstack/react-query';
import { useDevice } from '../../domain/device';
import { useResolveTag } from '../../services/tags';
import type { Tone } from '../../theme/palette';

export type Asked = Pick<Sent<'resolveTag'>, 'method' | 'value'>;

/** Looks scans up. Only the latest one counts, and only while this is mounted. */
export function useLookUp(onFound: (owner: LabelOwner) => void) {
  const { vibrate } = useDevice();
  const { mutate, variables, data, error, isPending } = useMutation({ mutationFn: useResolveTag() });

  function onSuccess(owner: LabelOwner | null) {
    vibrate(owner ? 'success' : 'error');
    if (owner) onFound(owner);
  }
  const unanswered: Tone = error ? 'warning' : 'accent';
  const answered: Tone = data ? 'good' : 'danger';

  return {
    ask: (asked: Asked) => mutate(asked, { onSuccess }),
    asked: variables,
    /** Null if it is not registered. */
    owner: data,
    error,
    busy: isPending,
    tone: data === undefined ? unanswered : answered,
  };
}

export type LookUp = ReturnType<typeof useLookUp>;
