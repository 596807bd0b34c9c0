// Submits a form's item to the offline queue. If the form closes first, a
// refusal stays in the queue, since nothing else would show it.

import { useEffect, useRef } from 'react';

import { useServices } from '../context/ServicesContext';
import type { QueueKind, SubmitOutcome } from '../services/queue/types';

interface QueueSubmission<Payload, Result> {
  submitItem(payload: Payload): Promise<SubmitOutcome<Result>>;
  isFormOpen(): boolean;
}

export function useQueueSubmission<Payload, Result>(
  kind: QueueKind<Payload, Result>
): QueueSubmission<Payload, Result> {
  const { queue } = useServices();
  const formSignal = useRef<AbortSignal>(undefined);

  useEffect(() => {
    const controller = new AbortController();
    formSignal.current = controller.signal;
    return () => controller.abort();
  }, []);

  return {
    submitItem: payload => queue.submit(kind, payload, formSignal.current),
    isFormOpen: () => !formSignal.current?.aborted,
  };
}
