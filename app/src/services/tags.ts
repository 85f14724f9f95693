import type { Sent } from '@keyround/core/api/contract';
import type { MyPatrols } from '@keyround/core/patrols/contract';
import type { LabelOwner } from '@keyround/core/tags/contract';
import { isRefusal } from '../api/failure';
import { useSession } from '../session/useSession';
import { findScanned } from './assetSearch';
import { useAssetRegister } from './assetsOffline';
import { labelOf } from './patrolOverlays';

function keptCheckpoint(
  patrols: MyPatrols | undefined,
  { method, value }: Sent<'resolveTag'>,
): LabelOwner | undefined {
  const label = patrols && method !== 'code' && labelOf(patrols, { method, value });
  if (!label) return undefined;
  const route = patrols.routes.find(({ checkpoints }) =>
    checkpoints.some(({ id }) => id === label.checkpoint_id),
  );
  return route && { kind: 'checkpoint', id: label.checkpoint_id, site_id: route.site_id, name: label.name };
}

/** Finds what a scan or typed code stands for, on the device first. Gives null if it is not registered. */
export function useResolveTag() {
  const { api, cache } = useSession();
  const register = useAssetRegister();
  return async (scan: Sent<'resolveTag'>): Promise<LabelOwner | null> => {
    await register?.restored;
    const asset = findScanned(register?.assets.get() ?? [], scan);
    if (asset) return { kind: 'asset', ...asset };
    return (
      keptCheckpoint(cache.kept('getMyPatrols'), scan) ??
      api.call('resolveTag', scan).catch((error: unknown) => {
        // A code that holds no storable text is refused as malformed, and is just as unregistered.
        if (isRefusal(error) && error.status !== 403) return null;
        throw error;
      })
    );
  };
}
