// Contracts for data export, account deletion, the contact address and the legal pages.

import { z } from 'zod';

import { defineEndpoint } from './endpoint';
import { instantSchema, uuidSchema } from './primitives';

export const LEGAL_DOCUMENTS = [
  'terms',
  'privacy',
  'rules',
  'deletion',
] as const;

/** The code of the 401 for a valid token whose user no longer exists. */
export const ACCOUNT_DELETED_CODE = 'account_deleted';

/** Each further key holds the user's rows of one table. */
const accountExportSchema = z.looseObject({
  exportedAt: instantSchema,
  user: z.looseObject({}),
  photoIds: z.array(uuidSchema),
});

export type LegalDocumentName = (typeof LEGAL_DOCUMENTS)[number];
export type AccountExport = z.infer<typeof accountExportSchema>;

export const privacyEndpoints = {
  exportAccount: defineEndpoint({
    method: 'get',
    path: '/v1/account/export',
    summary:
      'Everything stored on the user. Photos are listed by id and read one at a time.',
    access: 'user',
    response: accountExportSchema,
  }),
  exportPhoto: defineEndpoint({
    method: 'get',
    path: '/v1/account/export/photos/:id',
    summary: "One of the user's own photos, for the export file.",
    access: 'user',
    params: z.object({ id: uuidSchema }),
    response: z.object({ id: uuidSchema, jpegBase64: z.string().nullable() }),
  }),
  deleteAccount: defineEndpoint({
    method: 'delete',
    path: '/v1/account',
    summary:
      'Delete the user and all their data. Their reports and readings stay, without an author.',
    access: 'user',
    status: 204,
  }),
  getContact: defineEndpoint({
    method: 'get',
    path: '/v1/contact',
    summary: "The operator's contact address.",
    access: 'public',
    response: z.object({ email: z.string() }),
  }),
  getLegalPage: defineEndpoint({
    method: 'get',
    path: '/legal/:document',
    summary:
      'A web page with the terms, privacy policy, community rules or how to request deletion.',
    access: 'public',
    params: z.object({ document: z.enum(LEGAL_DOCUMENTS) }),
  }),
};
