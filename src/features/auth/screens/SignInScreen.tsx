import {useTranslation} from 'react-i18next';

import {Button, Column, ErrorBanner} from '@shared/components';
import {FormTextField} from '@shared/forms';

import {AuthLayout} from '../components/AuthLayout';
import {useSignInForm} from '../hooks/useSignInForm';

export function SignInScreen() {
  const {t} = useTranslation();
  const {control, submit, submitError, isSubmitting, canRetry, setFocus} = useSignInForm();

  return (
    <AuthLayout title={t('auth.signIn.title')} subtitle={t('auth.signIn.subtitle')}>
      <Column gap="lg">
        <FormTextField
          control={control}
          name="email"
          type="email"
          label={t('auth.signIn.email')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <FormTextField
          control={control}
          name="password"
          type="password"
          label={t('auth.signIn.password')}
          returnKeyType="go"
          onSubmitEditing={submit}
        />
        <ErrorBanner error={submitError} onRetry={canRetry ? submit : undefined} />
      </Column>
      <Button label={t('auth.signIn.submit')} isLoading={isSubmitting} onPress={submit} />
    </AuthLayout>
  );
}
