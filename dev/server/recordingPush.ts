import type { PushPayload, PushService } from '@keyround/core/push/pushService';
import type { Clock, Instant } from '@keyround/core/values/time';

/** A PushService that goes nowhere: it keeps each send in memory, and hands it straight to whoever listens. */
export function recordingPush(clock: Clock) {
  const tokens: Parameters<PushService['register']>[0][] = [];
  const sends: { at: Instant; userIds: string[]; payload: PushPayload }[] = [];
  const handlers = new Set<(payload: PushPayload) => void>();
  const service: PushService = {
    register(token) {
      tokens.push(token);
      return Promise.resolve();
    },
    onReceive(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    send(userIds, payload) {
      sends.push({ at: clock.now(), userIds, payload });
      for (const handler of handlers) handler(payload);
      return Promise.resolve(userIds);
    },
  };
  return { ...service, tokens, sends };
}
