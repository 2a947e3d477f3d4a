import {useTranslation} from 'react-i18next';

import {useCommand} from '@core/data';
import {useSession} from '@core/session';
import {isLastAdmin, type Role, type User} from '@domain';
import {Section, useConfirm} from '@shared/components';

import {RoleOptions} from './RoleOptions';

export function MemberRoleSection({user, users}: {user: User; users: User[]}) {
  const {t} = useTranslation();
  const requestConfirmation = useConfirm();
  const {execute, isPending} = useCommand('setMemberRole');
  const isSelf = useSession().userId === user.id;
  const isRoleFixed = isLastAdmin(user.id, users);

  async function changeRole(role: Role) {
    const params = {name: user.name, role: t(`common.roles.${role}`)};
    const isConfirmed = await requestConfirmation({
      title: isSelf ? t('team.member.ownRoleTitle', params) : t('team.member.roleTitle', params),
      message: isSelf ? t('team.member.ownRoleMessage') : t('team.member.roleMessage'),
      confirmLabel: t('team.member.changeRole'),
      isDestructive: isSelf,
    });
    if (isConfirmed) {
      await execute({userId: user.id, role});
    }
  }

  return (
    <Section title={t('team.role')} hint={isRoleFixed ? t('team.member.lastAdminHint') : undefined}>
      <RoleOptions value={user.role} isLocked={isRoleFixed || isPending} onChange={changeRole} />
    </Section>
  );
}
