import Papa from 'papaparse';

import {CommandError} from '../../api/CommandError';

const SLICE_LENGTH = 32 * 1024;

export interface CsvRow {
  /** The number that a spreadsheet shows: from 1, counting title, header and blank rows. */
  rowNumber: number;
  cells: string[];
}

interface CsvRecord {
  cells: string[];
  endIndex: number;
  hasQuoteError: boolean;
}

/** text must use "\n" line endings. */
export function parseCsvRecords(text: string, delimiter: string, maxCount = 0): CsvRecord[] {
  const records: CsvRecord[] = [];
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    preview: maxCount,
    step: ({data, errors, meta}) =>
      records.push({
        cells: data.map(cell => cell.trim()),
        endIndex: meta.cursor,
        hasQuoteError: errors.length > 0,
      }),
  });
  return records;
}

/** Returns the complete records in one slice of text. The slice grows until it holds a record. */
function parseSlice(
  text: string,
  delimiter: string,
  startIndex: number,
  length = SLICE_LENGTH,
): {records: CsvRecord[]; endIndex: number} {
  const records = parseCsvRecords(text.slice(startIndex, startIndex + length), delimiter);
  if (startIndex + length >= text.length) {
    return {records, endIndex: text.length};
  }
  // The end of the slice may have cut the last record.
  const completeRecords = records.slice(0, -1);
  const lastRecord = completeRecords[completeRecords.length - 1];
  return lastRecord
    ? {records: completeRecords, endIndex: startIndex + lastRecord.endIndex}
    : parseSlice(text, delimiter, startIndex, 2 * length);
}

/** Yields the non-blank rows of each slice of text, with the share of text that has been read. */
export function* readCsvRows(
  text: string,
  delimiter: string,
): Generator<{rows: CsvRow[]; progress: number}> {
  let rowNumber = 0;
  let startIndex = 0;
  while (startIndex < text.length) {
    const {records, endIndex} = parseSlice(text, delimiter, startIndex);
    const rows: CsvRow[] = [];
    for (const {cells, hasQuoteError} of records) {
      rowNumber += 1;
      // Such a cell has absorbed the rows below it, which would otherwise be lost without notice.
      if (hasQuoteError && cells.some(cell => cell.includes('\n'))) {
        throw new CommandError('csvUnclosedQuote', `Row ${rowNumber} has an unclosed quote`, {
          rowNumber,
        });
      }
      if (cells.some(Boolean)) {
        rows.push({rowNumber, cells});
      }
    }
    startIndex = endIndex;
    yield {rows, progress: endIndex / text.length};
  }
}
