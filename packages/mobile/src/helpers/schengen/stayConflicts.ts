// Derives the conflicts that a user must resolve from refused queue items.

import {
  STAY_ERROR_CODES,
  stayConflictDetailsSchema,
  type Stay,
} from '@wayover/shared';

import type { QueueItem } from '../../services/queue/types';
import type { ApiFailure } from '../apiError';
import type { StayMutation } from './stayMutations';

export interface StayConflict {
  mutation: StayMutation;
  error: ApiFailure;
  /** The server's version of the stay, or the stay that it overlaps. */
  remoteStay: Stay | undefined;
}

/** What an edit applies to. `version` is undefined for a new stay. */
export interface StayBase {
  id: string;
  version: string | undefined;
}

export function getRemoteStay(error: ApiFailure): Stay | undefined {
  return stayConflictDetailsSchema.safeParse(error.details).data?.stay;
}

/** Only the last item of each stay matters, since it supersedes the earlier ones. */
export function listStayConflicts(
  items: readonly QueueItem<StayMutation>[]
): StayConflict[] {
  const lastItems = new Map(items.map(item => [item.payload.stay.id, item]));
  return [...lastItems.values()].flatMap(({ status, payload, error }) =>
    status === 'refused' && error
      ? { mutation: payload, error, remoteStay: getRemoteStay(error) }
      : []
  );
}

/** Whether the stay's fields are valid, and only its id or base version is not. */
export function isVersionConflict(error: ApiFailure): boolean {
  return error.status === 409;
}

/** Returns the id and base version with which a refused stay can be saved. */
export function rebaseStay(
  base: StayBase,
  error: ApiFailure,
  createUuid: () => string
): StayBase {
  if (!isVersionConflict(error)) return base;
  return error.code === STAY_ERROR_CODES.changed
    ? { id: base.id, version: getRemoteStay(error)?.version }
    : { id: createUuid(), version: undefined };
}
