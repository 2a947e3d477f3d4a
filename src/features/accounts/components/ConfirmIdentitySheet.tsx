import {useTranslation} from 'react-i18next';

import {useAsyncAction} from '@core/data';
import {useAccount} from '@core/session';
import {CodeForm, useCodeSignIn, useSignInForm} from '@features/auth';
import {Button, Column, ErrorBanner, IconTile, Sheet, Text} from '@shared/components';
import {FormTextField, SubmitButton} from '@shared/forms';

import type {ConfirmationSheetProps} from '../hooks/useIdentityConfirmation';

interface ConfirmationFormProps {
  email: string;
  onConfirmed: () => void;
}

function PasswordForm({email, onConfirmed}: ConfirmationFormProps) {
  const {t} = useTranslation();
  const form = useSignInForm(email, onConfirmed);
  return (
    <>
      <FormTextField
        control={form.control}
        name="password"
        type="password"
        label={t('accounts.confirm.password')}
        autoFocus
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <SubmitButton hasRetry label={t('accounts.confirm.submit')} form={form} />
    </>
  );
}

function ConfirmationForm({
  email,
  hasPassword,
  onConfirmed,
}: ConfirmationFormProps & {hasPassword: boolean}) {
  const {t} = useTranslation();
  const {request, requestCode, submitCode} = useCodeSignIn('email');
  const sendAction = useAsyncAction(() => requestCode(email), {errorDisplay: 'inline'});

  if (request) {
    return (
      <Column gap="lg">
        <Text color="textSecondary">{t('accounts.confirm.codeSent')}</Text>
        <CodeForm
          request={request}
          submitLabel={t('accounts.confirm.submit')}
          onSubmit={answer => submitCode(answer).then(onConfirmed)}
          onResend={requestCode}
        />
      </Column>
    );
  }
  return (
    <Column gap="lg">
      {hasPassword ? (
        <PasswordForm email={email} onConfirmed={onConfirmed} />
      ) : (
        <Text color="textSecondary">{t('accounts.confirm.explanation')}</Text>
      )}
      <ErrorBanner error={sendAction.error} />
      <Button
        variant={hasPassword ? 'outline' : 'primary'}
        icon="email-outline"
        label={t('auth.methods.email.label')}
        isLoading={sendAction.isPending}
        onPress={sendAction.execute}
      />
    </Column>
  );
}

/** Signs the current account in again. An emailed code works for every account. */
export function ConfirmIdentitySheet({
  isOpen,
  hasPassword,
  onConfirmed,
  onCancel,
  onClosed,
}: ConfirmationSheetProps & {hasPassword: boolean}) {
  const {t} = useTranslation();
  const email = useAccount()?.email ?? '';
  return (
    <Sheet
      isOpen={isOpen}
      title={t('accounts.confirm.title')}
      subtitle={email}
      leading={<IconTile icon="shield-lock-outline" />}
      onClose={onCancel}
      onClosed={onClosed}>
      <ConfirmationForm email={email} hasPassword={hasPassword} onConfirmed={onConfirmed} />
    </Sheet>
  );
}
