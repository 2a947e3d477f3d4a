import {unzip} from 'es-toolkit';

/** Formats rows as indented, left-aligned columns. */
export function formatTable(rows: string[][]): string {
  const columnWidths = unzip(rows).map(cells => Math.max(...cells.map(cell => cell.length)));
  return rows
    .map(cells => cells.map((cell, index) => `  ${cell.padEnd(columnWidths[index]!)}`))
    .map(paddedCells => paddedCells.join('').trimEnd())
    .join('\n');
}
