// Builds the server's context with stand-ins for every outside service.

import { createDiskPhotoStore } from '../packages/server/src/adapters/diskPhotoStore';
import {
  parseSettings,
  serverSettingsSchema,
  type Environment,
} from '../packages/server/src/config/settings';
import {
  createContext,
  type ServerContext,
} from '../packages/server/src/context';
import { DEVELOPMENT_DATABASE_URL } from './database';
import { AdjustableClock } from './stand-ins/server/clock';
import { loopbackFeedClient } from './stand-ins/server/loopbackFeedClient';
import { Mailbox } from './stand-ins/server/mailbox';
import { PushRelay } from './stand-ins/server/pushRelay';
import { testReceiptVerifier } from './stand-ins/server/testReceiptVerifier';

export interface DevContext extends ServerContext {
  clock: AdjustableClock;
  mail: Mailbox;
  pushDelivery: PushRelay;
}

const DEVELOPMENT_DEFAULTS: Environment = {
  DATABASE_URL: DEVELOPMENT_DATABASE_URL,
  HOST: '127.0.0.1',
  TOKEN_SECRET: 'development-only-token-secret-of-wayover',
  CONTACT_EMAIL: 'support@wayover.example',
  LOG_LEVEL: 'error',
  REFRESH_FEEDS: 'false',
  // Tests and benchmarks seed data through the server's own pool.
  DATABASE_TIMEOUT_MS: '1800000',
  // Every client, load tests included, shares the loopback address.
  READS_PER_IP_PER_MINUTE: '10000000',
  WRITES_PER_IP_PER_MINUTE: '10000000',
};

export function createDevContext(environment: Environment): DevContext {
  const settings = parseSettings(serverSettingsSchema, {
    ...DEVELOPMENT_DEFAULTS,
    ...environment,
  });
  const ports = {
    clock: new AdjustableClock(),
    mail: new Mailbox(),
    pushDelivery: new PushRelay(),
    receiptVerifier: testReceiptVerifier,
    feedClient: loopbackFeedClient,
    photoStore: createDiskPhotoStore(settings.PHOTO_DIRECTORY),
  };
  return { ...createContext(settings, ports), ...ports };
}
