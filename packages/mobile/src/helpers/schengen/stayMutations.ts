// The changes to stays that the offline queue holds, and their effect on a list.

import {
  compareStays,
  findSameDayTrip,
  haveSameStayFields,
  mergeDayTrips,
  type CalendarDate,
  type Stay,
  type StayDraft,
} from '@wayover/shared';

export type StayMutation =
  | { type: 'save'; stay: Stay; baseVersion: string | null }
  | { type: 'delete'; stay: Stay };

/** Returns the stays latest first. A deletion overrides a save of the same id. */
export function mergeStayChanges(
  stays: Stay[],
  savedStays: readonly Stay[],
  deletedIds: readonly string[]
): Stay[] {
  if (savedStays.length === 0 && deletedIds.length === 0) return stays;
  const staysById = new Map(
    [...stays, ...savedStays].map(stay => [stay.id, stay])
  );
  for (const id of deletedIds) staysById.delete(id);
  return [...staysById.values()].sort(compareStays);
}

export function applyStayMutations(
  stays: Stay[],
  mutations: readonly StayMutation[]
): Stay[] {
  const saves = mutations.filter(({ type }) => type === 'save');
  const deletions = mutations.filter(({ type }) => type === 'delete');
  return mergeStayChanges(
    stays,
    saves.map(({ stay }) => stay),
    deletions.map(({ stay }) => stay.id)
  );
}

/** A second day trip on one date becomes an edit of the first. */
export function buildSaveMutations(
  stays: readonly Stay[],
  draft: StayDraft,
  today: CalendarDate,
  createUuid: () => string
): StayMutation[] {
  const createSave = (source: StayDraft): StayMutation => ({
    type: 'save',
    baseVersion: source.version ?? null,
    stay: {
      ...source,
      id: source.id ?? createUuid(),
      version: createUuid(),
      confirmedThrough: source.confirmedThrough ?? today,
    },
  });

  const firstTrip = findSameDayTrip(stays, draft);
  if (!firstTrip) return [createSave(draft)];

  const mutations: StayMutation[] = [];
  const mergedTrip = mergeDayTrips(firstTrip, draft);
  if (!haveSameStayFields(mergedTrip, firstTrip))
    mutations.push(createSave(mergedTrip));
  const editedStay = stays.find(stay => stay.id === draft.id);
  if (editedStay) mutations.push({ type: 'delete', stay: editedStay });
  return mutations;
}
