import { emailSchema, timeZoneSchema } from '@patiowright/core';
import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
const MAX_PORT = 65_535;

export const portSchema = z.coerce.number().int().min(0).max(MAX_PORT);

/** A PEM key on one line, with its line breaks escaped. */
export const privateKeySchema = z
  .string()
  .includes('PRIVATE KEY')
  .transform(key => key.replaceAll('\\n', '\n'));

export const httpUrlSchema = z.url({ protocol: /^https?$/ });

export const originSchema = httpUrlSchema.transform(url => new URL(url).origin);

const emailListSchema = z
  .string()
  .transform(text => text.split(','))
  .pipe(z.array(emailSchema));

/** The variables that every entry point needs. Each integration declares its own beside its adapter. */
export const serverConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  SIGNING_SECRET: z.string().min(MIN_SECRET_LENGTH),
  SUPPORT_EMAIL: z.email(),
  PUBLIC_ORIGIN: originSchema.optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  RATE_LIMIT_MULTIPLIER: z.coerce.number().positive().default(1),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  MANUFACTURER_NAME: z.string().default('Patiowright'),
  MANUFACTURER_EMAIL: z.email(),
  MANUFACTURER_PHONE: z.string(),
  STAFF_EMAILS: emailListSchema.default([]),
  STAFF_TIME_ZONE: timeZoneSchema.default('America/Chicago'),
  AI_PROVIDER_NAME: z.string(),
  PRO_PRODUCT_ID: z.string().default('patiowright.pro.monthly'),
  PRO_PLUS_PRODUCT_ID: z.string().default('patiowright.proplus.monthly'),
});

export type ServerConfig = z.infer<typeof serverConfigSchema>;
export type Environment = Record<string, string | undefined>;

/** A fault that the operator fixes by changing a variable. The message names the variable. */
export class ConfigError extends Error {}

export function omitBlankVariables(environment: Environment): Environment {
  return Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
}

/** Validates `environment`, in which a blank variable counts as unset. The error lists every invalid variable. */
export function parseConfig<Config>(schema: z.ZodType<Config>, environment: Environment): Config {
  const variables = omitBlankVariables(environment);
  const result = schema.safeParse(variables);
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues.map(issue => {
    const name = String(issue.path[0]);
    return name in variables ? `${name} is invalid: ${issue.message}` : `${name} is not set`;
  });
  throw new ConfigError(['Invalid configuration:', ...problems].join('\n  '));
}
