import { signUpModes } from '@keyround/core/auth/contract';
import { z } from 'zod';

const LOOPBACK_HOST = /^(localhost|127(\.\d+){3}|\[::1\])$/;

const publicUrl = z
  .url({
    protocol: /^https?$/,
    abort: true,
    error: 'must be an address such as https://keyround.example.com',
  })
  .transform((text) => new URL(text))
  .refine(
    (url) => url.protocol === 'https:' || LOOPBACK_HOST.test(url.hostname),
    'must be https or on loopback, since browsers give the camera and position to nothing else',
  )
  .refine((url) => url.pathname === '/', 'must have no path')
  .transform((url) => url.origin);

const schema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database'),
  PUBLIC_URL: publicUrl,
  TOKEN_SECRET: z.string().min(32, 'must have at least 32 characters'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must look like smtps://user:password@host' }),
  MAIL_FROM: z.string().includes('@', { error: 'must hold an e-mail address' }),
  FILES_DIR: z.string(),
  GOOGLE_MAPS_KEY: z.string().optional(),
  SIGN_UP: z.enum(signUpModes, 'must be open or invite').default('open'),
  INVITES_PER_DAY: z.coerce
    .number('must be a whole number')
    .int('must be a whole number')
    .min(1, 'must be 1 or more')
    .default(500),
  PUSH_GATEWAY_URL: z
    .url({ protocol: /^https?$/, error: 'must look like http://gateway:8088/api/push' })
    .optional(),
  APP_ID: z.string().default('app.keyround'),
  SELFIE_RETENTION_DAYS: z.coerce.number('must be a number of days').int().min(1).max(3650).default(90),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], 'must be debug, info, warn, error or silent')
    .default('info'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
});

export type Settings = z.output<typeof schema>;

/** Something that the operator must put right. Its message is all that they need to see. */
export class SetupError extends Error {}

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const parsed = schema.safeParse(given);
  if (parsed.success) return parsed.data;
  const faults = parsed.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `  ${name} ${name in given ? message : 'is missing'}`;
  });
  throw new SetupError(['Keyround cannot start with these settings:', ...faults].join('\n'));
}
