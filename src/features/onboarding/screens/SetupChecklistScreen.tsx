import {useTranslation} from 'react-i18next';

import type {RouteProps} from '@core/registry';
import {LinkButton, QueryView, Screen} from '@shared/components';

import {SetupChecklist} from '../components/SetupChecklist';
import {SetupSkeleton} from '../components/SetupSkeleton';
import {useSetupProgress} from '../hooks/useSetupProgress';
import {useSetupVisibility} from '../hooks/useSetupVisibility';

export function SetupChecklistScreen({navigation}: RouteProps<'SetupChecklist'>) {
  const {t} = useTranslation();
  const query = useSetupProgress();
  const {isVisible, dismissSetup} = useSetupVisibility();

  function hideChecklist() {
    dismissSetup();
    navigation.goBack();
  }

  return (
    <Screen title={t('onboarding.title')}>
      <QueryView query={query} skeleton={<SetupSkeleton />}>
        {progress => (
          <>
            <SetupChecklist progress={progress} />
            {isVisible && progress.doneCount < progress.steps.length && (
              <LinkButton label={t('onboarding.hide')} align="center" onPress={hideChecklist} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
