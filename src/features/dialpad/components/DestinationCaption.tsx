import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {getContactName, type Contact} from '@domain';
import {useLocalTimeText} from '@features/contacts';
import {LinkButton, Row, Text} from '@shared/components';
import {getCountryName} from '@shared/utils';

import type {Destination} from '../hooks/useDestination';

function ContactLink({phone, contact}: {phone: string; contact: Contact | null}) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return contact ? (
    <LinkButton
      isSingleLine
      label={getContactName(contact) ?? t('dialpad.viewContact')}
      onPress={() => navigation.navigate('ContactDetail', {contactId: contact.id})}
    />
  ) : (
    <LinkButton
      label={t('contacts.add')}
      onPress={() => navigation.navigate('ContactEditor', {phone})}
    />
  );
}

interface DestinationCaptionProps {
  destination: Destination;
  isRejected: boolean;
}

/** Says why the number cannot be called, or else whose it is and what time it is there. */
export function DestinationCaption({destination, isRejected}: DestinationCaptionProps) {
  const {t} = useTranslation();
  const {phone, country, contact, block, isEmergency} = destination;
  const location = useLocalTimeText(phone, contact) ?? (country && getCountryName(country));
  const hasContactLink = phone !== null && !destination.isContactLoading;
  const errorCode = isRejected ? 'invalidPhone' : block;
  const alertText = isEmergency ? t('dialpad.emergency') : errorCode && t(`errors.${errorCode}`);

  if (alertText) {
    return (
      <Text role="alert" variant="caption" color="danger" weight="medium" align="center">
        {alertText}
      </Text>
    );
  }
  return (
    <Row gap="xs" justify="center">
      {hasContactLink && <ContactLink phone={phone} contact={contact} />}
      <Text color="textSecondary" style={hasContactLink && styles.location}>
        {hasContactLink && location ? `· ${location}` : location}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  location: {flexShrink: 0, maxWidth: '55%'},
});
