import {useTranslation} from 'react-i18next';

import {useDocument} from '@core/data';
import type {RouteProps} from '@core/registry';
import {useHasRole} from '@core/session';
import {CONTACT_RESTRICTIONS, getContactName} from '@domain';
import {CallingBlockBanner} from '@features/call';
import {CrmCard} from '@features/integrations';
import {
  Button,
  EmptyView,
  IconButton,
  ListGroup,
  ListSkeleton,
  QueryView,
  Screen,
  Section,
} from '@shared/components';

import {ContactActivity} from '../components/ContactActivity';
import {ContactInfoGroup} from '../components/ContactInfoGroup';
import {ContactSummaryCard} from '../components/ContactSummaryCard';
import {ContactSummarySkeleton} from '../components/ContactSummarySkeleton';
import {RestrictionSwitch} from '../components/RestrictionSwitch';
import {useDeleteContact} from '../hooks/useDeleteContact';

export function ContactDetailScreen({route, navigation}: RouteProps<'ContactDetail'>) {
  const {t} = useTranslation();
  const {contactId} = route.params;
  const contactResult = useDocument('contacts', contactId);
  const canDelete = useHasRole('supervisor');
  const {deleteContact, isDeleting} = useDeleteContact();

  return (
    <Screen
      title={t('contacts.detail.title')}
      actions={
        contactResult.data && (
          <IconButton
            icon="pencil-outline"
            label={t('contacts.editor.editTitle')}
            onPress={() => navigation.navigate('ContactEditor', {contactId})}
          />
        )
      }>
      <QueryView
        query={contactResult}
        skeleton={
          <>
            <ContactSummarySkeleton />
            <ListSkeleton rowCount={3} />
          </>
        }
        empty={
          <EmptyView
            illustration="contacts"
            title={t('contacts.detail.deleted.title')}
            message={t('contacts.detail.deleted.message')}
          />
        }>
        {contact => (
          <>
            <CallingBlockBanner />
            <ContactSummaryCard contact={contact} />
            <ContactInfoGroup contact={contact} />
            <CrmCard phone={contact.phone} contactName={getContactName(contact)} />
            <ContactActivity phone={contact.phone} />
            <Section title={t('contacts.detail.consent')}>
              <ListGroup>
                {CONTACT_RESTRICTIONS.map(restriction => (
                  <RestrictionSwitch
                    key={restriction}
                    contact={contact}
                    restriction={restriction}
                  />
                ))}
              </ListGroup>
            </Section>
            {canDelete && (
              <Button
                variant="dangerOutline"
                label={t('contacts.deletion.action')}
                isLoading={isDeleting}
                onPress={() => deleteContact(contact)}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
