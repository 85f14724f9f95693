import type { PushPayload, PushSender } from '@keyround/core/push/pushService';
import { z } from 'zod';
import type { Context } from '../platform/context';
import { isAnyOf } from '../platform/database/conditions';

const GATEWAY_TIMEOUT_MS = 8000;
const ALARM_SOUND = 'alarm.wav';

/** In its `sync` mode Gorush answers 200 and lists what Apple or Google refused. */
const refusals = z.object({ logs: z.array(z.unknown()).min(1) });

interface Device {
  platform: 'android' | 'ios';
  token: string;
}

/** One entry of Gorush's `POST /api/push`. */
function notification({ platform, token }: Device, payload: PushPayload, appId: string) {
  const { id, title, body, urgent } = payload;
  // expo-notifications hands the app whatever stands under `body`, and on Android names the notice by `tag`.
  const common = {
    tokens: [token],
    title,
    message: body,
    priority: 'high',
    data: { tag: id, body: payload },
  };
  if (platform === 'android') {
    const android = { priority: 'high', notification: { channel_id: urgent ? 'sos' : 'updates', tag: id } };
    return { ...common, platform: 2, android };
  }
  return {
    ...common,
    platform: 1,
    topic: appId,
    push_type: 'alert',
    collapse_id: id,
    sound: urgent ? ALARM_SOUND : 'default',
    interruption_level: urgent ? 'time-sensitive' : 'active',
  };
}

async function post(address: string, entry: object) {
  // `fetch` refuses an address with a password in it.
  const { origin, pathname, search, username, password } = new URL(address);
  const login = Buffer.from(decodeURIComponent(`${username}:${password}`)).toString('base64');
  const response = await fetch(origin + pathname + search, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...(username && { authorization: `Basic ${login}` }) },
    body: JSON.stringify({ notifications: [entry] }),
    signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
  });
  const answer = await response.json().catch(() => null);
  if (!response.ok) throw new Error(`The push gateway answered ${response.status}.`);
  return !refusals.safeParse(answer).success;
}

/** Sends through the operator's own gateway, one request to a device so that each one's fate is known. */
export const gatewaySender = ({ db, settings }: Context, address: string): PushSender => ({
  async send(userIds, payload) {
    const devices = await db
      .selectFrom('push_tokens')
      .innerJoin('sessions', 'sessions.id', 'push_tokens.session_id')
      .select(['user_id', 'platform', 'token'])
      .where(isAnyOf('user_id', userIds))
      .execute();
    const accepted = await Promise.all(
      devices.map((device) => post(address, notification(device, payload, settings.APP_ID))),
    );
    return [...new Set(devices.filter((_, index) => accepted[index]).map(({ user_id }) => user_id))];
  },
});
