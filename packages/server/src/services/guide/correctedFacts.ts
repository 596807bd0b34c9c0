// Overlays operators' corrections on the shipped country facts.

import type { CountryFacts } from '@wayover/shared';

import type { Database } from '../../db/connection';
import {
  listCountryCorrections,
  listCountryFacts,
  type CountryCorrection,
} from '../../db/guide';

/** Mutates `facts`. A corrected field is no longer model-labelled. */
function applyCorrection(
  facts: CountryFacts,
  { section, field, value, source, date }: CountryCorrection
): void {
  const target = section === 'general' ? facts : facts[section];
  Object.assign(target, {
    [field]: value,
    source: [...new Set([source, ...target.source])],
    modelLabelled: target.modelLabelled.filter(name => name !== field),
    asOf: date > target.asOf ? date : target.asOf,
  });
}

export async function loadCorrectedFacts(
  db: Database
): Promise<CountryFacts[]> {
  const countries = await listCountryFacts(db);
  const corrections = await listCountryCorrections(db);
  for (const facts of countries) {
    for (const correction of corrections) {
      if (correction.iso2 === facts.iso2) applyCorrection(facts, correction);
    }
  }
  return countries;
}
