import {chunk} from 'es-toolkit';
import {useTranslation} from 'react-i18next';

import {useAsyncAction, useSendCommand} from '@core/data';
import {MAX_ALERTS_PER_COMMAND, type Alert} from '@domain';
import {IconButton, useConfirm} from '@shared/components';

/** Acknowledges only the alerts that were listed at the press, never one that arrives meanwhile. */
export function AcknowledgeAllButton({alerts}: {alerts: Alert[]}) {
  const {t} = useTranslation();
  const sendCommand = useSendCommand();
  const requestConfirmation = useConfirm();
  const {execute, isPending} = useAsyncAction(async () => {
    const ids = alerts.map(({id}) => id);
    const isConfirmed = await requestConfirmation({
      title: t('alerts.acknowledgeAll.title', {count: ids.length}),
      message: t('alerts.acknowledgeAll.message'),
      confirmLabel: t('alerts.acknowledge'),
    });
    if (isConfirmed) {
      for (const alertIds of chunk(ids, MAX_ALERTS_PER_COMMAND)) {
        await sendCommand('acknowledgeAlerts', {alertIds});
      }
    }
  });
  return (
    <IconButton
      icon="check-all"
      label={t('alerts.acknowledgeAll.label')}
      isLoading={isPending}
      onPress={() => execute()}
    />
  );
}
