import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';

import {useWorkspace, useWorkspaceSettings} from '@core/workspace';
import {LinkButton, QueryView, Screen} from '@shared/components';

import {SetupChecklist} from './SetupChecklist';
import {SetupSkeleton} from './SetupSkeleton';
import {useSetupProgress} from '../hooks/useSetupProgress';
import {useSetupVisibility} from '../hooks/useSetupVisibility';

function AdminSetupHome({children}: PropsWithChildren) {
  const {t} = useTranslation();
  const workspace = useWorkspace();
  const {defaultNumberId} = useWorkspaceSettings();
  const {dismissSetup} = useSetupVisibility();
  const query = useSetupProgress();
  // While loading, defaultNumberId predicts the outcome, so that neither Home flashes.
  const needsSetup = query.data
    ? !query.data.hasAssignedNumber
    : query.isLoading && defaultNumberId === null;
  if (!needsSetup) {
    return children;
  }
  return (
    <Screen title={workspace.name}>
      <QueryView query={query} skeleton={<SetupSkeleton />}>
        {progress => <SetupChecklist progress={progress} />}
      </QueryView>
      <LinkButton label={t('onboarding.skip')} align="center" onPress={dismissSetup} />
    </Screen>
  );
}

/** Replaces an admin's Home only until a number is assigned. SetupReminderBar then takes over. */
export function SetupHome({children}: PropsWithChildren) {
  return useSetupVisibility().isVisible ? <AdminSetupHome>{children}</AdminSetupHome> : children;
}
