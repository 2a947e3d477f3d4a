import {useTranslation} from 'react-i18next';

import {useUsers} from '@core/workspace';
import {Avatar, ListGroup, ListRow, Section} from '@shared/components';

import {useSessionAgents} from '../hooks/dialerQueries';

export function SessionAgents({sessionId}: {sessionId: string}) {
  const {t} = useTranslation();
  const {data: agents = []} = useSessionAgents(sessionId);
  const {data: users = []} = useUsers();
  const members = users.filter(user => agents.some(({id}) => id === user.id));
  if (members.length === 0) {
    return null;
  }
  return (
    <Section title={t('dialer.session.agents')} count={members.length}>
      <ListGroup>
        {members.map(({id, name, status, activity}) => (
          <ListRow
            key={id}
            leading={<Avatar name={name} />}
            title={name}
            value={t(activity ? `presence.activities.${activity}` : `presence.statuses.${status}`)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
