import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {RouteProps} from '@core/registry';
import {Button, Column, LinkButton} from '@shared/components';
import {SubmitButton} from '@shared/forms';

import type {AddressType} from '../components/AddressForm';
import {AuthLayout} from '../components/AuthLayout';
import {CredentialFields} from '../components/CredentialFields';
import {PasswordlessMenu} from '../components/PasswordlessMenu';
import {PromptRow} from '../components/PromptRow';
import {useSignInForm} from '../hooks/useSignInForm';

export function SignInScreen({navigation}: RouteProps<'SignIn'>) {
  const {t} = useTranslation();
  const form = useSignInForm();

  function openWithEmail(routeName: 'SignUp' | 'ResetPassword' | 'SsoSignIn'): void {
    navigation.navigate(routeName, {email: form.getValues('email')});
  }

  function openCodeSignIn(addressType: AddressType): void {
    const address = addressType === 'email' ? form.getValues('email') : '';
    navigation.navigate('CodeSignIn', {addressType, address});
  }

  return (
    <AuthLayout title={t('auth.signIn.title')} subtitle={t('auth.signIn.subtitle')}>
      <Column gap="lg">
        <FormProvider {...form}>
          <CredentialFields onSubmit={form.submit} />
        </FormProvider>
        <LinkButton
          label={t('auth.signIn.forgotPassword')}
          align="flex-end"
          onPress={() => openWithEmail('ResetPassword')}
        />
        <SubmitButton hasRetry label={t('auth.signIn.submit')} form={form} />
        <Button
          variant="outline"
          icon="domain"
          label={t('auth.signIn.sso')}
          onPress={() => openWithEmail('SsoSignIn')}
        />
      </Column>
      <Column gap="xl">
        <PasswordlessMenu onChooseCode={openCodeSignIn} />
        <PromptRow prompt={t('auth.signIn.newUser')}>
          <LinkButton label={t('auth.signIn.signUp')} onPress={() => openWithEmail('SignUp')} />
        </PromptRow>
      </Column>
    </AuthLayout>
  );
}
