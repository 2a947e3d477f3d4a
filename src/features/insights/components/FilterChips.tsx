import {useTranslation} from 'react-i18next';

import {useHasRole} from '@core/session';
import {useQueues} from '@core/workspace';
import {Avatar, Chip, ChipRow, FilterChip} from '@shared/components';
import {formatDateRange} from '@shared/utils';

import {useInsightsFilter} from '../hooks/useInsightsFilter';
import {useReportAgents} from '../hooks/useReportAgents';

export function FilterChips({onPressDates}: {onPressDates: () => void}) {
  const {t} = useTranslation();
  const isSupervisor = useHasRole('supervisor');
  const {data: queues = []} = useQueues();
  const {data: users = []} = useReportAgents();
  const {period, scope, updateFilter} = useInsightsFilter();
  const periodLabel =
    typeof period === 'string' ? t(`insights.filters.presets.${period}`) : formatDateRange(period);
  return (
    <ChipRow isScrollable>
      <Chip
        icon="calendar-blank-outline"
        label={periodLabel}
        aria-label={`${t('insights.filters.dates')}, ${periodLabel}`}
        isSelected
        onPress={onPressDates}
      />
      <FilterChip
        label={t('insights.filters.queue')}
        allLabel={t('insights.filters.allQueues')}
        options={queues.map(({id, name}) => ({value: id, label: name}))}
        value={scope.queueId}
        onChange={queueId => updateFilter({queueId})}
      />
      {isSupervisor && (
        <FilterChip
          label={t('insights.filters.agent')}
          allLabel={t('insights.filters.allAgents')}
          options={users.map(({id, name}) => ({
            value: id,
            label: name,
            leading: <Avatar name={name} size={32} />,
          }))}
          value={scope.agentId}
          onChange={agentId => updateFilter({agentId})}
        />
      )}
    </ChipRow>
  );
}
