import { LIVE_PATH, type LiveEvents } from '@keyround/core/live/protocol';
import { io, type Socket } from 'socket.io-client';
import type { SignedApi } from '../session/signedApi';

const RETRY_MS = 1000;
const LONGEST_RETRY_MS = 5000;
const CONNECT_TIMEOUT_MS = 10_000;

type Listeners = LiveEvents & { lost: () => void };

/** One person's socket, which keeps trying until it is closed. */
export function openLiveChannel(api: SignedApi, listeners: Listeners) {
  let token = '';
  let closed = false;
  let refusals = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  const socket: Socket<LiveEvents> = io(api.serverUrl, {
    path: LIVE_PATH,
    transports: ['websocket'],
    auth: (send) => send({ token }),
    autoConnect: false,
    forceNew: true,
    timeout: CONNECT_TIMEOUT_MS,
    reconnectionDelayMax: LONGEST_RETRY_MS,
  });

  async function connect(tokenWasRefused = false) {
    try {
      token = await (tokenWasRefused ? api.renew(token) : api.accessToken());
      if (!closed) socket.connect();
    } catch {
      connectLater(tokenWasRefused);
    }
  }

  function connectLater(tokenWasRefused: boolean) {
    clearTimeout(retry);
    if (closed) return;
    retry = setTimeout(
      () => void connect(tokenWasRefused),
      Math.min(refusals++ * RETRY_MS, LONGEST_RETRY_MS),
    );
  }

  function onLost(tokenWasRefused: boolean) {
    if (closed) return;
    listeners.lost();
    // Socket.IO mends a broken link itself, but gives up when the server refuses or closes the socket.
    if (!socket.active) connectLater(tokenWasRefused);
  }

  socket.on('ready', () => {
    refusals = 0;
    listeners.ready();
  });
  socket.on('change', listeners.change);
  socket.on('notice', listeners.notice);
  socket.on('progress', listeners.progress);
  socket.on('disconnect', () => onLost(false));
  socket.on('connect_error', ({ message }) => onLost(message === 'unauthenticated'));
  void connect();

  return () => {
    closed = true;
    clearTimeout(retry);
    socket.disconnect();
  };
}
