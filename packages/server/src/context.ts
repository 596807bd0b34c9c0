// The dependencies that every service receives.

import type { Logger } from 'pino';

import { createLogger } from './config/logger';
import type { BaseSettings, ServerSettings } from './config/settings';
import { ChangeFeed } from './db/changeFeed';
import { openDatabase, type Database } from './db/connection';
import type { ServerPorts } from './ports';

/** Available in routes, jobs and operator commands. */
export interface ServiceContext<Settings = BaseSettings> extends ServerPorts {
  settings: Settings;
  db: Database;
  changes: ChangeFeed;
  logger: Logger;
}

/** Available in a server process only. */
export type ServerContext = ServiceContext<ServerSettings>;

/**
 * Only a server's settings have a query timeout; an operator command's do not.
 * The caller releases the pool with `context.db.destroy()`.
 */
export function createContext<
  Settings extends BaseSettings & Partial<ServerSettings>,
>(settings: Settings, ports: ServerPorts): ServiceContext<Settings> {
  return {
    ...ports,
    settings,
    db: openDatabase(
      settings.DATABASE_URL,
      settings.DATABASE_POOL_SIZE,
      settings.DATABASE_TIMEOUT_MS
    ),
    changes: new ChangeFeed(settings.DATABASE_URL),
    logger: createLogger(settings.LOG_LEVEL),
  };
}
