// Merges the shipped guide with a downloaded one by date: after an app update,
// the shipped data can be newer than the cached download.

import type {
  CountryFacts,
  FuelPrice,
  Provenance,
  Rate,
} from '../../contracts/guide';
import type { CalendarDate } from '../../contracts/primitives';

export function getFuelPriceKey({ iso2, fuel }: FuelPrice): string {
  return `${iso2} ${fuel}`;
}

/** Keeps the newer figure of each key. `downloaded` wins a tie. */
function mergeFigures<Figure extends { date: CalendarDate }>(
  shipped: Figure[],
  downloaded: Figure[],
  getKey: (figure: Figure) => string
): Figure[] {
  const figuresByKey = new Map(shipped.map(figure => [getKey(figure), figure]));
  for (const figure of downloaded) {
    const current = figuresByKey.get(getKey(figure));
    if (!current || figure.date >= current.date)
      figuresByKey.set(getKey(figure), figure);
  }
  return [...figuresByKey.values()];
}

function pickNewerSection<Section extends Provenance>(
  shipped: Section,
  downloaded: Section
): Section {
  return downloaded.asOf >= shipped.asOf ? downloaded : shipped;
}

export function mergeRates(shipped: Rate[], downloaded: Rate[]): Rate[] {
  return mergeFigures(shipped, downloaded, rate => rate.quote);
}

export function mergeFuelPrices(
  shipped: FuelPrice[],
  downloaded: FuelPrice[]
): FuelPrice[] {
  return mergeFigures(shipped, downloaded, getFuelPriceKey);
}

export function mergeCountryFacts(
  shipped: CountryFacts[],
  downloaded: CountryFacts[]
): CountryFacts[] {
  const factsByCode = new Map(shipped.map(facts => [facts.iso2, facts]));
  for (const facts of downloaded) {
    const current = factsByCode.get(facts.iso2) ?? facts;
    factsByCode.set(facts.iso2, {
      ...pickNewerSection(current, facts),
      vignette: pickNewerSection(current.vignette, facts.vignette),
      rules: pickNewerSection(current.rules, facts.rules),
      customs: pickNewerSection(current.customs, facts.customs),
    });
  }
  return [...factsByCode.values()];
}
