import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {classifySentiment, type Call} from '@domain';
import {
  buildTranscriptLines,
  SentimentBadge,
  TranscriptLineText,
  useLiveTranscript,
} from '@features/callDetail';
import {Caption, Card, ErrorBanner, LinkButton, Row, Text} from '@shared/components';
import {useIsSmallScreen} from '@shared/hooks';

function getSilenceReason({policy, recordingState, state}: Call) {
  if (!policy.isTranscribed) {
    return 'off';
  }
  if (recordingState === 'paused') {
    return 'paused';
  }
  return state === 'hold' ? 'held' : null;
}

/** The latest lines. The whole transcript is on Call detail, which also updates live. */
export function LiveTranscriptCard({call}: {call: Call}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const lineCount = useIsSmallScreen() ? 1 : 3;
  const {data: {segments = [], keywordHits = []} = {}, error, retry} = useLiveTranscript(call.id);
  const lines = buildTranscriptLines(call, {segments: segments.slice(-lineCount), keywordHits});
  const sentiment = classifySentiment(segments);
  const silenceReason = getSilenceReason(call) ?? (lines.length === 0 && !error && 'waiting');

  return (
    <Card variant="inset" padding="md" gap="sm">
      <Row gap="sm">
        <Row flex={1} gap="sm">
          <Text variant="label" color="textSecondary">
            {t('monitor.transcript.title')}
          </Text>
          {sentiment && <SentimentBadge sentiment={sentiment} />}
        </Row>
        <LinkButton
          size="small"
          label={t('common.seeAll')}
          onPress={() => navigation.navigate('CallDetail', {callId: call.id})}
        />
      </Row>
      {lines.map(line => (
        <TranscriptLineText key={line.id} line={line} />
      ))}
      {silenceReason && <Caption>{t(`monitor.transcript.${silenceReason}`)}</Caption>}
      <ErrorBanner error={error} onRetry={retry} />
    </Card>
  );
}
