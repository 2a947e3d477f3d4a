import {useTranslation} from 'react-i18next';

import {useIsOnline} from '@core/data';
import {AGENT_STATUSES} from '@domain';
import {SegmentedControl} from '@shared/components';
import {STATUS_TONES} from '@shared/theme';

import {useAgentStatus} from '../hooks/useAgentStatus';

export function StatusControl() {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const {status, changeStatus} = useAgentStatus();
  return (
    <SegmentedControl
      role="radio"
      label={t('presence.statusLabel')}
      options={AGENT_STATUSES.map(value => ({
        value,
        label: t(`presence.statuses.${value}`),
        dotTone: STATUS_TONES[value],
      }))}
      value={status}
      isDisabled={!isOnline}
      onChange={changeStatus}
    />
  );
}
