import { Actor } from '@keyround/dev/server/actor';
import { startSession } from '@keyround/server/auth/sessions';

/** Runs before each page's own scripts, and writes only when it finds no database. */
function storeOnce({ origin, me, tokens }) {
  if (location.origin !== origin) return;
  const opening = indexedDB.open('keyround', 1);
  opening.onupgradeneeded = () => {
    const database = opening.result;
    database.createObjectStore('secrets').put(JSON.stringify(tokens), `${origin}/${me.id}`);
    database.createObjectStore('values').put(JSON.stringify({ me }), 'device-state');
    database.createObjectStore('photos');
  };
}

/** Leaves a session of its own on a new device, as signing in there would, without loading the app twice for it. */
export async function storeSession(context, server, { email }) {
  const { id } = await server.db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirstOrThrow();
  const tokens = await startSession(server.newContext(), id, { byMail: true });
  const me = await new Actor(server.url, tokens).call('getMe');
  await context.addInitScript(storeOnce, { origin: server.url, me, tokens });
}
