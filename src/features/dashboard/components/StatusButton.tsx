import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AGENT_STATUSES, type AgentStatus} from '@domain';
import {Badge, OptionSheet, StatusDot} from '@shared/components';
import {useDisclosure} from '@shared/hooks';
import {STATUS_TONES} from '@shared/theme';

import {formatStatusGroup, type StatusGroup} from '../services/teamStatus';

interface StatusButtonProps {
  /** The sheet's title, which also starts the button's accessible name. */
  title: string;
  group: StatusGroup;
  selectedStatus: AgentStatus;
  onChange: (status: AgentStatus) => void;
}

/** A status badge that opens a sheet of the statuses. */
export function StatusButton({title, group, selectedStatus, onChange}: StatusButtonProps) {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const label = formatStatusGroup(group);
  return (
    <View>
      <Badge
        label={label}
        dotTone={STATUS_TONES[group]}
        aria-label={`${title}, ${label}`}
        onPress={sheet.open}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={title}
        options={AGENT_STATUSES.map(status => ({
          value: status,
          label: t(`presence.statuses.${status}`),
          leading: <StatusDot tone={STATUS_TONES[status]} />,
        }))}
        value={selectedStatus}
        onChange={onChange}
      />
    </View>
  );
}
