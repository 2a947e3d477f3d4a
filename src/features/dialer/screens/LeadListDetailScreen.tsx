import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useCommand, useDocument} from '@core/data';
import type {RouteProps} from '@core/registry';
import type {LeadList} from '@domain';
import {ContactListRow} from '@features/contacts';
import {
  ActionMenu,
  Avatar,
  Button,
  GroupedList,
  IconButton,
  ListRow,
  ListSkeleton,
  QueryView,
  Screen,
  useConfirm,
} from '@shared/components';
import {useDisclosure} from '@shared/hooks';
import {getErrorMessage} from '@shared/i18n';

import {LeadsLink} from '../components/LeadsLink';
import {SessionCard} from '../components/SessionCard';

function MemberRow({contactId}: {contactId: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: contact, error} = useDocument('contacts', contactId);
  if (contact) {
    return (
      <ContactListRow
        contact={contact}
        onPress={() => navigation.navigate('ContactDetail', {contactId})}
      />
    );
  }
  const title = t(contact === null ? 'dialer.lists.deletedContact' : 'common.loading');
  return (
    <ListRow
      leading={<Avatar name={null} />}
      title={error ? getErrorMessage(error) : title}
      isDisabled
    />
  );
}

function LeadListMenu({leadList: {id: leadListId, name}}: {leadList: LeadList}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const menu = useDisclosure();
  const {execute, isPending} = useCommand('deleteLeadList');

  async function deleteLeadList() {
    const isConfirmed = await requestConfirmation({
      title: t('dialer.lists.deleteTitle', {name}),
      message: t('dialer.lists.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await execute({leadListId})).isSuccess) {
      navigation.goBack();
    }
  }

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('common.more')}
        isLoading={isPending}
        onPress={menu.open}
      />
      <ActionMenu
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={name}
        actions={[
          {
            label: t('common.edit'),
            icon: 'pencil-outline',
            onPress: () => navigation.navigate('LeadListEditor', {leadListId}),
          },
          {
            label: t('dialer.lists.delete'),
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: deleteLeadList,
          },
        ]}
      />
    </>
  );
}

export function LeadListDetailScreen({route, navigation}: RouteProps<'LeadListDetail'>) {
  const {t} = useTranslation();
  const {leadListId} = route.params;
  const query = useDocument('leadLists', leadListId);
  const leadList = query.data;
  const {data: session, isLoading} = useDocument('dialerSessions', leadList?.latestSessionId);
  const canCreateSession = leadList && !isLoading && (!session || session.state === 'finished');

  const progress = session && (
    <>
      <SessionCard session={session} />
      <LeadsLink session={session} />
    </>
  );
  const footer = canCreateSession && (
    <Button
      label={t('dialer.lists.setUpSession')}
      onPress={() => navigation.navigate('DialerSessionEditor', {leadListId})}
    />
  );

  return (
    <Screen
      title={leadList?.name ?? t('dialer.lists.detailTitle')}
      layout="fixed"
      actions={leadList && <LeadListMenu leadList={leadList} />}
      footer={footer}>
      <QueryView query={query} skeleton={<ListSkeleton leading="avatar" />}>
        {({contactIds}) => (
          <GroupedList
            header={progress}
            sections={[
              {title: t('dialer.lists.contacts'), count: contactIds.length, items: contactIds},
            ]}
            getKey={contactId => contactId}
            renderItem={contactId => <MemberRow contactId={contactId} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
