import { migrate } from './platform/database/migrate';
import { realAdapters } from './platform/realAdapters';
import { readSettings, SetupError } from './platform/settings';
import { createServer } from './server';

try {
  const settings = readSettings(process.env);
  await migrate(settings.DATABASE_URL);
  const server = await createServer(settings, realAdapters(settings));
  const { log } = server.http;
  // Node would print the whole error, with whatever values it carries.
  process.on('uncaughtException', (err) => {
    log.fatal({ err }, 'crashed');
    process.exit(1);
  });
  await server.start();

  // `on` and not `once`: npm passes on a signal that this process may have had already, and a second would kill it.
  const signal = await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  log.info({ signal }, 'finishing the work under way');
  await server.stop();
  process.exit(0);
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
