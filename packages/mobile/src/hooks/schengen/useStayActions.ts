// Saves and deletes stays through the offline queue.

import type { Stay, StayDraft } from '@wayover/shared';

import { useToast } from '../../components';
import { useServices } from '../../context/ServicesContext';
import type { ApiFailure } from '../../helpers/apiError';
import {
  buildSaveMutations,
  type StayMutation,
} from '../../helpers/schengen/stayMutations';
import { translate } from '../../i18n';
import { stayQueueKind } from '../../services/stays';
import { useErrorToast } from '../useErrorToast';
import { useToday } from '../useNow';
import { useQueueSubmission } from '../useQueueSubmission';

/** The boolean results are false, after a toast, if device storage failed. */
interface StayActions {
  /** For a form: waits for the first attempt and resolves with its refusal. */
  submitStay(draft: StayDraft): Promise<ApiFailure | null>;
  saveStay(draft: StayDraft, replacedStays?: Stay[]): Promise<boolean>;
  /** Offers undo in a toast. */
  deleteStay(stay: Stay): Promise<boolean>;
}

export function useStayActions(stays: readonly Stay[]): StayActions {
  const { queue, ports } = useServices();
  const showToast = useToast();
  const showError = useErrorToast();
  const today = useToday();
  const { submitItem } = useQueueSubmission(stayQueueKind);
  const { createUuid } = ports.ids;

  async function enqueueMutations(mutations: StayMutation[]): Promise<boolean> {
    try {
      for (const mutation of mutations)
        await queue.enqueue(stayQueueKind, mutation);
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  }

  /** Saves a copy, since the server never accepts a deleted id again. */
  function restoreStay({ id, version, ...draft }: Stay): Promise<boolean> {
    return enqueueMutations(buildSaveMutations([], draft, today, createUuid));
  }

  return {
    async submitStay(draft) {
      const mutations = buildSaveMutations(stays, draft, today, createUuid);
      for (const mutation of mutations) {
        const outcome = await submitItem(mutation);
        if (outcome.status === 'refused') return outcome.error;
      }
      return null;
    },

    saveStay: (draft, replacedStays = []) =>
      enqueueMutations([
        ...replacedStays.map(stay => ({ type: 'delete' as const, stay })),
        ...buildSaveMutations(stays, draft, today, createUuid),
      ]),

    async deleteStay(stay) {
      if (!(await enqueueMutations([{ type: 'delete', stay }]))) return false;
      showToast({
        message: translate('schengen.editor.deleted'),
        tone: 'neutral',
        action: {
          label: translate('common.undo'),
          onPress: () => restoreStay(stay),
        },
      });
      return true;
    },
  };
}
