import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {combineResults} from '@core/data';
import {useHasRole} from '@core/session';
import {
  EmptyView,
  ListGroup,
  ListRow,
  ListSkeleton,
  QueryView,
  ScreenBody,
  Section,
} from '@shared/components';

import {DialerGate} from '../components/DialerGate';
import {SessionCardSkeleton} from '../components/SessionCardSkeleton';
import {FinishedSessionsSection, OpenSessionsSection} from '../components/SessionSections';
import {useFinishedSessions, useLeadLists, useOpenSessions} from '../hooks/dialerQueries';
import {LEAD_LIST_ICON} from '../services/dialerStyles';

const INITIAL_ROW_COUNT = 8;

function areAllEmpty(lists: Record<string, unknown[]>): boolean {
  return Object.values(lists).every(items => items.length === 0);
}

function PaneSkeleton({hasLeadLists}: {hasLeadLists?: boolean}) {
  const {t} = useTranslation();
  return (
    <>
      <Section title={t('dialer.pane.sessions')}>
        <SessionCardSkeleton />
      </Section>
      {hasLeadLists && (
        <Section title={t('dialer.lists.title')}>
          <ListSkeleton rowCount={3} />
        </Section>
      )}
    </>
  );
}

function AgentContent() {
  const {t} = useTranslation();
  const query = combineResults({open: useOpenSessions(), finished: useFinishedSessions()});
  const message = t('dialer.pane.agentEmptyMessage');
  const empty = (
    <EmptyView illustration="calls" title={t('dialer.pane.agentEmptyTitle')} message={message} />
  );
  return (
    <QueryView query={query} skeleton={<PaneSkeleton />} isEmpty={areAllEmpty} empty={empty}>
      {({open, finished}) => (
        <>
          <OpenSessionsSection sessions={open} emptyMessage={message} />
          <FinishedSessionsSection sessions={finished} />
        </>
      )}
    </QueryView>
  );
}

function AdminContent() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const query = combineResults({
    open: useOpenSessions(),
    finished: useFinishedSessions(),
    leadLists: useLeadLists(),
  });
  const createList = {
    label: t('dialer.lists.create'),
    onPress: () => navigation.navigate('LeadListEditor', {}),
  };
  const createSession = {
    label: t('dialer.sessionEditor.create'),
    onPress: () => navigation.navigate('DialerSessionEditor', {}),
  };
  const empty = (
    <EmptyView
      illustration="contacts"
      title={t('dialer.pane.emptyTitle')}
      message={t('dialer.pane.emptyMessage')}
      action={{...createList, icon: 'plus'}}
    />
  );
  return (
    <QueryView
      query={query}
      skeleton={<PaneSkeleton hasLeadLists />}
      isEmpty={areAllEmpty}
      empty={empty}>
      {({open, finished, leadLists}) => (
        <>
          <OpenSessionsSection
            sessions={open}
            emptyMessage={t('dialer.pane.noSessions')}
            action={leadLists.length > 0 ? createSession : undefined}
          />
          <Section title={t('dialer.lists.title')}>
            <ListGroup initialRowCount={INITIAL_ROW_COUNT}>
              <ListRow
                icon="plus"
                tone="success"
                title={createList.label}
                onPress={createList.onPress}
              />
              {leadLists.map(({id, name, contactIds}) => (
                <ListRow
                  key={id}
                  icon={LEAD_LIST_ICON}
                  title={name}
                  subtitle={t('contacts.count', {count: contactIds.length})}
                  onPress={() => navigation.navigate('LeadListDetail', {leadListId: id})}
                />
              ))}
            </ListGroup>
          </Section>
          <FinishedSessionsSection sessions={finished} />
        </>
      )}
    </QueryView>
  );
}

export function DialerPane() {
  const isAdmin = useHasRole('admin');
  return (
    <ScreenBody>
      <DialerGate>{isAdmin ? <AdminContent /> : <AgentContent />}</DialerGate>
    </ScreenBody>
  );
}
