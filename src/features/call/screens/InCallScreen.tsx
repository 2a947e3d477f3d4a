import {useTranslation} from 'react-i18next';

import {useCommand} from '@core/data';
import {FeatureSlot} from '@core/registry';
import type {Call} from '@domain';
import {Caption, Column, Headline, RoundButton, Row} from '@shared/components';

import {AudioRouteControl, MuteControl} from '../components/AudioControls';
import {CallerHistoryCard} from '../components/CallerHistoryCard';
import {CallLayout} from '../components/CallLayout';
import {CallStateBanner} from '../components/CallStateBanner';
import {CallStatus} from '../components/CallStatus';
import {HoldControl} from '../components/HoldControl';
import {KeypadControl} from '../components/KeypadControl';
import {NoteControl} from '../components/NoteControl';
import {RecordingBadge} from '../components/RecordingBadge';
import {formatCustomerDetails} from '../formatCustomerDetails';
import {getCustomerName} from '../getCustomerName';
import {useIsCompactHeight} from '../hooks/useIsCompactHeight';

function InCallControls({call}: {call: Call}) {
  const {t} = useTranslation();
  const isCompact = useIsCompactHeight();
  const endCall = useCommand('endCall');
  const isUnanswered = call.answeredAt === null;
  return (
    <>
      <Row gap="none" justify="center" align="flex-start" isWrapping>
        <MuteControl />
        <KeypadControl callId={call.id} isDisabled={isUnanswered} />
        <AudioRouteControl />
        <HoldControl call={call} isDisabled={isUnanswered} />
        <FeatureSlot name="callControl" call={call} />
        <NoteControl callId={call.id} isDisabled={isUnanswered} />
      </Row>
      <Row justify="center">
        <RoundButton
          icon="phone-hangup"
          variant="danger"
          size={isCompact ? 60 : 76}
          label={t('call.controls.end')}
          isLabelHidden
          isLoading={endCall.isPending}
          onPress={() => endCall.execute({callId: call.id})}
        />
      </Row>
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
        <Headline align="center" title={getCustomerName(call)} subtitle={status} />
        <Caption align="center">{formatCustomerDetails(call)}</Caption>
      </Column>
      <CallStateBanner call={call} />
      <FeatureSlot name="callContext" call={call} />
      <CallerHistoryCard call={call} />
    </CallLayout>
  );
}
