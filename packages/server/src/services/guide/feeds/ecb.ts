// Parses the European Central Bank's daily reference rates.

import {
  BASE_CURRENCY,
  calendarDateSchema,
  rateSchema,
  type Rate,
} from '@wayover/shared';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';

export const ECB_SOURCE = 'ecb';

const dailyRatesSchema = z.object({
  time: calendarDateSchema,
  Cube: z.array(
    z.object({ currency: z.string(), rate: rateSchema.shape.rate })
  ),
});
const documentSchema = z.object({
  Envelope: z.object({ Cube: z.object({ Cube: dailyRatesSchema }) }),
});

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  processEntities: false,
});

export function parseEcbRates(file: Buffer): Rate[] {
  const document = documentSchema.parse(xmlParser.parse(file));
  const { time, Cube: entries } = document.Envelope.Cube.Cube;
  return entries.map(({ currency, rate }) => ({
    base: BASE_CURRENCY,
    quote: currency,
    rate,
    date: time,
    source: ECB_SOURCE,
  }));
}
