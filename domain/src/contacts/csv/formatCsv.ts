import Papa from 'papaparse';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's default pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** A string that a spreadsheet would run as a formula gets a leading apostrophe. */
export function formatCsv(rows: unknown[][]): string {
  return BYTE_ORDER_MARK + Papa.unparse(rows, {escapeFormulae: FORMULA_PATTERN});
}
