import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useDocument} from '@core/data';
import {useWorkspace, useWorkspaceSettings} from '@core/workspace';
import {formatPhone, type DialerLead} from '@domain';
import {Avatar, Button, Caption, Sheet, Timeline, type TimelineItem} from '@shared/components';
import {useNow} from '@shared/hooks';
import {formatDayAndTime, joinDetails} from '@shared/utils';

import {formatAttemptResult} from '../services/formatAttemptResult';

function AttemptTimeline({lead}: {lead: DialerLead}) {
  const {t} = useTranslation();
  const {timezone} = useWorkspace();
  const {dispositions} = useWorkspaceSettings();
  const {data: session} = useDocument('dialerSessions', lead.sessionId);
  const now = useNow();

  const items = lead.attempts.map((attempt): TimelineItem => ({
    title: formatAttemptResult(attempt, dispositions),
    subtitle: joinDetails(formatDayAndTime(attempt.at, timezone, now), attempt.agentName),
    tone: attempt.result === 'connected' ? 'success' : 'warning',
  }));
  if (lead.exclusion) {
    items.push({title: t(`dialer.leads.exclusions.${lead.exclusion}`), tone: 'danger'});
  } else if (lead.state === 'pending' && session?.state !== 'finished') {
    const time = formatDayAndTime(lead.nextAttemptAt, timezone, now);
    const isDue = lead.nextAttemptAt <= now;
    const subtitle = t(`dialer.leads.nextAttempt${isDue ? 'Due' : 'From'}`, {time});
    items.push({title: t('dialer.leads.nextAttempt'), subtitle});
  }
  return items.length > 0 ? (
    <Timeline items={items} />
  ) : (
    <Caption>{t('dialer.leads.notCalled')}</Caption>
  );
}

interface LeadAttemptsSheetProps {
  lead: DialerLead;
  isOpen: boolean;
  onClose: () => void;
}

export function LeadAttemptsSheet({lead, ...sheetProps}: LeadAttemptsSheetProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const phone = formatPhone(lead.phone);

  function viewContact() {
    sheetProps.onClose();
    navigation.navigate('ContactDetail', {contactId: lead.contactId});
  }

  return (
    <Sheet
      {...sheetProps}
      leading={<Avatar name={lead.name} />}
      title={lead.name ?? phone}
      subtitle={lead.name ? phone : undefined}
      footer={
        lead.exclusion !== 'contactDeleted' && (
          <Button variant="tinted" label={t('dialer.leads.viewContact')} onPress={viewContact} />
        )
      }>
      <AttemptTimeline lead={lead} />
    </Sheet>
  );
}
