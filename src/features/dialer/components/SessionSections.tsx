import {sortBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';

import type {DialerSession} from '@domain';
import {Caption, Card, LinkButton, Section, type ButtonAction} from '@shared/components';
import {useVisibleItems} from '@shared/hooks';

import {SessionCard} from './SessionCard';

const INITIAL_CARD_COUNT = 5;

/** Running sessions come first, so that paging hides the others before them. */
function SessionCards({sessions}: {sessions: DialerSession[]}) {
  const {t} = useTranslation();
  const sortedSessions = sortBy(sessions, [({state}) => state !== 'running']);
  const {visibleItems, hasMore, showMoreItems} = useVisibleItems(
    sortedSessions,
    INITIAL_CARD_COUNT,
  );
  return (
    <>
      {visibleItems.map(session => (
        <SessionCard key={session.id} session={session} />
      ))}
      {hasMore && (
        <LinkButton label={t('common.showMore')} align="center" onPress={showMoreItems} />
      )}
    </>
  );
}

interface OpenSessionsProps {
  sessions: DialerSession[];
  emptyMessage: string;
  action?: ButtonAction;
}

export function OpenSessionsSection({sessions, emptyMessage, action}: OpenSessionsProps) {
  const {t} = useTranslation();
  return (
    <Section title={t('dialer.pane.sessions')} action={action}>
      <SessionCards sessions={sessions} />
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
      <SessionCards sessions={sessions} />
    </Section>
  );
}
