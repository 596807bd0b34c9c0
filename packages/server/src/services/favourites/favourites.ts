// Reads, saves and removes a user's favourite crossings.

import {
  DEFAULT_ALERT_SETTINGS,
  type AlertSettings,
  type Favourite,
} from '@wayover/shared';

import type { ServiceContext } from '../../context';
import {
  deleteFavourite,
  findFavourite,
  listFavourites,
  upsertFavourite,
} from '../../db/favourites';
import { resetAlertState } from '../alerts/triggers';
import type { Principal } from '../auth/principal';
import { lockUser } from '../auth/users';
import { getCrossing } from '../crossings/catalogue';
import { createPlanRequiredError } from '../support/requestError';

export function getFavourites(
  { db }: ServiceContext,
  userId: string
): Promise<Favourite[]> {
  return listFavourites(db, userId);
}

/** An alert that was on when the plan lapsed may stay on, and be edited. */
export async function saveFavourite(
  context: ServiceContext,
  { userId, hasActivePlan }: Principal,
  crossingId: string,
  settings: Partial<AlertSettings>
): Promise<Favourite> {
  await getCrossing(context, crossingId);

  return context.db.transaction(async trx => {
    await lockUser(trx, userId);
    const storedFavourite = await findFavourite(trx, userId, crossingId);
    if (settings.alertsOn && !storedFavourite?.alertsOn && !hasActivePlan)
      throw createPlanRequiredError();

    const favourite = {
      crossingId,
      ...DEFAULT_ALERT_SETTINGS,
      ...storedFavourite,
      ...settings,
    };
    await upsertFavourite(trx, userId, favourite, context.clock.now());
    await resetAlertState(context, trx, userId, favourite, storedFavourite);
    return favourite;
  });
}

export function removeFavourite(
  { db }: ServiceContext,
  userId: string,
  crossingId: string
): Promise<void> {
  return deleteFavourite(db, userId, crossingId);
}
