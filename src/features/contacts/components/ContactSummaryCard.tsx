import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {CONTACT_RESTRICTIONS, getContactLabel, getContactName, type Contact} from '@domain';
import {useStartCall} from '@features/call';
import {
  Avatar,
  Badge,
  Button,
  ButtonRow,
  Caption,
  Card,
  Column,
  Row,
  Text,
} from '@shared/components';

import {RESTRICTION_ICONS} from './RestrictionIcons';
import {useLocalTimeText} from '../hooks/useLocalTimeText';

export function ContactSummaryCard({contact}: {contact: Contact}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {placeCall, callingBlock, isPending} = useStartCall();
  const {phone, company, tags} = contact;
  const localTime = useLocalTimeText(phone, contact);
  const restrictions = CONTACT_RESTRICTIONS.filter(restriction => contact[restriction]);

  return (
    <Card gap="lg">
      <Column align="center">
        <Avatar name={getContactName(contact)} size={72} />
        <Column gap="xxs">
          <Text role="heading" variant="figure" align="center">
            {getContactLabel(contact)}
          </Text>
          {company && (
            <Text color="textSecondary" align="center">
              {company}
            </Text>
          )}
          {localTime && <Caption align="center">{localTime}</Caption>}
        </Column>
        {restrictions.length + tags.length > 0 && (
          <Row gap="xs" justify="center" isWrapping>
            {restrictions.map(restriction => (
              <Badge
                key={restriction}
                tone="danger"
                icon={RESTRICTION_ICONS[restriction]}
                label={t(`contacts.restrictions.${restriction}.title`)}
              />
            ))}
            {tags.map(tag => (
              <Badge key={tag} tone="primary" label={tag} />
            ))}
          </Row>
        )}
      </Column>
      <ButtonRow>
        <Button
          variant="tinted"
          icon="message-text-outline"
          label={t('contacts.detail.message')}
          onPress={() => navigation.navigate('MessageThread', {phone})}
        />
        <Button
          variant="success"
          icon="phone"
          label={t('common.call')}
          isLoading={isPending}
          isDisabled={callingBlock !== null || contact.doNotCall}
          onPress={() => placeCall(phone)}
        />
      </ButtonRow>
    </Card>
  );
}
