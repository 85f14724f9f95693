import { createDatabase } from '@keyround/server/platform/database/connect';
import { createPool } from '@keyround/server/platform/database/pool';
import { columnTypes } from '@keyround/server/platform/database/columnParsers';
import { generate, PostgresDialect } from 'kysely-codegen';
import { exitOnSetupError, scratchDatabase } from './databases';

const scratch = await scratchDatabase().catch(exitOnSetupError);
const db = createDatabase(createPool(scratch.url, 1, () => {}));
try {
  await generate({
    db,
    dialect: new PostgresDialect(),
    includePattern: 'public.*',
    typeMapping: columnTypes,
    outFile: 'server/src/platform/database/schema.generated.ts',
  });
} finally {
  await db.destroy();
  await scratch.drop();
}
