import {useTranslation} from 'react-i18next';

import type {User} from '@domain';
import {getCustomerName} from '@features/call';
import {useLiveCalls} from '@features/monitor';
import {ElapsedTime} from '@shared/components';
import {useNow} from '@shared/hooks';
import {formatRelativeTime} from '@shared/utils';

import {formatMemberActivity, formatStatusGroup, getStatusGroup} from '../services/teamStatus';

interface MemberActivityProps {
  user: User;
  /** Leaves out an activity that would only repeat the badge. */
  hasStatusBadge?: boolean;
}

/** "With Lena Weber · 3:27" or "Away · 12:05". Render it inside a Text. */
export function MemberActivity({user, hasStatusBadge}: MemberActivityProps) {
  const {t} = useTranslation();
  const now = useNow();
  const call = useLiveCalls().data?.find(({agentId}) => agentId === user.id);
  if (user.status === 'offline') {
    return t('dashboard.team.offlineSince', {time: formatRelativeTime(user.statusSince, now)});
  }
  const activity = call
    ? t('dashboard.team.withCustomer', {name: getCustomerName(call)})
    : formatMemberActivity(user);
  const isRedundant = hasStatusBadge && activity === formatStatusGroup(getStatusGroup(user));
  return (
    <>
      {isRedundant ? `${t('dashboard.team.durationPrefix')} ` : `${activity} · `}
      <ElapsedTime since={user.statusSince} />
    </>
  );
}
