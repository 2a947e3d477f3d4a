import {useTranslation} from 'react-i18next';

import type {RouteProps} from '@core/registry';
import {Column, Screen, Spinner, Text} from '@shared/components';
import {useNativeComponents} from '@shared/nativeComponents';

import {AddressForm} from '../components/AddressForm';
import {AuthLayout} from '../components/AuthLayout';
import {useSsoSignIn} from '../hooks/useSsoSignIn';

export function SsoSignInScreen({route}: RouteProps<'SsoSignIn'>) {
  const {t} = useTranslation();
  const {WebView} = useNativeComponents();
  const {email, request, error, isFinishing, ...sso} = useSsoSignIn(route.params.email);

  if (!request) {
    return (
      <AuthLayout icon="domain" title={t('auth.sso.title')} subtitle={t('auth.sso.subtitle')}>
        <AddressForm
          type="email"
          defaultAddress={email}
          submitLabel={t('common.continue')}
          error={error}
          onSubmit={sso.startRequest}
        />
      </AuthLayout>
    );
  }
  return (
    <Screen
      title={t('auth.sso.title')}
      subtitle={email}
      layout="fixed"
      backButton="close"
      onBack={sso.cancelRequest}>
      {isFinishing ? (
        <Column flex={1} align="center" justify="center">
          <Spinner />
          <Text color="textSecondary">{t('auth.sso.finishing')}</Text>
        </Column>
      ) : (
        <WebView
          url={request.authorizationUrl}
          redirectUrl={request.redirectUrl}
          onRedirect={callbackUrl => sso.finishRequest(request.requestId, callbackUrl)}
          onError={sso.failRequest}
        />
      )}
    </Screen>
  );
}
