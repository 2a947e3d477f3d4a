import {useNavigation} from '@react-navigation/native';
import {meanBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';

import {useCollection} from '@core/data';
import {findTrainingNeeds, type QualityRecord, type TrainingNeed} from '@domain';
import {Badge, ListGroup, ListRow, ListSkeleton, QueryView, Section} from '@shared/components';
import {formatPercent} from '@shared/utils';

import {NoScoreCard} from './NoScoreCard';
import {ScoreRing} from './ScoreRing';
import {getPartTone, PART_ICONS} from '../services/describeQuality';

const RECORD_COUNT = 50;

function TrainingNeedRow({need}: {need: TrainingNeed}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {name, share, scoredCount, shortfallCount, worstCallId} = need;
  const calls = t('callDetail.training.callShare', {count: scoredCount, shortfallCount});
  return (
    <ListRow
      icon={PART_ICONS[name]}
      tone={getPartTone(share)}
      title={t(`callDetail.quality.parts.${name}`)}
      subtitle={t(`callDetail.training.shortfalls.${name}`, {calls})}
      trailing={<Badge tone={getPartTone(share)} label={formatPercent(share)} />}
      hasChevron
      onPress={() => navigation.navigate('CallDetail', {callId: worstCallId})}
    />
  );
}

function TrainingNeedList({records}: {records: QualityRecord[]}) {
  const {t} = useTranslation();
  const needs = findTrainingNeeds(records);
  return (
    <ListGroup>
      <ListRow
        title={t('callDetail.training.average')}
        subtitle={t('callDetail.training.basis', {count: records.length})}
        trailing={<ScoreRing score={Math.round(meanBy(records, ({score}) => score))} />}
      />
      {needs.map(need => (
        <TrainingNeedRow key={need.name} need={need} />
      ))}
      {needs.length === 0 && (
        <ListRow
          icon="check-circle-outline"
          tone="success"
          title={t('callDetail.training.strong.title')}
          subtitle={t('callDetail.training.strong.message')}
        />
      )}
    </ListGroup>
  );
}

/** An agent's weakest quality parts in their latest scored calls. Each opens its worst call. */
export function TrainingNeedsCard({userId}: {userId: string}) {
  const {t} = useTranslation();
  const query = useCollection('qualityRecords', {
    where: [['agentId', '==', userId]],
    orderBy: [['endedAt', 'desc']],
    limit: RECORD_COUNT,
  });
  const emptyView = (
    <NoScoreCard
      title={t('callDetail.training.empty.title')}
      message={t('callDetail.training.empty.message')}
    />
  );
  return (
    <Section title={t('callDetail.training.title')}>
      <QueryView query={query} skeleton={<ListSkeleton rowCount={3} />} empty={emptyView} isCompact>
        {records => <TrainingNeedList records={records} />}
      </QueryView>
    </Section>
  );
}
