import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useDocument} from '@core/data';
import type {RouteProps} from '@core/registry';
import type {Contact} from '@domain';
import {
  Card,
  FormSkeleton,
  getTimezoneOptions,
  QueryView,
  Screen,
  useDiscardGuard,
  useToast,
} from '@shared/components';
import {FormOptionPicker, FormTagInput, FormTextField, SubmitButton} from '@shared/forms';
import {formatTimezone} from '@shared/utils';

import {ContactPhoneField} from '../components/ContactPhoneField';
import {useContactForm} from '../hooks/useContactForm';
import {useContactTags} from '../hooks/useContactTags';

function ContactForm({contact, initialPhone}: {contact: Contact | null; initialPhone?: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const {data: tags = []} = useContactTags();
  const form = useContactForm({
    contact,
    initialPhone,
    onSaved: () => {
      toast.showSuccess(t(contact ? 'common.saved' : 'contacts.editor.created'));
      navigation.goBack();
    },
  });
  useDiscardGuard(form.hasUnsavedChanges);
  // Autofill would offer the user's own details.
  const textProps = {control: form.control, autoComplete: 'off'} as const;

  return (
    <Screen
      title={t(contact ? 'contacts.editor.editTitle' : 'contacts.editor.createTitle')}
      backButton="close"
      footer={<SubmitButton form={form} label={t('common.save')} />}>
      <Card>
        <FormTextField
          {...textProps}
          name="firstName"
          type="name"
          label={t('contacts.fields.firstName')}
        />
        <FormTextField
          {...textProps}
          name="lastName"
          type="name"
          label={t('contacts.fields.lastName')}
        />
        <ContactPhoneField form={form} contact={contact} />
      </Card>
      <Card>
        <FormTextField
          {...textProps}
          name="company"
          type="name"
          label={t('contacts.fields.company')}
        />
        <FormTextField
          {...textProps}
          name="email"
          type="email"
          label={t('contacts.fields.email')}
        />
        <FormOptionPicker
          control={form.control}
          name="timezone"
          label={t('contacts.fields.timezone')}
          hint={t('contacts.editor.timezoneHint')}
          // Shown for an imported zone alias that the options omit.
          placeholder={contact?.timezone ? formatTimezone(contact.timezone) : undefined}
          options={[
            {value: null, label: t('contacts.editor.automaticTimezone')},
            ...getTimezoneOptions(),
          ]}
        />
        <FormTagInput
          control={form.control}
          name="tags"
          label={t('contacts.fields.tags')}
          placeholder={t('contacts.editor.tagPlaceholder')}
          suggestions={tags.map(({name}) => name)}
        />
      </Card>
    </Screen>
  );
}

export function ContactEditorScreen({route}: RouteProps<'ContactEditor'>) {
  const {t} = useTranslation();
  const {contactId, phone} = route.params;
  const contact = useDocument('contacts', contactId);

  if (!contactId || contact.data) {
    return <ContactForm contact={contact.data ?? null} initialPhone={phone} />;
  }
  return (
    <Screen title={t('contacts.editor.editTitle')} backButton="close">
      <QueryView query={contact} skeleton={<FormSkeleton />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
