import {useTranslation} from 'react-i18next';

import {MAX_REPORT_DAY_COUNT, REPORT_PRESETS, type ReportPreset} from '@domain';
import {Chip, ChipRow, DateRangeSheet} from '@shared/components';

import {useInsightsFilter} from '../hooks/useInsightsFilter';
import {useLocalHour} from '../hooks/useLocalHour';

export function PeriodSheet({isOpen, onClose}: {isOpen: boolean; onClose: () => void}) {
  const {t} = useTranslation();
  const today = useLocalHour().date;
  const {period, range, updateFilter} = useInsightsFilter();

  function selectPreset(preset: ReportPreset) {
    onClose();
    updateFilter({period: preset});
  }

  return (
    <DateRangeSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('insights.filters.dates')}
      value={range}
      maxDate={today}
      maxDayCount={MAX_REPORT_DAY_COUNT}
      onChange={customRange => updateFilter({period: customRange})}>
      <ChipRow>
        {REPORT_PRESETS.map(preset => (
          <Chip
            key={preset}
            role="radio"
            label={t(`insights.filters.presets.${preset}`)}
            isSelected={preset === period}
            onPress={() => selectPreset(preset)}
          />
        ))}
      </ChipRow>
    </DateRangeSheet>
  );
}
