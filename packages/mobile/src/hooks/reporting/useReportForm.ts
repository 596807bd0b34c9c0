// The state of Report Wait: its fields, the resulting wait and its submission.

import { zodResolver } from '@hookform/resolvers/zod';
import {
  checkReportWindow,
  newReportSchema,
  truncateToMinute,
  type NewReport,
  type WaitCheck,
} from '@wayover/shared';
import { addMinutes } from 'date-fns/addMinutes';
import { useCallback, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useServices } from '../../context/ServicesContext';
import type { QueueTimer } from '../../helpers/reporting/queueTimer';
import { translate } from '../../i18n';
import type { StackParams } from '../../navigation/types';
import { reportQueueKind } from '../../services/reports';
import { useNow } from '../useNow';
import { useQueueItems } from '../useQueueItems';
import { useSignInGate } from '../useSignInGate';
import { useInputSubmission } from './useInputSubmission';
import { useQueueTimer } from './useQueueTimer';

export type TimeField = 'joinedAt' | 'crossedAt';

interface ReportFormOptions {
  validateOtherFields(): Promise<boolean>;
  onInvalidTimes(): void;
  /** Called once the report is sent or queued. */
  onAccepted(report: NewReport): void | Promise<void>;
}

export interface ReportForm {
  /** A time is an empty string until it is set. */
  report: NewReport;
  /** Null until both times are set. */
  check: WaitCheck<TimeField> | null;
  timeError: { field: TimeField; message: string } | null;
  refusalMessage: string | null;
  /** Both times are the timer's, unedited. */
  hasTimerTimes: boolean;
  isSending: boolean;
  setField(field: TimeField | 'direction' | 'vehicle', value: string): void;
  setWaitMinutes(minutes: number): void;
  submitReport(): void;
}

function convertTimerToReport({
  reportId,
  series,
  joinedAtMs,
  crossedAtMs,
}: QueueTimer): NewReport {
  return {
    ...series,
    id: reportId,
    joinedAt: new Date(joinedAtMs).toISOString(),
    crossedAt: crossedAtMs === null ? '' : new Date(crossedAtMs).toISOString(),
  };
}

export function useReportForm(
  { isFromTimer, refusedItemId, draft, ...series }: StackParams['ReportWait'],
  { validateOtherFields, onInvalidTimes, onAccepted }: ReportFormOptions
): ReportForm {
  const { clock, ports } = useServices();
  const { runSignedIn } = useSignInGate();
  const { timer } = useQueueTimer();
  const now = useNow();
  const refusedItem = useQueueItems(reportQueueKind).find(
    item => item.id === refusedItemId
  );
  const [isSending, setIsSending] = useState(false);
  const { refusalMessage, submitInput } = useInputSubmission({
    kind: reportQueueKind,
    refusedItemId,
    toastMessages: {
      sent: translate('reporting.report.sent'),
      queued: translate('reporting.report.queued'),
    },
  });

  const [initialReport] = useState((): NewReport => {
    if (isFromTimer && timer) return convertTimerToReport(timer);
    const id = ports.ids.createUuid();
    if (refusedItem) return { ...refusedItem.payload, id };
    return {
      ...series,
      id,
      joinedAt: '',
      crossedAt: truncateToMinute(clock.now()).toISOString(),
    };
  });
  const { control, formState, getValues, handleSubmit, setValue } = useForm({
    resolver: zodResolver(newReportSchema),
    defaultValues: draft?.report ?? initialReport,
  });
  const report = { ...initialReport, ...useWatch({ control }) };
  const check =
    report.joinedAt && report.crossedAt ? checkReportWindow(report, now) : null;
  const hasInitialTimes =
    report.joinedAt === initialReport.joinedAt &&
    report.crossedAt === initialReport.crossedAt;

  function getTimeError(): ReportForm['timeError'] {
    if (check)
      return check.isValid
        ? null
        : {
            field: check.field,
            message: translate(`waits.problems.${check.problem}`),
          };
    const field = report.joinedAt ? 'crossedAt' : 'joinedAt';
    return formState.isSubmitted
      ? { field, message: translate(`reporting.report.missing.${field}`) }
      : null;
  }

  const setWaitMinutes = useCallback(
    (minutes: number) => {
      const { joinedAt, crossedAt } = getValues();
      // A forgotten timer has only `joinedAt`; otherwise `crossedAt` is the fixed end.
      if (initialReport.crossedAt)
        setValue('joinedAt', addMinutes(crossedAt, -minutes).toISOString());
      else setValue('crossedAt', addMinutes(joinedAt, minutes).toISOString());
    },
    [getValues, setValue, initialReport]
  );

  async function sendReport(validReport: NewReport): Promise<void> {
    setIsSending(true);
    if (await submitInput(validReport)) await onAccepted(validReport);
    setIsSending(false);
  }

  const submitReport = handleSubmit(async validReport => {
    if (!check?.isValid) onInvalidTimes();
    else if (await validateOtherFields())
      runSignedIn(() => sendReport(validReport));
  }, onInvalidTimes);

  return {
    report,
    check,
    timeError: getTimeError(),
    refusalMessage,
    hasTimerTimes: Boolean(isFromTimer && check && hasInitialTimes),
    isSending: isSending || formState.isSubmitting,
    setField: setValue,
    setWaitMinutes,
    submitReport,
  };
}
