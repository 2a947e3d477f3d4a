import {useTranslation} from 'react-i18next';

import {useWorkspaceSettings} from '@core/workspace';
import {countDialAttempts, formatPhone, type DialerLead} from '@domain';
import {Avatar, Badge, ListRow} from '@shared/components';
import {joinDetails} from '@shared/utils';

import {LEAD_TONES} from '../services/dialerStyles';
import {formatAttemptResult} from '../services/formatAttemptResult';

interface LeadRowProps {
  lead: DialerLead;
  isSessionFinished: boolean;
  onPress: () => void;
}

export function LeadRow({lead, isSessionFinished, onPress}: LeadRowProps) {
  const {t} = useTranslation();
  const {dispositions} = useWorkspaceSettings();
  const {name, phone, state, exclusion, attempts} = lead;
  const count = countDialAttempts(lead);
  const lastAttempt = attempts.at(-1);
  const summary = lastAttempt
    ? joinDetails(
        count > 0 && t('dialer.leads.attemptCount', {count}),
        formatAttemptResult(lastAttempt, dispositions),
      )
    : t('dialer.leads.notCalled');
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name ?? formatPhone(phone)}
      subtitle={exclusion ? t(`dialer.leads.exclusions.${exclusion}`) : summary}
      trailing={
        isSessionFinished && state === 'pending' ? (
          <Badge label={t('dialer.leads.unfinished')} />
        ) : (
          <Badge tone={LEAD_TONES[state]} label={t(`dialer.leads.states.${state}`)} />
        )
      }
      onPress={onPress}
    />
  );
}
