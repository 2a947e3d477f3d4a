import {compact} from 'es-toolkit';
import {useTranslation} from 'react-i18next';

import {useWorkspace, useWorkspaceSettings} from '@core/workspace';
import {NO_DISPOSITION_ID, type KpiRecord} from '@domain';
import {getCustomerName} from '@features/call';
import {getDispositionLabel} from '@features/history';
import {Avatar, Badge, ListRow, Text} from '@shared/components';
import {useIsSmallScreen, useNow} from '@shared/hooks';
import {i18n} from '@shared/i18n';
import {
  formatDuration,
  formatRelativeTime,
  formatTimeOfDay,
  getFirstName,
  joinDetails,
} from '@shared/utils';

import {CallBackButton} from './CallBackButton';
import {useReachedAt} from '../hooks/useReachedAt';

interface KpiRecordRowProps {
  record: KpiRecord;
  /** False if the screen's title already names the outcome. */
  isOutcomeVisible: boolean;
  onPress?: () => void;
}

function DispositionBadge({dispositionId}: {dispositionId: string}) {
  const {dispositions} = useWorkspaceSettings();
  const isConversion = dispositions.find(({id}) => id === dispositionId)?.isConversion;
  return (
    <Badge
      label={getDispositionLabel(dispositions, dispositionId)}
      tone={isConversion ? 'success' : 'neutral'}
    />
  );
}

/** Renders its own line inside the row's subtitle. */
function ReachedNote({record}: {record: KpiRecord}) {
  const {t} = useTranslation();
  const now = useNow();
  const reachedAt = useReachedAt(record);
  if (reachedAt === null) {
    return null;
  }
  return (
    <Text color="success" weight="medium">
      {`\n${t('insights.calls.reached', {time: formatRelativeTime(reachedAt, now)})}`}
    </Text>
  );
}

function formatSubtitle(record: KpiRecord, timezone: string, isOutcomeVisible: boolean): string {
  const {outcome, waitSeconds, handleSeconds, agentName} = record;
  const context = joinDetails(
    formatTimeOfDay(record.countedAt, timezone),
    record.queueName,
    agentName && getFirstName(agentName),
  );
  if (isOutcomeVisible && outcome !== 'answered') {
    const label = i18n.t(`insights.categories.${outcome}`);
    const duration = formatDuration(waitSeconds);
    return `${context}\n${waitSeconds > 0 ? i18n.t('insights.calls.endedAfter', {label, duration}) : label}`;
  }
  const result = joinDetails(
    record.direction === 'outbound' && i18n.t('insights.categories.outbound'),
    waitSeconds > 0 && i18n.t('insights.calls.waited', {duration: formatDuration(waitSeconds)}),
    handleSeconds !== null &&
      i18n.t('insights.calls.handled', {duration: formatDuration(handleSeconds)}),
  );
  return compact([context, result]).join('\n');
}

export function KpiRecordRow({record, isOutcomeVisible, onPress}: KpiRecordRowProps) {
  const {timezone} = useWorkspace();
  const isSmallScreen = useIsSmallScreen();
  const {outcome, customerPhone, disposition} = record;
  return (
    <ListRow
      leading={!isSmallScreen && <Avatar name={record.contactName} />}
      title={getCustomerName(record)}
      subtitle={
        <>
          {formatSubtitle(record, timezone, isOutcomeVisible)}
          <ReachedNote record={record} />
        </>
      }
      trailing={
        disposition &&
        disposition !== NO_DISPOSITION_ID && <DispositionBadge dispositionId={disposition} />
      }
      action={
        outcome !== 'answered' &&
        customerPhone && <CallBackButton key={record.id} record={record} phone={customerPhone} />
      }
      onPress={onPress}
    />
  );
}
