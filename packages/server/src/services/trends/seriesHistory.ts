// One series' past as of one instant. It reads the packed waits of the first
// range asked for, and the whole year if a longer one follows.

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
  private loadedRangeDays = 0;
  private loadedDays: Promise<WaitDay[]> = Promise.resolve([]);

  constructor(
    readonly db: Database,
    readonly scope: SeriesScope
  ) {
    this.today = getDateInZone(scope.now, scope.timeZone);
  }

  async listDays(rangeDays: number): Promise<WaitDay[]> {
    if (rangeDays > this.loadedRangeDays) {
      this.loadedRangeDays =
        this.loadedRangeDays === 0 ? rangeDays : MAX_RANGE_DAYS;
      this.loadedDays = listWaitDays(
        this.db,
        this.scope,
        getTrendPeriod(this.today, this.loadedRangeDays)
      );
    }
    const firstDayNumber = toDayNumber(
      getTrendPeriod(this.today, rangeDays).startDate
    );
    return (await this.loadedDays).filter(
      day => day.dayNumber >= firstDayNumber
    );
  }
}
