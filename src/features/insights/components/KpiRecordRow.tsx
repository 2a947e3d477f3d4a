import {useTranslation} from 'react-i18next';

import {usePhoneNumbers, useWorkspace, useWorkspaceSettings} from '@core/workspace';
import {canPlaceCalls, NO_DISPOSITION_ID, type KpiRecord} from '@domain';
import {getCustomerName, useStartCall} from '@features/call';
import {getDispositionLabel} from '@features/history';
import {Avatar, Badge, Button, ListRow} from '@shared/components';
import {useIsSmallScreen} from '@shared/hooks';
import {formatDuration, formatTimeOfDay, joinDetails} from '@shared/utils';

interface KpiRecordRowProps {
  record: KpiRecord;
  /** False if the screen's title already names the outcome. */
  isOutcomeVisible: boolean;
  onPress?: () => void;
}

/** Dials from the number that the customer called, unless the workspace has since released it. */
function CallBackButton({record, phone}: {record: KpiRecord; phone: string}) {
  const {t} = useTranslation();
  const {placeCall, callingBlock, isPending} = useStartCall();
  const calledNumber = usePhoneNumbers()
    .data?.filter(canPlaceCalls)
    .find(({id}) => id === record.callerIdNumberId);
  return (
    <Button
      label={t('insights.calls.callBack')}
      aria-label={t('insights.calls.callBackName', {name: getCustomerName(record)})}
      size="small"
      variant="tinted"
      isLoading={isPending}
      isDisabled={callingBlock !== null}
      onPress={() => placeCall(phone, calledNumber?.id)}
    />
  );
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

export function KpiRecordRow({record, isOutcomeVisible, onPress}: KpiRecordRowProps) {
  const {t} = useTranslation();
  const {timezone} = useWorkspace();
  const isSmallScreen = useIsSmallScreen();
  const {outcome, customerPhone, waitSeconds, handleSeconds, disposition} = record;
  const isAnswered = outcome === 'answered';
  return (
    <ListRow
      leading={!isSmallScreen && <Avatar name={record.contactName} />}
      title={getCustomerName(record)}
      subtitle={joinDetails(
        formatTimeOfDay(record.countedAt, timezone),
        isOutcomeVisible && !isAnswered && t(`insights.categories.${outcome}`),
        record.queueName,
        waitSeconds > 0 && t('insights.calls.waited', {duration: formatDuration(waitSeconds)}),
        record.agentName,
        handleSeconds !== null && formatDuration(handleSeconds),
      )}
      trailing={
        disposition &&
        disposition !== NO_DISPOSITION_ID && <DispositionBadge dispositionId={disposition} />
      }
      action={
        !isAnswered &&
        customerPhone && <CallBackButton key={record.id} record={record} phone={customerPhone} />
      }
      onPress={onPress}
    />
  );
}
