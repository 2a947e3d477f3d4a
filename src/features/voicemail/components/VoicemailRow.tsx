import {useSession} from '@core/session';
import {SECOND_MS, type Voicemail} from '@domain';
import {Avatar, Badge, ListRow} from '@shared/components';
import {formatDuration, formatTimeOfDay, getDeviceTimezone, joinDetails} from '@shared/utils';

import {formatCallerName, formatVoicemailSource} from '../services/formatVoicemail';

export function VoicemailRow({voicemail, onPress}: {voicemail: Voicemail; onPress: () => void}) {
  const {userId} = useSession();
  const {contactName, transcriptText, receivedAt, recording, isHandled} = voicemail;
  return (
    <ListRow
      leading={<Avatar name={contactName} />}
      title={formatCallerName(voicemail)}
      subtitle={joinDetails(formatVoicemailSource(voicemail, userId), transcriptText)}
      subtitleLineCount={2}
      value={formatTimeOfDay(receivedAt, getDeviceTimezone())}
      trailing={
        <Badge
          tone={isHandled ? 'neutral' : 'primary'}
          icon="play"
          label={formatDuration(recording.durationMs / SECOND_MS)}
        />
      }
      onPress={onPress}
    />
  );
}
