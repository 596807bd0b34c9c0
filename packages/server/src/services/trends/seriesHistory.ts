// One series' past as of one instant. Its year of packed waits is read at most
// once, and serves every range, grouping and source.

import {
  getDateInZone,
  getTrendPeriod,
  toDayNumber,
  TREND_RANGES,
  type CalendarDate,
} from '@wayover/shared';

import type { Database } from '../../db/connection';
import { listWaitDays, type SeriesScope, type WaitDay } from '../../db/trends';

const MAX_RANGE_DAYS = Math.max(...TREND_RANGES);

export class SeriesHistory {
  readonly today: CalendarDate;
  private allDays?: Promise<WaitDay[]>;

  constructor(
    readonly db: Database,
    readonly scope: SeriesScope
  ) {
    this.today = getDateInZone(scope.now, scope.timeZone);
  }

  async listDays(rangeDays: number): Promise<WaitDay[]> {
    this.allDays ??= listWaitDays(
      this.db,
      this.scope,
      getTrendPeriod(this.today, MAX_RANGE_DAYS)
    );
    const firstDayNumber = toDayNumber(
      getTrendPeriod(this.today, rangeDays).startDate
    );
    return (await this.allDays).filter(day => day.dayNumber >= firstDayNumber);
  }
}
