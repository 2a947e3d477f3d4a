import {useTranslation} from 'react-i18next';

import type {User} from '@domain';
import {getCustomerName} from '@features/call';
import {useLiveCalls} from '@features/monitor';
import {ElapsedTime} from '@shared/components';
import {useNow} from '@shared/hooks';
import {formatRelativeTime} from '@shared/utils';

import {formatMemberActivity} from '../services/teamStatus';

/** "With Lena Weber · 3:27" or "Away · 12:05". Render it inside a Text. */
export function MemberActivity({user}: {user: User}) {
  const {t} = useTranslation();
  const now = useNow();
  const call = useLiveCalls().data?.find(({agentId}) => agentId === user.id);
  if (user.status === 'offline') {
    return t('dashboard.team.offlineSince', {time: formatRelativeTime(user.statusSince, now)});
  }
  const activity = call
    ? t('dashboard.team.withCustomer', {name: getCustomerName(call)})
    : formatMemberActivity(user);
  return (
    <>
      {`${activity} · `}
      <ElapsedTime since={user.statusSince} />
    </>
  );
}
