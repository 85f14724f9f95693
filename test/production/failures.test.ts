import { Actor } from '@keyround/dev/server/actor';
import { signUp } from '@keyround/dev/server/cast';
import { findPostgres, runSql, scratchDatabase } from '@keyround/dev/server/databases';
import { freePort } from '@keyround/dev/server/freePort';
import { startMailbox } from '@keyround/dev/server/mailbox';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { hungServer } from '../support/instances';
import { listenAs } from '../support/liveSocket';
import { addPart } from '../support/maintenance';
import { startSmallBucket } from '../support/smallBucket';
import { newEmail } from '../support/testServer';
import { startProcess } from './serverProcess';
import { startWriteLoad } from './writeLoad';

const eventually = (check) => vi.waitFor(check, { timeout: 60_000, interval: 100 });
const PLACE = { lat: 40.123456, lng: -74.654321 };

async function startTwoInstances() {
  const [postgres, database, bucket, mailPort] = await Promise.all([
    findPostgres(),
    // Empty, so that both instances set out to migrate it.
    scratchDatabase('template0'),
    startSmallBucket(),
    freePort(),
  ]);
  const mail = { server: await startMailbox(mailPort) };
  onTestFinished(() => Promise.all([database.drop(), bucket.stop(), mail.server.stop()]));
  const settings = {
    ...bucket.settings,
    DATABASE_URL: database.url,
    TOKEN_SECRET: randomUUID(),
    SMTP_URL: mail.server.url,
    MAIL_FROM: 'keyround@example.com',
    LOG_LEVEL: 'debug',
  };
  const allowConnections = (allowed) =>
    runSql(postgres, `alter database ${database.name} allow_connections ${allowed}`);
  return {
    instances: await Promise.all([startProcess(settings), startProcess(settings)]),
    settings,
    bucket,
    mail,
    mailPort,
    query: (text) => runSql(database.url, text),
    async cutDatabase() {
      await allowConnections(false);
      const ours = 'from pg_stat_activity where datname = $1 and usename = current_user';
      // A connection that was still opening is missed the first time.
      await eventually(async () =>
        expect(await runSql(postgres, `select pg_terminate_backend(pid) ${ours}`, [database.name])).toEqual(
          [],
        ),
      );
    },
    restoreDatabase: () => allowConnections(true),
  };
}

/** A request whose headers the server has taken, and whose body is still to come. */
async function beginRequest(url, { access_token }) {
  const headers = { authorization: `Bearer ${access_token}`, 'content-type': 'application/json' };
  const sending = request(`${url}/api/v1/sites`, {
    method: 'POST',
    headers: { ...headers, expect: '100-continue' },
  });
  await once(sending, 'continue');
  return async (body) => (await once(sending.end(JSON.stringify(body)), 'response'))[0].resume().statusCode;
}

test(
  'two instances under load lose nothing as each thing they need fails',
  { timeout: 240_000 },
  async () => {
    const { instances, settings, bucket, mail, mailPort, query, ...database } = await startTwoInstances();
    const [survivor, doomed] = instances;
    const visitor = new Actor(survivor.url);
    const admin = await signUp(
      { url: survivor.url, visitor, mailbox: mail.server },
      newEmail(),
      'Test admin',
    );
    await admin.call('createOrganization', { name: 'Test Estates', timezone: 'UTC' });
    const site = await admin.call('createSite', { name: 'Harbour Tower', ...PLACE, radius_m: 100 });
    const part = await addPart({ admin }, { qty: 0 });
    const heard = await listenAs(admin);
    const load = await startWriteLoad(instances, { tokens: admin.tokens, site, part });
    onTestFinished(() => void load.stop());

    async function expectRecoveryFrom(failure) {
      // Each writer, since a slow one's failure would otherwise be counted against the next stage.
      const soFar = [...load.roundsOfEach];
      await eventually(() =>
        load.roundsOfEach.forEach((rounds, writer) => expect(rounds).toBeGreaterThan(soFar[writer] + 1)),
      );
      expect([...load.failures]).toEqual(failure ? [failure] : []);
      load.failures.clear();
    }
    const health = () =>
      Promise.all(instances.map(async ({ url }) => (await fetch(`${url}/healthz`)).status));
    const owedMail = [];
    const askForMails = (count) =>
      Promise.all(
        Array.from({ length: count }, () => {
          owedMail.push(newEmail());
          return visitor.call('sendMagicLink', { email: owedMail.at(-1) });
        }),
      );
    await expectRecoveryFrom(null);

    // The file store fills up.
    bucket.capacity = bucket.objects.size + 2;
    // Until this instance has met it too, since its log is read below.
    await eventually(() => expect(survivor.log).toContain('request failed'));
    bucket.capacity = Infinity;
    await expectRecoveryFrom('503 unavailable');

    // The mail server hangs with every worker of both instances on it. It dies while the database is away,
    // so that none of them can record its failure.
    await mail.server.stop();
    mail.server = await hungServer(mailPort);
    await askForMails(8);
    await eventually(() => expect(mail.server.links.length).toBeGreaterThanOrEqual(8));
    await database.cutDatabase();
    // One after another, so that each failure is recorded by itself.
    for (const link of [...mail.server.links]) {
      link.destroy();
      await sleep(50);
    }
    mail.server.stop();
    await eventually(() =>
      instances.forEach(({ log }) => expect(log).toContain('job queue could not start again')),
    );
    expect(await health()).toEqual([503, 503]);
    mail.server = await hungServer(mailPort);
    await database.restoreDatabase();
    await expectRecoveryFrom('503 unavailable');
    expect(await health()).toEqual([200, 200]);

    // The socket is told to refetch, and hears the other instance again.
    await eventually(() => expect(heard.readies).toBeGreaterThan(1));
    await new Actor(doomed.url, admin.tokens).call('editSite', { id: site.id, name: 'Harbour House' });
    await eventually(() => expect(heard.changes).toContainEqual({ type: 'site', id: site.id }));

    // An instance is killed with mail in its hands, and the mail server refuses connections before it comes back.
    await askForMails(8);
    await eventually(() => expect(mail.server.links.length).toBeGreaterThanOrEqual(8));
    await doomed.end('SIGKILL');
    mail.server.stop();
    await askForMails(2);
    await expectRecoveryFrom('no answer');
    await load.stop();
    mail.server = await startMailbox(mailPort);

    const stored = await query(
      'select incidents.id, photos.id as photo_id from incidents left join photos on owner_id = incidents.id',
    );
    expect(new Set(stored)).toEqual(new Set(load.rounds));
    expect(Number((await admin.call('getPart', part)).qty)).toBe(load.rounds.length);
    for (const round of load.rounds) expect(await admin.outcome('getIncidentPhoto', round)).toBe('200');
    const waitingMail = "select id from graphile_worker.jobs where task_identifier = 'sendMail'";
    await eventually(async () => expect(await query(waitingMail)).toEqual([]));
    expect(mail.server.mails.map(({ to }) => to).sort()).toEqual(owedMail.sort());

    // Asked to stop, the last instance answers the request that it had begun.
    const privateLink = randomUUID();
    await visitor.send('getPublicRequest', { token: privateLink });
    const finishRequest = await beginRequest(survivor.url, admin.tokens);
    const exitCode = survivor.end('SIGTERM');
    await eventually(() => expect(survivor.log).toContain('finishing the work under way'));
    expect(await finishRequest({ name: 'Mill Yard', ...PLACE, radius_m: 50 })).toBe(201);
    expect(await exitCode).toBe(0);

    const lines = survivor.log
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
    const failed = lines.find(({ msg }) => msg === 'request failed');
    expect(failed).toMatchObject({
      reqId: expect.any(String),
      req: { route: '/api/v1/incidents/:id/photos' },
    });
    const output = instances.map(({ log, errors }) => log + errors).join('');
    const secrets = [
      ...Object.values(admin.tokens),
      settings.TOKEN_SECRET,
      privateLink,
      PLACE.lat,
      '@example.com',
    ];
    expect(secrets.filter((secret) => output.includes(secret))).toEqual([]);
  },
);
