import {useTranslation} from 'react-i18next';

import type {Call} from '@domain';
import {Card, ErrorBanner, ListGroup, ListRow, PlayerControls, Spinner} from '@shared/components';

import type {CallPlayer} from '../hooks/useCallPlayer';

const STATE_STYLES = {
  live: {icon: 'record-circle-outline', tone: 'danger'},
  processing: {icon: 'waveform', tone: 'primary'},
  offline: {icon: 'cloud-off-outline', tone: 'neutral'},
  unanswered: {icon: 'microphone-off', tone: 'neutral'},
  disabled: {icon: 'microphone-off', tone: 'neutral'},
  missing: {icon: 'microphone-off', tone: 'warning'},
} as const;

function getUnplayableState(call: Call): keyof typeof STATE_STYLES {
  if (call.recording || call.voicemail) {
    return 'offline';
  }
  if (call.awaitsRecording) {
    return 'processing';
  }
  if (call.answeredAt === null && call.endedAt !== null) {
    return 'unanswered';
  }
  if (!call.policy.isRecorded) {
    return 'disabled';
  }
  return call.endedAt === null ? 'live' : 'missing';
}

interface RecordingCardProps {
  call: Call;
  player: CallPlayer;
  hitPositionsMs: number[];
}

export function RecordingCard({
  call,
  player: {controls, error, playFrom},
  hitPositionsMs,
}: RecordingCardProps) {
  const {t} = useTranslation();
  if (!playFrom) {
    const state = getUnplayableState(call);
    return (
      <ListGroup>
        <ListRow
          {...STATE_STYLES[state]}
          title={t(`callDetail.recording.${state}.title`)}
          subtitle={t(`callDetail.recording.${state}.message`)}
          trailing={state === 'processing' && <Spinner />}
        />
      </ListGroup>
    );
  }
  return (
    <Card>
      <PlayerControls {...controls} markerTimes={hitPositionsMs} />
      <ErrorBanner error={error} onRetry={controls.onTogglePlay} />
    </Card>
  );
}
