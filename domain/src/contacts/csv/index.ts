export {CSV_FIELDS, detectCsvColumns, type CsvColumns, type CsvField} from './csvColumns';
export * from './formatCsv';
export * from './parseContactCsv';
export * from './readCsvTable';
export * from './steps';
