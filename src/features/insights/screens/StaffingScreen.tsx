import {uniq} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Chip, ChipRow, EmptyView, ListSkeleton, QueryView, Screen} from '@shared/components';
import {formatDateRange} from '@shared/utils';

import {ChartSkeleton} from '../components/ChartSkeleton';
import {QueueStaffing} from '../components/QueueStaffing';
import {useInsightsFilter} from '../hooks/useInsightsFilter';
import {selectTopAdvice, useStaffing} from '../hooks/useStaffing';

const skeleton = (
  <>
    <ListSkeleton rowCount={1} />
    <ChartSkeleton />
    <ListSkeleton rowCount={3} leading="none" />
  </>
);

export function StaffingScreen() {
  const {t} = useTranslation();
  const {scope, range} = useInsightsFilter();
  const [queueId, setQueueId] = useState(scope.queueId);
  const staffing = useStaffing(range);
  const estimates = staffing.data ?? [];
  const queues = uniq(estimates.map(({queue}) => queue));
  const selectedQueue =
    queues.find(({id}) => id === queueId) ?? selectTopAdvice(estimates)?.queue ?? queues[0];

  return (
    <Screen
      title={t('insights.staffing.title')}
      subtitle={formatDateRange(range)}
      toolbar={
        selectedQueue && (
          <ChipRow isScrollable>
            {queues.map(({id, name}) => (
              <Chip
                key={id}
                role="radio"
                label={name}
                isSelected={id === selectedQueue.id}
                onPress={() => setQueueId(id)}
              />
            ))}
          </ChipRow>
        )
      }>
      <QueryView
        query={{...staffing, data: selectedQueue}}
        skeleton={skeleton}
        empty={
          <EmptyView
            illustration="team"
            title={t('insights.staffing.emptyTitle')}
            message={t('insights.staffing.emptyMessage')}
          />
        }>
        {queue => (
          <QueueStaffing
            queue={queue}
            estimates={estimates.filter(estimate => estimate.queue === queue)}
          />
        )}
      </QueryView>
    </Screen>
  );
}
