import {useRoute} from '@react-navigation/native';
import {isEqual} from 'es-toolkit';
import {useTranslation} from 'react-i18next';

import {useDocument} from '@core/data';
import {useOpenRoute} from '@core/registry';
import {useCurrentUser} from '@core/workspace';
import {NoticeBar} from '@shared/components';

import {useDialerAgent} from '../hooks/useDialerAgent';
import {MODE_STYLES} from '../services/dialerStyles';

/** Leads back to the user's session. During a call, the call's own bar replaces it. */
export function DialerReturnBar() {
  const {t} = useTranslation();
  const route = useRoute();
  const openRoute = useOpenRoute();
  const {activeCallId} = useCurrentUser();
  const agent = useDialerAgent();
  const {data: session} = useDocument('dialerSessions', agent?.sessionId);
  if (!agent || !session || activeCallId !== null || route.name === 'Call') {
    return null;
  }
  const params = {sessionId: session.id};
  if (route.name === 'DialerSession' && isEqual(route.params, params)) {
    return null;
  }
  return (
    <NoticeBar
      tone="primary"
      icon={MODE_STYLES[agent.mode].icon}
      message={t(`dialer.session.bar.${agent.mode}`, {name: session.name})}
      onPress={() => openRoute({name: 'DialerSession', params})}
    />
  );
}
