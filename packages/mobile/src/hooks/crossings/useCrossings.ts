// The crossing catalogue. The copy shipped with the app serves until the
// server's has been fetched, so the first launch works offline.

import { HOUR_MS, type Crossing } from '@wayover/shared';

import { shippedCrossings } from '../../services/cachedResponses';
import { useApiQuery } from '../useApiQuery';

/** The only observer that fetches, so that launch need not wait for the catalogue. */
export function useCrossingsDownload(enabled: boolean): void {
  useApiQuery('listCrossings', {}, { enabled, staleTime: HOUR_MS });
}

/** Never empty and never loading. */
export function useCrossings(): Crossing[] {
  const { data } = useApiQuery('listCrossings', {}, { enabled: false });
  return data?.crossings ?? shippedCrossings;
}

/** Returns undefined for a missing or unknown `crossingId`. */
export function useCrossing(
  crossingId: string | null | undefined
): Crossing | undefined {
  return useCrossings().find(crossing => crossing.id === crossingId);
}
