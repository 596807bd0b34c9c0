// Contracts for a user's Schengen stays.

import { z } from 'zod';

import { schengen } from '../messages/en/schengen';
import { defineEndpoint } from './endpoint';
import {
  calendarDateSchema,
  createTextSchema,
  crossingIdSchema,
  uuidSchema,
} from './primitives';

export const MAX_STAY_NOTE_LENGTH = 500;
/** Twelve years of daily commuting. */
export const MAX_STAYS_PER_USER = 3000;

export const STAY_ERROR_CODES = {
  overlap: 'stay_overlap',
  changed: 'stay_changed',
  deleted: 'stay_deleted',
} as const;

/** The fields that a user enters. */
export const stayFieldsSchema = z
  .object({
    entryDate: calendarDateSchema,
    /** Null while the user is still inside. */
    exitDate: calendarDateSchema.nullable().default(null),
    entryCrossingId: crossingIdSchema.nullable().default(null),
    exitCrossingId: crossingIdSchema.nullable().default(null),
    note: createTextSchema(MAX_STAY_NOTE_LENGTH, schengen.errors.noteTooLong)
      .trim()
      .default(''),
    /** Spent under a residence permit or long-stay visa, so not counted. */
    hasPermit: z.boolean().default(false),
    source: z.enum(['manual', 'report']).default('manual'),
  })
  .refine(stay => stay.exitDate === null || stay.exitDate >= stay.entryDate, {
    path: ['exitDate'],
    error: schengen.errors.exitBeforeEntry,
  });

const staySchema = stayFieldsSchema.safeExtend({
  id: uuidSchema,
  /** Dates after this one are booked; the user has not confirmed them yet. */
  confirmedThrough: calendarDateSchema,
  /** Generated on the device for each edit, so that edits can chain offline. */
  version: uuidSchema,
});

const stayChangeSchema = stayFieldsSchema.safeExtend({
  /** Defaults to today in the user's time zone. */
  confirmedThrough: calendarDateSchema.optional(),
  version: uuidSchema.optional(),
  /** The version that was edited, or null for a new stay. Omit to overwrite. */
  baseVersion: uuidSchema.nullable().optional(),
});

/** The `details` of a `stay_overlap` or `stay_changed` error. */
export const stayConflictDetailsSchema = z.object({ stay: staySchema });

const stayListSchema = z.object({
  stays: z.array(staySchema),
  /** The `since` of the next request for changes. */
  cursor: z.int(),
});
const stayListDeltaSchema = stayListSchema.extend({
  /** True if `stays` replaces the caller's list. */
  isFullList: z.boolean(),
  deletedIds: z.array(uuidSchema),
});

export type StayList = z.infer<typeof stayListSchema>;
export type StayListDelta = z.infer<typeof stayListDeltaSchema>;
export type StayFields = z.infer<typeof stayFieldsSchema>;
export type Stay = z.infer<typeof staySchema>;
export type StayChange = z.infer<typeof stayChangeSchema>;

const stayParamsSchema = z.object({ id: uuidSchema });

export const stayEndpoints = {
  listStays: defineEndpoint({
    method: 'get',
    path: '/v1/stays',
    summary: "List the user's stays, latest first.",
    access: 'user',
    response: stayListSchema,
  }),
  listStayChanges: defineEndpoint({
    method: 'get',
    path: '/v1/stays/changes',
    summary:
      'List the stays saved or deleted after the cursor `since`. A cursor that is too old, or ahead of the server, gets the full list.',
    access: 'user',
    query: z.object({ since: z.coerce.number<number>().int().min(0) }),
    response: stayListDeltaSchema,
  }),
  saveStay: defineEndpoint({
    method: 'put',
    path: '/v1/stays/:id',
    summary:
      'Create or replace a stay. 422 on an overlap; 409 if it was deleted or `baseVersion` is outdated. A second day trip on one date returns the first.',
    access: 'user',
    params: stayParamsSchema,
    body: stayChangeSchema,
    response: z.object({ stay: staySchema }),
  }),
  deleteStay: defineEndpoint({
    method: 'delete',
    path: '/v1/stays/:id',
    summary:
      'Delete a stay; its id cannot be saved again. 409 if `baseVersion` is outdated.',
    access: 'user',
    params: stayParamsSchema,
    query: z.object({ baseVersion: uuidSchema.optional() }),
    status: 204,
  }),
};
