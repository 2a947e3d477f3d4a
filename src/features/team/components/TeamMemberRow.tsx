import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useSession} from '@core/session';
import type {User} from '@domain';
import {Avatar, Badge, ListRow} from '@shared/components';
import {joinDetails} from '@shared/utils';

import {ROLE_STYLES} from '../roleStyles';

export function TeamMemberRow({user: {id, name, email, role}}: {user: User}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isSelf = useSession().userId === id;
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={joinDetails(isSelf && t('team.you'), email)}
      subtitleLineCount={1}
      trailing={
        <Badge
          tone={role === 'agent' ? 'neutral' : ROLE_STYLES[role].tone}
          label={t(`common.roles.${role}`)}
        />
      }
      onPress={() => navigation.navigate('MemberDetail', {userId: id})}
    />
  );
}
