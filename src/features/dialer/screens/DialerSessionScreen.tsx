import {useTranslation} from 'react-i18next';

import {combineResults, useDocument} from '@core/data';
import type {RouteProps} from '@core/registry';
import {useHasRole} from '@core/session';
import {useHasPaidFeature} from '@core/workspace';
import {
  getDialerAgentState,
  type DialerAgent,
  type DialerSession,
  type DialerStatus,
} from '@domain';
import {ListSkeleton, QueryView, Screen, StatsSkeleton} from '@shared/components';
import {useIsSmallScreen} from '@shared/hooks';

import {DialerGate} from '../components/DialerGate';
import {DialingButton} from '../components/DialingButton';
import {LeadsLink} from '../components/LeadsLink';
import {SessionActivity} from '../components/SessionActivity';
import {SessionAdminRows, SessionModeControl} from '../components/SessionAdminControls';
import {SessionAgents} from '../components/SessionAgents';
import {SessionStateBadge} from '../components/SessionCard';
import {SessionCounters} from '../components/SessionCounters';
import {useDialerAgent} from '../hooks/useDialerAgent';

interface SessionContentProps {
  session: DialerSession;
  status: DialerStatus;
  agent: DialerAgent | null;
}

function SessionContent({session, status, agent}: SessionContentProps) {
  const isAdmin = useHasRole('admin');
  // On a small phone the counters would push the Call button out of the viewport.
  const isActivityFirst = useIsSmallScreen() && agent !== null;
  const activity = <SessionActivity session={session} status={status} agent={agent} />;
  return (
    <>
      {isActivityFirst && activity}
      {isAdmin && session.state !== 'finished' && <SessionModeControl session={session} />}
      <SessionCounters session={session} status={status} />
      {!isActivityFirst && activity}
      <SessionAgents sessionId={session.id} />
      <LeadsLink session={session} />
      {isAdmin && <SessionAdminRows session={session} />}
    </>
  );
}

export function DialerSessionScreen({route}: RouteProps<'DialerSession'>) {
  const {t} = useTranslation();
  const {sessionId} = route.params;
  const isInPlan = useHasPaidFeature('dialer');
  const ownAgent = useDialerAgent();
  const query = combineResults({
    session: useDocument('dialerSessions', sessionId),
    status: useDocument('dialerStatuses', sessionId),
  });
  const {session, status} = query.data ?? {};
  const agent =
    session && ownAgent?.sessionId === sessionId
      ? {...ownAgent, state: getDialerAgentState(ownAgent, session)}
      : null;
  const hasButton = agent !== null || (isInPlan && session?.state !== 'finished');
  const skeleton = (
    <>
      <StatsSkeleton />
      <ListSkeleton rowCount={1} />
      <ListSkeleton rowCount={1} />
    </>
  );

  return (
    <Screen
      title={session?.name ?? t('dialer.title')}
      trailing={session && <SessionStateBadge session={session} />}
      footer={session && hasButton && <DialingButton session={session} agent={agent} />}>
      <DialerGate>
        <QueryView
          query={{...query, data: session && status && {session, status}}}
          skeleton={skeleton}>
          {data => <SessionContent {...data} agent={agent} />}
        </QueryView>
      </DialerGate>
    </Screen>
  );
}
