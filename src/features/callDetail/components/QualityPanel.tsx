import {sumBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';

import {QUALITY_WEIGHTS, type Call, type QualityPart, type QualityScore} from '@domain';
import {Badge, Banner, Caption, ListGroup, ListRow, QueryView} from '@shared/components';

import {NoScoreCard} from './NoScoreCard';
import {ScoreRing} from './ScoreRing';
import type {CallTranscript} from '../hooks/useCallTranscript';
import {getRecordingPosition} from '../services/buildTranscriptLines';
import {formatEvidence, getPartTone, getScoreTone, PART_ICONS} from '../services/describeQuality';

interface EvidenceProps {
  call: Call;
  onPlayFrom?: (positionMs: number) => void;
}

function PartRow({part, call, onPlayFrom}: EvidenceProps & {part: QualityPart}) {
  const {t} = useTranslation();
  const maxPoints = QUALITY_WEIGHTS[part.name];
  const tone = getPartTone(part.points / maxPoints);
  const startMs = 'startMs' in part ? part.startMs : null;
  return (
    <ListRow
      icon={PART_ICONS[part.name]}
      tone={tone}
      title={t(`callDetail.quality.parts.${part.name}`)}
      subtitle={formatEvidence(part)}
      trailing={<Badge tone={tone} label={`${part.points}/${maxPoints}`} />}
      onPress={
        onPlayFrom && startMs !== null
          ? () => onPlayFrom(getRecordingPosition(call, startMs))
          : undefined
      }
    />
  );
}

function ScoreBreakdown({
  quality: {score, parts},
  ...props
}: EvidenceProps & {quality: QualityScore}) {
  const {t} = useTranslation();
  return (
    <>
      <ListGroup>
        <ListRow
          leading={<ScoreRing score={score} />}
          title={t(`callDetail.quality.ratings.${getScoreTone(score)}`)}
          subtitle={t('callDetail.quality.pointsSummary', {
            points: sumBy(parts, ({points}) => points),
            maxPoints: sumBy(parts, ({name}) => QUALITY_WEIGHTS[name]),
          })}
        />
        {parts.map(part => (
          <PartRow key={part.name} part={part} {...props} />
        ))}
      </ListGroup>
      <Caption align="center">{t('callDetail.quality.languageNote')}</Caption>
    </>
  );
}

export function QualityPanel({transcript, ...props}: EvidenceProps & {transcript: CallTranscript}) {
  const {t} = useTranslation();
  const {query, pendingStage} = transcript;
  const flagReason = props.call.flagged && query.data?.flagReasons[0];
  const emptyKey = pendingStage === 'processing' ? 'transcript.processing' : 'quality.absent';

  const emptyView = (
    <NoScoreCard
      title={t(`callDetail.${emptyKey}.title`)}
      message={t(`callDetail.${emptyKey}.message`)}
    />
  );

  return (
    <>
      {flagReason && (
        <Banner
          tone="danger"
          icon="flag"
          title={t(`callDetail.quality.flagReasons.${flagReason}`)}
        />
      )}
      <QueryView query={{...query, data: query.data?.quality}} empty={emptyView} isCompact>
        {quality => <ScoreBreakdown quality={quality} {...props} />}
      </QueryView>
    </>
  );
}
