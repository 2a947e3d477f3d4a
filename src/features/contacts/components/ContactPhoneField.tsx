import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useWorkspaceSettings} from '@core/workspace';
import {getContactLabel, normalizePhone, type Contact} from '@domain';
import {FormTextField} from '@shared/forms';
import {getCountryName} from '@shared/utils';

import {useContactByPhone} from '../hooks/useContactByPhone';
import type {ContactFormState} from '../hooks/useContactForm';

/** Reports a number that another contact has as soon as it is typed. */
export function ContactPhoneField({
  form,
  contact,
}: {
  form: ContactFormState;
  contact: Contact | null;
}) {
  const {t} = useTranslation();
  const {defaultCountry} = useWorkspaceSettings();
  const typedPhone = normalizePhone(
    useWatch({control: form.control, name: 'phone'}),
    defaultCountry,
  );
  const newPhone = typedPhone === contact?.phone ? null : typedPhone;
  const {data: phoneOwner} = useContactByPhone(newPhone);
  const isInUse = phoneOwner && phoneOwner.id !== form.contactId;

  return (
    <FormTextField
      control={form.control}
      name="phone"
      type="phone"
      autoComplete="off"
      label={t('contacts.fields.phone')}
      hint={
        contact && newPhone
          ? t('contacts.editor.phoneChangeHint')
          : t('contacts.editor.phoneHint', {country: getCountryName(defaultCountry)})
      }
      error={
        isInUse ? t('errors.contactPhoneInUse', {name: getContactLabel(phoneOwner)}) : undefined
      }
    />
  );
}
