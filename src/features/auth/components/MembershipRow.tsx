import {useTranslation} from 'react-i18next';

import type {Membership} from '@domain';
import {Badge, IconTile, ListRow, Spinner} from '@shared/components';
import {getInitials} from '@shared/utils';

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
      subtitle={t(`common.roles.${role}`)}
      trailing={
        isCurrent ? (
          <Badge tone="success" icon="check" label={t('auth.workspaces.current')} />
        ) : (
          isOpening && <Spinner />
        )
      }
      onPress={isCurrent ? undefined : onPress}
    />
  );
}
