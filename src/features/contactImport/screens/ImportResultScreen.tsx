import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useAsyncAction} from '@core/data';
import {useServices} from '@core/services';
import {useHasPaidFeature} from '@core/workspace';
import type {CsvRowIssue} from '@domain';
import {Button, GroupedList, ListGroup, ListRow, Screen} from '@shared/components';

import {ImportSummary} from '../components/ImportSummary';
import {RowIssueRow} from '../components/RowIssueRow';
import type {CsvFile} from '../hooks/useCsvFile';
import type {ImportResult} from '../hooks/useImportRun';
import {listColumnOptions} from '../services/listColumnOptions';
import {buildIssueReport} from '../services/rowIssues';

const ISSUE_KINDS = ['rejectedRows', 'ignoredValues'] as const;

function TagActions({tag}: {tag: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasDialer = useHasPaidFeature('dialer');
  return (
    <ListGroup>
      <ListRow
        icon="tag-outline"
        title={t('contactImport.result.viewContacts')}
        subtitle={t('contactImport.result.tagged', {tag})}
        onPress={() => navigation.navigate('Contacts', {tag})}
      />
      {hasDialer && (
        <ListRow
          icon="playlist-plus"
          tone="accent"
          title={t('contactImport.result.createLeadList')}
          subtitle={t('contactImport.result.leadListHint')}
          onPress={() => navigation.navigate('LeadListEditor', {tag})}
        />
      )}
    </ListGroup>
  );
}

interface ImportResultScreenProps {
  file: CsvFile;
  result: ImportResult;
  tag: string;
  onReturnToSetup: () => void;
}

export function ImportResultScreen({file, result, tag, onReturnToSetup}: ImportResultScreenProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {files} = useServices();
  const hasContacts = result.contacts.length > 0;

  const {execute: exportIssues} = useAsyncAction((issues: CsvRowIssue[]) => {
    const headers = listColumnOptions(file.table).map(({label}) => label);
    return files.shareFile({
      name: t('contactImport.report.fileName'),
      mimeType: 'text/csv',
      content: buildIssueReport(headers, issues),
    });
  });
  const sections = ISSUE_KINDS.filter(kind => result[kind].length > 0).map(kind => ({
    title: t(`contactImport.result.${kind}`),
    count: result[kind].length,
    items: result[kind],
    action: {label: t('contactImport.result.export'), onPress: () => exportIssues(result[kind])},
  }));

  return (
    <Screen
      title={t('contactImport.title')}
      layout="fixed"
      footer={
        hasContacts ? (
          <Button label={t('common.done')} onPress={navigation.goBack} />
        ) : (
          <Button label={t('contactImport.result.returnToSetup')} onPress={onReturnToSetup} />
        )
      }>
      <GroupedList
        header={
          <>
            <ImportSummary result={result} />
            {hasContacts && tag !== '' && <TagActions tag={tag} />}
          </>
        }
        sections={sections}
        getKey={({rowNumber, reason}) => `${rowNumber}-${reason}`}
        renderItem={issue => <RowIssueRow issue={issue} />}
      />
    </Screen>
  );
}
