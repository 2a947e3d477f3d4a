import {useTranslation} from 'react-i18next';

import {FormSkeleton} from '@shared/components';
import {FormScreenFallback} from '@shared/forms';

import {InvitationForm} from '../components/InvitationForm';
import {RoleSkeleton} from '../components/RoleOptions';
import {useTeam} from '../hooks/useTeam';

export function InviteMemberScreen() {
  const {t} = useTranslation();
  const team = useTeam();
  if (team.data) {
    return <InvitationForm team={team.data} />;
  }
  const skeleton = (
    <>
      <FormSkeleton fieldCount={1} />
      <RoleSkeleton />
    </>
  );
  return <FormScreenFallback title={t('team.invite.title')} query={team} skeleton={skeleton} />;
}
