import {useSession} from '@core/session';
import {useWorkspace} from '@core/workspace';
import {SECOND_MS, type Voicemail} from '@domain';
import {Avatar, Badge, ListRow} from '@shared/components';
import {formatDuration, formatTimeOfDay, joinDetails} from '@shared/utils';

import {formatCallerName, formatVoicemailSource} from '../services/formatVoicemail';

export function VoicemailRow({voicemail, onPress}: {voicemail: Voicemail; onPress: () => void}) {
  const {timezone} = useWorkspace();
  const {userId} = useSession();
  const {contactName, transcriptText, receivedAt, recording, isHandled} = voicemail;
  return (
    <ListRow
      leading={<Avatar name={contactName} />}
      title={formatCallerName(voicemail)}
      subtitle={joinDetails(formatVoicemailSource(voicemail, userId), transcriptText)}
      subtitleLineCount={2}
      value={formatTimeOfDay(receivedAt, timezone)}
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
