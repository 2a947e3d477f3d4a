import {useTranslation} from 'react-i18next';

import {convertCsvTable, runSteps, type CountryCode} from '@domain';
import {ContactListRow} from '@features/contacts';
import {ListGroup, Section} from '@shared/components';

import {RowIssueRow} from './RowIssueRow';
import type {CsvFile} from '../hooks/useCsvFile';

const PREVIEW_ROW_COUNT = 3;

interface ImportPreviewProps {
  /** Must have a phone column. */
  file: CsvFile;
  defaultCountry: CountryCode;
}

export function ImportPreview({file: {table, columns}, defaultCountry}: ImportPreviewProps) {
  const {t} = useTranslation();
  const rows = table.rows.slice(0, PREVIEW_ROW_COUNT);
  const {contacts, rejectedRows} = runSteps(
    convertCsvTable({...table, rows}, {columns, defaultCountry}),
  );

  return (
    <Section title={t('contactImport.preview.title')} hint={t('contactImport.preview.hint')}>
      <ListGroup>
        {contacts.map(contact => (
          <ContactListRow key={contact.phone} contact={contact} />
        ))}
        {rejectedRows.map(issue => (
          <RowIssueRow key={issue.rowNumber} issue={issue} />
        ))}
      </ListGroup>
    </Section>
  );
}
