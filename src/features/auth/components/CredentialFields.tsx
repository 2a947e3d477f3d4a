import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {MIN_PASSWORD_LENGTH} from '@domain';
import {FormTextField} from '@shared/forms';

interface CredentialFieldsProps {
  isNewPassword?: boolean;
  onSubmit: () => void;
}

/** The email and password fields of the form in the nearest FormProvider. */
export function CredentialFields({isNewPassword, onSubmit}: CredentialFieldsProps) {
  const {t} = useTranslation();
  const {control, setFocus} = useFormContext<{email: string; password: string}>();
  return (
    <>
      <FormTextField
        control={control}
        name="email"
        type="email"
        label={t('auth.address.email')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        type={isNewPassword ? 'newPassword' : 'password'}
        label={t('auth.signIn.password')}
        hint={
          isNewPassword ? t('auth.signUp.passwordHint', {length: MIN_PASSWORD_LENGTH}) : undefined
        }
        returnKeyType="go"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
