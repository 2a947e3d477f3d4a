export {
  CSV_FIELDS,
  detectCsvColumns,
  MULTI_COLUMN_FIELDS,
  type CsvColumns,
  type CsvField,
} from './csvColumns';
export * from './formatCsv';
export * from './parseContactCsv';
export * from './readCsvTable';
export * from './steps';
