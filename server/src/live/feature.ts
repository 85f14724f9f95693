import type { Context } from '../platform/context';
import type { Events } from '../platform/events';
import type { Feature } from '../platform/feature';
import { createRelay } from './relay';
import { roomOfPerson, roomsToTell } from './rooms';
import { serveSockets } from './sockets';

/** For whatever ends a person's access without saying so, such as a session that is swept away. */
const RECHECK_ALL_MS = 30_000;

type Message = { changed: Events['record.changed'] } | { told: Events['people.told'] } | { recheck: string };

export function live(): Feature {
  let publish: (message: Message) => void;
  const afterCommit = (ctx: Context, message: Message) => ctx.afterCommit(() => publish(message));

  return {
    on: {
      'record.changed': (ctx, changed) => afterCommit(ctx, { changed }),
      'people.told': (ctx, told) => afterCommit(ctx, { told }),
      'user.access_changed': (ctx, { userId }) => afterCommit(ctx, { recheck: userId }),
    },
    attach(http, newContext) {
      const sockets = serveSockets(http.server, newContext);
      const closeOutdated = (userId?: string) =>
        sockets
          .closeOutdated(userId)
          .catch((err: unknown) => http.log.warn({ err }, 'open sockets could not be checked'));
      const relay = createRelay<Message>(newContext(), {
        onMessage(message) {
          if ('recheck' in message) void closeOutdated(message.recheck);
          else if ('told' in message) sockets.tell(message.told.userIds.map(roomOfPerson), message.told);
          else sockets.tell(roomsToTell(message.changed), { change: message.changed });
        },
        onGap: () => void closeOutdated().then(sockets.askToRefetch),
      });
      publish = (message) => relay.publish(message);
      const rechecking = setInterval(() => void closeOutdated(), RECHECK_ALL_MS).unref();

      http.addHook('onReady', () => relay.start());
      http.addHook('preClose', (done) => {
        clearInterval(rechecking);
        sockets.close();
        done();
      });
      http.addHook('onClose', () => relay.stop());
    },
  };
}
