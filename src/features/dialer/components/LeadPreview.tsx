import {useTranslation} from 'react-i18next';

import {useCollection, useCommand, useSendCommand} from '@core/data';
import {useCurrentUser, useWorkspaceSettings} from '@core/workspace';
import {countDialAttempts, formatPhone, type DialerLead, type DialerStatus} from '@domain';
import {useStartCall} from '@features/call';
import {useContactByPhone, useLocalTimeText} from '@features/contacts';
import {CrmCard} from '@features/integrations';
import {
  Avatar,
  Banner,
  Button,
  ButtonRow,
  Caption,
  Card,
  CardSkeleton,
  Column,
  ErrorBanner,
  ProgressRing,
  Row,
  RowTitle,
  Section,
} from '@shared/components';
import {useIsSmallScreen} from '@shared/hooks';
import {formatPercent, joinDetails} from '@shared/utils';

import {WaitBanner} from './PacingBanners';
import {describePrediction} from '../services/describePrediction';

function LeadHeader({lead}: {lead: DialerLead}) {
  const {t} = useTranslation();
  const isSmallScreen = useIsSmallScreen();
  const {name, phone, prediction} = lead;
  const {data: contact = null} = useContactByPhone(phone);
  const localTime = useLocalTimeText(phone, contact);
  const attempt = t('dialer.preview.attempt', {count: countDialAttempts(lead) + 1, ordinal: true});
  return (
    <Row>
      {!isSmallScreen && <Avatar name={name} size={52} />}
      <Column flex={1} gap="xxs">
        <RowTitle role="heading" variant="header">
          {name ?? formatPhone(phone)}
        </RowTitle>
        {contact?.company ? <Caption numberOfLines={1}>{contact.company}</Caption> : null}
        <Caption>{joinDetails(localTime, attempt)}</Caption>
      </Column>
      {prediction && (
        <ProgressRing
          tone="success"
          label={t('dialer.prediction.label')}
          progress={prediction.probability}>
          {formatPercent(prediction.probability)}
        </ProgressRing>
      )}
    </Row>
  );
}

function LeadCard({lead}: {lead: DialerLead}) {
  const {t} = useTranslation();
  const {dispositions} = useWorkspaceSettings();
  const sendCommand = useSendCommand();
  const {startCall, isPending: isCalling, callingBlock} = useStartCall();
  const {execute: skipLead, isPending: isSkipping} = useCommand('skipLead');
  const leadId = lead.id;
  return (
    <Card>
      <LeadHeader lead={lead} />
      <Banner {...describePrediction(lead.prediction, dispositions)} />
      <ButtonRow>
        <Button
          variant="outline"
          label={t('dialer.preview.skip')}
          isLoading={isSkipping}
          isDisabled={isCalling || callingBlock === 'offline'}
          onPress={() => skipLead({leadId})}
        />
        <Button
          variant="success"
          icon="phone"
          label={t('common.call')}
          isLoading={isCalling}
          isDisabled={isSkipping || callingBlock !== null}
          onPress={() => startCall(({callId}) => sendCommand('callLead', {leadId, callId}))}
        />
      </ButtonRow>
      {/* Last, so that a late lookup cannot move the buttons or push them off a small phone. */}
      <CrmCard phone={lead.phone} contactName={lead.name} variant="inset" />
    </Card>
  );
}

/** Shows the lead that the server has reserved for the user, or why there is none. */
export function LeadPreview({status}: {status: DialerStatus}) {
  const {t} = useTranslation();
  const {id: userId, activeCallId} = useCurrentUser();
  const {data, error, retry} = useCollection('dialerLeads', {where: [['agentId', '==', userId]]});
  const lead = data?.find(({sessionId, state}) => sessionId === status.id && state === 'reserved');
  if (!lead && error) {
    return <ErrorBanner error={error} onRetry={retry} />;
  }
  if (!lead && (status.wait || activeCallId !== null)) {
    return <WaitBanner status={status} />;
  }
  return (
    <Section title={t('dialer.preview.title')}>
      {lead ? <LeadCard key={lead.id} lead={lead} /> : <CardSkeleton height={200} />}
    </Section>
  );
}
