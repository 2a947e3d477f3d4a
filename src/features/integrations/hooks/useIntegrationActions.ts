import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useCommand} from '@core/data';
import {getCrmSystemInfo, type CrmSystem, type CrmValues} from '@domain';
import {useConfirm, useToast} from '@shared/components';

export function useIntegrationActions(system: CrmSystem, location?: CrmValues) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const toast = useToast();
  const testCommand = useCommand('testIntegration');
  const disconnectCommand = useCommand('disconnectIntegration');
  const {name} = getCrmSystemInfo(system);

  async function testConnection() {
    if ((await testCommand.execute({system})).isSuccess) {
      toast.showSuccess(t('integrations.detail.testPassed', {name}));
    }
  }

  async function disconnectIntegration() {
    const isConfirmed = await requestConfirmation({
      title: t('integrations.detail.disconnectTitle', {name}),
      message: t('integrations.detail.disconnectMessage'),
      confirmLabel: t('integrations.detail.disconnect'),
      isDestructive: true,
    });
    if (isConfirmed && (await disconnectCommand.execute({system})).isSuccess) {
      toast.showSuccess(t('integrations.detail.disconnected', {name}));
      navigation.goBack();
    }
  }

  return {
    testConnection,
    isTesting: testCommand.isPending,
    disconnectIntegration,
    isDisconnecting: disconnectCommand.isPending,
    openConnectForm: () => navigation.navigate('ConnectIntegration', {system, location}),
  };
}

export type IntegrationActions = ReturnType<typeof useIntegrationActions>;
