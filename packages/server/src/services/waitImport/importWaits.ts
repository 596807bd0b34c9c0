// Stores the rows of a wait file in one transaction. Each input's id derives
// from its content, so importing a row again adds nothing.

import { hash } from 'node:crypto';

import {
  deriveReadingMinutes,
  getSeriesKey,
  getThroughput,
  HOUR_MS,
  MAX_CLOCK_SKEW_MS,
  MAX_WAIT_MINUTES,
  MINUTE_MS,
  sumBy,
  type Crossing,
} from '@wayover/shared';

import { SetupError } from '../../config/setupError';
import type { ServiceContext } from '../../context';
import { acquireAdvisoryLock } from '../../db/connection';
import {
  deleteImportedInputs,
  insertImportedInputs,
  listImportSources,
  recordImport,
  type ImportedInput,
} from '../../db/waitImports';
import { getCatalogue } from '../crossings/catalogue';
import { createCellError } from '../support/csvCells';
import type { RowRefusal } from '../support/csvTable';
import { refreshEstimates } from '../waits/refreshEstimates';
import {
  parseWaitFile,
  type WaitFileOptions,
  type WaitFileRow,
} from './waitFile';

const BATCH_SIZE = 10_000;
const IMPORT_LOCK_KEY = 'wait-import';

export interface ImportOptions extends WaitFileOptions {
  source: string;
  onProgress?(processedCount: number, totalCount: number): void;
}

export interface ImportResult {
  /** The name under which this file was first imported. */
  source: string;
  addedCount: number;
  existingCount: number;
  refusals: RowRefusal[];
}

type Measurement = Pick<
  ImportedInput,
  'minutes' | 'joinedAt' | 'carsQueueing' | 'lanesOpen' | 'throughput'
>;

function deriveMeasurement(row: WaitFileRow, crossing: Crossing): Measurement {
  if (row.kind === 'report') {
    return {
      minutes: row.minutes,
      joinedAt: new Date(row.observedAt.getTime() - row.minutes * MINUTE_MS),
    };
  }
  const { carsQueueing, lanesOpen } = row;
  const throughput = getThroughput(crossing, row.vehicle);
  return {
    minutes: deriveReadingMinutes(carsQueueing, lanesOpen, throughput),
    joinedAt: row.observedAt,
    carsQueueing,
    lanesOpen,
    throughput,
  };
}

function findRefusalReason(
  row: WaitFileRow,
  crossing: Crossing | undefined,
  now: Date
): string | null {
  if (!crossing)
    return createCellError('crossing', row.crossingId, 'is unknown').message;
  if (row.observedAt.getTime() > now.getTime() + MAX_CLOCK_SKEW_MS)
    return `observedAt ${row.observedAt.toISOString()} is in the future`;
  const { minutes } = deriveMeasurement(row, crossing);
  if (minutes > MAX_WAIT_MINUTES)
    return `carsQueueing gives ${minutes} minutes, over the limit of ${MAX_WAIT_MINUTES}`;
  return null;
}

/** Equal rows get distinct ids from their occurrence number, so each counts. */
function createIdGenerator(source: string): (row: WaitFileRow) => string {
  const occurrenceCounts = new Map<string, number>();
  return row => {
    const value = row.kind === 'report' ? row.minutes : row.carsQueueing;
    const rowKey = `${getSeriesKey(row)}/${row.observedAt.getTime()}/${row.kind}/${value}`;
    const occurrence = (occurrenceCounts.get(rowKey) ?? 0) + 1;
    occurrenceCounts.set(rowKey, occurrence);
    // Stored ids depend on this format. PostgreSQL reads 32 hex digits as a uuid.
    const content = `${rowKey}/${occurrence}/${source.toLowerCase()}`;
    // A time prefix keeps a batch's ids on a few pages of the primary key.
    const hourNumber = Math.floor(row.observedAt.getTime() / HOUR_MS);
    const prefix = Math.max(0, hourNumber).toString(16).padStart(6, '0');
    return (prefix + hash('sha256', content)).slice(0, 32);
  };
}

export async function importWaits(
  context: ServiceContext,
  text: string,
  options: ImportOptions
): Promise<ImportResult> {
  const { crossingsById } = await getCatalogue(context);
  const now = context.clock.now();
  const { rows: parsedRows, refusals } = parseWaitFile(text, options);

  const rows: WaitFileRow[] = [];
  for (const row of parsedRows) {
    const reason = findRefusalReason(
      row,
      crossingsById.get(row.crossingId),
      now
    );
    if (reason) refusals.push({ line: row.line, reason });
    else rows.push(row);
  }
  refusals.sort((a, b) => a.line - b.line);
  if (rows.length === 0)
    return {
      source: options.source,
      addedCount: 0,
      existingCount: 0,
      refusals,
    };

  return context.db.transaction(async trx => {
    await acquireAdvisoryLock(trx, IMPORT_LOCK_KEY);
    const source = await recordImport(
      trx,
      hash('sha256', text),
      options.source
    );
    const generateId = createIdGenerator(source);
    const buildInput = (row: WaitFileRow): ImportedInput => ({
      id: generateId(row),
      kind: row.kind,
      crossingId: row.crossingId,
      direction: row.direction,
      vehicle: row.vehicle,
      observedAt: row.observedAt,
      ...deriveMeasurement(row, crossingsById.get(row.crossingId)!),
    });

    let addedCount = 0;
    for (let offset = 0; offset < rows.length; offset += BATCH_SIZE) {
      const batch = rows.slice(offset, offset + BATCH_SIZE).map(buildInput);
      addedCount += await insertImportedInputs(trx, batch, source, now);
      options.onProgress?.(offset + batch.length, rows.length);
    }
    await refreshEstimates(context, trx, rows);
    return {
      source,
      addedCount,
      existingCount: rows.length - addedCount,
      refusals,
    };
  });
}

/** Deletes every input imported under `source`, in any letter case. Returns their count. */
export function removeImportedWaits(
  context: ServiceContext,
  source: string
): Promise<number> {
  return context.db.transaction(async trx => {
    await acquireAdvisoryLock(trx, IMPORT_LOCK_KEY);
    const knownSources = await listImportSources(trx);
    const matchingSources = knownSources.filter(
      name => name.toLowerCase() === source.toLowerCase()
    );
    if (matchingSources.length === 0) {
      throw new SetupError(
        `No import has the source "${source}". Imported sources: ${knownSources.join(', ') || 'none'}.`
      );
    }
    const changedSeries = await deleteImportedInputs(trx, matchingSources);
    await refreshEstimates(context, trx, changedSeries);
    return sumBy(changedSeries, series => series.inputCount);
  });
}
