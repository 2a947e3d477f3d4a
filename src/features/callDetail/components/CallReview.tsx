import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {ReadDocument} from '@core/backend';
import {useCollection} from '@core/data';
import {useHasRole} from '@core/session';
import type {Call} from '@domain';
import {ErrorBanner, ScreenBody, SegmentedControl} from '@shared/components';
import {hasErrorCode} from '@shared/i18n';

import {CallEventsPanel} from './CallEventsPanel';
import {CallSummaryCard} from './CallSummaryCard';
import {CommentComposer} from './CommentComposer';
import {CommentSection} from './CommentSection';
import {CommentSheet} from './CommentSheet';
import {QualityPanel} from './QualityPanel';
import {RecordingCard} from './RecordingCard';
import {ReviewList} from './ReviewList';
import {TranscriptNotice} from './TranscriptNotice';
import {useCallPlayer} from '../hooks/useCallPlayer';
import {useCallTranscript} from '../hooks/useCallTranscript';
import {mergeAnnotations} from '../services/mergeAnnotations';

const TABS = ['transcript', 'quality', 'callEvents'] as const;

export function CallReview({call, startMs}: {call: Call; startMs?: number}) {
  const {t} = useTranslation();
  const isSupervisor = useHasRole('supervisor');
  // A call that was not answered has little to show besides its callEvents.
  const hasSpeech = call.answeredAt !== null || call.voicemail !== null;
  const [tab, setTab] = useState<(typeof TABS)[number]>(hasSpeech ? 'transcript' : 'callEvents');
  const [editedComment, setEditedComment] = useState<ReadDocument<'reviewComments'> | null>(null);
  const player = useCallPlayer(call, startMs);
  const transcript = useCallTranscript(call);
  const comments = useCollection('reviewComments', {where: [['callId', '==', call.id]]});
  const annotations = useMemo(
    () => (tab === 'transcript' ? mergeAnnotations(transcript.lines, comments.data) : []),
    [comments.data, tab, transcript.lines],
  );
  const liveLine = transcript.pendingStage === 'live' ? transcript.lines.at(-1) : undefined;
  const positionMs = player.positionMs ?? liveLine?.positionMs ?? null;
  const actions = {onPlayFrom: player.playFrom, onEditComment: setEditedComment};

  function seekToNextHit() {
    const {hitPositionsMs} = transcript;
    const nextPositionMs = hitPositionsMs.find(hitMs => hitMs > (player.positionMs ?? -1));
    setTab('transcript');
    player.controls.onSeek(nextPositionMs ?? hitPositionsMs[0] ?? 0);
  }

  const blocks = {
    summary: (
      <CallSummaryCard
        call={call}
        transcript={transcript}
        onPressKeywords={player.playFrom && seekToNextHit}
      />
    ),
    recording: (
      <RecordingCard call={call} player={player} hitPositionsMs={transcript.hitPositionsMs} />
    ),
    panel: (
      <>
        <SegmentedControl
          label={t('callDetail.title')}
          options={TABS.map(value => ({value, label: t(`callDetail.tabs.${value}`)}))}
          value={tab}
          onChange={setTab}
        />
        {!hasErrorCode(comments.error, 'offline') && (
          <ErrorBanner error={comments.error} onRetry={comments.retry} />
        )}
        {tab === 'transcript' && <TranscriptNotice transcript={transcript} />}
        {tab === 'quality' && (
          <QualityPanel call={call} transcript={transcript} onPlayFrom={player.playFrom} />
        )}
        {tab === 'callEvents' && <CallEventsPanel call={call} />}
        {tab !== 'transcript' && <CommentSection comments={comments.data} {...actions} />}
      </>
    ),
  };

  return (
    <ScreenBody
      layout="fixed"
      footer={isSupervisor && <CommentComposer callId={call.id} positionMs={positionMs} />}>
      <ReviewList blocks={blocks} annotations={annotations} positionMs={positionMs} {...actions} />
      {editedComment && (
        <CommentSheet comment={editedComment} onClosed={() => setEditedComment(null)} />
      )}
    </ScreenBody>
  );
}
