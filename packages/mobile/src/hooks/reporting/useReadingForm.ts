// The state of a queue reading: the count, its derived minutes and its submission.

import {
  checkReading,
  getThroughput,
  type Crossing,
  type NewReading,
  type Series,
} from '@wayover/shared';
import { useCallback, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { translate } from '../../i18n';
import type { StackParams } from '../../navigation/types';
import { readingQueueKind } from '../../services/reports';
import { useDiscardGuard } from '../useDiscardGuard';
import { useNow } from '../useNow';
import { useQueueItems } from '../useQueueItems';
import { useSignInGate } from '../useSignInGate';
import { useInputSubmission } from './useInputSubmission';
import { useQueueCountForm, type QueueCountForm } from './useQueueCountForm';

interface ReadingForm {
  series: Series;
  countForm: QueueCountForm;
  throughput: number;
  /** Null while the count is missing or invalid. */
  minutes: number | null;
  problemMessage: string | undefined;
  refusalMessage: string | null;
  isSending: boolean;
  setSeriesField<Field extends keyof Series>(
    field: Field,
    value: Series[Field]
  ): void;
  submitReading(): void;
}

export function useReadingForm(
  crossing: Crossing,
  { refusedItemId, ...initialSeries }: StackParams['QueueReading']
): ReadingForm {
  const { clock, ports } = useServices();
  const { runSignedIn } = useSignInGate();
  const now = useNow();
  const refusedReading = useQueueItems(readingQueueKind).find(
    item => item.id === refusedItemId
  )?.payload;
  const [id] = useState(() => ports.ids.createUuid());
  const [series, setSeries] = useState(initialSeries);
  const [isSending, setIsSending] = useState(false);
  const { form, count } = useQueueCountForm(refusedReading);
  const { leaveScreen } = useDiscardGuard(form.formState.isDirty && !isSending);
  const { refusalMessage, submitInput } = useInputSubmission({
    kind: readingQueueKind,
    refusedItemId,
    toastMessages: {
      sent: translate('reporting.reading.sent'),
      queued: translate('reporting.reading.queued'),
    },
  });

  const setSeriesField = useCallback<ReadingForm['setSeriesField']>(
    (field, value) => setSeries(current => ({ ...current, [field]: value })),
    []
  );

  const throughput = getThroughput(crossing, series.vehicle);
  const check =
    count && checkReading({ ...count, observedAt: now }, throughput, now);

  async function sendReading(reading: NewReading): Promise<void> {
    setIsSending(true);
    if (await submitInput(reading)) leaveScreen();
    setIsSending(false);
  }

  const submitReading = form.handleSubmit(validCount => {
    if (!check?.isValid) return;
    const observedAt = refusedReading?.observedAt ?? clock.now().toISOString();
    runSignedIn(() =>
      sendReading({ ...series, ...validCount, id, observedAt })
    );
  });

  return {
    series,
    countForm: form,
    throughput,
    minutes: check?.isValid ? check.minutes : null,
    problemMessage:
      check && !check.isValid
        ? translate(`waits.problems.${check.problem}`)
        : undefined,
    refusalMessage,
    isSending,
    setSeriesField,
    submitReading,
  };
}
