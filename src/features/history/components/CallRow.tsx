import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useWorkspace, useWorkspaceSettings} from '@core/workspace';
import type {Call} from '@domain';
import {getCustomerName} from '@features/call';
import {Badge, Icon, ListRow} from '@shared/components';
import {formatTimeOfDay, joinDetails} from '@shared/utils';

import {describeCallResult, formatCallSummary} from '../services/describeCall';

export function CallRow({call}: {call: Call}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {timezone} = useWorkspace();
  const {dispositions} = useWorkspaceSettings();
  const {label, tone, icon, iconTone} = describeCallResult(call, dispositions);
  return (
    <ListRow
      icon={icon}
      tone={iconTone}
      title={getCustomerName(call)}
      titleAccessory={
        call.flagged && (
          <Icon name="flag" size={16} color="danger" label={t('history.filters.flagged')} />
        )
      }
      subtitle={joinDetails(formatTimeOfDay(call.startedAt, timezone), formatCallSummary(call))}
      trailing={<Badge tone={tone} label={label} />}
      onPress={() => navigation.navigate('CallDetail', {callId: call.id})}
    />
  );
}
