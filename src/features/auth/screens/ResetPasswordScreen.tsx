import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useBackend} from '@core/backend';
import type {RouteProps} from '@core/registry';
import type {EpochMs} from '@domain';
import {Button} from '@shared/components';

import {AddressForm} from '../components/AddressForm';
import {AuthLayout} from '../components/AuthLayout';
import {ResendRow} from '../components/ResendRow';
import {runAuthRequest} from '../services/runAuthRequest';

export function ResetPasswordScreen({route, navigation}: RouteProps<'ResetPassword'>) {
  const {t} = useTranslation();
  const {auth} = useBackend();
  const [request, setRequest] = useState<{email: string; sentAt: EpochMs} | null>(null);

  async function sendResetLink(email: string): Promise<void> {
    await runAuthRequest(() => auth.sendPasswordResetEmail(email));
    setRequest({email, sentAt: Date.now()});
  }

  if (request) {
    const {email, sentAt} = request;
    return (
      <AuthLayout
        icon="email-check-outline"
        title={t('auth.resetPassword.sentTitle')}
        subtitle={t('auth.resetPassword.sentSubtitle', {email})}>
        <Button label={t('auth.resetPassword.back')} onPress={() => navigation.goBack()} />
        <ResendRow sentAt={sentAt} onResend={() => sendResetLink(email)} />
      </AuthLayout>
    );
  }
  return (
    <AuthLayout
      icon="lock-reset"
      title={t('auth.resetPassword.title')}
      subtitle={t('auth.resetPassword.subtitle')}>
      <AddressForm
        type="email"
        defaultAddress={route.params.email}
        submitLabel={t('auth.resetPassword.submit')}
        onSubmit={sendResetLink}
      />
    </AuthLayout>
  );
}
