// The current plan and its end, in one line.

import { describeEntitlement } from '../../helpers/plans/planText';
import { useNow, useTimeZone } from '../useNow';
import { useEntitlement } from './useEntitlement';

export function usePlanStatusText(): string {
  const { entitlement } = useEntitlement();
  return describeEntitlement(entitlement, useNow(), useTimeZone());
}
