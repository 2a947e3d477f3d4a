import {useTranslation} from 'react-i18next';

import {useDocument} from '@core/data';
import {Avatar, ListGroup, ListRow, Section} from '@shared/components';

import {useSessionAgents} from '../hooks/dialerQueries';

const INITIAL_ROW_COUNT = 10;

/** Listens to one member, because the member list would bring every status change in the workspace. */
function AgentRow({userId}: {userId: string}) {
  const {t} = useTranslation();
  const {data: user} = useDocument('users', userId);
  if (!user) {
    return null;
  }
  const {name, status, activity} = user;
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      value={t(activity ? `presence.activities.${activity}` : `presence.statuses.${status}`)}
    />
  );
}

export function SessionAgents({sessionId}: {sessionId: string}) {
  const {t} = useTranslation();
  const {data: agents = []} = useSessionAgents(sessionId);
  if (agents.length === 0) {
    return null;
  }
  return (
    <Section title={t('dialer.session.agents')} count={agents.length}>
      <ListGroup initialRowCount={INITIAL_ROW_COUNT}>
        {agents.map(({id}) => (
          <AgentRow key={id} userId={id} />
        ))}
      </ListGroup>
    </Section>
  );
}
