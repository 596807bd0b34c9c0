// Builds the data export file: the user's records, with their photos embedded.

import { getDateInZone, getSystemTimeZone } from '@wayover/shared';

import type { ExportedFile } from '../ports/fileExport';
import type { ApiClient, ApiResponse } from './http/apiClient';

export async function buildExportFile(api: ApiClient): Promise<ExportedFile> {
  const { photoIds, ...records } = await api.call('exportAccount', {});
  // One request per photo keeps each within the request timeout.
  const photos: ApiResponse<'exportPhoto'>[] = [];
  for (const id of photoIds)
    photos.push(await api.call('exportPhoto', { params: { id } }));

  const date = getDateInZone(records.exportedAt, getSystemTimeZone());
  return {
    fileName: `wayover-data-${date}.json`,
    mimeType: 'application/json',
    content: JSON.stringify({ ...records, photos }, null, 2),
  };
}
