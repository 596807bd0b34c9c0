// Collects everything stored on a user.

import type { AccountExport } from '@wayover/shared';

import type { ServiceContext } from '../../context';
import {
  listPersonalRows,
  PERSONAL_TABLES,
  type PersonalTable,
} from '../../db/personalData';
import { isPhotoOwner, listReviewsByUser } from '../../db/reviews';
import { getUser } from '../auth/users';
import { getPhotoKey } from '../reviews/photoStorage';
import { createNotFoundError } from '../support/requestError';

type Row = Record<string, unknown>;

function convertToCamelCase(columnName: string): string {
  return columnName.replace(/_(.)/g, (_match, letter) => letter.toUpperCase());
}

function serialiseRow(row: Row, { omittedColumns = [] }: PersonalTable): Row {
  return Object.fromEntries(
    Object.entries(row)
      .filter(([name]) => name !== 'user_id' && !omittedColumns.includes(name))
      .map(([name, value]) => [convertToCamelCase(name), value])
  );
}

export async function exportAccount(
  context: ServiceContext,
  userId: string
): Promise<AccountExport> {
  const { db, clock } = context;
  const user = await getUser(context, userId);

  const sections: Record<string, Row[]> = {};
  for (const [sectionName, table] of Object.entries(PERSONAL_TABLES)) {
    const rows = await listPersonalRows(db, table, user);
    sections[sectionName] = rows.map(row => serialiseRow(row, table));
  }
  const { users, ...otherSections } = sections;
  const reviews = await listReviewsByUser(db, userId);

  return {
    exportedAt: clock.now().toISOString(),
    user: users?.[0] ?? user,
    ...otherSections,
    photoIds: reviews.flatMap(review => review.photoIds),
  };
}

/** Returns null if the store has lost the photo, so that the export still completes. */
export async function exportPhoto(
  { db, photoStore }: ServiceContext,
  userId: string,
  photoId: string
): Promise<string | null> {
  if (!(await isPhotoOwner(db, userId, photoId))) throw createNotFoundError();
  const bytes = await photoStore.readPhoto(getPhotoKey(photoId, 'full'));
  return bytes?.toString('base64') ?? null;
}
