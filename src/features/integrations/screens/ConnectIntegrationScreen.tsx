import {useTranslation} from 'react-i18next';

import {PaidFeatureGate} from '@core/paidFeatures';
import type {RouteProps} from '@core/registry';
import {useHasPaidFeature} from '@core/workspace';
import {CRM_REDIRECT_URL, getCrmSystemInfo} from '@domain';
import {Button, Card, ErrorBanner, Screen, Section, useToast} from '@shared/components';
import {useNativeComponents} from '@shared/nativeComponents';

import {CapabilityList} from '../components/CapabilityList';
import {ConnectField} from '../components/ConnectField';
import {RedirectUrlCard} from '../components/RedirectUrlCard';
import {useConnectForm} from '../hooks/useConnectForm';

export function ConnectIntegrationScreen({route, navigation}: RouteProps<'ConnectIntegration'>) {
  const {t} = useTranslation();
  const toast = useToast();
  const isInPlan = useHasPaidFeature('integrations');
  const {WebView} = useNativeComponents();
  const {system, location = {}} = route.params;
  const {name, fields, requiresSignIn} = getCrmSystemInfo(system);
  const {form, error, isConnecting, authorizationUrl, finishSignIn, failSignIn, cancelSignIn} =
    useConnectForm(system, location, () => {
      toast.showSuccess(t('integrations.connect.success', {name}));
      navigation.popTo('IntegrationDetail', {system});
    });
  const signInLabel = t('integrations.connect.signIn', {name});

  if (authorizationUrl) {
    return (
      <Screen title={signInLabel} layout="fixed" backButton="back" onBack={cancelSignIn}>
        <WebView
          url={authorizationUrl}
          redirectUrl={CRM_REDIRECT_URL}
          onRedirect={finishSignIn}
          onError={failSignIn}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('integrations.connect.title', {name})}
      backButton="close"
      footer={
        isInPlan && (
          <>
            <ErrorBanner error={error} />
            <Button
              label={requiresSignIn ? signInLabel : t('integrations.connect.submit')}
              isLoading={isConnecting}
              onPress={form.submit}
            />
          </>
        )
      }>
      <PaidFeatureGate
        feature="integrations"
        title={t('integrations.catalog.introTitle')}
        message={t('integrations.catalog.introMessage')}>
        {requiresSignIn && <RedirectUrlCard systemName={name} />}
        <Section
          title={t('integrations.connect.details', {name})}
          hint={t('integrations.connect.privacy')}>
          <Card gap="lg">
            {fields.map(field => (
              <ConnectField key={field} control={form.control} system={system} field={field} />
            ))}
          </Card>
        </Section>
        <Section title={t('integrations.connect.benefits')}>
          <CapabilityList system={system} />
        </Section>
      </PaidFeatureGate>
    </Screen>
  );
}
