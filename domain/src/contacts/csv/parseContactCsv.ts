import {chunk} from 'es-toolkit';

import {CommandError} from '../../api/CommandError';
import type {CountryCode} from '../../phone';
import {addContactRow, sanitizeContactRow, type ContactRow} from '../contactRow';
import {detectCsvColumns, findLabelColumn, type CsvColumns} from './csvColumns';
import type {CsvRow} from './csvRows';
import {readCsvTable, type CsvTable} from './readCsvTable';
import {readRowValues} from './readRowValues';
import {selectRowPhone, type PhoneRejectionReason} from './selectRowPhone';
import {runSteps, type Steps} from './steps';

const STEP_ROW_COUNT = 25;

const OPTIONAL_VALUES = [
  {field: 'email', reason: 'invalidEmail'},
  {field: 'timezone', reason: 'invalidTimezone'},
] as const;

export interface ContactCsvOptions {
  /** Interprets numbers in national form. */
  defaultCountry: CountryCode;
  /** Defaults to the detected columns. */
  columns?: CsvColumns;
  /** Added to every contact. */
  tag?: string;
}

export interface CsvRowIssue extends CsvRow {
  reason: PhoneRejectionReason | 'extraCells' | (typeof OPTIONAL_VALUES)[number]['reason'];
  value: string;
}

export interface ParsedContactCsv {
  /** One for each distinct number, in file order. */
  contacts: ContactRow[];
  rejectedRows: CsvRowIssue[];
  /** Optional values that were left out of rows that are otherwise in contacts. */
  ignoredValues: CsvRowIssue[];
  /** Rows that were merged into an earlier row with the same number. */
  duplicateCount: number;
}

/** contact is null for a rejected row, whose only issue is the reason. */
type RowConverter = (row: CsvRow) => {contact: ContactRow | null; issues: CsvRowIssue[]};

function createRowConverter(headers: string[], options: ContactCsvOptions): RowConverter {
  const {defaultCountry, columns = detectCsvColumns(headers), tag = ''} = options;
  if (columns.phone.length === 0) {
    throw new CommandError('csvNoPhoneColumn', `No phone column among ${headers.length} headers`);
  }
  const phoneColumns = columns.phone.map(column => ({
    column,
    labelColumn: findLabelColumn(headers, column),
  }));

  return row => {
    const {cells} = row;
    // An unquoted delimiter shifts the later cells, so they could be read as the wrong fields.
    const extraCell = headers.length > 0 && cells.slice(headers.length).find(Boolean);
    if (extraCell) {
      return {contact: null, issues: [{...row, reason: 'extraCells', value: extraCell}]};
    }
    const phoneCells = phoneColumns.map(({column, labelColumn}) => ({
      text: cells[column] ?? '',
      label: cells[labelColumn] ?? headers[column] ?? '',
    }));
    const selection = selectRowPhone(phoneCells, defaultCountry);
    if ('reason' in selection) {
      return {contact: null, issues: [{...row, ...selection}]};
    }
    const {tags = [], ...values} = readRowValues(cells, columns);
    const contact = sanitizeContactRow({...values, phone: selection.phone, tags: [tag, ...tags]});
    const issues = OPTIONAL_VALUES.flatMap(({field, reason}) => {
      const value = values[field];
      return value && contact[field] === null ? [{...row, reason, value}] : [];
    });
    return {contact, issues};
  };
}

/** Throws csvNoPhoneColumn. */
export function* convertCsvTable(
  {headers, rows}: CsvTable,
  options: ContactCsvOptions,
): Steps<ParsedContactCsv> {
  const convertRow = createRowConverter(headers, options);
  const contactsByPhone = new Map<string, ContactRow>();
  const rejectedRows: CsvRowIssue[] = [];
  const ignoredValues: CsvRowIssue[] = [];

  const steps = chunk(rows, STEP_ROW_COUNT);
  for (const [stepIndex, stepRows] of steps.entries()) {
    for (const {contact, issues} of stepRows.map(convertRow)) {
      if (contact) {
        addContactRow(contactsByPhone, contact);
        ignoredValues.push(...issues);
      } else {
        rejectedRows.push(...issues);
      }
    }
    yield (stepIndex + 1) / steps.length;
  }
  return {
    contacts: [...contactsByPhone.values()],
    rejectedRows,
    ignoredValues,
    duplicateCount: rows.length - rejectedRows.length - contactsByPhone.size,
  };
}

/** Runs readCsvTable and convertCsvTable without pausing. Throws the CommandErrors of both. */
export function parseContactCsv(text: string, options: ContactCsvOptions): ParsedContactCsv {
  return runSteps(convertCsvTable(runSteps(readCsvTable(text)), options));
}
