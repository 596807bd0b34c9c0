// Validates the environment variables. docs/production.md lists them.

import { HOUR_MS } from '@wayover/shared';
import { z } from 'zod';

import { feedSettingsShape } from './feedSettings';
import { SetupError } from './setupError';

const CHECKOUT_PHOTO_DIRECTORY = '.local/photos';

const positiveIntegerSchema = z.coerce.number().int().positive();

/** The settings of operator commands; the server needs them too. */
export const baseSettingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  DATABASE_POOL_SIZE: positiveIntegerSchema.default(10),
  PHOTO_DIRECTORY: z.string().default(CHECKOUT_PHOTO_DIRECTORY),
  PHOTO_STORE_MODULE: z.string().optional(),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
  ...feedSettingsShape,
});

export const serverSettingsSchema = baseSettingsSchema.extend({
  TOKEN_SECRET: z.string().min(32, 'must have at least 32 characters'),
  CONTACT_EMAIL: z.email(),
  DATABASE_TIMEOUT_MS: positiveIntegerSchema.max(HOUR_MS).default(5000),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  READS_PER_IP_PER_MINUTE: positiveIntegerSchema.default(30_000),
  WRITES_PER_IP_PER_MINUTE: positiveIntegerSchema.default(3000),
  CODES_PER_IP_PER_MINUTE: positiveIntegerSchema.default(60),
});

export const productionSettingsSchema = serverSettingsSchema
  .extend({
    MAIL_MODULE: z.string(),
    PUSH_MODULE: z.string().optional(),
    RECEIPTS_MODULE: z.string().optional(),
  })
  .refine(
    settings =>
      settings.PHOTO_STORE_MODULE ||
      settings.PHOTO_DIRECTORY !== CHECKOUT_PHOTO_DIRECTORY,
    {
      path: ['PHOTO_DIRECTORY'],
      error: 'must name a directory that outlives a deploy',
    }
  );

export type Environment = Record<string, string | undefined>;
export type BaseSettings = z.infer<typeof baseSettingsSchema>;
export type ServerSettings = z.infer<typeof serverSettingsSchema>;

/** Treats an empty variable as unset, and names every invalid one. */
export function parseSettings<T>(
  schema: z.ZodType<T>,
  environment: Environment
): T {
  const definedEntries = Object.entries(environment).filter(
    ([, value]) => value
  );
  const result = schema.safeParse(Object.fromEntries(definedEntries), {
    error: issue => (issue.input === undefined ? 'is not set' : undefined),
  });
  if (result.success) return result.data;

  const lines = result.error.issues.map(
    issue => `  ${issue.path.join('.')}: ${issue.message}`
  );
  throw new SetupError(
    ['Invalid settings (see docs/production.md):', ...lines].join('\n')
  );
}
