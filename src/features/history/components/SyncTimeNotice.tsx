import {useTranslation} from 'react-i18next';

import {useWorkspace} from '@core/workspace';
import {getLocalDate, type EpochMs} from '@domain';
import {Caption, Icon, Row} from '@shared/components';
import {useNow} from '@shared/hooks';
import {formatInstant, formatTimeOfDay} from '@shared/utils';

export function SyncTimeNotice({syncedAt}: {syncedAt: EpochMs}) {
  const {t} = useTranslation();
  const {timezone} = useWorkspace();
  const isToday = getLocalDate(useNow(), timezone) === getLocalDate(syncedAt, timezone);
  return (
    <Row gap="xs" justify="center">
      <Icon name="history" size={16} color="textSecondary" />
      <Caption>
        {t(isToday ? 'history.savedToday' : 'history.savedEarlier', {
          date: formatInstant(syncedAt, timezone, 'shortDate'),
          time: formatTimeOfDay(syncedAt, timezone),
        })}
      </Caption>
    </Row>
  );
}
