// Imports and discards an operator's corrections to country facts.

import {
  customsFactsSchema,
  findCountryCode,
  generalFactsSchema,
  getDateInZone,
  ruleFactsSchema,
  vignetteFactsSchema,
  type CountryFacts,
} from '@wayover/shared';
import { z } from 'zod';

import { SetupError } from '../../config/setupError';
import type { ServiceContext } from '../../context';
import {
  deleteCountryCorrections,
  upsertCountryCorrections,
  type CountryCorrection,
  type FactSection,
} from '../../db/guide';
import { loadCorrectedFacts } from './correctedFacts';
import { runGuideTransaction } from './guideTransaction';
import { createImportError } from './importError';

type CorrectedField = Omit<CountryCorrection, 'source' | 'date'>;

const countryPatchSchema = generalFactsSchema
  .extend({
    vignette: vignetteFactsSchema.partial().strict(),
    rules: ruleFactsSchema.partial().strict(),
    customs: customsFactsSchema.partial().strict(),
  })
  .partial()
  .extend({
    iso2: z
      .string()
      .transform(findCountryCode)
      .pipe(z.string('Not a country of the guide')),
  })
  .strict();

function parseCorrectedFields(text: string): CorrectedField[] {
  // Decoding replaces bytes that are not UTF-8 with U+FFFD.
  if (text.includes('\ufffd'))
    throw createImportError(['The file is not saved as UTF-8']);

  let document: unknown;
  try {
    // `trim` also removes a byte order mark.
    document = JSON.parse(text.trim());
  } catch (error) {
    throw createImportError([`Not valid JSON: ${(error as Error).message}`]);
  }
  const result = z.array(countryPatchSchema).safeParse([document].flat());
  if (!result.success) {
    throw createImportError(
      result.error.issues.map(
        ({ path, message }) => `${z.core.toDotPath(path)}: ${message}`
      )
    );
  }

  return result.data.flatMap(({ iso2, vignette, rules, customs, ...general }) =>
    Object.entries({ general, vignette, rules, customs }).flatMap(
      ([section, fields = {}]) =>
        Object.entries(fields).map(([field, value]) => ({
          iso2,
          section: section as FactSection,
          field,
          value,
        }))
    )
  );
}

function findFileErrors(fields: CorrectedField[]): string[] {
  if (fields.length === 0) return ['The file corrects no field'];

  const errors: string[] = [];
  const paths = new Set<string>();
  for (const { iso2, section, field } of fields) {
    const path = `${iso2} ${section}.${field}`;
    if (paths.has(path)) errors.push(`${path} is listed more than once`);
    paths.add(path);
  }
  // Otherwise the old year and note would describe the new prices.
  for (const { iso2 } of fields.filter(({ field }) => field === 'products')) {
    for (const path of ['vignette.priceYear', 'vignette.priceNote']) {
      if (!paths.has(`${iso2} ${path}`))
        errors.push(`${iso2} vignette.products also needs ${path}`);
    }
  }
  return errors;
}

/** Checks the constraints that span several fields of a corrected country. */
function findInconsistencies({ iso2, rules }: CountryFacts): string[] {
  const errors = rules.emergency
    .filter(number => !rules.emergencyLabels[number])
    .map(number => `${iso2} rules.emergencyLabels has no entry for ${number}`);
  if ((rules.motorways === 'limited') !== (rules.motorwayKmh !== null)) {
    errors.push(
      `${iso2} rules.motorwayKmh must be a number exactly when rules.motorways is "limited"`
    );
  }
  return errors;
}

/** Imports all of `text` or nothing. Returns the number of corrected fields. */
export async function importCountryFacts(
  context: ServiceContext,
  text: string,
  source: string
): Promise<number> {
  const fields = parseCorrectedFields(text);
  const fileErrors = findFileErrors(fields);
  if (fileErrors.length > 0) throw createImportError(fileErrors);

  const date = getDateInZone(context.clock.now(), 'UTC');
  await runGuideTransaction(context, async trx => {
    await upsertCountryCorrections(
      trx,
      fields.map(field => ({ ...field, source, date }))
    );
    const errors = (await loadCorrectedFacts(trx)).flatMap(findInconsistencies);
    if (errors.length > 0) throw createImportError(errors);
  });
  return fields.length;
}

/** Restores a country's shipped facts. Returns the number of restored fields. */
export async function discardCountryCorrections(
  context: ServiceContext,
  country: string
): Promise<number> {
  const iso2 = findCountryCode(country);
  if (!iso2)
    throw new SetupError(`"${country}" is not a country of the guide.`);
  return runGuideTransaction(context, trx =>
    deleteCountryCorrections(trx, iso2)
  );
}
