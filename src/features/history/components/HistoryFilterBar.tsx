import {uniqBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';

import {useHasRole} from '@core/session';
import {useUsers, useWorkspaceSettings} from '@core/workspace';
import {NO_DISPOSITION_ID, type Call} from '@domain';
import {Chip, ChipRow, FilterChip} from '@shared/components';

import {PeriodChip} from './PeriodChip';
import {getDispositionLabel} from '../services/describeCall';
import {countActiveFilters, NO_FILTER, type HistoryFilter} from '../services/historyFilter';

const DIRECTIONS = ['inbound', 'outbound'] as const;

interface HistoryFilterBarProps {
  filter: HistoryFilter;
  onChange: (change: Partial<HistoryFilter>) => void;
  /** Their agents are the options while the member list is unavailable, as it is offline. */
  listedCalls?: Call[];
}

function AgentChip({filter, onChange, listedCalls = []}: HistoryFilterBarProps) {
  const {t} = useTranslation();
  const options =
    useUsers().data?.map(({id, name}) => ({value: id, label: name})) ??
    listedCalls.flatMap(({agentId, agentName}) =>
      agentId && agentName ? {value: agentId, label: agentName} : [],
    );
  return (
    <FilterChip
      label={t('history.filters.agent')}
      options={uniqBy(options, ({value}) => value)}
      value={filter.agentId}
      onChange={agentId => onChange({agentId})}
    />
  );
}

export function HistoryFilterBar({filter, onChange, listedCalls}: HistoryFilterBarProps) {
  const {t} = useTranslation();
  const isSupervisor = useHasRole('supervisor');
  const {dispositions} = useWorkspaceSettings();
  const dispositionIds = [...dispositions.map(({id}) => id), NO_DISPOSITION_ID];
  const activeCount = countActiveFilters(filter);

  return (
    <ChipRow isScrollable>
      {activeCount > 0 && (
        <Chip
          icon="filter-remove-outline"
          label={String(activeCount)}
          aria-label={t('history.filters.clear', {count: activeCount})}
          isSelected
          onPress={() => onChange(NO_FILTER)}
        />
      )}
      <FilterChip
        label={t('history.filters.direction')}
        options={DIRECTIONS.map(value => ({value, label: t(`call.directions.${value}`)}))}
        value={filter.direction}
        onChange={direction => onChange({direction})}
      />
      {isSupervisor && <AgentChip filter={filter} onChange={onChange} listedCalls={listedCalls} />}
      <PeriodChip value={filter.period} onChange={period => onChange({period})} />
      <FilterChip
        label={t('history.filters.disposition')}
        options={dispositionIds.map(id => ({
          value: id,
          label: getDispositionLabel(dispositions, id),
        }))}
        value={filter.disposition}
        onChange={disposition => onChange({disposition})}
      />
      <Chip
        role="checkbox"
        icon="flag-outline"
        label={t('history.filters.flagged')}
        isSelected={filter.isFlagged}
        onPress={() => onChange({isFlagged: !filter.isFlagged})}
      />
      <Chip
        role="checkbox"
        icon="waveform"
        label={t('history.filters.recorded')}
        isSelected={filter.hasRecording}
        onPress={() => onChange({hasRecording: !filter.hasRecording})}
      />
    </ChipRow>
  );
}
