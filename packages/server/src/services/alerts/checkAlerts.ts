// Evaluates wait alerts, and stores their pushes together with the cooldown.

import {
  ALERT_COOLDOWN_MS,
  DIRECTIONS,
  evaluateAlert,
  formatDirection,
  formatWait,
  getSeriesKey,
  indexEstimates,
  listAboveDirections,
  MINUTE_MS,
  VEHICLES,
  type AlertEvaluation,
  type AlertEvent,
  type Crossing,
  type Direction,
  type Estimate,
  type MinutesByDirection,
  type Vehicle,
} from '@wayover/shared';

import type { ServiceContext } from '../../context';
import {
  listSubscriberGroups,
  saveAlertStates,
  type SubscriberGroup,
} from '../../db/alerts';
import { acquireAdvisoryLock, type Transaction } from '../../db/connection';
import type { NewPush } from '../../db/pushes';
import { getCrossing } from '../crossings/catalogue';
import { enqueuePushes } from '../push/outbox';
import { translate } from '../support/translate';
import { loadCurrentEstimates } from '../waits/seriesInputs';

/** After this long an undelivered alert would mislead. */
const PUSH_LIFETIME_MS = 30 * MINUTE_MS;

interface GroupUpdate extends AlertEvaluation {
  group: SubscriberGroup;
}

export function lockCrossingAlerts(
  trx: Transaction,
  crossingId: string
): Promise<void> {
  return acquireAdvisoryLock(trx, `alerts:${crossingId}`);
}

export function loadCrossingEstimates(
  trx: Transaction,
  crossingId: string,
  now: Date
): Promise<Estimate[]> {
  const seriesList = DIRECTIONS.flatMap(direction =>
    VEHICLES.map(vehicle => ({ crossingId, direction, vehicle }))
  );
  return loadCurrentEstimates(trx, now, seriesList);
}

/** Indexes `estimates` once, because the sweep looks up thousands of groups. */
export function createWaitLookup(
  estimates: Estimate[]
): (crossingId: string, vehicle: Vehicle) => MinutesByDirection {
  const estimatesByKey = indexEstimates(estimates);
  return (crossingId, vehicle) => {
    const getMinutes = (direction: Direction): number | null =>
      estimatesByKey.get(getSeriesKey({ crossingId, direction, vehicle }))
        ?.minutes ?? null;
    return { AtoB: getMinutes('AtoB'), BtoA: getMinutes('BtoA') };
  };
}

function getCooldownStart(now: Date): Date {
  return new Date(now.getTime() - ALERT_COOLDOWN_MS);
}

function evaluateGroup(
  group: SubscriberGroup,
  waits: MinutesByDirection
): AlertEvaluation {
  // Without a plan the state follows the waits, so a renewal brings no old news.
  if (!group.hasActivePlan)
    return { event: null, aboveDirections: listAboveDirections(group, waits) };
  return evaluateAlert(group, waits, group.aboveDirections, group.isInCooldown);
}

function listGroupUpdates(
  groups: SubscriberGroup[],
  estimates: Estimate[]
): GroupUpdate[] {
  const getWaits = createWaitLookup(estimates);
  return groups
    .map(group => ({
      group,
      ...evaluateGroup(group, getWaits(group.crossingId, group.alertVehicle)),
    }))
    .filter(
      ({ group, aboveDirections }) =>
        aboveDirections.join() !== group.aboveDirections.join()
    );
}

function buildAlertPush(
  crossing: Crossing,
  group: SubscriberGroup,
  event: AlertEvent,
  now: Date
): NewPush {
  return {
    userIds: group.userIds,
    title: translate(`alerts.push.${event.change}Title`),
    body: translate(`alerts.push.${event.change}Body`, {
      crossing: crossing.name,
      direction: formatDirection(translate, crossing, event.direction),
      wait: formatWait(translate, event.minutes),
    }),
    data: {
      kind: 'wait-alert',
      crossingId: crossing.id,
      vehicle: group.alertVehicle,
      ...event,
    },
    expiresAt: new Date(now.getTime() + PUSH_LIFETIME_MS),
  };
}

export async function checkCrossingAlerts(
  context: ServiceContext,
  crossingId: string
): Promise<void> {
  const crossing = await getCrossing(context, crossingId);

  await context.db.transaction(async trx => {
    await lockCrossingAlerts(trx, crossingId);
    const now = context.clock.now();
    const updates = listGroupUpdates(
      await listSubscriberGroups(trx, now, getCooldownStart(now), crossingId),
      await loadCrossingEstimates(trx, crossingId, now)
    );

    // Pushes come first: their foreign key locks the user rows, and account
    // deletion also locks the user before the user's alert states.
    const pushes = updates.flatMap(({ group, event }) =>
      event ? [buildAlertPush(crossing, group, event, now)] : []
    );
    await enqueuePushes(context, trx, pushes);
    for (const { group, event, aboveDirections } of updates) {
      await saveAlertStates(
        trx,
        crossingId,
        group.userIds,
        aboveDirections,
        event && now
      );
    }
  });
}

/** Sends what a cooldown held back, and what a killed worker left undone. */
export async function checkAllAlerts(context: ServiceContext): Promise<void> {
  const { db, clock } = context;
  const now = clock.now();
  const updates = listGroupUpdates(
    await listSubscriberGroups(db, now, getCooldownStart(now)),
    await loadCurrentEstimates(db, now)
  );
  for (const crossingId of new Set(
    updates.map(({ group }) => group.crossingId)
  )) {
    await checkCrossingAlerts(context, crossingId);
  }
}
