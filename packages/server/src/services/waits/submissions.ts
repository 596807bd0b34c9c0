// Converts a driver's report or reading to a wait input and submits it.

import {
  checkReading,
  checkReportWindow,
  getThroughput,
  pickSeries,
  type NewReading,
  type NewReport,
} from '@wayover/shared';

import type { ServiceContext } from '../../context';
import { getSubmittedCrossing } from '../crossings/catalogue';
import {
  submitInput,
  type Submission,
  type SubmissionResult,
} from './submitInput';

export async function submitReport(
  context: ServiceContext,
  userId: string,
  report: NewReport
): Promise<SubmissionResult> {
  await getSubmittedCrossing(context, report.crossingId);
  const submission: Submission = {
    ...pickSeries(report),
    id: report.id,
    kind: 'report',
    userId,
    joinedAt: new Date(report.joinedAt),
    observedAt: new Date(report.crossedAt),
    carsQueueing: null,
    lanesOpen: null,
    throughput: null,
  };
  return submitInput(context, submission, now =>
    checkReportWindow(report, now)
  );
}

export async function submitReading(
  context: ServiceContext,
  userId: string,
  reading: NewReading
): Promise<SubmissionResult> {
  const crossing = await getSubmittedCrossing(context, reading.crossingId);
  const throughput = getThroughput(crossing, reading.vehicle);
  const observedAt = new Date(reading.observedAt);
  const submission: Submission = {
    ...reading,
    kind: 'reading',
    userId,
    joinedAt: observedAt,
    observedAt,
    throughput,
  };
  return submitInput(context, submission, now =>
    checkReading(reading, throughput, now)
  );
}
