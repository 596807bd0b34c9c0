// The production entry: `npm start`.

import { once } from 'node:events';

import { loadBasePorts, loadPortModule } from './config/portModules';
import { parseSettings, productionSettingsSchema } from './config/settings';
import { exitWithError } from './config/setupError';
import { createContext } from './context';
import { startServer } from './lifecycle';
import type { Mail } from './ports/mail';
import type { PushDelivery } from './ports/pushDelivery';
import type { ReceiptVerifier } from './ports/receiptVerifier';
import {
  assertProductionDatabase,
  prepareDatabase,
} from './services/databaseSetup';

async function runServer(): Promise<void> {
  const { env } = process;
  const settings = parseSettings(productionSettingsSchema, env);
  const context = createContext(settings, {
    ...(await loadBasePorts(settings, env)),
    mail: await loadPortModule<Mail>(env, 'MAIL_MODULE', ['sendMessage']),
    pushDelivery: await loadPortModule<PushDelivery>(env, 'PUSH_MODULE', [
      'sendPushes',
    ]),
    receiptVerifier: await loadPortModule<ReceiptVerifier>(
      env,
      'RECEIPTS_MODULE',
      ['verifyReceipt']
    ),
  });

  await assertProductionDatabase(context);
  await prepareDatabase(context);
  const server = await startServer(context);
  const stopSignal = Promise.race([
    once(process, 'SIGTERM'),
    once(process, 'SIGINT'),
  ]);
  context.logger.info({ port: server.port }, 'listening');

  await stopSignal;
  await server.stop();
  context.logger.info('stopped');
}

await runServer().catch(exitWithError);
