import {StackActions, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useAsyncAction} from '@core/data';
import {useServices} from '@core/services';
import type {CsvRowIssue} from '@domain';
import {Button, GroupedList, Screen} from '@shared/components';

import {ImportSummary} from '../components/ImportSummary';
import {RowIssueRow} from '../components/RowIssueRow';
import {TagActions} from '../components/TagActions';
import type {CsvFile} from '../hooks/useCsvFile';
import type {ImportResult} from '../hooks/useImportRun';
import {listColumnOptions} from '../services/listColumnOptions';
import {buildIssueReport} from '../services/rowIssues';

const ISSUE_KINDS = ['rejectedRows', 'ignoredValues'] as const;

interface ImportResultScreenProps {
  file: CsvFile;
  result: ImportResult;
  tag: string;
  /** True if the lead list editor opened the import. */
  isForLeadList: boolean;
  onReturnToSetup: () => void;
}

export function ImportResultScreen({
  file,
  result,
  tag,
  isForLeadList,
  onReturnToSetup,
}: ImportResultScreenProps) {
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

  function getMainAction() {
    if (!hasContacts) {
      return {label: t('contactImport.result.returnToSetup'), onPress: onReturnToSetup};
    }
    if (isForLeadList && tag !== '') {
      const action = StackActions.popTo('LeadListEditor', {tag}, {merge: true});
      return {
        label: t('contactImport.result.addToLeadList'),
        onPress: () => navigation.dispatch(action),
      };
    }
    return {label: t('common.done'), onPress: navigation.goBack};
  }

  return (
    <Screen
      title={t('contactImport.title')}
      layout="fixed"
      footer={<Button {...getMainAction()} />}>
      <GroupedList
        header={
          <>
            <ImportSummary result={result} />
            {hasContacts && tag !== '' && !isForLeadList && <TagActions tag={tag} />}
          </>
        }
        sections={sections}
        getKey={({rowNumber, reason}) => `${rowNumber}-${reason}`}
        renderItem={issue => <RowIssueRow issue={issue} />}
      />
    </Screen>
  );
}
