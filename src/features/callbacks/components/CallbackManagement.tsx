import {useTranslation} from 'react-i18next';

import {useCommand} from '@core/data';
import type {Callback} from '@domain';
import {DateTimeField, ListGroup, ListRow, useConfirm, useToast} from '@shared/components';
import {getDeviceTimezone, getWallClock, parseWallClock} from '@shared/utils';

import {useCallbackNow} from '../hooks/useOpenCallbacks';
import {formatCallbackName} from '../services/formatCallback';

interface CallbackManagementProps {
  callback: Callback;
  onCancelled: () => void;
}

export function CallbackManagement({callback, onCancelled}: CallbackManagementProps) {
  const {t} = useTranslation();
  const {showSuccess} = useToast();
  const requestConfirmation = useConfirm();
  const reschedule = useCommand('rescheduleCallback');
  const cancel = useCommand('cancelCallback');
  const now = useCallbackNow();
  const timezone = getDeviceTimezone();
  const {id: callbackId, dueAt} = callback;
  const isPending = reschedule.isPending || cancel.isPending;

  async function rescheduleCallback(wallClock: string) {
    const input = {callbackId, dueAt: parseWallClock(wallClock, timezone)};
    if ((await reschedule.execute(input)).isSuccess) {
      showSuccess(t('callbacks.reschedule.saved'));
    }
  }

  async function cancelCallback() {
    const isConfirmed = await requestConfirmation({
      title: t('callbacks.cancel.title'),
      message: t('callbacks.cancel.message', {name: formatCallbackName(callback)}),
      confirmLabel: t('callbacks.cancel.label'),
      cancelLabel: t('callbacks.cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed && (await cancel.execute({callbackId})).isSuccess) {
      onCancelled();
      showSuccess(t('callbacks.cancel.done'));
    }
  }

  return (
    <ListGroup variant="outlined">
      <DateTimeField
        mode="datetime"
        variant="row"
        label={t('callbacks.reschedule.label')}
        placeholder={t('callbacks.reschedule.placeholder')}
        value={dueAt === null ? null : getWallClock(dueAt, timezone, 'datetime')}
        minDate={getWallClock(now, timezone, 'date')}
        isDisabled={isPending}
        onChange={rescheduleCallback}
      />
      <ListRow
        icon="phone-cancel-outline"
        title={t('callbacks.cancel.label')}
        isDestructive
        isDisabled={isPending}
        onPress={cancelCallback}
      />
    </ListGroup>
  );
}
