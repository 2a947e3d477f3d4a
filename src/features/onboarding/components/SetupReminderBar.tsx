import {useNavigation, useRoute} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {NoticeBar} from '@shared/components';

import {useSetupProgress} from '../hooks/useSetupProgress';
import {useSetupVisibility} from '../hooks/useSetupVisibility';

function RemainingStepsBar() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data} = useSetupProgress();
  if (!data?.hasAssignedNumber || data.doneCount === data.steps.length) {
    return null;
  }
  return (
    <NoticeBar
      tone="primary"
      icon="format-list-checks"
      message={t('onboarding.reminder')}
      detail={t('onboarding.shortProgress', {
        doneCount: data.doneCount,
        stepCount: data.steps.length,
      })}
      onPress={() => navigation.navigate('SetupChecklist')}
    />
  );
}

export function SetupReminderBar() {
  const {isVisible} = useSetupVisibility();
  const isHome = useRoute().name === 'Home';
  return isVisible && isHome ? <RemainingStepsBar /> : null;
}
