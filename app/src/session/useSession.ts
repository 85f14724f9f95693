import { can, type Permission } from '@keyround/core/access/permissions';
import type { Me } from '@keyround/core/users/contract';
import { createContext, useContext, type Context } from 'react';
import type { Api } from '../api/api';
import type { Session } from './openSession';

export const PublicApiContext = createContext<Api | null>(null);
export const SessionContext = createContext<(Session & { me: Me }) | null>(null);

function useProvided<Value>(context: Context<Value | null>) {
  const value = useContext(context);
  if (!value) throw new Error('This screen was shown before the session that it needs.');
  return value;
}

/** For calls that need no token. */
export const usePublicApi = () => useProvided(PublicApiContext);
export const useSession = () => useProvided(SessionContext);
export const useMe = () => useSession().me;
export const useCan = (permission: Permission) => can(useMe().role, permission);

/** The signed-in user, on the screens that only an organization's members reach. */
export const useMember = () =>
  useMe() as {
    [Field in keyof Me]: Field extends 'role' | 'org_id' | 'organization'
      ? NonNullable<Me[Field]>
      : Me[Field];
  };
