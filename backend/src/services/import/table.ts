import Papa from 'papaparse';

import { Refusal } from '../refusal';
import { type Columns, columnsOf, type Field } from './columns';

const DELIMITERS = [',', ';', '\t', '|'];
/** How many rows of titles and notes may stand above the header. */
const HEADER_WITHIN = 50;
const MAX_ROWS = 50_000;

interface CsvRow {
  /** The line of the file on which it starts. */
  line: number;
  cells: string[];
  hasOpenQuote: boolean;
}

export interface TableRow {
  line: number;
  /** Empty where the file has no such column. */
  cell: (field: Field) => string;
  /** Its values run past the header's, so they may stand under the wrong names. */
  overflows: boolean;
}

const unreadable = (message: string): Refusal => new Refusal(422, 'unreadable_file', message);

function decode(bytes: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw unreadable('The file is not UTF-8 text. Save it as "CSV UTF-8" and try again.');
  }
}

/** The first `limit` rows that hold anything. */
function readRows(text: string, delimiter: string, limit: number): CsvRow[] {
  const rows: CsvRow[] = [];
  let [line, start] = [1, 0];
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }, parser) {
      const cells = data.map((cell) => cell.trim());
      if (cells.some(Boolean)) rows.push({ line, cells, hasOpenQuote: errors.length > 0 });
      for (; start < meta.cursor; start++) if (text[start] === '\n') line++;
      if (rows.length === limit) parser.abort();
    },
  });
  return rows;
}

/** The header is the row, under any delimiter, that names most of the required fields. */
function findHeader(
  text: string,
  required: Field[],
): { delimiter: string; header: CsvRow; columns: Columns } {
  let fewestMissing = required;
  for (const delimiter of DELIMITERS) {
    for (const header of readRows(text, delimiter, HEADER_WITHIN)) {
      const columns = columnsOf(header.cells);
      const missing = required.filter((field) => !columns.has(field));
      if (missing.length === 0) return { delimiter, header, columns };
      if (missing.length < fewestMissing.length) fewestMissing = missing;
    }
  }
  const message = `The file has no column for: ${fewestMissing.join(', ')}.`;
  throw new Refusal(422, 'missing_columns', message);
}

/** The rows below the header of a CSV file, as a person or a spreadsheet wrote it. */
export function readTable(bytes: Buffer, required: Field[]): TableRow[] {
  const text = decode(bytes).replace(/\r\n?/g, '\n');
  const { delimiter, header, columns } = findHeader(text, required);
  const rows = readRows(text, delimiter, HEADER_WITHIN + MAX_ROWS + 1).filter(
    ({ line }) => line > header.line,
  );
  if (rows.length > MAX_ROWS) {
    throw new Refusal(413, 'too_large', `A file can hold at most ${MAX_ROWS} rows. Split it.`);
  }

  return rows.map(({ line, cells, hasOpenQuote }) => {
    // It may have swallowed the rows after it, so skipping this one could lose them unreported.
    if (hasOpenQuote) throw unreadable(`Line ${line} has a quotation mark out of place.`);
    return {
      line,
      cell: (field) => cells[columns.get(field) ?? -1] ?? '',
      overflows: cells.slice(header.cells.length).some(Boolean),
    };
  });
}
