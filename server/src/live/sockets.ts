import { LIVE_PATH, type LiveEvents } from '@keyround/core/live/protocol';
import { API_PREFIX } from '@keyround/core/api/endpoint';
import { Problem } from '@keyround/core/problems/problem';
import type { Server as HttpServer } from 'node:http';
import type { Duplex } from 'node:stream';
import { Server } from 'socket.io';
import type { Context, Member } from '../platform/context';
import { createDoorkeeper } from './admit';
import type { Telling } from './events';
import { recheck } from './standing';

/** With Socket.IO's own figures, a dead link takes 45 s to notice. */
const PING_MS = 10_000;
const MAX_MESSAGE_BYTES = 32 * 1024;

/** The sockets that are open on this instance. */
export function serveSockets(server: HttpServer, newContext: () => Context) {
  const links = new Set<Duplex>();
  server.on('upgrade', (request, link) => {
    links.add(link.once('close', () => links.delete(link)));
    // The channel also answers under the API's prefix, for proxies that pass on nothing else.
    if (request.url?.startsWith(API_PREFIX + LIVE_PATH)) request.url = request.url.slice(API_PREFIX.length);
  });

  const io = new Server<object, LiveEvents, object, { member: Member; rooms: string[] }>(server, {
    path: LIVE_PATH,
    transports: ['websocket'],
    serveClient: false,
    pingInterval: PING_MS,
    pingTimeout: PING_MS,
    connectTimeout: 2 * PING_MS,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
  });
  const admit = createDoorkeeper();
  io.use((socket, next) => {
    admit(newContext(), socket.handshake.auth).then(
      (admitted) => {
        socket.data = admitted;
        next();
      },
      (error: unknown) => next(new Error(error instanceof Problem ? error.code : 'unavailable')),
    );
  });
  io.on('connection', (socket) => {
    void socket.join(socket.data.rooms);
    socket.emit('ready');
  });

  return {
    tell(rooms: string[], { change, notice, progress }: Telling) {
      // Socket.IO takes no rooms to mean everyone.
      if (rooms.length === 0) return;
      if (change) io.to(rooms).emit('change', { type: change.type, id: change.id });
      if (notice) io.to(rooms).emit('notice', notice);
      if (progress) io.to(rooms).emit('progress', progress);
    },
    askToRefetch: () => io.emit('ready'),
    /** Closes the sockets, of one person or of all, whose session, role or sites are not what they joined with. */
    async closeOutdated(userId?: string) {
      const open = [...io.sockets.sockets.values()].filter(
        ({ data }) => !userId || data.member.id === userId,
      );
      if (open.length === 0) return;
      const members = open.map(({ data }) => data.member);
      const isCurrent = await recheck(newContext(), members);
      for (const socket of open) if (!isCurrent(socket.data.member)) socket.disconnect(true);
    },
    /** Drops the links rather than the sockets, which makes clients connect again by themselves. */
    close() {
      io.engine.close();
      for (const link of links) link.destroy();
    },
  };
}
