import { signUp } from '@keyround/dev/server/cast';
import { scratchDatabase } from '@keyround/dev/server/databases';
import { startStage } from '@keyround/dev/server/stage';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { signedInAccount } from './accounts';

/** A Tuesday, 09:00 in New York. */
export const TEST_START = '2027-01-12T14:00:00.000Z';
export const SITE_CENTRE = { lat: 40, lng: -74 };

export const newEmail = (who = 'person') => `${who}.${randomUUID().slice(0, 8)}@example.com`;

/** A database and a folder for files, to throw away. */
export async function scratchStores(template = process.env.TEMPLATE_DATABASE) {
  const database = await scratchDatabase(template);
  const filesDir = await mkdtemp(join(tmpdir(), 'keyround-files-'));
  return {
    settings: { DATABASE_URL: database.url, FILES_DIR: filesDir },
    drop: () => Promise.all([database.drop(), rm(filesDir, { recursive: true, force: true })]),
  };
}

/** The real server on a database of its own, with builders for organizations and their people. */
export async function startTestServer(settings = {}) {
  const stores = await scratchStores();
  const stage = await startStage(TEST_START, { ...stores.settings, ...settings });

  /** A new organization with its admin and one site. */
  async function organization({ timezone = 'America/New_York', ...siteFields } = {}) {
    const admin = await signedInAccount(stage, { email: newEmail('admin'), name: 'Test admin' });
    const { id } = await admin.call('createOrganization', { name: 'Test Estates', timezone });
    const addSite = (fields = {}) =>
      admin.call('createSite', { name: 'Mill Yard', ...SITE_CENTRE, radius_m: 100, ...fields });
    const site = await addSite({ name: 'Harbour Tower', ...siteFields });
    const add = (role, { sites = [site], name = `Test ${role}` } = {}) =>
      signedInAccount(stage, { name, role, email: newEmail(role), org_id: id }, sites);
    return { id, admin, site, addSite, add };
  }

  return {
    ...stage,
    organization,
    /** An account with no organization. */
    newcomer: (email = newEmail()) => signUp(stage, email, 'Test newcomer'),
    /** `client_id` and `at`, for a write made now. */
    stamp: () => ({ client_id: randomUUID(), at: stage.clock.now() }),
    async stop() {
      await stage.stop();
      await stores.drop();
    },
  };
}
