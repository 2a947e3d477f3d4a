import {useTranslation} from 'react-i18next';

import {useServices} from '@core/services';
import {SignOutRow} from '@features/auth';
import {InvitationBanner, LeaveWorkspaceRow} from '@features/workspace';
import {Caption, ListGroup, Screen} from '@shared/components';

import {ProfileCard} from '../components/ProfileCard';
import {SettingsSections} from '../components/SettingsSections';

export function SettingsTab() {
  const {t} = useTranslation();
  const {appVersion, buildNumber} = useServices().device.details;
  return (
    <Screen title={t('shell.tabs.Settings')}>
      <ProfileCard />
      <InvitationBanner />
      <SettingsSections />
      <ListGroup>
        <LeaveWorkspaceRow />
        <SignOutRow />
      </ListGroup>
      <Caption align="center">{t('settings.version', {appVersion, buildNumber})}</Caption>
    </Screen>
  );
}
