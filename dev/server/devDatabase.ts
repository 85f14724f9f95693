import { systemClock } from '@keyround/core/values/time';
import { migrate } from '@keyround/server/platform/database/migrate';
import { findPostgres, ownDatabase, scratchDatabase } from './databases';
import { loadSample } from './sample/load';

/** The development database's address. The first run creates it, with the sample organization. */
export async function prepareDevDatabase(environment: { FILES_DIR: string; TOKEN_SECRET: string }) {
  const database = ownDatabase(await findPostgres(), process.env.DEV_DATABASE ?? 'keyround_dev');
  if (!(await database.exists())) {
    console.log('Loading three months of the sample organization. Only the first run waits for this…');
    // It takes its name only once whole, so an interrupted load leaves no half of a sample.
    const draft = await scratchDatabase();
    try {
      await loadSample({ ...environment, DATABASE_URL: draft.url }, systemClock.now());
      await draft.renameTo(database.name);
    } finally {
      await draft.drop();
    }
  }
  await migrate(database.url);
  return database.url;
}
