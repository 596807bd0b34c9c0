// Finds other crossings of the same border, and one that is quicker right now.

import type { Crossing, Direction, Estimate, Vehicle } from '../../contracts';
import { MINUTE_MS } from '../duration';
import { isEstimateLive } from '../waits';
import {
  computeDistanceKm,
  getCompassPoint,
  type CompassPoint,
} from './geography';
import { getOpeningState } from './openingHours';

const MAX_NEIGHBOUR_DISTANCE_KM = 150;
/** A road a third longer than the straight line, driven at 80 km/h. */
const DETOUR_MINUTES_PER_KM = 1;
/** Leaving one queue for another costs this much at any distance. */
const MIN_DETOUR_MINUTES = 10;

export interface Neighbour {
  crossing: Crossing;
  distanceKm: number;
  compassPoint: CompassPoint;
}

export interface QuickerCrossing extends Neighbour {
  estimate: Estimate;
  /** The difference between the two waits, before the detour. */
  savedMinutes: number;
}

interface QuickerCrossingQuery {
  crossing: Crossing;
  direction: Direction;
  vehicle: Vehicle;
  crossings: readonly Crossing[];
  estimates: readonly Estimate[];
  now: Date;
}

/** Nearest first, without closed crossings. A direction means the same at each. */
export function findNeighbours(
  crossing: Crossing,
  crossings: readonly Crossing[]
): Neighbour[] {
  return crossings
    .filter(
      other =>
        other.id !== crossing.id &&
        other.countryA === crossing.countryA &&
        other.countryB === crossing.countryB &&
        other.status !== 'closed'
    )
    .map(other => ({
      crossing: other,
      distanceKm: computeDistanceKm(crossing, other),
      compassPoint: getCompassPoint(crossing, other),
    }))
    .filter(neighbour => neighbour.distanceKm <= MAX_NEIGHBOUR_DISTANCE_KM)
    .sort((a, b) => a.distanceKm - b.distanceKm);
}

function estimateDetourMinutes({ distanceKm }: Neighbour): number {
  return Math.max(MIN_DETOUR_MINUTES, distanceKm * DETOUR_MINUTES_PER_KM);
}

function computeNetSaving(candidate: QuickerCrossing): number {
  return candidate.savedMinutes - estimateDetourMinutes(candidate);
}

function isOpenUntilCrossed(candidate: QuickerCrossing, now: Date): boolean {
  const tripMinutes =
    estimateDetourMinutes(candidate) + candidate.estimate.minutes;
  const crossedAt = new Date(now.getTime() + tripMinutes * MINUTE_MS);
  return [now, crossedAt].every(
    instant => getOpeningState(candidate.crossing, instant) === 'open'
  );
}

/** Returns the neighbour that saves most after its detour, or null if none does. */
export function findQuickerCrossing({
  crossing,
  direction,
  vehicle,
  crossings,
  estimates,
  now,
}: QuickerCrossingQuery): QuickerCrossing | null {
  const findLiveEstimate = ({ id }: Crossing): Estimate | undefined =>
    estimates.find(
      estimate =>
        estimate.crossingId === id &&
        estimate.direction === direction &&
        estimate.vehicle === vehicle &&
        isEstimateLive(estimate, now)
    );

  const currentEstimate = findLiveEstimate(crossing);
  if (!currentEstimate) return null;

  const [bestCandidate] = findNeighbours(crossing, crossings)
    .filter(neighbour => neighbour.crossing.vehicleTypes.includes(vehicle))
    .flatMap(neighbour => {
      const estimate = findLiveEstimate(neighbour.crossing);
      if (!estimate) return [];
      const savedMinutes = currentEstimate.minutes - estimate.minutes;
      return [{ ...neighbour, estimate, savedMinutes }];
    })
    .filter(
      candidate =>
        computeNetSaving(candidate) > 0 && isOpenUntilCrossed(candidate, now)
    )
    .sort((a, b) => computeNetSaving(b) - computeNetSaving(a));
  return bestCandidate ?? null;
}
