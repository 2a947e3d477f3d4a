import {groupBy} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {RouteProps} from '@core/registry';
import {useQueues, useUsers} from '@core/workspace';
import type {User} from '@domain';
import {
  GroupedList,
  ListSkeleton,
  NoResultsView,
  QueryView,
  Screen,
  SearchField,
  type ListSection,
} from '@shared/components';
import {matchesSearch} from '@shared/utils';

import {MemberRow} from '../components/MemberRow';
import {
  formatStatusGroup,
  getStatusGroup,
  sortByStatus,
  STATUS_GROUPS,
} from '../services/teamStatus';

function buildSections(users: User[]): ListSection<User>[] {
  const usersByGroup: Partial<Record<string, User[]>> = groupBy(
    sortByStatus(users),
    getStatusGroup,
  );
  return STATUS_GROUPS.map(group => {
    const items = usersByGroup[group] ?? [];
    return {title: formatStatusGroup(group), count: items.length, items};
  });
}

/** Every member of the workspace, or of one queue, by status. */
export function TeamStatusScreen({route}: RouteProps<'TeamStatus'>) {
  const {queueId} = route.params;
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');
  const queueName = useQueues().data?.find(({id}) => id === queueId)?.name;

  function isListed({name, queueIds}: User): boolean {
    return matchesSearch(name, searchText) && (queueId === undefined || queueIds.includes(queueId));
  }

  return (
    <Screen
      title={t('dashboard.team.title')}
      subtitle={queueName}
      layout="fixed"
      toolbar={<SearchField value={searchText} onChangeText={setSearchText} />}>
      <QueryView query={useUsers()} skeleton={<ListSkeleton leading="avatar" />}>
        {users => (
          <GroupedList
            sections={buildSections(users.filter(isListed))}
            getKey={({id}) => id}
            renderItem={user => <MemberRow user={user} />}
            empty={<NoResultsView onClear={() => setSearchText('')} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
