import { z } from 'zod';

const required = z.string({ error: 'is not set' });

const Config = z.object({
  DATABASE_URL: required.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  TOKEN_SECRET: required.min(32, 'must be at least 32 characters long'),
  PUBLIC_URL: required.pipe(z.url({ protocol: /^https?$/, error: 'must be an http(s) address' })),
  SMTP_URL: required.regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://'),
  MAIL_FROM: required.pipe(z.email('must be an email address')),
  FILES_DIR: required.min(1, 'is empty'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  EXPO_ACCESS_TOKEN: z.string().optional(),
});
export type Config = z.infer<typeof Config>;

export class ConfigError extends Error {}

/** Throws one error that names every setting that is missing or wrong. */
export function readConfig(environment: Record<string, string | undefined>): Config {
  const result = Config.safeParse(environment);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => `  ${path.join()}: ${message}`);
  throw new ConfigError(['The server cannot start with these settings:', ...problems].join('\n'));
}
