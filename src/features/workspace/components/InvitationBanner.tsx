import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useCommandQuery, useIsOnline} from '@core/data';
import {Banner} from '@shared/components';
import {useIsScreenFocused} from '@shared/hooks';

/** Announces an invitation to another workspace. It reloads whenever its screen gains focus. */
export function InvitationBanner() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsScreenFocused();
  const isOnline = useIsOnline();
  const invitation = useCommandQuery('listInvitations', isFocused && isOnline ? {} : null)
    .data?.[0];
  if (!invitation) {
    return null;
  }
  const {inviterName, workspaceName} = invitation;
  return (
    <Banner
      tone="primary"
      icon="email-outline"
      message={t('workspace.invitationNotice', {inviterName, workspaceName})}
      action={{
        label: t('workspace.viewInvitation'),
        onPress: () => navigation.navigate('WorkspacePicker'),
      }}
    />
  );
}
