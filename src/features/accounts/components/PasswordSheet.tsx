import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {useBackend} from '@core/backend';
import {MIN_PASSWORD_LENGTH, newPasswordSchema} from '@domain';
import {runAuthRequest} from '@features/auth';
import {IconTile, useToast} from '@shared/components';
import {FormSheet, FormTextField} from '@shared/forms';

const passwordFormSchema = z.object({password: newPasswordSchema});

interface PasswordSheetProps {
  title: string;
  onSaved: () => void;
  onClosed: () => void;
}

export function PasswordSheet({title, onSaved, onClosed}: PasswordSheetProps) {
  const {t} = useTranslation();
  const {auth} = useBackend();
  const toast = useToast();

  async function savePassword({password}: {password: string}): Promise<void> {
    await runAuthRequest(() => auth.updatePassword(password));
    toast.showSuccess(t('accounts.password.saved'));
    onSaved();
  }

  return (
    <FormSheet
      title={title}
      subtitle={t('accounts.password.subtitle')}
      leading={<IconTile icon="lock-outline" />}
      schema={passwordFormSchema}
      defaultValues={{password: ''}}
      submitLabel={t('accounts.password.submit')}
      onSubmit={savePassword}
      onClosed={onClosed}>
      {({control}) => (
        <FormTextField
          control={control}
          name="password"
          type="newPassword"
          label={t('accounts.password.label')}
          hint={t('auth.signUp.passwordHint', {length: MIN_PASSWORD_LENGTH})}
          autoFocus
        />
      )}
    </FormSheet>
  );
}
