import {useTranslation} from 'react-i18next';

import {useIsOnline} from '@core/data';
import {useCurrentUser, useQueues} from '@core/workspace';
import {getDisplayedStatus} from '@features/presence';
import {Headline} from '@shared/components';
import {useNow} from '@shared/hooks';
import {formatSentenceList, getFirstName} from '@shared/utils';

import {useLongestIdleQueues} from '../hooks/useLongestIdleQueues';

function getDayPeriod(hour: number) {
  if (hour < 5 || hour >= 18) {
    return 'evening';
  }
  return hour < 12 ? 'morning' : 'afternoon';
}

function useStatusSummary(): string {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const user = useCurrentUser();
  const {data: queues = []} = useQueues();
  const nextQueueNames = useLongestIdleQueues().map(({name}) => name);
  const status = getDisplayedStatus(user);
  const queueNames = queues.filter(({id}) => user.queueIds.includes(id)).map(({name}) => name);

  if (!isOnline) {
    return t('home.summary.disconnected');
  }
  if (user.activity) {
    return t('home.summary.afterCall', {status: t(`presence.statuses.${user.requestedStatus}`)});
  }
  if (status === 'available' && user.queueIds.length === 0) {
    return t('home.summary.noQueues');
  }
  if (status === 'available' && nextQueueNames.length > 0) {
    return t('home.summary.longestIdle', {queueNames: formatSentenceList(nextQueueNames)});
  }
  if (status === 'available' && queueNames.length > 0) {
    return t('home.summary.queues', {queueNames: formatSentenceList(queueNames)});
  }
  return t(`home.summary.${status}`);
}

export function Greeting() {
  const {t} = useTranslation();
  const firstName = getFirstName(useCurrentUser().name);
  const dayPeriod = getDayPeriod(new Date(useNow()).getHours());
  const summary = useStatusSummary();
  return <Headline title={t(`home.greeting.${dayPeriod}`, {firstName})} subtitle={summary} />;
}
