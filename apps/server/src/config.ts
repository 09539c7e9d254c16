import { z } from 'zod';

const required = z.string({ error: 'is not set' });

const Origin = z
  .url({ protocol: /^https?$/, error: 'must be an http(s) address', abort: true })
  .refine((url) => new URL(url).pathname === '/', 'must have no path')
  .transform((url) => new URL(url).origin);

const Limit = z.coerce.number('must be a whole number from 1 up').int().min(1);

const listOf = (item: z.ZodType<string, string>) =>
  z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item))
    .default([]);

const Config = z.object({
  DATABASE_URL: required.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  TOKEN_SECRET: required.min(32, 'must be at least 32 characters long'),
  PUBLIC_URL: required.pipe(Origin),
  SMTP_URL: required.regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://'),
  MAIL_FROM: required.pipe(z.email('must be an email address')),
  FILES_DIR: required,

  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a number up to 65535').int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: listOf(
    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or CIDR ranges'),
  ),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),

  HOURLY_CODES_PER_ADDRESS: Limit.default(10),
  DAILY_GUESSES_PER_ADDRESS: Limit.default(30),
  HOURLY_SIGN_IN_REQUESTS_PER_SOURCE: Limit.default(120),
  DAILY_MAILS_PER_SOURCE: Limit.default(1000),

  APP_ID: z.string().default('com.example.focustimerinvoicing'),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z\d]{10}$/, 'must be ten capitals and digits')
    .optional(),
  ANDROID_CERT_FINGERPRINTS: listOf(
    z
      .string()
      .toUpperCase()
      .regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/, 'must list SHA-256 fingerprints such as FA:C6:…'),
  ),

  EXPO_ACCESS_TOKEN: z.string().optional(),
  RAYGUN_API_KEY: z.string().optional(),
  RAYGUN_URL: Origin.default('https://api.raygun.com'),
});
export type Config = z.infer<typeof Config>;

export class ConfigError extends Error {}

/** Throws one error that names every setting that is missing or wrong. An empty one is missing. */
export function readConfig(environment: Record<string, string | undefined>): Config {
  const settings = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = Config.safeParse(Object.fromEntries(settings));
  if (result.success) return result.data;

  const problems = result.error.issues.map(
    ({ path, message }) => `  ${String(path[0])}: ${message}`,
  );
  throw new ConfigError(['The server cannot start with these settings:', ...problems].join('\n'));
}
