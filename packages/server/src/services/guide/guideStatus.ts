// Reports the age of each guide data set and the outcome of each feed's refresh.

import {
  countDaysBetween,
  getDateInZone,
  hasFixedRate,
  type CalendarDate,
} from '@wayover/shared';

import type { ServiceContext } from '../../context';
import {
  listCountryCorrections,
  listFeedStatuses,
  listFuelPrices,
  listRates,
  type CountryCorrection,
  type FeedStatus,
} from '../../db/guide';
import { loadCorrectedFacts } from './correctedFacts';

interface DatedEntry {
  dataSet: string;
  date: CalendarDate;
}

interface DataSetAge {
  dataSet: string;
  count: number;
  oldest: CalendarDate;
  newest: CalendarDate;
  /** Days from `newest` until today. */
  ageDays: number;
}

export interface GuideStatus {
  dataSets: DataSetAge[];
  feedStatuses: FeedStatus[];
  corrections: CountryCorrection[];
}

function summariseAges(
  entries: DatedEntry[],
  today: CalendarDate
): DataSetAge[] {
  const dataSets = [...new Set(entries.map(entry => entry.dataSet))].sort();
  return dataSets.map(dataSet => {
    const dates = entries
      .filter(entry => entry.dataSet === dataSet)
      .map(entry => entry.date)
      .sort();
    const newest = dates.at(-1)!;
    const ageDays = countDaysBetween(newest, today);
    return { dataSet, count: dates.length, oldest: dates[0]!, newest, ageDays };
  });
}

export async function getGuideStatus({
  db,
  clock,
}: ServiceContext): Promise<GuideStatus> {
  const rates = await listRates(db);
  const fuelPrices = await listFuelPrices(db);
  const countries = await loadCorrectedFacts(db);
  const entries: DatedEntry[] = [
    ...rates
      .filter(({ quote }) => !hasFixedRate(quote))
      .map(({ source, date }) => ({ dataSet: `rates: ${source}`, date })),
    ...fuelPrices.map(({ source, date }) => ({
      dataSet: `fuel: ${source}`,
      date,
    })),
    ...countries.flatMap(({ vignette, rules, customs }) => [
      { dataSet: 'facts: vignette', date: vignette.asOf },
      { dataSet: 'facts: rules', date: rules.asOf },
      { dataSet: 'facts: customs', date: customs.asOf },
    ]),
  ];
  return {
    dataSets: summariseAges(entries, getDateInZone(clock.now(), 'UTC')),
    feedStatuses: await listFeedStatuses(db),
    corrections: await listCountryCorrections(db),
  };
}
