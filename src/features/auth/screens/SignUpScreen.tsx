import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {RouteProps} from '@core/registry';
import {Column, LinkButton, useDiscardGuard} from '@shared/components';
import {FormTextField, SubmitButton} from '@shared/forms';

import {AuthLayout} from '../components/AuthLayout';
import {CredentialFields} from '../components/CredentialFields';
import {PromptRow} from '../components/PromptRow';
import {useSignUpForm} from '../hooks/useSignUpForm';

export function SignUpScreen({route, navigation}: RouteProps<'SignUp'>) {
  const {t} = useTranslation();
  const form = useSignUpForm(route.params.email);
  useDiscardGuard(form.hasUnsavedChanges);

  return (
    <AuthLayout
      icon="account-plus-outline"
      title={t('auth.signUp.title')}
      subtitle={t('auth.signUp.subtitle')}>
      <Column gap="lg">
        <FormTextField
          control={form.control}
          name="name"
          type="name"
          autoComplete="name"
          label={t('auth.signUp.name')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('email')}
        />
        <FormProvider {...form}>
          <CredentialFields isNewPassword onSubmit={form.submit} />
        </FormProvider>
        <SubmitButton hasRetry label={t('auth.signUp.submit')} form={form} />
      </Column>
      <PromptRow prompt={t('auth.signUp.existingUser')}>
        <LinkButton label={t('auth.signIn.submit')} onPress={() => navigation.goBack()} />
      </PromptRow>
    </AuthLayout>
  );
}
