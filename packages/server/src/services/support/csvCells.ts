// Parses number and keyword cells of an imported file. Each parser throws a
// RowError that names the column and the value.

import { normalizeKeyword, RowError } from './csvTable';

const MAX_QUOTED_LENGTH = 60;
const DECIMAL_PATTERN = /^[+-]?\d+([.,]\d+)?(e[+-]?\d+)?$/i;
const DIGIT_GROUP_SEPARATOR_PATTERN = /(?<=\d)[ '’](?=\d{3}\b)/g;

export function createCellError(
  column: string,
  text: string,
  problem: string
): RowError {
  if (text === '') return new RowError(`${column} is empty`);
  // JSON escapes control characters, which a terminal would otherwise obey.
  const quotedText = JSON.stringify(text.slice(0, MAX_QUOTED_LENGTH));
  return new RowError(`${column} ${quotedText} ${problem}`);
}

/** Reads a point or a comma as the decimal separator, so "1,659" is 1.659. */
export function parseDecimalCell(column: string, text: string): number {
  const digits = text
    .normalize('NFKC')
    .replace(DIGIT_GROUP_SEPARATOR_PATTERN, '');
  if (!DECIMAL_PATTERN.test(digits))
    throw createCellError(column, text, 'is not a number');
  return Number(digits.replace(',', '.'));
}

/** Ignores case, spaces and punctuation. */
export function parseKeywordCell<Keyword extends string>(
  column: string,
  text: string,
  keywords: readonly Keyword[]
): Keyword {
  const keyword =
    keywords.find(candidate => candidate === text) ??
    keywords.find(
      candidate => normalizeKeyword(candidate) === normalizeKeyword(text)
    );
  if (!keyword)
    throw createCellError(column, text, `is not one of ${keywords.join(', ')}`);
  return keyword;
}
