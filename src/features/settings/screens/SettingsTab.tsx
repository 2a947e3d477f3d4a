import {useTranslation} from 'react-i18next';

import {useCurrentUser} from '@core/workspace';
import {SignOutRow} from '@features/auth';
import {Avatar, Badge, ListGroup, ListRow, Screen} from '@shared/components';

import {SettingsSections} from '../components/SettingsSections';

export function SettingsTab() {
  const {t} = useTranslation();
  const {name, email, role} = useCurrentUser();
  return (
    <Screen title={t('shell.tabs.Settings')}>
      <ListGroup>
        <ListRow
          leading={<Avatar name={name} size={52} />}
          title={name}
          subtitle={email}
          trailing={<Badge tone="primary" label={t(`common.roles.${role}`)} />}
        />
      </ListGroup>
      <SettingsSections />
      <ListGroup>
        <SignOutRow />
      </ListGroup>
    </Screen>
  );
}
