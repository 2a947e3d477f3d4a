import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useHasRole} from '@core/session';
import {Banner, EmptyView} from '@shared/components';

/** Shown when the workspace has no number that can send messages. */
export function NoSenderView({isBanner}: {isBanner?: boolean}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useHasRole('admin');
  const content = {
    title: t('messages.sender.noneTitle'),
    message: t(isAdmin ? 'messages.sender.noneForAdmin' : 'messages.sender.noneForMember'),
    action: isAdmin
      ? {label: t('messages.sender.buy'), onPress: () => navigation.navigate('BuyNumber')}
      : undefined,
  };
  return isBanner ? <Banner {...content} /> : <EmptyView illustration="numbers" {...content} />;
}
