// Describes an entitlement in one line.

import {
  getDateInZone,
  isEntitlementActive,
  isPass,
  type Entitlement,
} from '@wayover/shared';

import { translate } from '../../i18n';
import {
  formatClockTime,
  formatDate,
  formatDay,
  preventWrapping,
} from '../format';

export function describeEntitlement(
  entitlement: Entitlement,
  now: Date,
  timeZone: string
): string {
  const { plan, expiresAt } = entitlement;
  if (plan === 'none' || !expiresAt) return translate('plans.status.free');

  const endDate = getDateInZone(new Date(expiresAt), timeZone);
  const end = isPass(plan)
    ? `${preventWrapping(formatDay(endDate))}, ${formatClockTime(expiresAt, timeZone)}`
    : preventWrapping(formatDate(endDate, { withYear: true }));
  const status = isEntitlementActive(entitlement, now) ? 'active' : 'lapsed';
  return translate(`plans.status.${status}`, {
    plan: translate(`plans.names.${plan}`),
    end,
  });
}
