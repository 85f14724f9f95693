import { exitOnSetupError, scratchDatabase } from '@keyround/dev/server/databases';

/** Migrates once for the whole run. Each test server then starts on a copy. */
export default async function createTemplate() {
  const template = await scratchDatabase().catch(exitOnSetupError);
  process.env.TEMPLATE_DATABASE = template.name;
  return async () => void (await template.drop());
}
