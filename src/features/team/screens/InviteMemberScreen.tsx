import {useTranslation} from 'react-i18next';

import {FormSkeleton, QueryView, Screen} from '@shared/components';

import {InvitationForm} from '../components/InvitationForm';
import {useTeam} from '../hooks/useTeam';

export function InviteMemberScreen() {
  const {t} = useTranslation();
  const team = useTeam();
  if (team.data) {
    return <InvitationForm team={team.data} />;
  }
  return (
    <Screen title={t('team.invite.title')} backButton="close">
      <QueryView query={team} skeleton={<FormSkeleton />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
