import {useTranslation} from 'react-i18next';

import type {Membership} from '@domain';
import {Icon, IconTile, ListRow, Spinner} from '@shared/components';
import {getInitials, joinDetails} from '@shared/utils';

interface MembershipRowProps {
  membership: Membership;
  isCurrent: boolean;
  isOpening: boolean;
  onPress: () => void;
}

export function MembershipRow({membership, isCurrent, isOpening, onPress}: MembershipRowProps) {
  const {t} = useTranslation();
  const {workspaceName, role} = membership;
  return (
    <ListRow
      leading={<IconTile text={getInitials(workspaceName)} />}
      title={workspaceName}
      subtitle={joinDetails(t(`common.roles.${role}`), isCurrent && t('auth.workspaces.current'))}
      trailing={isCurrent ? <Icon name="check-circle" color="primary" /> : isOpening && <Spinner />}
      onPress={isCurrent ? undefined : onPress}
    />
  );
}
