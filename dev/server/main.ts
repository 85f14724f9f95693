import cors from '@fastify/cors';
import { roles } from '@keyround/core/access/roles';
import { realAdapters } from '@keyround/server/platform/realAdapters';
import { readSettings } from '@keyround/server/platform/settings';
import { createServer } from '@keyround/server/server';
import { networkInterfaces } from 'node:os';
import { startBundler } from './bundler';
import { exitOnSetupError } from './databases';
import { prepareDevDatabase } from './devDatabase';
import { freePort } from './freePort';
import { startMailbox } from './mailbox';
import { mailboxPage } from './mailboxPage';
import { places } from './places';
import { SAMPLE_PASSWORD, sampleLogin } from './sample/organization';
import { sheetReader } from './unbuiltReader';

const forPhone = process.argv.includes('--phone');
const stored = { FILES_DIR: '.data/files', TOKEN_SECRET: 'for development only, and so no secret' };
const databaseUrl = await prepareDevDatabase(stored).catch(exitOnSetupError);

const [serverPort, appPort] = [await freePort(Number(process.env.PORT ?? 3000)), await freePort(8081)];
const lanAddress = Object.values(networkInterfaces())
  .flat()
  .find((each) => each?.family === 'IPv4' && !each.internal)?.address;
const serverUrl = `http://${(forPhone && lanAddress) || 'localhost'}:${serverPort}`;
const appUrl = `http://localhost:${appPort}`;

const mailbox = await startMailbox();
const settings = readSettings({
  ...stored,
  DATABASE_URL: databaseUrl,
  PUBLIC_URL: appUrl,
  HOST: forPhone ? '0.0.0.0' : 'localhost',
  PORT: String(serverPort),
  SMTP_URL: mailbox.url,
  MAIL_FROM: 'Keyround <keyround@example.com>',
  GOOGLE_MAPS_KEY: process.env.GOOGLE_MAPS_KEY,
  LOG_LEVEL: 'warn',
});
const server = await createServer(settings, { ...realAdapters(settings), sheetReader });
await server.http.register(cors, { origin: appUrl, methods: '*', exposedHeaders: '*' });
server.http.get('/dev/places', () => places(server.newContext()));
server.http.get('/dev/mailbox', (_request, response) =>
  response.type('text/html').send(mailboxPage(mailbox.mails)),
);
await server.start();
await startBundler(forPhone ? 'phone' : 'browser', appPort, serverUrl);

console.log(`
Keyround is running.

  App      ${forPhone ? 'open the development build on a phone on this network' : appUrl}
  Mailbox  ${serverUrl}/dev/mailbox
  API      ${serverUrl}/api/v1/openapi.json

Sample logins, each with the password ${SAMPLE_PASSWORD}:
${roles.map((role) => `  ${sampleLogin(role)}`).join('\n')}
`);
