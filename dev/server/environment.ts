import { config as loadEnvFile } from 'dotenv';
import {
  omitBlankVariables,
  parseConfig,
  serverConfigSchema,
  type Environment,
  type ServerConfig,
} from '../../server/src/config';
import { STAFF_TEST_EMAIL } from './seed/testLogins';

const DEV_DEFAULTS: Environment = {
  DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/patiowright',
  SIGNING_SECRET: 'development-only-signing-secret-0123456789',
  SUPPORT_EMAIL: 'support@example.com',
  // Every test and test login arrives from the same IP address.
  RATE_LIMIT_MULTIPLIER: '1000',
  LOG_LEVEL: 'warn',
  MANUFACTURER_EMAIL: 'orders@example.com',
  MANUFACTURER_PHONE: '(800) 555-0126',
  STAFF_EMAILS: STAFF_TEST_EMAIL,
  AI_PROVIDER_NAME: 'Example AI',
};

/** Each variable comes from the first of: `overrides`, the process, `.env` and the development defaults. */
export function loadDevConfig(overrides: Environment = {}): ServerConfig {
  loadEnvFile({ quiet: true });
  return parseConfig(serverConfigSchema, { ...DEV_DEFAULTS, ...omitBlankVariables(process.env), ...overrides });
}
