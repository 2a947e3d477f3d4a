import {useTranslation} from 'react-i18next';

import {useCommand} from '@core/data';
import type {Call} from '@domain';
import {Badge, IconButton} from '@shared/components';

function getBadgeState({recordingState, policy}: Call) {
  if (recordingState === 'paused') {
    return policy.isRecorded ? 'paused' : 'transcriptPaused';
  }
  return recordingState === 'recording' || recordingState === 'transcribing'
    ? recordingState
    : null;
}

export function RecordingBadge({call}: {call: Call}) {
  const {t} = useTranslation();
  const {execute, isPending} = useCommand('setRecordingPaused');
  const state = getBadgeState(call);
  if (!state) {
    return null;
  }
  const isPaused = call.recordingState === 'paused';
  const tone = isPaused ? 'warning' : 'danger';
  return (
    <>
      <Badge tone={tone} dotTone={tone} label={t(`call.recording.${state}.label`)} />
      <IconButton
        icon={isPaused ? 'record-circle-outline' : 'pause-circle-outline'}
        label={t(`call.recording.${state}.action`)}
        size={28}
        isLoading={isPending}
        onPress={() => execute({callId: call.id, isPaused: !isPaused})}
      />
    </>
  );
}
