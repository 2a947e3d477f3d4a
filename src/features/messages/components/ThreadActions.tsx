import {useNavigation} from '@react-navigation/native';
import {compact} from 'es-toolkit';
import {useTranslation} from 'react-i18next';

import {useCommand} from '@core/data';
import {useCopyText} from '@core/services';
import {formatPhone, normalizePhone, type Contact} from '@domain';
import {useStartCall} from '@features/call';
import {ActionMenu, IconButton, type MenuAction} from '@shared/components';
import {useDisclosure} from '@shared/hooks';

interface ThreadActionsProps {
  phone: string;
  /** Null if the number is not a contact, and undefined while that is unknown. */
  contact: Contact | null | undefined;
  hasThread: boolean;
}

export function ThreadActions({phone, contact, hasThread}: ThreadActionsProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const menu = useDisclosure();
  const copyText = useCopyText();
  const {placeCall, isPending} = useStartCall();
  const markUnread = useCommand('markThreadUnread');
  const isPhoneNumber = normalizePhone(phone) !== null;

  const actions = compact<MenuAction | null | undefined | false>([
    contact && {
      label: t('messages.thread.viewContact'),
      icon: 'account-outline',
      onPress: () => navigation.navigate('ContactDetail', {contactId: contact.id}),
    },
    contact === null &&
      isPhoneNumber && {
        label: t('messages.thread.addContact'),
        icon: 'account-plus-outline',
        onPress: () => navigation.navigate('ContactEditor', {phone}),
      },
    hasThread && {
      label: t('messages.thread.markUnread'),
      icon: 'message-badge-outline',
      onPress: () => {
        // A visible thread would be marked as read again at once.
        navigation.goBack();
        void markUnread.execute({threadId: phone});
      },
    },
    {
      label: t('messages.thread.copyNumber'),
      icon: 'content-copy',
      onPress: () => copyText(phone),
    },
  ]);

  return (
    <>
      {isPhoneNumber && (
        <IconButton
          icon="phone-outline"
          label={t('common.call')}
          color="primary"
          isLoading={isPending}
          onPress={() => placeCall(phone)}
        />
      )}
      <IconButton icon="dots-vertical" label={t('common.more')} onPress={menu.open} />
      <ActionMenu
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={formatPhone(phone)}
        actions={actions}
      />
    </>
  );
}
