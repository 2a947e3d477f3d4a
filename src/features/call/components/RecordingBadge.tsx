import {useTranslation} from 'react-i18next';

import {useCommand} from '@core/data';
import type {Call} from '@domain';
import {Badge, IconButton} from '@shared/components';

const BADGE_STYLES = {
  recording: {tone: 'danger', actionIcon: 'pause-circle-outline'},
  paused: {tone: 'warning', actionIcon: 'record-circle-outline'},
} as const;

export function RecordingBadge({call: {id, recordingState}}: {call: Call}) {
  const {t} = useTranslation();
  const {execute, isPending} = useCommand('setRecordingPaused');
  if (recordingState !== 'recording' && recordingState !== 'paused') {
    return null;
  }
  const {tone, actionIcon} = BADGE_STYLES[recordingState];
  return (
    <>
      <Badge tone={tone} dotTone={tone} label={t(`call.recording.${recordingState}.label`)} />
      <IconButton
        icon={actionIcon}
        label={t(`call.recording.${recordingState}.action`)}
        size={28}
        isLoading={isPending}
        onPress={() => execute({callId: id, isPaused: recordingState === 'recording'})}
      />
    </>
  );
}
