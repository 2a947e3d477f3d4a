import {useTranslation} from 'react-i18next';

import {useSession} from '@core/session';
import {useWorkspace} from '@core/workspace';
import type {Call, LastCallSummary} from '@domain';
import {Icon, ListGroup, ListRow} from '@shared/components';
import {useNow} from '@shared/hooks';
import {formatDayAndTime, formatDurationUnits, joinDetails} from '@shared/utils';

import {formatMenuPath} from '../formatMenuPath';

function PreviousCallRow({previousCall}: {previousCall: LastCallSummary}) {
  const {t} = useTranslation();
  const {userId} = useSession();
  const {at, agentId, agentName, queueName, durationSeconds} = previousCall;
  const time = formatDayAndTime(at, useWorkspace().timezone, useNow());
  return (
    <ListRow
      leading={<Icon name="history" color="textSecondary" />}
      title={t(`call.previousCall.${agentId === userId ? 'self' : 'other'}`, {agentName})}
      subtitle={joinDetails(time, queueName, formatDurationUnits(durationSeconds, 1))}
    />
  );
}

/** How the caller got here, and who last spoke to them. */
export function CallerHistoryCard({call}: {call: Call}) {
  if (call.menuPath.length === 0 && !call.previousCall) {
    return null;
  }
  return (
    <ListGroup>
      {call.menuPath.length > 0 && (
        <ListRow
          leading={<Icon name="sitemap-outline" color="textSecondary" />}
          title={formatMenuPath(call)}
        />
      )}
      {call.previousCall && <PreviousCallRow previousCall={call.previousCall} />}
    </ListGroup>
  );
}
