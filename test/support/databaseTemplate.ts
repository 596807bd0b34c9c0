// Vitest global setup: migrates one database, which each test file copies.

import type { TestProject } from 'vitest/node';

import { createDevContext } from '../../dev/context';
import { createTemporaryDatabase } from '../../dev/database';
import { exitWithError } from '../../packages/server/src/config/setupError';
import { prepareDatabase } from '../../packages/server/src/services/databaseSetup';

export default async function createDatabaseTemplate(project: TestProject) {
  const template = await createTemporaryDatabase().catch(exitWithError);
  const context = createDevContext({ DATABASE_URL: template.url });
  await prepareDatabase(context);
  await context.db.destroy();
  project.provide('templateDatabaseUrl', template.url);
  return template.drop;
}
