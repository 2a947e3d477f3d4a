import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {emailSchema, signInPhoneSchema} from '@domain';
import {Column} from '@shared/components';
import {FormTextField, SubmitButton, useSchemaForm} from '@shared/forms';

const ADDRESS_SCHEMAS = {
  email: z.object({address: emailSchema}),
  phone: z.object({address: signInPhoneSchema}),
};

export type AddressType = keyof typeof ADDRESS_SCHEMAS;

interface AddressFormProps {
  type: AddressType;
  defaultAddress?: string;
  submitLabel: string;
  /** A failure of a later step, shown in the place of the form's own. */
  error?: unknown;
  /** Receives a lowercase email address or an E.164 number. */
  onSubmit: (address: string) => Promise<void>;
  onDirtyChange?: (isDirty: boolean) => void;
}

export function AddressForm({
  type,
  defaultAddress = '',
  submitLabel,
  error,
  onSubmit,
  onDirtyChange,
}: AddressFormProps) {
  const {t} = useTranslation();
  const form = useSchemaForm({
    schema: ADDRESS_SCHEMAS[type],
    defaultValues: {address: defaultAddress},
    onSubmit: ({address}) => onSubmit(address),
  });
  const {isDirty} = form.formState;

  useEffect(() => {
    onDirtyChange?.(isDirty);
  }, [isDirty, onDirtyChange]);

  return (
    <Column gap="lg">
      <FormTextField
        control={form.control}
        name="address"
        type={type}
        label={t(`auth.address.${type}`)}
        hint={type === 'phone' ? t('auth.address.phoneHint') : undefined}
        autoFocus={!defaultAddress}
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <SubmitButton
        hasRetry
        label={submitLabel}
        form={{...form, submitError: form.submitError ?? error}}
      />
    </Column>
  );
}
