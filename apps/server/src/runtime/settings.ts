import { join, resolve } from 'node:path';
import { z } from 'zod';
import { besideCode } from '../paths';
import { StartError } from './start-error';

const path = z.string().transform(text => resolve(text));

function wholeNumber(min: number, max: number): z.ZodCoercedNumber {
  const hint = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(hint).int(hint).min(min, hint).max(max, hint);
}

const proxyHint =
  'must be addresses or ranges, such as 127.0.0.1,10.0.0.0/24, or loopback, or none';
const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')]);
const proxies = z
  .string()
  .transform(text => (text === 'none' ? [] : text.split(',').map(part => part.trim())))
  .refine(list => list.every(part => proxy.safeParse(part).success), proxyHint);

const environment = z
  .object({
    PORT: wholeNumber(0, 65_535).default(3000),
    HOST: z.string().default('127.0.0.1'),
    WORKERS: wholeNumber(1, 64).optional(),
    DATA_DIR: path.prefault('data'),
    DATABASE_URL: z
      .string()
      .regex(
        /^(postgres(ql)?:\/\/|:memory:$)/,
        'must start with postgres://, or be unset for SQLite',
      )
      .optional(),
    DATABASE_POOL: wholeNumber(2, 500).default(10),
    PHOTO_DIR: path.optional(),
    BACKUP_DIR: path.optional(),
    BACKUPS_KEPT: wholeNumber(0, 1000).default(7),
    S3_URL: z
      .string()
      .regex(/^https?:\/\/[^/@?#\s]+\/[\w.-]+\/?$/, 'must look like https://host/bucket')
      .optional(),
    S3_REGION: z.string().default('us-east-1'),
    S3_ACCESS_KEY: z.string().optional(),
    S3_SECRET_KEY: z.string().optional(),
    TRUST_PROXY: proxies.optional(),
    CALLS_PER_MINUTE: wholeNumber(1, 100_000_000).default(12_000),
    PORTAL_MODE: z.enum(['live', 'sandbox'], 'must be live or sandbox').default('live'),
    SETUP_TOKEN: z.string().trim().min(1).max(200, 'must have at most 200 characters').optional(),
    CARD_PROCESSOR: path.optional(),
    WEB_DIR: path.prefault(besideCode('web')),
    LOG_LEVEL: z
      .enum(['silent', 'error', 'warn', 'info'], 'must be silent, error, warn or info')
      .default('info'),
  })
  .refine(env => env.DATABASE_URL !== ':memory:' || env.PORTAL_MODE === 'sandbox', {
    path: ['DATABASE_URL'],
    error: 'can be :memory: only in a sandbox, since nothing would be kept',
  })
  .refine(env => !env.S3_URL || (env.S3_ACCESS_KEY && env.S3_SECRET_KEY), {
    path: ['S3_URL'],
    error: 'needs S3_ACCESS_KEY and S3_SECRET_KEY',
  })
  .refine(env => !env.S3_URL || !env.PHOTO_DIR, {
    path: ['S3_URL'],
    error: 'and PHOTO_DIR cannot both be set',
  })
  .transform(env => ({ ...env, BACKUP_DIR: env.BACKUP_DIR ?? join(env.DATA_DIR, 'backups') }));

export type Settings = z.output<typeof environment>;

/** Only a program on this machine can reach a portal on loopback, so that one is its proxy. */
export function trustedProxies({ TRUST_PROXY, HOST }: Settings): string[] | false {
  const trusted = TRUST_PROXY ?? (/^(localhost|127\.[\d.]+|::1)$/.test(HOST) ? ['loopback'] : []);
  return trusted.length > 0 && trusted;
}

/** An empty variable counts as unset. */
export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const result = environment.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value)),
  );
  if (result.success) return result.data;
  throw new StartError(
    result.error.issues.map(issue => `${issue.path.join('.')} ${issue.message}.`).join(' '),
  );
}
