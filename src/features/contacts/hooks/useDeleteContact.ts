import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useCommand} from '@core/data';
import {getContactLabel, type Contact} from '@domain';
import {useConfirm, useToast} from '@shared/components';

/** deleteContact asks for confirmation, and closes the screen once the contact is deleted. */
export function useDeleteContact() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const toast = useToast();
  const {execute, isPending} = useCommand('deleteContact');

  async function deleteContact(contact: Contact) {
    const isConfirmed = await requestConfirmation({
      title: t('contacts.deletion.title', {name: getContactLabel(contact)}),
      message: t('contacts.deletion.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await execute({contactId: contact.id})).isSuccess) {
      toast.showSuccess(t('contacts.deletion.done'));
      navigation.goBack();
    }
  }

  return {deleteContact, isDeleting: isPending};
}
