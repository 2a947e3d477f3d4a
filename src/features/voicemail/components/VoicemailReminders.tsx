import {useTranslation} from 'react-i18next';

import {useReminders} from '@core/reminders';
import {useSession} from '@core/session';
import {DAY_MS} from '@domain';
import {useNow} from '@shared/hooks';

import {useVoicemails} from '../hooks/useVoicemails';
import {formatCallerName} from '../services/formatVoicemail';

const MAX_REMINDER_AGE_MS = DAY_MS;

/** A supervisor is notified of their own voicemail, and of voicemail that no agent can read. */
export function VoicemailReminders() {
  const {t} = useTranslation();
  const {userId} = useSession();
  const now = useNow();
  const voicemails = useVoicemails({isHandled: false}).data?.filter(
    ({participantIds, receivedAt}) =>
      (participantIds.includes(userId) || participantIds.length === 0) &&
      now - receivedAt < MAX_REMINDER_AGE_MS,
  );

  useReminders(
    'voicemail',
    voicemails?.map(voicemail => ({
      id: `voicemail:${voicemail.id}`,
      title: t('voicemail.notification', {name: formatCallerName(voicemail)}),
      body: voicemail.transcriptText ?? t('voicemail.noTranscript'),
      route: {name: 'Voicemails', params: {voicemailId: voicemail.id}},
    })),
  );

  return null;
}
