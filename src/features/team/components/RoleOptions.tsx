import {useTranslation} from 'react-i18next';

import {ROLES, type Role} from '@domain';
import {ListGroup, ListSkeleton, OptionRow, Section} from '@shared/components';

import {ROLE_STYLES} from '../roleStyles';

interface RoleOptionsProps {
  value: Role;
  /** Disables every role but value. */
  isLocked?: boolean;
  onChange: (role: Role) => void;
}

export function RoleOptions({value, isLocked, onChange}: RoleOptionsProps) {
  const {t} = useTranslation();
  return (
    <ListGroup>
      {ROLES.map(role => (
        <OptionRow
          key={role}
          option={{
            ...ROLE_STYLES[role],
            label: t(`common.roles.${role}`),
            description: t(`team.roleDescriptions.${role}`),
            isDisabled: isLocked && role !== value,
          }}
          isSelected={role === value}
          onPress={() => role !== value && onChange(role)}
        />
      ))}
    </ListGroup>
  );
}

export function RoleSkeleton() {
  const {t} = useTranslation();
  return (
    <Section title={t('team.role')}>
      <ListSkeleton rowCount={ROLES.length} />
    </Section>
  );
}
