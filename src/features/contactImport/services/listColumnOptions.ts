import {range} from 'es-toolkit';

import type {CsvTable} from '@domain';
import type {SelectOption} from '@shared/components';
import {i18n} from '@shared/i18n';

const SAMPLE_ROW_COUNT = 100;
const MAX_SAMPLE_LENGTH = 60;

/** Returns one option for each column, described by its first value. */
export function listColumnOptions({headers, rows}: CsvTable): SelectOption<number>[] {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT).map(({cells}) => cells);
  const columnCount = headers.length || Math.max(...sampleRows.map(cells => cells.length));
  return range(columnCount).map(column => ({
    value: column,
    label: headers[column] || i18n.t('contactImport.columns.unnamed', {number: column + 1}),
    description: sampleRows
      .map(cells => cells[column])
      .find(Boolean)
      ?.slice(0, MAX_SAMPLE_LENGTH),
  }));
}
