// Submits a form's report or reading through the offline queue, and tells the
// driver whether it was sent, is waiting or was refused.

import type { NewReading, NewReport } from '@wayover/shared';
import { useState } from 'react';

import { useToast } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { logError } from '../../helpers/logError';
import type { QueueKind } from '../../services/queue/types';
import { clearReportedTimer } from '../../services/queueTimer';
import { useQueueSubmission } from '../useQueueSubmission';
import { useShowSeriesOnDetail } from './useShowSeriesOnDetail';

interface SubmissionOptions<Payload> {
  kind: QueueKind<Payload>;
  /** The refused queue item that this submission replaces. */
  refusedItemId?: string;
  toastMessages: { sent: string; queued: string };
}

interface InputSubmission<Payload> {
  refusalMessage: string | null;
  /** Resolves with true if the input was sent or queued and the form is still open. */
  submitInput(payload: Payload): Promise<boolean>;
}

export function useInputSubmission<Payload extends NewReport | NewReading>({
  kind,
  refusedItemId,
  toastMessages,
}: SubmissionOptions<Payload>): InputSubmission<Payload> {
  const { account, queue, stores } = useServices();
  const showToast = useToast();
  const showSeriesOnDetail = useShowSeriesOnDetail();
  const [refusalMessage, setRefusalMessage] = useState<string | null>(null);
  const { submitItem, isFormOpen } = useQueueSubmission(kind);

  async function submitInput(payload: Payload): Promise<boolean> {
    setRefusalMessage(null);
    const outcome = await submitItem(payload);
    if (outcome.status === 'refused') {
      setRefusalMessage(outcome.error.message);
      return false;
    }

    await clearReportedTimer(stores, payload.id).catch(logError);
    if (refusedItemId) await queue.discard(refusedItemId).catch(logError);
    account.updatePreferences({ lastVehicle: payload.vehicle }).catch(logError);
    showToast({
      message: toastMessages[outcome.status],
      tone: outcome.status === 'sent' ? 'good' : 'neutral',
    });
    showSeriesOnDetail(payload);
    return isFormOpen();
  }

  return { refusalMessage, submitInput };
}
