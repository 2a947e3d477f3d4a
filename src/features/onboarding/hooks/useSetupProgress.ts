import {useTranslation} from 'react-i18next';

import {combineResults, useCollection, type QueryResult} from '@core/data';
import type {RouteLink} from '@core/registry';
import {usePhoneNumbers, useQueues, useUsers, useWorkspace} from '@core/workspace';
import {isInvitationPending, listVoiceNumbers} from '@domain';
import {formatNumberList} from '@features/routeTargets';
import {useNow} from '@shared/hooks';
import {formatList, formatTimezone, joinDetails} from '@shared/utils';

export interface SetupStep {
  name: 'workspace' | 'number' | 'queue' | 'team' | 'contacts';
  /** What has been set up. Empty until the step is done. */
  summary: string;
  link?: RouteLink;
}

export interface SetupProgress {
  steps: SetupStep[];
  doneCount: number;
  hasAssignedNumber: boolean;
  firstNumberId: string | undefined;
}

/** Derives each step from the workspace's data, so it is done wherever the admin did it. */
export function useSetupProgress(): QueryResult<SetupProgress> {
  const {t} = useTranslation();
  const workspace = useWorkspace();
  const now = useNow();
  const result = combineResults({
    numbers: usePhoneNumbers(),
    queues: useQueues(),
    users: useUsers(),
    invitations: useCollection('invitations', {}),
    contacts: useCollection('contacts', {limit: 1}),
  });
  if (!result.data) {
    return {...result, data: undefined};
  }

  const {queues, users, invitations, contacts} = result.data;
  const hasPendingInvitation = invitations.some(invitation => isInvitationPending(invitation, now));
  const invitationSummary = hasPendingInvitation ? t('onboarding.invited') : '';
  const numbers = listVoiceNumbers(result.data.numbers);
  const steps: SetupStep[] = [
    {name: 'workspace', summary: joinDetails(workspace.name, formatTimezone(workspace.timezone))},
    {
      name: 'number',
      summary: formatNumberList(numbers),
      link: {name: numbers.length > 0 ? 'Numbers' : 'BuyNumber'},
    },
    {
      name: 'queue',
      summary: formatList(queues.map(({name}) => name)),
      link: queues.length > 0 ? {name: 'Queues'} : {name: 'QueueEditor', params: {}},
    },
    {
      name: 'team',
      summary:
        users.length > 1 ? t('onboarding.teamSize', {size: users.length}) : invitationSummary,
      link: {name: users.length > 1 || hasPendingInvitation ? 'Team' : 'InviteMember'},
    },
    {
      name: 'contacts',
      summary: contacts.length > 0 ? t('onboarding.contactsAdded') : '',
      link: {name: 'ContactImport'},
    },
  ];
  const data = {
    steps,
    doneCount: steps.filter(({summary}) => summary).length,
    hasAssignedNumber: numbers.some(({assignedTo}) => assignedTo),
    firstNumberId: numbers[0]?.id,
  };
  return {...result, data};
}
