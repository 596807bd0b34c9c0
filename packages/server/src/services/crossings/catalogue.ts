// The crossing catalogue with operator corrections applied, cached in memory.

import type { Crossing, CrossingList } from '@wayover/shared';

import type { ServiceContext } from '../../context';
import { listCrossings } from '../../db/crossings';
import { PreparedJson } from '../support/preparedJson';
import { createFieldError, createNotFoundError } from '../support/requestError';
import { SnapshotCache, type Snapshot } from '../support/snapshotCache';
import { translate } from '../support/translate';

export const CROSSINGS_TOPIC = 'crossings';

export interface Catalogue {
  crossingsById: Map<string, Crossing>;
  json: PreparedJson<CrossingList>;
}

const cachesByContext = new WeakMap<ServiceContext, SnapshotCache<Catalogue>>();

async function loadCatalogue({
  db,
}: ServiceContext): Promise<Snapshot<Catalogue>> {
  const crossings = await listCrossings(db);
  const crossingsById = new Map(
    crossings.map(crossing => [crossing.id, crossing])
  );
  return { value: { crossingsById, json: new PreparedJson({ crossings }) } };
}

/** May query the pool, so do not call it inside a transaction. */
export function getCatalogue(context: ServiceContext): Promise<Catalogue> {
  let cache = cachesByContext.get(context);
  if (!cache) {
    cache = new SnapshotCache(context, CROSSINGS_TOPIC, () =>
      loadCatalogue(context)
    );
    cachesByContext.set(context, cache);
  }
  return cache.getValue();
}

export async function findCrossing(
  context: ServiceContext,
  crossingId: string
): Promise<Crossing | undefined> {
  const { crossingsById } = await getCatalogue(context);
  return crossingsById.get(crossingId);
}

/** Throws a 404 for an unknown `crossingId`. */
export async function getCrossing(
  context: ServiceContext,
  crossingId: string
): Promise<Crossing> {
  const crossing = await findCrossing(context, crossingId);
  if (!crossing) throw createNotFoundError();
  return crossing;
}

/** For an id in a request body: throws a 422 on `field` if it is unknown. */
export async function getSubmittedCrossing(
  context: ServiceContext,
  crossingId: string,
  field = 'crossingId'
): Promise<Crossing> {
  const crossing = await findCrossing(context, crossingId);
  if (!crossing)
    throw createFieldError(field, translate('waits.unknownCrossing'));
  return crossing;
}
