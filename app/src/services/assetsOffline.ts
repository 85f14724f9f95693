import type { Role } from '@keyround/core/access/roles';
import { useQuery } from '@tanstack/react-query';
import type { OfflineFeature } from '../outbox/queuedWrite';
import { KEPT_REFRESH_MS } from '../session/keptRead';
import type { ServerCache } from '../session/serverCache';
import { useSession } from '../session/useSession';
import { createAssetRegister, type AssetRegister } from './assetRegister';

const registers = new WeakMap<ServerCache, { role: Role; register: AssetRegister }>();

/** Technicians and guards have one. Managers, who may have fifty sites' assets, read from the server. */
export function useAssetRegister() {
  const { api, cache, me } = useSession();
  const { role } = me;
  if (role !== 'technician' && role !== 'guard') return undefined;
  if (registers.get(cache)?.role !== role) {
    registers.set(cache, { role, register: createAssetRegister(api, cache.storeFor('assets'), role) });
  }
  return registers.get(cache)?.register;
}

function Keeper() {
  const register = useAssetRegister();
  const { role } = useSession().me;
  useQuery({
    // Named after the endpoint, so that news of an asset runs it again.
    queryKey: ['getMyAssetStamps', role],
    queryFn: ({ signal }) => register?.update(signal).then(() => null),
    enabled: register !== undefined,
    refetchInterval: KEPT_REFRESH_MS,
    persister: undefined,
    notifyOnChangeProps: [],
  });
  return null;
}

export const assetsOffline = { kept: {}, writes: [], Keeper } satisfies OfflineFeature;
