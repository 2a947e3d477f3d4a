import {useTranslation} from 'react-i18next';

import {useCommand} from '@core/data';
import type {DialerAgent, DialerSession} from '@domain';
import {Button} from '@shared/components';

import {useStartDialing} from '../hooks/useStartDialing';

interface DialingButtonProps {
  session: DialerSession;
  /** Null unless the user is in this session. */
  agent: DialerAgent | null;
}

/** Starts, pauses, or stops a pause that still waits for ringing calls. */
export function DialingButton({session, agent}: DialingButtonProps) {
  const {t} = useTranslation();
  const {startDialing, isPending: isStarting, isBlocked} = useStartDialing(session);
  const {execute: pauseDialing, isPending: isPausing} = useCommand('pauseDialing');
  if (!agent) {
    return (
      <Button
        icon="play"
        label={t('dialer.session.start')}
        isLoading={isStarting}
        isDisabled={isBlocked}
        onPress={() => startDialing()}
      />
    );
  }
  const isActive = agent.state === 'active';
  return (
    <Button
      variant={isActive ? 'outline' : 'dangerOutline'}
      icon={isActive ? 'pause' : 'stop'}
      label={t(isActive ? 'dialer.session.pause' : 'dialer.session.stop')}
      isLoading={isPausing}
      isDisabled={agent.state === 'stopped'}
      onPress={() => pauseDialing({isImmediate: !isActive})}
    />
  );
}
