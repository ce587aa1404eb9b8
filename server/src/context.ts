import type { Pool } from 'pg';
import type { DestinationStream, Logger } from 'pino';
import type { CatalogCache } from './catalog/catalog';
import { SYSTEM_CLOCK, type Clock } from './clock';
import type { ServerConfig } from './config';
import { createDatabase, createPool, type Database } from './db/database';
import { createProviderLimiters, type ProviderLimiters } from './integrations/providerCalls';
import type { Integrations } from './integrations/types';
import { createLogger } from './logger';

/** The dependencies of every route, job and query. An entry point builds it once. */
export type ServerContext = {
  config: ServerConfig;
  integrations: Integrations;
  clock: Clock;
  logger: Logger;
  /** Inside `runInTransaction`, the open transaction. */
  database: Database;
  /** For libraries that take a node-postgres pool. Queries use `database`. */
  pool: Pool;
  catalogCache: CatalogCache;
  providerLimiters: ProviderLimiters;
};

type ServerContextOptions = {
  config: ServerConfig;
  integrations: Integrations;
  clock?: Clock;
  logDestination?: DestinationStream;
};

export function createServerContext(options: ServerContextOptions): ServerContext {
  const { config, integrations, clock = SYSTEM_CLOCK, logDestination } = options;
  const logger = createLogger(config, logDestination);
  const pool = createPool(config, logger);
  return {
    config,
    integrations,
    clock,
    logger,
    database: createDatabase(pool),
    pool,
    catalogCache: {},
    providerLimiters: createProviderLimiters(config),
  };
}
