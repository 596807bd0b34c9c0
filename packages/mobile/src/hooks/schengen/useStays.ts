// The user's stays: the cached list with the unsent changes applied. A guest
// has only unsent changes, which the queue delivers after sign-in.

import type { Stay } from '@wayover/shared';
import { useMemo } from 'react';

import { applyStayMutations } from '../../helpers/schengen/stayMutations';
import { stayQueueKind } from '../../services/stays';
import { useApiQuery, type ApiQuery } from '../useApiQuery';
import { useQueueItems } from '../useQueueItems';
import { useSession } from '../useSession';

export interface StaysState extends Pick<
  ApiQuery<unknown>,
  'asOf' | 'isStale' | 'error' | 'refetch'
> {
  /** Latest first. */
  stays: Stay[];
  /** Empty for a guest, who has no account to sync with. */
  unsentIds: ReadonlySet<string>;
  /** False until the account's stays are fetched; a balance would be too high. */
  isComplete: boolean;
}

export function useStays(): StaysState {
  const { user } = useSession();
  const items = useQueueItems(stayQueueKind);
  const { data, asOf, isStale, error, refetch } = useApiQuery('listStays', {});
  const storedStays = data?.stays;

  const { stays, unsentIds } = useMemo(() => {
    const mutations = items
      .filter(item => item.status === 'pending')
      .map(item => item.payload);
    return {
      stays: applyStayMutations(storedStays ?? [], mutations),
      unsentIds: new Set(user ? mutations.map(({ stay }) => stay.id) : []),
    };
  }, [items, storedStays, user]);

  const isComplete = !user || asOf !== null;
  return { stays, unsentIds, isComplete, asOf, isStale, error, refetch };
}
