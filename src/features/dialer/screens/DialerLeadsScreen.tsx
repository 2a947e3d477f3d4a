import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useDocument, usePagedCollection} from '@core/data';
import type {RouteProps} from '@core/registry';
import {LEAD_STATES, OPEN_LEAD_STATES} from '@domain';
import {
  Chip,
  ChipRow,
  GroupedList,
  ListSkeleton,
  NoResultsView,
  QueryView,
  Screen,
} from '@shared/components';
import {useDisclosure} from '@shared/hooks';

import {LeadAttemptsSheet} from '../components/LeadAttemptsSheet';
import {LeadRow} from '../components/LeadRow';

const FILTERS = [
  {name: 'all', states: LEAD_STATES},
  {name: 'open', states: OPEN_LEAD_STATES},
  {name: 'connected', states: ['connected']},
  {name: 'unreached', states: ['unreached']},
  {name: 'excluded', states: ['excluded']},
] as const;
const [NO_FILTER] = FILTERS;

export function DialerLeadsScreen({route}: RouteProps<'DialerLeads'>) {
  const {t} = useTranslation();
  const {sessionId} = route.params;
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>(NO_FILTER);
  const [selectedLeadId, setSelectedLeadId] = useState<string | null>(null);
  const sheet = useDisclosure();
  const {data: session} = useDocument('dialerSessions', sessionId);
  const isSessionFinished = session?.state === 'finished';
  const {data: selectedLead} = useDocument('dialerLeads', selectedLeadId);
  const leads = usePagedCollection('dialerLeads', {
    where: [
      ['sessionId', '==', sessionId],
      ['state', 'in', filter.states],
    ],
    orderBy: [['id', 'asc']],
  });

  function openLead(leadId: string) {
    setSelectedLeadId(leadId);
    sheet.open();
  }

  const toolbar = (
    <ChipRow isScrollable>
      {FILTERS.map(option => (
        <Chip
          key={option.name}
          role="radio"
          label={t(
            isSessionFinished && option.name === 'open'
              ? 'dialer.leads.unfinished'
              : `dialer.leads.filters.${option.name}`,
          )}
          isSelected={option === filter}
          onPress={() => setFilter(option)}
        />
      ))}
    </ChipRow>
  );

  return (
    <Screen
      title={t('dialer.leads.title')}
      subtitle={session?.name}
      layout="fixed"
      toolbar={toolbar}>
      <QueryView
        query={leads}
        skeleton={<ListSkeleton leading="avatar" />}
        empty={<NoResultsView onClear={() => setFilter(NO_FILTER)} />}>
        {items => (
          <GroupedList
            items={items}
            getKey={({id}) => id}
            renderItem={lead => (
              <LeadRow
                lead={lead}
                isSessionFinished={isSessionFinished}
                onPress={() => openLead(lead.id)}
              />
            )}
            onEndReached={leads.loadMore}
            isLoadingMore={leads.isLoadingMore}
          />
        )}
      </QueryView>
      {selectedLead && (
        <LeadAttemptsSheet lead={selectedLead} isOpen={sheet.isOpen} onClose={sheet.close} />
      )}
    </Screen>
  );
}
