// Reads a CSV file as people and spreadsheets save it: any common delimiter,
// title and blank rows, and column names in any case, spacing or order.

import { readFile, stat } from 'node:fs/promises';

import { CsvError, parse } from 'csv-parse/sync';

import { SetupError } from '../../config/setupError';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE = 50;
const MAX_FILE_MEGABYTES = 50;

/** Thrown by a row parser to refuse that row. The message names the value. */
export class RowError extends Error {}

export interface CsvColumns<Column extends string> {
  required: readonly Column[];
  optional?: readonly Column[];
}

/** Trimmed. An optional column that the file lacks reads as ''. */
export type CsvCells<Column extends string> = Record<Column, string>;

export interface RowRefusal {
  line: number;
  reason: string;
}

export interface CsvTable<Row> {
  rows: Row[];
  refusals: RowRefusal[];
}

interface Header {
  lineIndex: number;
  delimiter: string;
  names: string[];
  missingColumns: string[];
}

/** Reduces "Observed at" and "observed_at" to "observedat". */
export function normalizeKeyword(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

function findHeader(lines: string[], required: readonly string[]): Header {
  const candidates = lines
    .slice(0, MAX_HEADER_LINE)
    .flatMap((line, lineIndex) =>
      DELIMITERS.map(delimiter => {
        const names = line.split(delimiter).map(normalizeKeyword);
        const missingColumns = required.filter(
          column => !names.includes(normalizeKeyword(column))
        );
        return { lineIndex, delimiter, names, missingColumns };
      })
    );
  candidates.sort((a, b) => a.missingColumns.length - b.missingColumns.length);
  const header = candidates[0]!;
  if (header.missingColumns.length === required.length) {
    throw new SetupError(
      `No header row found. Expected a UTF-8 CSV file with the columns ${required.join(', ')}.`
    );
  }
  if (header.missingColumns.length > 0) {
    throw new SetupError(
      `The header on line ${header.lineIndex + 1} lacks these columns: ${header.missingColumns.join(', ')}.`
    );
  }
  return header;
}

/** Returns -1 if `header` lacks `column`. */
function findColumnIndex({ names, lineIndex }: Header, column: string): number {
  const name = normalizeKeyword(column);
  if (names.indexOf(name) !== names.lastIndexOf(name)) {
    throw new SetupError(
      `The header on line ${lineIndex + 1} has the column ${column} twice.`
    );
  }
  return names.indexOf(name);
}

function splitRecords(
  lines: string[],
  { lineIndex, delimiter }: Header,
  handleRecord: (fields: string[], line: number) => void
): void {
  // Blanking the title and header keeps the parser's line numbers right.
  const text = lines
    .map((line, index) => (index > lineIndex ? line : ''))
    .join('\n');
  let lastLine = lineIndex + 1;
  try {
    parse(text, {
      delimiter,
      trim: true,
      relax_quotes: true,
      relax_column_count: true,
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
      on_record: (fields, context) => {
        lastLine = context.lines;
        handleRecord(fields, lastLine);
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new SetupError(
      `The row after line ${lastLine} is not valid CSV. ${error.message}`
    );
  }
}

/** Throws a SetupError if the header or the quoting is unusable. */
export function parseCsvTable<Column extends string, Row>(
  text: string,
  { required, optional = [] }: CsvColumns<Column>,
  parseRow: (cells: CsvCells<Column>, line: number) => Row
): CsvTable<Row> {
  const lines = text.split(/\r\n|\r|\n/);
  const header = findHeader(lines, required);
  const columnIndexes = [...required, ...optional].map(
    column => [column, findColumnIndex(header, column)] as const
  );

  const table: CsvTable<Row> = { rows: [], refusals: [] };
  splitRecords(lines, header, (fields, line) => {
    try {
      if (fields.length > header.names.length) {
        throw new RowError(
          `${fields.length} cells, but the header has ${header.names.length}; quote any value that contains the delimiter`
        );
      }
      const cells = {} as CsvCells<Column>;
      for (const [column, index] of columnIndexes)
        cells[column] = fields[index]?.trim() ?? '';
      table.rows.push(parseRow(cells, line));
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      table.refusals.push({ line, reason: error.message });
    }
  });
  return table;
}

export async function readCsvText(filePath: string): Promise<string> {
  try {
    const { size } = await stat(filePath);
    if (size <= MAX_FILE_MEGABYTES * 1e6)
      return await readFile(filePath, 'utf8');
  } catch (error) {
    throw new SetupError(
      `Cannot read ${filePath}: ${(error as Error).message}`
    );
  }
  throw new SetupError(
    `${filePath} is over the limit of ${MAX_FILE_MEGABYTES} MB. Split it into smaller files.`
  );
}
