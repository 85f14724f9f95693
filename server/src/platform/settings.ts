import { signUpModes } from '@keyround/core/auth/contract';
import { z } from 'zod';

export const isLoopback = (hostname: string) => /^(localhost|127(\.\d+){3}|\[::1\])$/.test(hostname);

const wholeNumber = (min: number) =>
  z.coerce.number('must be a whole number').int('must be a whole number').min(min, `must be ${min} or more`);

const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])]);
const proxies = z
  .string()
  .transform((list) => list.split(',').map((each) => each.trim()))
  .refine(
    (list) => list.every((each) => proxy.safeParse(each).success && !each.endsWith('/0')),
    'must list the proxies’ addresses or ranges, such as loopback or 10.0.0.0/24',
  );

const publicUrl = z
  .url({
    protocol: /^https?$/,
    abort: true,
    error: 'must be an address such as https://keyround.example.com',
  })
  .transform((text) => new URL(text))
  .refine(
    (url) => url.protocol === 'https:' || isLoopback(url.hostname),
    'must be https or on loopback, since browsers give the camera and position to nothing else',
  )
  .refine((url) => url.pathname === '/', 'must have no path')
  .transform((url) => url.origin);

const common = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database'),
  DATABASE_POOL_SIZE: wholeNumber(4).default(10),
  PUBLIC_URL: publicUrl,
  TRUST_PROXY: proxies.optional(),
  RATE_LIMIT_PER_MINUTE: wholeNumber(0).default(6000),
  TOKEN_SECRET: z.string().min(32, 'must have at least 32 characters'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must look like smtps://user:password@host' }),
  MAIL_FROM: z.string().includes('@', { error: 'must hold an e-mail address' }),
  GOOGLE_MAPS_KEY: z.string().optional(),
  SIGN_UP: z.enum(signUpModes, 'must be open or invite').default('open'),
  INVITES_PER_DAY: wholeNumber(1).default(500),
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

const withFolder = common.extend({ FILES_DIR: z.string() });

const bucket = z.object({
  S3_ENDPOINT: z.url({ protocol: /^https?$/, error: 'must be an address such as https://s3.example.com' }),
  S3_BUCKET: z.string().regex(/^[\w.-]+$/, 'must be the bucket’s name alone'),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
});
const withBucket = common.extend({
  ...bucket.shape,
  FILES_DIR: z.never('cannot be set together with S3_BUCKET').optional(),
});

export type BucketSettings = z.output<typeof bucket>;
export type Settings = z.output<typeof withFolder | typeof withBucket>;

/** Something that the operator must put right. Its message is all that they need to see. */
export class SetupError extends Error {}

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const usesBucket = 'S3_BUCKET' in given || ('S3_ENDPOINT' in given && !('FILES_DIR' in given));
  const parsed = (usesBucket ? withBucket : withFolder).safeParse(given);
  if (parsed.success) return parsed.data;
  const faults = parsed.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    if (name in given) return `  ${name} ${message}`;
    return `  ${name} is missing${name === 'FILES_DIR' ? ' (or S3_BUCKET and the other S3_* settings)' : ''}`;
  });
  throw new SetupError(['Keyround cannot start with these settings:', ...faults].join('\n'));
}
