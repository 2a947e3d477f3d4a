import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useSession} from '@core/session';
import type {User} from '@domain';
import {Avatar, ListRow, Text} from '@shared/components';

import {ROLE_STYLES} from '../roleStyles';

export function TeamMemberRow({user: {id, name, email, role}}: {user: User}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isSelf = useSession().userId === id;
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={
        <>
          <Text weight="medium" color={role === 'agent' ? 'textSecondary' : ROLE_STYLES[role].tone}>
            {t(`common.roles.${role}`)}
          </Text>
          {` · ${email}`}
        </>
      }
      subtitleLineCount={1}
      value={isSelf ? t('team.you') : undefined}
      onPress={() => navigation.navigate('MemberDetail', {userId: id})}
    />
  );
}
