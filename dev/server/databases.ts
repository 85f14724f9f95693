import { migrate } from '@keyround/server/platform/database/migrate';
import { SetupError } from '@keyround/server/platform/settings';
import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

const CONNECT_TIMEOUT_MS = 10_000;

export async function runSql<Row extends pg.QueryResultRow>(url: string, text: string, values?: unknown[]) {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  try {
    await client.connect();
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** The address of a PostgreSQL server that answers: `DATABASE_URL`, else localhost as this user or as `postgres`. */
export async function findPostgres(given = process.env.DATABASE_URL) {
  const local = [userInfo().username, 'postgres'].map(
    (user) => `postgres://${encodeURIComponent(user)}@localhost:5432/postgres`,
  );
  let reason = '';
  for (const url of given ? [given] : local) {
    try {
      const [role] = await runSql<{ allowed: boolean }>(
        url,
        'select rolcreatedb or rolsuper as allowed from pg_roles where rolname = current_user',
      );
      if (role?.allowed) return url;
      reason = 'that user may not create databases';
    } catch (error) {
      reason = (error as Error).message || String((error as NodeJS.ErrnoException).code);
    }
  }
  throw new SetupError(
    `No PostgreSQL server could be used at ${given ? 'DATABASE_URL' : 'localhost:5432'} (${reason}).\n` +
      'Start one, and set DATABASE_URL to a user who may create databases there:\n' +
      '  export DATABASE_URL=postgres://user:password@localhost:5432/postgres',
  );
}

/** A database of our own on that server, so that test logins never reach the one that the address names. */
export function ownDatabase(serverUrl: string, name: string) {
  const quoted = pg.escapeIdentifier(name);
  return {
    name,
    url: serverUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`),
    exists: async () =>
      (await runSql(serverUrl, 'select from pg_database where datname = $1', [name])).length > 0,
    create: (template = 'template0') =>
      runSql(
        serverUrl,
        `create database ${quoted} template ${pg.escapeIdentifier(template)} encoding 'UTF8'`,
      ),
    renameTo: (other: string) =>
      runSql(serverUrl, `alter database ${quoted} rename to ${pg.escapeIdentifier(other)}`),
    drop: () => runSql(serverUrl, `drop database if exists ${quoted} with (force)`),
  };
}

/** A migrated, empty database to throw away. Copying a migrated `template` is quicker than migrating. */
export async function scratchDatabase(template?: string) {
  const database = ownDatabase(await findPostgres(), `keyround_test_${randomBytes(6).toString('hex')}`);
  await database.create(template);
  try {
    if (!template) await migrate(database.url);
  } catch (error) {
    await database.drop();
    throw error;
  }
  return database;
}

/** Ends the process with one plain message where the fault is in the set-up. */
export function exitOnSetupError(error: unknown): never {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
