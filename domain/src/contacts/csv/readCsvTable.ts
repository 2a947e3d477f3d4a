import {compact, maxBy, sumBy} from 'es-toolkit';

import {CommandError} from '../../api/CommandError';
import {MAX_IMPORT_ROW_COUNT, MAX_IMPORT_SIZE_MB} from '../contactImport.config';
import {detectCsvColumns} from './csvColumns';
import {parseCsvRecords, readCsvRows, type CsvRow} from './csvRows';
import type {Steps} from './steps';

const BYTES_PER_MB = 1024 * 1024;
const DELIMITERS = [',', ';', '\t', '|'];
/** The delimiter and the header row are detected in this much of the file. */
const SAMPLE_LENGTH = 64 * 1024;
const SAMPLE_ROW_COUNT = 30;

const PHONE_LIKE_PATTERN = /^[+(]*(\d[\s()./-]*){9,}$/;

export interface CsvTable {
  /** Empty if the file has no header row. */
  headers: string[];
  /** The non-blank rows below the header. */
  rows: CsvRow[];
}

interface CsvLayout {
  delimiter: string;
  headers: string[];
  /** 0 if the file has no header row. */
  headerRowNumber: number;
}

export function assertImportSize(sizeBytes: number): void {
  const limit = MAX_IMPORT_SIZE_MB;
  if (sizeBytes > limit * BYTES_PER_MB) {
    throw new CommandError('csvTooLarge', `sizeBytes ${sizeBytes} exceeds ${limit} MB`, {limit});
  }
}

function hasPhoneLikeCell(cells: string[]): boolean {
  return cells.some(cell => PHONE_LIKE_PATTERN.test(cell));
}

function countFilledCells(cells: string[]): number {
  return compact(cells).length;
}

/** A phone column counts twice, so a title such as "Customer" loses to it. */
function scoreHeaders(headers: string[]): number {
  if (hasPhoneLikeCell(headers)) {
    return 0;
  }
  const columns = detectCsvColumns(compact(headers));
  return columns.phone.length + Object.values(columns).flat().length;
}

/** With no known header, the header is the fullest row above the first phone number. */
function inferLayout(samples: {delimiter: string; rows: string[][]}[]): CsvLayout {
  const {delimiter = ',', rows = []} =
    maxBy(samples, sample => sumBy(sample.rows, countFilledCells)) ?? {};
  const firstDataIndex = rows.findIndex(hasPhoneLikeCell);
  const candidateRows = firstDataIndex === -1 ? rows : rows.slice(0, firstDataIndex);
  const headers = maxBy(candidateRows, countFilledCells) ?? [];
  return {delimiter, headers, headerRowNumber: rows.indexOf(headers) + 1};
}

/** Papa Parse guesses the delimiter from equal cell counts, which a title row defeats. */
function detectLayout(text: string): CsvLayout {
  const sampleText = text.slice(0, SAMPLE_LENGTH);
  const samples = DELIMITERS.map(delimiter => ({
    delimiter,
    rows: parseCsvRecords(sampleText, delimiter, SAMPLE_ROW_COUNT).map(({cells}) => cells),
  }));
  const layouts = samples.flatMap(({delimiter, rows}) =>
    rows.map((headers, index) => ({delimiter, headers, headerRowNumber: index + 1})),
  );
  const bestLayout = maxBy(layouts, ({headers}) => scoreHeaders(headers));
  return bestLayout && scoreHeaders(bestLayout.headers) > 0 ? bestLayout : inferLayout(samples);
}

/** Throws csvTooLarge, csvNotUtf8, csvUnclosedQuote, csvTooManyRows or csvEmpty. */
export function* readCsvTable(fileText: string): Steps<CsvTable> {
  assertImportSize(fileText.length);
  // Decoding replaces invalid bytes with U+FFFD, and UTF-16 without a byte order mark yields NULs.
  if (fileText.includes('\uFFFD') || fileText.includes('\0')) {
    throw new CommandError('csvNotUtf8', 'text contains U+FFFD or NUL: the file is not UTF-8');
  }
  const text = fileText.replace(/\uFEFF/g, '').replace(/\r+\n|\r/g, '\n');
  const {delimiter, headers, headerRowNumber} = detectLayout(text);

  const rows: CsvRow[] = [];
  for (const slice of readCsvRows(text, delimiter)) {
    rows.push(...slice.rows.filter(({rowNumber}) => rowNumber > headerRowNumber));
    if (rows.length > MAX_IMPORT_ROW_COUNT) {
      const limit = MAX_IMPORT_ROW_COUNT;
      throw new CommandError('csvTooManyRows', `text has more than ${limit} rows`, {limit});
    }
    yield slice.progress;
  }
  if (rows.length === 0) {
    throw new CommandError('csvEmpty', 'text has no data rows');
  }
  return {headers, rows};
}
