import {useTranslation} from 'react-i18next';

import {useCommand} from '@core/data';
import {FeatureSlot} from '@core/registry';
import type {Call} from '@domain';
import {Caption, Column, RoundButton, Row} from '@shared/components';
import {useIsSmallScreen} from '@shared/hooks';

import {AudioRouteControl, MuteControl} from '../components/AudioControls';
import {CallControl} from '../components/CallControl';
import {CallerHistoryCard} from '../components/CallerHistoryCard';
import {CallLayout} from '../components/CallLayout';
import {CallStateBanner} from '../components/CallStateBanner';
import {CallStatus} from '../components/CallStatus';
import {CustomerHeadline} from '../components/CustomerHeadline';
import {HoldControl} from '../components/HoldControl';
import {KeypadControl} from '../components/KeypadControl';
import {NoteControl} from '../components/NoteControl';
import {RecordingBadge} from '../components/RecordingBadge';
import {formatCustomerDetails} from '../formatCustomerDetails';

/** On a small screen End joins the grid, which leaves the height of a row to the CRM card. */
function InCallControls({call}: {call: Call}) {
  const {t} = useTranslation();
  const isCompact = useIsSmallScreen();
  const endCall = useCommand('endCall');
  const isUnanswered = call.answeredAt === null;
  const endButtonProps = {
    icon: 'phone-hangup',
    variant: 'danger',
    label: t('call.controls.end'),
    isLoading: endCall.isPending,
    onPress: () => endCall.execute({callId: call.id}),
  } as const;
  return (
    <>
      <Row gap="none" justify="center" align="flex-start" isWrapping>
        <MuteControl />
        <KeypadControl callId={call.id} isDisabled={isUnanswered} />
        <AudioRouteControl />
        <HoldControl call={call} isDisabled={isUnanswered} />
        <FeatureSlot name="callControl" call={call} />
        <NoteControl callId={call.id} isDisabled={isUnanswered} />
        {isCompact && <CallControl {...endButtonProps} />}
      </Row>
      {!isCompact && (
        <Row justify="center">
          <RoundButton {...endButtonProps} size={76} isLabelHidden />
        </Row>
      )}
    </>
  );
}

export function InCallScreen({call}: {call: Call}) {
  const status = (
    <>
      {call.queueName && `${call.queueName} · `}
      <CallStatus call={call} />
    </>
  );
  return (
    <CallLayout
      backButton="minimize"
      trailing={<RecordingBadge call={call} />}
      controls={<InCallControls call={call} />}>
      <Column gap="xs">
        <CustomerHeadline call={call} subtitle={status} />
        <Caption align="center">{formatCustomerDetails(call)}</Caption>
      </Column>
      <CallStateBanner call={call} />
      <FeatureSlot name="callContext" call={call} />
      <CallerHistoryCard call={call} />
    </CallLayout>
  );
}
