import {useTranslation} from 'react-i18next';

import {useSession} from '@core/session';
import {getAgentHandling, getUserLeg, type Call} from '@domain';
import {ElapsedTime} from '@shared/components';

/** Inline text: the talk timer, or what the call is waiting for. */
export function CallStatus({call}: {call: Call}) {
  const {t} = useTranslation();
  const {userId} = useSession();
  const handling = getAgentHandling(call, userId);

  if (getUserLeg(call, userId)?.state === 'connecting') {
    return t('call.status.connecting');
  }
  if (!handling) {
    return t(call.customerLeg.state === 'ringing' ? 'call.status.ringing' : 'call.status.calling');
  }
  return <ElapsedTime since={handling.startedAt} />;
}
