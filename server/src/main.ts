import { migrate } from './platform/database/migrate';
import { realAdapters } from './platform/realAdapters';
import { readSettings, SetupError } from './platform/settings';
import { createServer } from './server';

try {
  const settings = readSettings(process.env);
  await migrate(settings.DATABASE_URL);
  const server = await createServer(settings, realAdapters(settings));
  await server.start();
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.stop());
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
