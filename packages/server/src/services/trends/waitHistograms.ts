// One-minute histograms of packed waits, which give exact means and quartiles
// without sorting.

import {
  MAX_WAIT_MINUTES,
  roundHalfUp,
  type Trend,
  type WaitStatistics,
} from '@wayover/shared';

import {
  BYTES_PER_PACKED_WAIT,
  PACKED_MINUTES_BITS,
  type WaitDay,
} from '../../db/trends';

const BIN_COUNT = MAX_WAIT_MINUTES + 1;
const MINUTES_MASK = (1 << PACKED_MINUTES_BITS) - 1;

function computeMean(totalMinutes: number, count: number): number | null {
  return count === 0 ? null : roundHalfUp((totalMinutes * 100) / count) / 100;
}

export class WaitHistograms {
  private readonly bins: Int32Array;
  private maxMinutes = 0;

  constructor(private readonly bucketCount: number) {
    this.bins = new Int32Array(BIN_COUNT * bucketCount);
  }

  addToBucket(day: WaitDay, bucketIndex: number): void {
    this.addWaits(day, bucketIndex, 0);
  }

  /** Adds each wait to the bucket at `firstBucketIndex` plus its hour. */
  addByHour(day: WaitDay, firstBucketIndex: number): void {
    this.addWaits(day, firstBucketIndex, 1);
  }

  getStatistics(bucketIndex: number): WaitStatistics {
    const { count, meanMinutes } = this.getTotals([bucketIndex]);
    return {
      meanMinutes,
      count,
      lowMinutes: this.findMinutesAtRank(bucketIndex, count / 4),
      highMinutes: this.findMinutesAtRank(bucketIndex, (count * 3) / 4),
    };
  }

  getTotals(bucketIndexes: Iterable<number>): Trend['overall'] {
    let count = 0;
    let totalMinutes = 0;
    for (const bucketIndex of bucketIndexes) {
      for (let minutes = 0; minutes <= this.maxMinutes; minutes++) {
        const binCount = this.bins[minutes * this.bucketCount + bucketIndex]!;
        count += binCount;
        totalMinutes += binCount * minutes;
      }
    }
    return { count, meanMinutes: computeMean(totalMinutes, count) };
  }

  private addWaits(
    { view, startOffset, endOffset, weight }: WaitDay,
    firstBucketIndex: number,
    bucketsPerHour: 0 | 1
  ): void {
    const { bins, bucketCount } = this;
    let { maxMinutes } = this;
    for (
      let offset = startOffset;
      offset < endOffset;
      offset += BYTES_PER_PACKED_WAIT
    ) {
      const packedWait = view.getUint16(offset);
      const minutes = packedWait & MINUTES_MASK;
      const hour = packedWait >> PACKED_MINUTES_BITS;
      const bucketIndex = firstBucketIndex + hour * bucketsPerHour;
      bins[minutes * bucketCount + bucketIndex]! += weight;
      if (minutes > maxMinutes) maxMinutes = minutes;
    }
    this.maxMinutes = maxMinutes;
  }

  /** The nearest-rank method. Returns null for an empty bucket. */
  private findMinutesAtRank(bucketIndex: number, rank: number): number | null {
    let count = 0;
    for (let minutes = 0; minutes <= this.maxMinutes; minutes++) {
      count += this.bins[minutes * this.bucketCount + bucketIndex]!;
      if (count > 0 && count >= rank) return minutes;
    }
    return null;
  }
}
