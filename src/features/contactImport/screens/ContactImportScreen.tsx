import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {RouteProps} from '@core/registry';
import {useWorkspaceSettings} from '@core/workspace';
import {MAX_IMPORT_ROW_COUNT, MAX_IMPORT_SIZE_MB, sanitizeTag} from '@domain';
import {Button, Caption, EmptyView, ErrorBanner, Screen} from '@shared/components';

import {ImportProgressScreen} from './ImportProgressScreen';
import {ImportResultScreen} from './ImportResultScreen';
import {ImportSetupScreen, type ImportSettings} from './ImportSetupScreen';
import {useCsvFile} from '../hooks/useCsvFile';
import {useImportRun} from '../hooks/useImportRun';

export function ContactImportScreen({route}: RouteProps<'ContactImport'>) {
  const {t} = useTranslation();
  const {defaultCountry} = useWorkspaceSettings();
  const leadListTag = route.params?.leadListTag;
  const [settings, setSettings] = useState<ImportSettings>({
    defaultCountry,
    tag: leadListTag ?? '',
  });
  const {file, error, isReading, pickFile, setColumns} = useCsvFile();
  const run = useImportRun();

  if (!file) {
    return (
      <Screen
        title={t('contactImport.title')}
        footer={
          <>
            <ErrorBanner error={error} />
            <Button
              label={t('contactImport.intro.pick')}
              isLoading={isReading}
              onPress={pickFile}
            />
            <Caption align="center">
              {t('contactImport.intro.limits', {
                rowCount: MAX_IMPORT_ROW_COUNT,
                sizeMb: MAX_IMPORT_SIZE_MB,
              })}
            </Caption>
          </>
        }>
        <EmptyView
          illustration="file"
          title={t('contactImport.intro.title')}
          message={t('contactImport.intro.message')}
        />
      </Screen>
    );
  }
  if (run.phase.name === 'done') {
    return (
      <ImportResultScreen
        file={file}
        result={run.phase.result}
        tag={sanitizeTag(settings.tag)}
        isForLeadList={leadListTag !== undefined}
        onReturnToSetup={run.returnToSetup}
      />
    );
  }
  if (run.phase.name === 'uploading' || run.status !== 'idle') {
    return <ImportProgressScreen run={run} />;
  }
  return (
    <ImportSetupScreen
      file={file}
      settings={settings}
      onPickFile={pickFile}
      onChangeColumns={setColumns}
      onChangeSettings={setSettings}
      onStart={() => run.startImport(file.table, {...settings, columns: file.columns})}
    />
  );
}
