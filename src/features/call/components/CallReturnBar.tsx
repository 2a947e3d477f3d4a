import {useRoute} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {useDocument} from '@core/data';
import {useOpenRoute} from '@core/registry';
import {useSession} from '@core/session';
import {getAgentHandling} from '@domain';
import {Countdown, NoticeBar} from '@shared/components';

import {getCallStage} from '../getCallStage';
import {getCustomerName} from '../getCustomerName';
import {CallStatus} from './CallStatus';
import {useActiveCall} from '../hooks/useActiveCall';
import {useDraftCallIds, useWrapUpDraft} from '../hooks/useWrapUpDrafts';

const BAR_STYLES = {
  incoming: {tone: 'success', icon: 'phone-incoming'},
  inCall: {tone: 'success', icon: 'phone-in-talk'},
  wrapUp: {tone: 'primary', icon: 'note-edit-outline'},
} as const;

function ReturnBar({callId}: {callId: string}) {
  const {t} = useTranslation();
  const {userId} = useSession();
  const openRoute = useOpenRoute();
  const {discardDraft} = useWrapUpDraft(callId);
  const {data: call} = useDocument('calls', callId);
  const stage = call && getCallStage(call, userId);
  const handling = call && getAgentHandling(call, userId);
  const isWrapUpSaved = Boolean(handling?.wrapUpSavedAt);

  // A save that timed out on this device can still commit and leave its draft behind.
  useEffect(() => {
    if (isWrapUpSaved) {
      discardDraft();
    }
  }, [discardDraft, isWrapUpSaved]);

  if (!call || !stage || stage === 'unanswered') {
    return null;
  }
  const countdown = handling?.wrapUpDeadline && <Countdown until={handling.wrapUpDeadline} />;
  return (
    <NoticeBar
      {...BAR_STYLES[stage]}
      message={t(`call.returnBar.${stage}`, {name: getCustomerName(call)})}
      detail={stage === 'inCall' ? <CallStatus call={call} /> : countdown}
      onPress={() => openRoute({name: 'Call', params: {callId}})}
    />
  );
}

/** Leads back to the minimized call, or else to the oldest unsaved wrap-up. */
export function CallReturnBar() {
  const route = useRoute();
  const activeCallId = useActiveCall().callId;
  const [draftCallId] = useDraftCallIds();
  const callId = activeCallId ?? draftCallId;
  return callId && route.name !== 'Call' ? <ReturnBar callId={callId} /> : null;
}
