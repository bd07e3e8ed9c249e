import { resolve } from 'node:path';
import { z } from 'zod';
import { packagePath } from '../common/paths.js';
import { StartupError } from '../common/startup-error.js';

export const SETTINGS = Symbol('SETTINGS');

function url(protocol: RegExp, example: string): z.ZodOptional<z.ZodURL> {
  return z.url({ protocol, error: `must be an address such as ${example}` }).optional();
}

const environment = z.object({
  NODE_ENV: z.string().optional(),
  PORT: z
    .string()
    .refine((port) => /^\d+$/.test(port) && Number(port) < 65536, 'must be a port, 0 to 65535')
    .transform(Number)
    .default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: url(/^postgres(ql)?$/, 'postgresql://user:password@host/sekka'),
  REDIS_URL: url(/^rediss?$/, 'redis://host:6379'),
  APP_SECRET: z.string().min(16, 'must have at least 16 characters').optional(),
  DEMO: z.stringbool('must be 0 or 1').default(false),
  REGION_FILE: z.string().default(packagePath('regions/egypt.json')),
  REVIEWER_PHONES: z
    .string()
    .regex(/\p{Nd}/u, 'must list mobile numbers')
    .optional(),
  SMS_GATEWAY_URL: url(/^https?$/, 'https://sms.example.com/send'),
  PUBLIC_URL: url(/^https?$/, 'https://sekka.example.com'),
  TRUST_PROXY: z.string().default('off'),
  RATE_LIMITS: z.stringbool('must be on or off').default(true),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'must be debug, info, warn, error or silent',
    )
    .default('info'),
});

export type Settings = z.output<typeof environment> & { DATA_DIR: string };

const NEEDED_IN_PRODUCTION = ['APP_SECRET', 'SMS_GATEWAY_URL', 'REVIEWER_PHONES'] as const;

export function loadSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const parsed = environment.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    const causes = parsed.error.issues.map((issue) => `${issue.path.join()} ${issue.message}`);
    throw new StartupError(`${causes.join('; ')}.`);
  }
  const settings = parsed.data;
  if (settings.NODE_ENV === 'production') {
    if (settings.DEMO) throw new StartupError('DEMO=1 is refused with NODE_ENV=production.');
    const missing = NEEDED_IN_PRODUCTION.filter((name) => settings[name] === undefined);
    if (missing.length > 0) {
      throw new StartupError(`NODE_ENV=production needs ${missing.join(', ')}.`);
    }
  }
  const dataDir = settings.DATA_DIR ?? (settings.DEMO ? '.data-demo' : '.data');
  return { ...settings, DATA_DIR: resolve(dataDir) };
}
