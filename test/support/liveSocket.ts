import { LIVE_PATH } from '@keyround/core/live/protocol';
import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/** Opens the live channel as `person` until the test ends, and keeps what it hears. A refusal rejects with its code. */
export async function listenAs(person, { url = person.serverUrl, path = LIVE_PATH, ...auth } = {}) {
  const socket = io(url, {
    path,
    transports: ['websocket'],
    auth: { token: person.tokens?.access_token, ...auth },
    forceNew: true,
    reconnection: false,
  });
  onTestFinished(() => void socket.disconnect());
  const heard = { socket, changes: [], notices: [], readies: 0 };
  socket.on('change', (change) => heard.changes.push(change));
  socket.on('notice', (notice) => heard.notices.push(notice));
  socket.on('ready', () => heard.readies++);
  await new Promise((resolve, reject) => socket.once('ready', resolve).once('connect_error', reject));
  return heard;
}
