import {sortBy} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {RouteProps} from '@core/registry';
import {usePlan} from '@core/workspace';
import type {Invitation, User} from '@domain';
import {UsageMeter, UsageMeterSkeleton} from '@features/plan';
import {
  Card,
  EmptyView,
  FloatingActionButton,
  GroupedList,
  ListSkeleton,
  NoResultsView,
  QueryView,
  Screen,
  SearchField,
  Section,
} from '@shared/components';
import {matchesSearch} from '@shared/utils';

import {SentInvitationRow} from '../components/SentInvitationRow';
import {TeamMemberRow} from '../components/TeamMemberRow';
import {useTeam} from '../hooks/useTeam';

const MIN_SEARCHABLE_SEAT_COUNT = 9;

function buildSection(title: string, people: (User | Invitation)[], searchText: string) {
  const items = people.filter(person => {
    const name = 'name' in person ? person.name : '';
    return matchesSearch([name, person.email, ...person.skills].join(' '), searchText);
  });
  return {title, count: items.length, items};
}

function TeamSkeleton() {
  const {t} = useTranslation();
  return (
    <>
      <Card>
        <UsageMeterSkeleton />
      </Card>
      <Section title={t('team.members')}>
        <ListSkeleton leading="avatar" />
      </Section>
    </>
  );
}

export function TeamScreen({navigation}: RouteProps<'Team'>) {
  const {t} = useTranslation();
  const team = useTeam();
  const {limits} = usePlan();
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText !== '';
  const hasSearch = isSearching || (team.data?.usedSeatCount ?? 0) >= MIN_SEARCHABLE_SEAT_COUNT;
  const isAlone = team.data?.usedSeatCount === 1;
  const inviteAction = {
    label: t('team.invite.title'),
    icon: 'account-plus-outline',
    onPress: () => navigation.navigate('InviteMember'),
  } as const;

  return (
    <Screen
      title={t('team.title')}
      layout="fixed"
      toolbar={
        hasSearch && (
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t('team.search')}
          />
        )
      }
      floatingAction={team.data && !isAlone && <FloatingActionButton {...inviteAction} />}>
      <QueryView query={team} skeleton={<TeamSkeleton />}>
        {({users, invitations, usedSeatCount}) => (
          <GroupedList
            header={
              !isSearching && (
                <Card onPress={() => navigation.navigate('Plan')}>
                  <UsageMeter
                    label={t('team.seats')}
                    usedCount={usedSeatCount}
                    limit={limits.seatCount}
                  />
                </Card>
              )
            }
            sections={[
              buildSection(t('team.invitations'), sortBy(invitations, ['email']), searchText),
              buildSection(t('team.members'), users, searchText),
            ]}
            getKey={({id}) => id}
            renderItem={person =>
              'name' in person ? (
                <TeamMemberRow user={person} />
              ) : (
                <SentInvitationRow key={person.id} invitation={person} />
              )
            }
            empty={<NoResultsView onClear={() => setSearchText('')} />}
            footer={
              isAlone && (
                <Card padding="none">
                  <EmptyView
                    isCompact
                    illustration="team"
                    title={t('team.invite.firstTitle')}
                    message={t('team.invite.firstMessage')}
                    action={inviteAction}
                  />
                </Card>
              )
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
