import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useCommand} from '@core/data';
import type {DialerMode, DialerSession} from '@domain';
import {useConfirm} from '@shared/components';

export function useSessionAdminActions({id: sessionId, state, mode}: DialerSession) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const updateCommand = useCommand('updateDialerSession');
  const pauseCommand = useCommand('pauseDialerSession');
  const finishCommand = useCommand('finishDialerSession');
  const deleteCommand = useCommand('deleteDialerSession');

  const confirmRemoval = (action: 'finish' | 'delete') =>
    requestConfirmation({
      title: t(`dialer.session.${action}Title`),
      message: t(`dialer.session.${action}Message`),
      confirmLabel: t(`dialer.session.${action}`),
      isDestructive: true,
    });

  const confirmModeChange = (nextMode: DialerMode) =>
    requestConfirmation({
      title: t('dialer.session.switchTitle', {mode: t(`dialer.modes.${nextMode}`)}),
      message: t('dialer.session.switchMessage'),
      confirmLabel: t('dialer.session.switch'),
    });

  return {
    isPending: pauseCommand.isPending || finishCommand.isPending || deleteCommand.isPending,
    pauseSession: () => pauseCommand.execute({sessionId}),
    async changeMode(nextMode: DialerMode) {
      if (nextMode !== mode && (state !== 'running' || (await confirmModeChange(nextMode)))) {
        await updateCommand.execute({sessionId, changes: {mode: nextMode}});
      }
    },
    async finishSession() {
      if (await confirmRemoval('finish')) {
        await finishCommand.execute({sessionId});
      }
    },
    async deleteSession() {
      if (
        (await confirmRemoval('delete')) &&
        (await deleteCommand.execute({sessionId})).isSuccess
      ) {
        navigation.goBack();
      }
    },
  };
}
