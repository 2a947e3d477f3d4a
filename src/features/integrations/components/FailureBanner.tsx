import {useTranslation} from 'react-i18next';

import type {CrmFailureCode, IntegrationError} from '@domain';
import {Banner} from '@shared/components';

import type {IntegrationActions} from '../hooks/useIntegrationActions';

const TRANSIENT_CODES: CrmFailureCode[] = ['crmRateLimited', 'crmTimeout', 'crmUnreachable'];

interface FailureBannerProps {
  systemName: string;
  error: IntegrationError;
  actions: IntegrationActions;
}

export function FailureBanner({systemName, error, actions}: FailureBannerProps) {
  const {t} = useTranslation();
  const isTransient = TRANSIENT_CODES.includes(error.code);
  return (
    <Banner
      tone={isTransient ? 'warning' : 'danger'}
      title={t(`integrations.failures.${error.operation}`)}
      message={t(`integrations.remedies.${error.code}`, {name: systemName})}
      action={
        isTransient
          ? {
              label: t('common.retry'),
              onPress: actions.testConnection,
              isLoading: actions.isTesting,
            }
          : {label: t('integrations.detail.reconnect'), onPress: actions.openConnectForm}
      }
    />
  );
}
