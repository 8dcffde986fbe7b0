import { CsvError, parse } from 'csv-parse/sync';
import { IMPORT_COLUMNS, type ImportError, MAX_IMPORT_ROW_COUNT } from '@/contract/member-import';
import { ApiError } from '../../errors/api-error';
import { type CsvColumn, findColumns, isHeaderRecord } from './csv-headers';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 20_000;
/** Allows for title rows and empty rows, and bounds the parser's work. */
const MAX_RECORD_COUNT = 3 * MAX_IMPORT_ROW_COUNT;

export type CsvRow = { row: number; cells: Partial<Record<CsvColumn, string>> };
export type CsvTable = { rows: CsvRow[]; errors: ImportError[]; ignoredColumns: string[] };

type CsvRecord = { row: number; cells: string[] };

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ApiError(
      'csv_not_utf8',
      'The file is not UTF-8 text. Save it as "CSV UTF-8" and upload it again.',
    );
  }
}

function createMissingHeaderError(): ApiError {
  const message =
    'No header row has both an "email" and a "name" column, separated by commas, semicolons, tabs or "|".';
  return new ApiError('csv_header_missing', message);
}

/** The file's delimiter is the one that splits a line into the required headers. */
function findDelimiter(text: string): string {
  const lines = text.slice(0, HEADER_SEARCH_LENGTH).split(/[\r\n]+/);
  const delimiter = DELIMITERS.find((candidate) =>
    lines.some((line) => isHeaderRecord(line.split(candidate))),
  );
  if (delimiter === undefined) throw createMissingHeaderError();
  return delimiter;
}

/** Removes what a spreadsheet does not show: zero-width characters, direction marks and extra spaces. */
function cleanCell(cell: string): string {
  return cell
    .normalize('NFC')
    .replace(/[\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g, '')
    .replace(/[\p{Zs}\t]+/gu, ' ')
    .trim();
}

/** Returns the records that have a letter or a digit, each with its spreadsheet row number. */
function parseRecords(text: string): CsvRecord[] {
  const records = parse(text, {
    delimiter: findDelimiter(text),
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    trim: true,
    to: MAX_RECORD_COUNT + 1,
  });
  assertRowCount(records.length, MAX_RECORD_COUNT);
  return records
    .map((cells, index) => ({ row: index + 1, cells: cells.map(cleanCell) }))
    .filter(({ cells }) => cells.some((cell) => /[\p{L}\p{N}]/u.test(cell)));
}

function assertRowCount(rowCount: number, maxCount: number): void {
  if (rowCount > maxCount) {
    throw new ApiError('csv_too_large', `The file has more than ${MAX_IMPORT_ROW_COUNT} rows. Split it.`);
  }
}

function createRefusedTable(error: ImportError): CsvTable {
  return { rows: [], errors: [error], ignoredColumns: [] };
}

function mapRecords(header: CsvRecord, records: CsvRecord[]): CsvTable {
  const columns = findColumns(header.cells);
  const repeatedColumn = columns.find((column, index) => column && columns.indexOf(column) < index);
  if (repeatedColumn) {
    // The columns outside `IMPORT_COLUMNS` are the parts of the name.
    const column = IMPORT_COLUMNS.find((importColumn) => importColumn === repeatedColumn) ?? 'name';
    return createRefusedTable({ row: header.row, code: 'duplicate_column', column });
  }

  // Some exports end every row with a delimiter. A row that is longer than the others has shifted cells.
  const cellCount = Math.max(columns.length, Math.min(...records.map(({ cells }) => cells.length)));
  const ignoredColumns = header.cells.filter((cell, index) => cell !== '' && !columns[index]);
  const table: CsvTable = { rows: [], errors: [], ignoredColumns };
  for (const { row, cells } of records) {
    if (cells.length > cellCount || cells.slice(columns.length).some((cell) => cell !== '')) {
      table.errors.push({ row, code: 'too_many_cells' });
    } else {
      const entries = cells.flatMap((cell, index) =>
        columns[index] && cell ? [[columns[index], cell]] : [],
      );
      table.rows.push({ row, cells: Object.fromEntries(entries) });
    }
  }
  return table;
}

/** Reads the rows below the header. Rows above it, empty rows and repeated headers are skipped. */
export function readCsvTable(bytes: Uint8Array): CsvTable {
  let records: CsvRecord[];
  try {
    records = parseRecords(decodeText(bytes));
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    return createRefusedTable({ row: Number(error.records) + 1, code: 'unclosed_quote' });
  }
  const header = records.find(({ cells }) => isHeaderRecord(cells));
  if (!header) throw createMissingHeaderError();
  const dataRecords = records.filter(({ row, cells }) => row > header.row && !isHeaderRecord(cells));
  assertRowCount(dataRecords.length, MAX_IMPORT_ROW_COUNT);
  return mapRecords(header, dataRecords);
}
