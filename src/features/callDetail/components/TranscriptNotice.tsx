import {useTranslation} from 'react-i18next';

import {Banner, Card, EmptyView, ErrorView} from '@shared/components';

import {TranscriptSkeleton} from './CallReviewSkeleton';
import type {CallTranscript} from '../hooks/useCallTranscript';

/** Says why the transcript's lines are missing or incomplete. */
export function TranscriptNotice({
  transcript: {query, pendingStage, lines},
}: {
  transcript: CallTranscript;
}) {
  const {t} = useTranslation();
  if (lines.length > 0) {
    return query.data?.isTruncated && <Banner message={t('callDetail.transcript.truncated')} />;
  }
  if (query.isLoading) {
    return <TranscriptSkeleton />;
  }
  const state = pendingStage ?? 'absent';
  return (
    <Card>
      {query.error ? (
        <ErrorView error={query.error} onRetry={query.retry} isCompact />
      ) : (
        <EmptyView
          illustration="messages"
          title={t(`callDetail.transcript.${state}.title`)}
          message={t(`callDetail.transcript.${state}.message`)}
          isCompact
        />
      )}
    </Card>
  );
}
