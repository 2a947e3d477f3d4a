import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useDocument} from '@core/data';
import type {RouteProps} from '@core/registry';
import type {Contact} from '@domain';
import {Card, FormSkeleton, getTimezoneOptions, useToast} from '@shared/components';
import {
  FormOptionPicker,
  FormScreen,
  FormScreenFallback,
  FormTagInput,
  FormTextField,
} from '@shared/forms';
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

  function renderTextField(name: 'firstName' | 'lastName' | 'company' | 'email') {
    return (
      <FormTextField
        control={form.control}
        name={name}
        type={name === 'email' ? 'email' : 'name'}
        // Autofill would offer the user's own details.
        autoComplete="off"
        label={t(`contacts.fields.${name}`)}
      />
    );
  }

  return (
    <FormScreen
      form={form}
      title={t(contact ? 'contacts.editor.editTitle' : 'contacts.editor.createTitle')}
      submitLabel={t('common.save')}>
      <Card>
        {renderTextField('firstName')}
        {renderTextField('lastName')}
        <ContactPhoneField form={form} contact={contact} />
      </Card>
      <Card>
        {renderTextField('company')}
        {renderTextField('email')}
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
    </FormScreen>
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
    <FormScreenFallback
      title={t('contacts.editor.editTitle')}
      query={contact}
      skeleton={
        <>
          <FormSkeleton />
          <FormSkeleton fieldCount={4} />
        </>
      }
    />
  );
}
