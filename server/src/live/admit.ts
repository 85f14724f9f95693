import { liveAuth } from '@keyround/core/live/protocol';
import { Problem } from '@keyround/core/problems/problem';
import { identify } from '../auth/identify';
import type { Context, Member } from '../platform/context';
import { roomsToJoin } from './rooms';

const MAX_HANDSHAKES_A_MINUTE = 1200;

/** Sockets skip the HTTP hooks, so the handshake checks the token, the scope and the rate itself. */
export function createDoorkeeper() {
  let minute = '';
  // By person and not by address: nobody else's handshakes may keep a supervisor's socket out.
  const handshakes = new Map<string, number>();

  function count({ now }: Context, userId: string) {
    if (now.slice(0, 16) !== minute) handshakes.clear();
    minute = now.slice(0, 16);
    const soFar = (handshakes.get(userId) ?? 0) + 1;
    handshakes.set(userId, soFar);
    return soFar;
  }

  return async function admit(ctx: Context, auth: unknown) {
    const token = liveAuth.pick({ token: true }).safeParse(auth).data?.token;
    if (!token) throw new Problem('unauthenticated');
    const { orgId, role, ...account } = await identify(ctx, token);
    if (count(ctx, account.id) > MAX_HANDSHAKES_A_MINUTE) throw new Problem('too_many_requests');
    if (!orgId || !role) throw new Problem('forbidden');
    const { data } = liveAuth.safeParse(auth);
    if (!data) throw new Problem('invalid_input');
    const member: Member = { ...account, orgId, role };
    return { member, rooms: roomsToJoin(member, data.site_ids) };
  };
}
