import type { LabelOwner } from '@keyround/core/tags/contract';
import { goInstead } from '../../routes/navigate';
import { useCan } from '../../session/useSession';

/** Opens an asset or checkpoint in place of the scanner, for those who may see more than its name. */
export function useOpenOwner() {
  const readsAssets = useCan('assets.read');
  // Guards read checkpoints too, but need telling that this scan is no part of a round.
  const opensCheckpoints = useCan('routes.read') && readsAssets;
  return ({ kind, id }: Pick<LabelOwner, 'kind' | 'id'>) => {
    if (kind === 'asset' && readsAssets) goInstead('Asset', { id });
    if (kind === 'checkpoint' && opensCheckpoints) goInstead('Checkpoint', { id });
  };
}
