import {useTranslation} from 'react-i18next';

import {useSendCommand} from '@core/data';
import type {InvitationInput} from '@domain';
import {useConfirm, useToast} from '@shared/components';

/** The returned function reports whether the mail was sent, and rejects if the invitation is refused. */
export function useSendInvitation() {
  const {t} = useTranslation();
  const toast = useToast();
  const requestConfirmation = useConfirm();
  const sendCommand = useSendCommand();

  return async function sendInvitation({email, role, skills, queueIds}: InvitationInput) {
    const {isMailSent} = await sendCommand('inviteMember', {email, role, skills, queueIds});
    if (isMailSent) {
      toast.showSuccess(t('team.invite.sent'));
    } else {
      await requestConfirmation({
        title: t('team.invite.mailFailedTitle'),
        message: t('team.invite.mailFailedMessage', {email}),
        confirmLabel: t('common.done'),
        cancelLabel: null,
      });
    }
  };
}
