import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {
  Button,
  Column,
  ErrorBanner,
  ProgressRing,
  Screen,
  Text,
  useConfirm,
} from '@shared/components';
import {formatPercent} from '@shared/utils';

import type {ImportRun} from '../hooks/useImportRun';

function useLeaveGuard(isEnabled: boolean): void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();

  usePreventRemove(isEnabled, async ({data}) => {
    const isConfirmed = await requestConfirmation({
      title: t('contactImport.leave.title'),
      message: t('contactImport.leave.message'),
      confirmLabel: t('contactImport.leave.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });
}

export function ImportProgressScreen({run}: {run: ImportRun}) {
  const {t} = useTranslation();
  const {phase, status, progress, error} = run;
  const isUploading = phase.name === 'uploading';
  const isPaused = status === 'idle';
  const activity = isUploading
    ? t('contactImport.progress.uploading', {count: phase.parsedCsv.contacts.length})
    : t('contactImport.progress.checking');
  useLeaveGuard(isUploading);

  return (
    <Screen
      title={t('contactImport.title')}
      footer={
        isPaused ? (
          <>
            <ErrorBanner error={error} />
            <Button
              icon="play"
              label={t('contactImport.progress.resume')}
              onPress={run.resumeImport}
            />
          </>
        ) : (
          <Button
            variant="outline"
            icon={isUploading ? 'pause' : undefined}
            label={t(isUploading ? 'contactImport.progress.pause' : 'common.cancel')}
            isLoading={status === 'aborting'}
            onPress={run.abortTask}
          />
        )
      }>
      <Column flex={1} gap="xl" padding="lg" align="center" justify="center">
        <ProgressRing
          size="large"
          tone={isPaused ? 'warning' : 'primary'}
          progress={progress}
          label={activity}>
          {formatPercent(progress)}
        </ProgressRing>
        <Column gap="sm">
          <Text role="heading" variant="figure" align="center">
            {isPaused ? t('contactImport.progress.paused') : activity}
          </Text>
          <Text color="textSecondary" align="center">
            {t(isPaused ? 'contactImport.progress.pausedHint' : 'contactImport.progress.hint')}
          </Text>
        </Column>
      </Column>
    </Screen>
  );
}
