import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';

import {useDocument} from '@core/data';
import type {RouteProps} from '@core/registry';
import {useSession} from '@core/session';
import {Column, ErrorView, Screen, Spinner} from '@shared/components';

import {getCallStage} from '../getCallStage';
import {InCallScreen} from './InCallScreen';
import {IncomingCallScreen} from './IncomingCallScreen';
import {UnansweredCallScreen} from './UnansweredCallScreen';
import {WrapUpScreen} from './WrapUpScreen';
import {useActiveCall} from '../hooks/useActiveCall';

const CLOSE_DELAY_MS = 100;

const STAGE_SCREENS = {
  incoming: IncomingCallScreen,
  inCall: InCallScreen,
  wrapUp: WrapUpScreen,
  unanswered: UnansweredCallScreen,
};

/** Shows the screen for the call's stage, and closes once the call requires nothing here. */
export function CallScreen({navigation, route}: RouteProps<'Call'>) {
  const {callId} = route.params;
  const {userId} = useSession();
  const isFocused = useIsFocused();
  const isActive = useActiveCall().callId === callId;
  const {data: call, error, isLoading, retry} = useDocument('calls', callId);
  const stage = call ? getCallStage(call, userId) : null;
  const outlastsCall = stage === 'wrapUp' || stage === 'unanswered';
  const isFinished = !isActive && !isLoading && !outlastsCall;

  useEffect(() => {
    if (isFinished && isFocused) {
      // The user and the call change in one commit, but their snapshots arrive in separate tasks.
      const timeout = setTimeout(navigation.goBack, CLOSE_DELAY_MS);
      return () => clearTimeout(timeout);
    }
  }, [isFinished, isFocused, navigation]);

  if (call && stage) {
    const StageScreen = STAGE_SCREENS[stage];
    return <StageScreen key={callId} call={call} />;
  }
  // Reading is refused from the moment that a ring moves on to another agent.
  const hasFailed = error !== null && error.code !== 'permissionDenied';
  return (
    <Screen background="call" backButton="minimize">
      <Column flex={1} justify="center">
        {hasFailed ? <ErrorView error={error} onRetry={retry} /> : <Spinner size="large" />}
      </Column>
    </Screen>
  );
}
