// The author and time that a review shows.

import {
  calendarDateSchema,
  getDateInZone,
  getSystemTimeZone,
  getYear,
  type Review,
} from '@wayover/shared';

import { translate } from '../i18n';
import { formatAge, formatDate } from './format';

export function formatDisplayName(displayName: string | undefined): string {
  return displayName || translate('community.reviews.anonymous');
}

export function formatAuthorName({ displayName, isOwn }: Review): string {
  return isOwn
    ? translate('community.reviews.you')
    : formatDisplayName(displayName);
}

/** Returns "21 min ago" for an instant, and "12 Jul" or "12 Jul 2026" for a date. */
export function formatReviewTime({ createdAt }: Review, now: Date): string {
  if (!calendarDateSchema.safeParse(createdAt).success)
    return formatAge(createdAt, now);
  const today = getDateInZone(now, getSystemTimeZone());
  return formatDate(createdAt, {
    withYear: getYear(createdAt) !== getYear(today),
  });
}
