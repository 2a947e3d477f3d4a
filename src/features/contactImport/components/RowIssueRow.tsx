import {useTranslation} from 'react-i18next';

import type {CsvRowIssue} from '@domain';
import {ListRow} from '@shared/components';

import {formatRowIssue} from '../services/rowIssues';

const ISSUE_STYLES = {
  missingPhone: {icon: 'phone-remove-outline', tone: 'danger'},
  invalidPhone: {icon: 'phone-alert-outline', tone: 'danger'},
  scientificNotation: {icon: 'table-alert', tone: 'danger'},
  extraCells: {icon: 'table-alert', tone: 'danger'},
  invalidEmail: {icon: 'email-alert-outline', tone: 'warning'},
  invalidTimezone: {icon: 'clock-alert-outline', tone: 'warning'},
} as const;

export function RowIssueRow({issue}: {issue: CsvRowIssue}) {
  const {t} = useTranslation();
  return (
    <ListRow
      {...ISSUE_STYLES[issue.reason]}
      title={t('contactImport.row', {number: issue.rowNumber})}
      subtitle={formatRowIssue(issue)}
    />
  );
}
