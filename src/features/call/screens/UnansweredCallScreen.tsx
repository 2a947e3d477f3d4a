import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import type {Call, CallEndReason} from '@domain';
import {Banner, Column, RoundButton, Row} from '@shared/components';

import {CallerAvatar} from '../components/CallerAvatar';
import {CallLayout} from '../components/CallLayout';
import {CustomerHeadline} from '../components/CustomerHeadline';
import {formatCustomerDetails} from '../formatCustomerDetails';
import {useStartCall} from '../hooks/useStartCall';

const EXPLAINED_END_REASONS = ['busy', 'noAnswer', 'answeringMachine', 'agentLost'] as const;

function getExplainedReason(endReason: CallEndReason | null) {
  return EXPLAINED_END_REASONS.find(reason => reason === endReason) ?? 'failed';
}

export function UnansweredCallScreen({call}: {call: Call}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {placeCall, isPending} = useStartCall();
  const reason = getExplainedReason(call.endReason);
  // The server counts and schedules the attempts of a callback or a dialer lead.
  const canRedial = call.callbackId === null && call.dialer === null;

  const controls = (
    <Row justify="space-around">
      <RoundButton icon="close" size={76} label={t('common.close')} onPress={navigation.goBack} />
      {canRedial && (
        <RoundButton
          icon="phone"
          variant="success"
          size={76}
          label={t('call.unanswered.redial')}
          isLoading={isPending}
          onPress={() => placeCall(call.to, call.callerIdNumberId)}
        />
      )}
    </Row>
  );

  return (
    <CallLayout backButton="none" controls={controls}>
      <Column flex={1} gap="lg" justify="center">
        <CallerAvatar name={call.contactName} />
        <CustomerHeadline call={call} subtitle={formatCustomerDetails(call)} />
        <Banner
          tone="warning"
          icon="phone-missed-outline"
          title={t(`call.unanswered.${reason}.title`)}
          message={t(`call.unanswered.${reason}.message`)}
        />
      </Column>
    </CallLayout>
  );
}
