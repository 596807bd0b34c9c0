// Which series get sample waits, and their size and shape. The levels are
// invented. The multipliers summarise waits published by borderalarm.com and
// granica.gov.pl in summer 2026.

import { DIRECTIONS, type Crossing, type Series } from '@wayover/shared';
import catalogue from '@wayover/shared/data/crossings.json';

interface WaitShape {
  hourMultipliers: number[];
  /** From Monday. */
  weekdayMultipliers: number[];
}

/** Inputs per day: in the last two days, the last quarter and before that. */
export interface InputRates {
  live: number;
  quarter: number;
  year: number;
}

export interface WaitProfile extends WaitShape {
  series: Series;
  crossing: Crossing;
  typicalMinutes: number;
  rates: InputRates;
}

const MIDDAY_PEAK: WaitShape = {
  hourMultipliers: [
    0.75, 0.66, 0.59, 0.54, 0.52, 0.56, 0.66, 0.81, 0.95, 1.08, 1.19, 1.29,
    1.36, 1.38, 1.37, 1.33, 1.28, 1.23, 1.2, 1.18, 1.16, 1.09, 0.98, 0.85,
  ],
  weekdayMultipliers: [0.67, 1.16, 0.95, 1.04, 1.37, 1.11, 0.71],
};
const EVENING_PEAK: WaitShape = {
  hourMultipliers: [
    1.37, 1.06, 0.73, 0.47, 0.37, 0.35, 0.34, 0.32, 0.3, 0.3, 0.33, 0.42, 0.54,
    0.69, 0.89, 1.11, 1.32, 1.61, 1.92, 2.08, 2.05, 1.95, 1.84, 1.65,
  ],
  weekdayMultipliers: [0.84, 1.16, 0.63, 0.71, 1.51, 1.18, 0.96],
};

const BUSY_RATES: InputRates = { live: 64, quarter: 30, year: 5 };
const MODERATE_RATES: InputRates = { live: 28, quarter: 6, year: 1 };
const QUIET_RATES: InputRates = { live: 20, quarter: 2, year: 0 };
const LIVE_ONLY_RATES: InputRates = { live: 14, quarter: 0, year: 0 };

const FEATURED_BORDER_PATTERN = /^(hu-rs|hr-rs|bg-rs|bg-tr)-/;
const EVENING_PEAK_PATTERN = /^(pl-ua|hr-ba|hu-rs-tompa|bg-tr-lesovo)/;
const DEFAULT_TYPICAL_MINUTES = 10;
const OUTBOUND_MULTIPLIER = 0.4;
const TRUCK_MULTIPLIER = 3.5;

/** The typical car wait towards side A at the main crossings. */
const TYPICAL_MINUTES: Record<string, number> = {
  'bg-mk-gyueshevo': 18,
  'bg-rs-kalotina': 34,
  'bg-tr-kapitan-andreevo': 105,
  'bg-tr-lesovo': 45,
  'es-ma-ceuta': 80,
  'fr-gb-calais': 40,
  'gr-al-kakavia': 35,
  'gr-mk-evzoni': 60,
  'gr-tr-kipoi': 70,
  'hr-ba-gornji-varos': 55,
  'hr-ba-slavonski-brod': 35,
  'hr-me-karasovici': 50,
  'hr-rs-bajakovo': 78,
  'hu-rs-roszke': 50,
  'hu-rs-tompa': 18,
  'hu-ua-zahony': 45,
  'pl-by-terespol': 240,
  'pl-ua-korczowa': 70,
  'pl-ua-medyka': 30,
  'ro-md-albita': 22,
  'ro-ua-siret': 25,
  'rs-mk-presevo': 25,
  'sk-ua-vysne-nemecke': 40,
};

/** Left empty, so that the app's empty states can be seen. */
const EMPTY_CROSSING_IDS = ['hr-rs-erdut', 'hr-rs-principovac-2'];

function selectRates({ crossingId, vehicle }: Series): InputRates {
  const isFeatured = FEATURED_BORDER_PATTERN.test(crossingId);
  const isMain = crossingId in TYPICAL_MINUTES;
  if (isFeatured && isMain)
    return vehicle === 'car' ? BUSY_RATES : MODERATE_RATES;
  if (vehicle !== 'car') return LIVE_ONLY_RATES;
  if (isFeatured) return MODERATE_RATES;
  return isMain ? QUIET_RATES : LIVE_ONLY_RATES;
}

function createProfile(crossing: Crossing, series: Series): WaitProfile {
  return {
    ...(EVENING_PEAK_PATTERN.test(crossing.id) ? EVENING_PEAK : MIDDAY_PEAK),
    series,
    crossing,
    rates: selectRates(series),
    typicalMinutes:
      (TYPICAL_MINUTES[crossing.id] ?? DEFAULT_TYPICAL_MINUTES) *
      (series.direction === 'AtoB' ? OUTBOUND_MULTIPLIER : 1) *
      (series.vehicle === 'truck' ? TRUCK_MULTIPLIER : 1),
  };
}

export const waitProfiles = (catalogue.crossings as Crossing[])
  .filter(
    ({ id, kind, status }) =>
      kind !== 'internal' &&
      status === 'open' &&
      !EMPTY_CROSSING_IDS.includes(id)
  )
  .flatMap(crossing =>
    crossing.vehicleTypes
      .filter(vehicle => vehicle !== 'bus')
      .flatMap(vehicle =>
        DIRECTIONS.map(direction =>
          createProfile(crossing, {
            crossingId: crossing.id,
            direction,
            vehicle,
          })
        )
      )
  );
