import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useCommand, useSendCommand} from '@core/data';
import type {MonitorMode} from '@domain';
import {useStartCall} from '@features/call';
import {useConfirm} from '@shared/components';

/** selectMode joins the call, or switches mode on the open leg if activeMode is set. */
export function useModeSelection(callId: string, activeMode: MonitorMode | undefined) {
  const {t} = useTranslation();
  const sendCommand = useSendCommand();
  const requestConfirmation = useConfirm();
  const {startCall, callingBlock} = useStartCall();
  const setMode = useCommand('setMonitorMode');
  const [pendingMode, setPendingMode] = useState<MonitorMode | null>(null);

  function confirmBarge() {
    return requestConfirmation({
      title: t('monitor.confirmBarge.title'),
      message: t('monitor.confirmBarge.message'),
      confirmLabel: t('monitor.modes.barge.title'),
    });
  }

  async function selectMode(mode: MonitorMode) {
    if (pendingMode || mode === activeMode || (mode === 'barge' && !(await confirmBarge()))) {
      return;
    }
    setPendingMode(mode);
    await (activeMode
      ? setMode.execute({callId, mode})
      : startCall(() => sendCommand('startMonitoring', {callId, mode})));
    setPendingMode(null);
  }

  return {selectMode, pendingMode, isBlocked: callingBlock !== null && !activeMode && !pendingMode};
}
