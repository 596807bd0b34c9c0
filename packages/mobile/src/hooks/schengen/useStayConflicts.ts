// The changes to stays that the server refused, and the two ways to resolve each.

import type { Stay } from '@wayover/shared';
import { useMemo } from 'react';

import { useServices } from '../../context/ServicesContext';
import { logError } from '../../helpers/logError';
import {
  isVersionConflict,
  listStayConflicts,
  rebaseStay,
  type StayConflict,
} from '../../helpers/schengen/stayConflicts';
import { discardRefusedMutations, stayQueueKind } from '../../services/stays';
import { useQueueItems } from '../useQueueItems';
import { useStackNavigation } from '../useStackNavigation';
import { useStayActions } from './useStayActions';

interface StayConflicts {
  conflicts: StayConflict[];
  /** Opens the editor if the local version cannot be saved as it is. */
  keepLocal(conflict: StayConflict): Promise<void>;
  keepRemote(conflict: StayConflict): Promise<void>;
}

export function useStayConflicts(stays: readonly Stay[]): StayConflicts {
  const { ports, stores } = useServices();
  const navigation = useStackNavigation();
  const { saveStay, deleteStay } = useStayActions(stays);
  const items = useQueueItems(stayQueueKind);
  const conflicts = useMemo(() => listStayConflicts(items), [items]);

  function discardConflict({ mutation }: StayConflict): Promise<void> {
    return discardRefusedMutations(stores, mutation.stay.id).catch(logError);
  }

  async function keepLocal(conflict: StayConflict): Promise<void> {
    const { mutation, error, remoteStay } = conflict;
    const { id } = mutation.stay;
    if (mutation.type === 'delete') {
      if (await deleteStay(remoteStay ?? mutation.stay))
        await discardConflict(conflict);
      return;
    }

    const version = stays.find(stay => stay.id === id)?.version;
    const draft = {
      ...mutation.stay,
      ...rebaseStay({ id, version }, error, ports.ids.createUuid),
    };
    if (!isVersionConflict(error))
      navigation.navigate('StayEditor', { draft, conflictStayId: id });
    else if (await saveStay(draft)) await discardConflict(conflict);
  }

  return { conflicts, keepLocal, keepRemote: discardConflict };
}
