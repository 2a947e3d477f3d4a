import {useTranslation} from 'react-i18next';

import {isSpanOpen, type Alert, type Call} from '@domain';
import {SEVERITY_STYLES} from '@features/alerts';
import {getCustomerName} from '@features/call';
import {Avatar, Badge, ElapsedTime, Icon, ListRow} from '@shared/components';
import {joinDetails} from '@shared/utils';

import {getTalkStart, MODE_ICONS} from '../services/monitorLabels';

interface LiveCallRowProps {
  call: Call;
  /** The call's open alerts, most urgent first. */
  alerts?: Alert[];
  onPress: () => void;
}

export function LiveCallRow({call, alerts = [], onPress}: LiveCallRowProps) {
  const {t} = useTranslation();
  const [alert] = alerts;
  const monitorSpan = call.monitorLog.find(isSpanOpen);
  return (
    <ListRow
      leading={<Avatar name={call.agentName} />}
      title={call.agentName}
      titleAccessory={
        monitorSpan && (
          <Icon
            name={MODE_ICONS[monitorSpan.mode]}
            size={16}
            color="primary"
            label={t('monitor.monitoredBy', {name: monitorSpan.supervisorName})}
          />
        )
      }
      subtitle={joinDetails(
        getCustomerName(call),
        call.state === 'hold' ? t('monitor.onHold') : call.queueName,
        alert && t('monitor.alertCount', {count: alerts.length}),
      )}
      trailing={
        <Badge
          {...(alert && SEVERITY_STYLES[alert.severity])}
          label={<ElapsedTime since={getTalkStart(call)} />}
        />
      }
      onPress={onPress}
    />
  );
}
