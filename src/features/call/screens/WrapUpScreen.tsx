import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';

import {useCurrentUser} from '@core/workspace';
import {getAgentHandling, MAX_NOTE_LENGTH, type Call, type CallHandling, type User} from '@domain';
import {Banner, Card, Screen} from '@shared/components';
import {FormTextField, SubmitButton} from '@shared/forms';

import {CallbackFields} from '../components/CallbackFields';
import {DispositionField} from '../components/DispositionField';
import {WrapUpSummary} from '../components/WrapUpSummary';
import {useWrapUpForm} from '../hooks/useWrapUpForm';

function getSubmitLabelKey(call: Call, user: User) {
  if (user.activeCallId !== call.id) {
    return 'common.save';
  }
  if (call.dialer) {
    return 'call.wrapUp.saveForNextLead';
  }
  return user.requestedStatus === 'available' ? 'call.wrapUp.saveForNextCall' : 'common.save';
}

/** True if the agent's audio stayed lost, so that the server returned the caller to the queue. */
function wasCallerRequeued({visits}: Call, handling: CallHandling | undefined): boolean {
  return visits.some(
    ({origin}, index) => origin === 'requeue' && visits[index - 1]?.handling === handling,
  );
}

export function WrapUpScreen({call}: {call: Call}) {
  const {t} = useTranslation();
  const user = useCurrentUser();
  const {control, ...form} = useWrapUpForm(call);
  const scrollRef = useRef<ScrollView>(null);
  const handling = getAgentHandling(call, user.id);
  const hasTimedOut = !handling?.wrapUpDeadline;

  const footer = <SubmitButton form={form} label={t(getSubmitLabelKey(call, user))} />;

  return (
    <Screen
      title={t('call.wrapUp.title')}
      backButton={hasTimedOut ? 'close' : 'minimize'}
      onBack={hasTimedOut ? form.skipWrapUp : undefined}
      scrollRef={scrollRef}
      footer={footer}>
      {hasTimedOut && (
        <Banner
          tone="warning"
          icon="timer-sand-complete"
          title={t('call.wrapUp.timedOut.title')}
          message={t('call.wrapUp.timedOut.message')}
        />
      )}
      {wasCallerRequeued(call, handling) && (
        <Banner
          tone="warning"
          icon="access-point-network-off"
          title={t('call.wrapUp.requeued.title')}
          message={t('call.wrapUp.requeued.message')}
        />
      )}
      <WrapUpSummary call={call} handling={handling} />
      <Card>
        <DispositionField control={control} />
        <FormTextField
          control={control}
          name="note"
          label={t('call.note.label')}
          placeholder={t('call.note.placeholder')}
          multiline
          characterLimit={MAX_NOTE_LENGTH}
        />
      </Card>
      {form.canScheduleCallback && (
        <CallbackFields
          call={call}
          control={control}
          onTimeFieldLayout={() => scrollRef.current?.scrollToEnd()}
        />
      )}
    </Screen>
  );
}
