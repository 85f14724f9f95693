import { runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import { readdir, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { MIGRATIONS_DIR } from '../paths';
import { SetupError } from '../settings';
import { createDatabase, type Database } from './connect';
import { createPool } from './pool';

async function getMigrations() {
  const migrations: Record<string, Migration> = {};
  for (const file of await readdir(MIGRATIONS_DIR)) {
    if (!file.endsWith('.sql')) continue;
    const statements = await readFile(join(MIGRATIONS_DIR, file), 'utf8');
    migrations[basename(file, '.sql')] = { up: async (db) => void (await sql.raw(statements).execute(db)) };
  }
  return migrations;
}

async function refuseIfNewer(db: Database) {
  const ledger = await sql`select where to_regclass('kysely_migration') is not null`.execute(db);
  if (ledger.rows.length === 0) return;
  const known = await getMigrations();
  const applied = await sql<{ name: string }>`select name from kysely_migration order by name`.execute(db);
  const unknown = applied.rows.map(({ name }) => name).filter((name) => !(name in known));
  if (unknown.length === 0) return;
  throw new SetupError(
    `This database was upgraded by a newer Keyround (${unknown.join(', ')}). ` +
      'Run that version, or restore a backup from before the upgrade.',
  );
}

/** Brings our tables and the job queue's up to date. Instances that start together take turns. */
export async function migrate(databaseUrl: string) {
  // A lost connection also fails the query that is using it, and that is what gets reported.
  const pool = createPool(databaseUrl, 3, () => {}, { answerWithinMs: 0 });
  const turn = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(`PostgreSQL did not answer at DATABASE_URL: ${error.message || error.code}`);
  });
  try {
    await turn.query("select pg_advisory_lock(hashtext('keyround migrations'))");
    const db = createDatabase(pool);
    await refuseIfNewer(db);
    const migrator = new Migrator({ db, provider: { getMigrations }, allowUnorderedMigrations: true });
    const { error } = await migrator.migrateToLatest();
    if (error) throw new Error('The database could not be migrated.', { cause: error });
    await runMigrations({ pgPool: pool });
  } finally {
    turn.release(true);
    await pool.end();
  }
}
