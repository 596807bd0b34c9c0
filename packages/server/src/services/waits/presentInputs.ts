// Converts stored inputs to their API shapes. None includes the author.

import {
  pickSeries,
  type OwnReading,
  type OwnReport,
  type QueueReading,
  type WaitReport,
} from '@wayover/shared';

import type { WaitInputRow } from '../../db/waitInputs';

export function isReportRow(row: WaitInputRow): boolean {
  return row.kind === 'report';
}

export function isReadingRow(row: WaitInputRow): boolean {
  return row.kind === 'reading';
}

export function presentReport(row: WaitInputRow): WaitReport {
  return {
    id: row.id,
    ...pickSeries(row),
    joinedAt: row.joinedAt.toISOString(),
    crossedAt: row.observedAt.toISOString(),
    effectiveAt: row.effectiveAt.toISOString(),
    minutes: row.minutes,
    source: row.source,
    status: row.status,
  };
}

export function presentReading(row: WaitInputRow): QueueReading {
  return {
    id: row.id,
    ...pickSeries(row),
    observedAt: row.observedAt.toISOString(),
    effectiveAt: row.effectiveAt.toISOString(),
    // A check constraint makes these three non-null for a reading.
    carsQueueing: row.carsQueueing!,
    lanesOpen: row.lanesOpen!,
    throughput: row.throughput!,
    derivedMinutes: row.minutes,
    source: row.source,
    status: row.status,
  };
}

export function presentOwnReport(row: WaitInputRow): OwnReport {
  return { ...presentReport(row), createdAt: row.createdAt.toISOString() };
}

export function presentOwnReading(row: WaitInputRow): OwnReading {
  return { ...presentReading(row), createdAt: row.createdAt.toISOString() };
}
