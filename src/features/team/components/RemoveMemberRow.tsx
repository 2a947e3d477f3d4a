import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useCommand} from '@core/data';
import type {User} from '@domain';
import {ListRow, useConfirm, useToast} from '@shared/components';

export function RemoveMemberRow({user: {id, name, activity}}: {user: User}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const requestConfirmation = useConfirm();
  const {execute, isPending} = useCommand('removeMember');

  async function removeMember() {
    const isConfirmed = await requestConfirmation({
      title: t('team.member.removeTitle', {name}),
      message:
        activity === 'onCall'
          ? t('team.member.removeDuringCallMessage')
          : t('team.member.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed && (await execute({userId: id})).isSuccess) {
      toast.showSuccess(t('team.member.removed', {name}));
      navigation.goBack();
    }
  }

  return (
    <ListRow
      icon="account-remove-outline"
      title={t('team.member.remove')}
      isDestructive
      isDisabled={isPending}
      onPress={removeMember}
    />
  );
}
