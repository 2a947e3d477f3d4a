import {useTranslation} from 'react-i18next';

import {useHasRole} from '@core/session';
import {useWorkspace, useWorkspaceSettings} from '@core/workspace';
import type {Call} from '@domain';
import {getCustomerName} from '@features/call';
import {describeCallResult} from '@features/history';
import {Avatar, Badge, Caption, Card, Column, Row, RowTitle, Text} from '@shared/components';
import {useNow} from '@shared/hooks';
import {formatDayAndTime, getFirstName, joinDetails} from '@shared/utils';

import {CustomerActions} from './CustomerActions';
import {ScoreRing} from './ScoreRing';
import {SentimentBadge} from './SentimentBadge';
import type {CallTranscript} from '../hooks/useCallTranscript';
import {listNoteRows} from '../services/callMetadata';

interface CallSummaryCardProps {
  call: Call;
  transcript: CallTranscript;
  onPressKeywords?: () => void;
}

export function CallSummaryCard({call, transcript, onPressKeywords}: CallSummaryCardProps) {
  const {t} = useTranslation();
  const {timezone} = useWorkspace();
  const now = useNow();
  const hasFlagButton = useHasRole('supervisor');
  const result = describeCallResult(call, useWorkspaceSettings().dispositions);
  const sentiment = transcript.query.data?.sentiment;

  return (
    <Card>
      <Row>
        <Avatar name={call.contactName} />
        <Column flex={1} gap="xxs">
          <RowTitle role="heading">{getCustomerName(call)}</RowTitle>
          <Caption>
            {joinDetails(
              formatDayAndTime(call.startedAt, timezone, now),
              getFirstName(call.agentName),
              call.queueName,
            )}
          </Caption>
        </Column>
        {call.qaScore !== null && <ScoreRing score={call.qaScore} />}
      </Row>
      <Row gap="xs" isWrapping>
        <Badge tone={result.tone} label={result.label} />
        {sentiment && <SentimentBadge sentiment={sentiment} />}
        {transcript.hitCount > 0 && (
          <Badge
            tone="warning"
            icon="alert-outline"
            label={t('callDetail.keywordCount', {count: transcript.hitCount})}
            onPress={onPressKeywords}
          />
        )}
        {call.flagged && !hasFlagButton && (
          <Badge tone="danger" icon="flag" label={t('history.filters.flagged')} />
        )}
      </Row>
      {listNoteRows(call).map(({label, value}, index) => (
        <Caption key={index} selectable>
          <Text weight="semibold">{label}: </Text>
          {value}
        </Caption>
      ))}
      <CustomerActions call={call} />
    </Card>
  );
}
