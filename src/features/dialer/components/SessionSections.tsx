import {useTranslation} from 'react-i18next';

import type {DialerSession} from '@domain';
import {Caption, Card, Section, type ButtonAction} from '@shared/components';

import {SessionCard} from './SessionCard';

interface OpenSessionsProps {
  sessions: DialerSession[];
  emptyMessage: string;
  action?: ButtonAction;
}

export function OpenSessionsSection({sessions, emptyMessage, action}: OpenSessionsProps) {
  const {t} = useTranslation();
  return (
    <Section title={t('dialer.pane.sessions')} action={action}>
      {sessions.map(session => (
        <SessionCard key={session.id} session={session} />
      ))}
      {sessions.length === 0 && (
        <Card>
          <Caption>{emptyMessage}</Caption>
        </Card>
      )}
    </Section>
  );
}

export function FinishedSessionsSection({sessions}: {sessions: DialerSession[]}) {
  const {t} = useTranslation();
  if (sessions.length === 0) {
    return null;
  }
  return (
    <Section title={t('dialer.pane.finished')}>
      {sessions.map(session => (
        <SessionCard key={session.id} session={session} />
      ))}
    </Section>
  );
}
