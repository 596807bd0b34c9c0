// Sends and withdraws wait reports and queue readings.

import {
  getSeriesKey,
  isSeparateTrip,
  type Estimate,
  type NewReading,
  type NewReport,
  type OwnInputs,
  type TooSoonDetails,
  type WaitInputKind,
  type WaitInputStatus,
} from '@wayover/shared';

import type { ApiCache } from './cache/apiCache';
import type { ApiResponse } from './http/apiClient';
import type { QueueContext, QueueKind } from './queue/types';
import { clearReportedTimer } from './queueTimer';

function prependInput<Input extends { id: string }>(
  inputs: Input[],
  input: Input
): Input[] {
  return [input, ...inputs.filter(({ id }) => id !== input.id)];
}

function updateOwnInputs(
  cache: ApiCache,
  getChanges: (inputs: OwnInputs) => Partial<OwnInputs>
): Promise<void> {
  return cache.setResponse(
    'listOwnInputs',
    {},
    (inputs = { reports: [], readings: [] }) => ({
      ...inputs,
      ...getChanges(inputs),
    })
  );
}

/** Shows the new estimate at once, since the refetch may fail on a weak signal. */
async function cacheEstimate(
  cache: ApiCache,
  estimate: Estimate | null
): Promise<void> {
  if (!estimate) return;
  const isOtherSeries = (cached: Estimate): boolean =>
    getSeriesKey(cached) !== getSeriesKey(estimate);
  await cache.setResponse(
    'listEstimates',
    {},
    body =>
      body && {
        ...body,
        estimates: [...body.estimates.filter(isOtherSeries), estimate],
      }
  );
  cache.invalidate('listEstimates', 'getBreakdown');
}

export const reportQueueKind: QueueKind<
  NewReport,
  ApiResponse<'createReport'>
> = {
  name: 'report',
  send: (body, { api }) => api.call('createReport', { body }),
  getReplacementKey: report => report.id,

  async onSent({ report, estimate }, _payload, { cache, stores }) {
    await clearReportedTimer(stores, report.id);
    await updateOwnInputs(cache, ({ reports }) => ({
      reports: prependInput(reports, report),
    }));
    await cacheEstimate(cache, estimate);
  },

  rateLimit: {
    getKey: report => `${report.crossingId}:${report.direction}`,
    canDefer: (report, { code, details }) =>
      code === 'too_soon' &&
      isSeparateTrip(
        report.crossedAt,
        (details as TooSoonDetails).lastCrossedAt
      ),
  },
};

export const readingQueueKind: QueueKind<
  NewReading,
  ApiResponse<'createReading'>
> = {
  name: 'reading',
  send: (body, { api }) => api.call('createReading', { body }),
  getReplacementKey: reading => reading.id,

  async onSent({ reading, estimate }, _payload, { cache }) {
    await updateOwnInputs(cache, ({ readings }) => ({
      readings: prependInput(readings, reading),
    }));
    await cacheEstimate(cache, estimate);
  },
};

export async function withdrawInput(
  { api, cache }: QueueContext,
  kind: WaitInputKind,
  id: string
): Promise<void> {
  await api.call(kind === 'report' ? 'withdrawReport' : 'withdrawReading', {
    params: { id },
  });

  const markWithdrawn = <Input extends { id: string; status: WaitInputStatus }>(
    input: Input
  ): Input => (input.id === id ? { ...input, status: 'withdrawn' } : input);
  await updateOwnInputs(cache, ({ reports, readings }) => ({
    reports: reports.map(markWithdrawn),
    readings: readings.map(markWithdrawn),
  }));
  cache.invalidate('listOwnInputs', 'listEstimates', 'getBreakdown');
}
