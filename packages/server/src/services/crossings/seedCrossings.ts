// Loads the shipped crossing catalogue. Runs at every start.

import type { Crossing } from '@wayover/shared';
import shippedCatalogue from '@wayover/shared/data/crossings.json';

import type { ServiceContext } from '../../context';
import { upsertCrossings } from '../../db/crossings';
import { insertMissingEstimates } from '../../db/estimates';
import { CROSSINGS_TOPIC } from './catalogue';

export async function seedCrossings({
  db,
  changes,
}: ServiceContext): Promise<void> {
  await db.transaction(async trx => {
    await upsertCrossings(trx, shippedCatalogue.crossings as Crossing[]);
    await insertMissingEstimates(trx);
    await changes.publish(trx, CROSSINGS_TOPIC);
  });
}
