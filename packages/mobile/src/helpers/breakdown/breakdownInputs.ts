// Merges a breakdown's reports and readings into one list with weight shares.

import {
  computeWeightShares,
  type Breakdown,
  type EstimateInput,
  type QueueReading,
  type WeightShare,
} from '@wayover/shared';

interface UnweightedInput extends EstimateInput {
  id: string;
  source: string | null;
  /** Null for a report. */
  reading: QueueReading | null;
}

export type BreakdownInput = UnweightedInput & WeightShare;

export function listBreakdownInputs({
  reports,
  readings,
}: Breakdown): BreakdownInput[] {
  const reportInputs = reports.map((report): UnweightedInput => ({
    id: report.id,
    kind: 'report',
    timeMs: Date.parse(report.effectiveAt),
    minutes: report.minutes,
    source: report.source,
    reading: null,
  }));
  const readingInputs = readings.map((reading): UnweightedInput => ({
    id: reading.id,
    kind: 'reading',
    timeMs: Date.parse(reading.effectiveAt),
    minutes: reading.derivedMinutes,
    source: reading.source,
    reading,
  }));
  return computeWeightShares([...reportInputs, ...readingInputs]);
}

export function getMaxWeight(inputs: readonly BreakdownInput[]): number {
  return Math.max(...inputs.map(input => input.weight));
}

/** Returns null unless there are readings and all have the same throughput. */
export function findCommonThroughput(
  inputs: readonly BreakdownInput[]
): number | null {
  const throughputs = inputs.flatMap(input => input.reading?.throughput ?? []);
  return new Set(throughputs).size === 1 ? throughputs[0]! : null;
}
