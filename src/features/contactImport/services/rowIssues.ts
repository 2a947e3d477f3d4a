import {formatCsv, type CsvRowIssue} from '@domain';
import {i18n} from '@shared/i18n';

const MAX_QUOTED_LENGTH = 40;

export function formatRowIssue({reason, value}: CsvRowIssue): string {
  return i18n.t(`contactImport.issues.${reason}`, {value: value.slice(0, MAX_QUOTED_LENGTH)});
}

/** Keeps the original columns, so that the corrected file can be imported. */
export function buildIssueReport(headers: string[], issues: CsvRowIssue[]): string {
  return formatCsv([
    [i18n.t('contactImport.report.row'), i18n.t('contactImport.report.problem'), ...headers],
    ...issues.map(issue => [issue.rowNumber, formatRowIssue(issue), ...issue.cells]),
  ]);
}
