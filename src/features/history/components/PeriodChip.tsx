import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useWorkspace} from '@core/workspace';
import {getLocalDate} from '@domain';
import {Caption, Chip, ChipRow, DateRangeSheet, Divider} from '@shared/components';
import {useDisclosure, useNow} from '@shared/hooks';
import {i18n} from '@shared/i18n';
import {formatDateRange} from '@shared/utils';

import {getPeriodRange, PERIOD_PRESETS, type HistoryFilter} from '../services/historyFilter';

type Period = HistoryFilter['period'];

function formatPeriod(period: Period): string {
  return period === null || typeof period === 'string'
    ? i18n.t(`history.periods.${period ?? 'all'}`)
    : formatDateRange(period);
}

export function PeriodChip({value, onChange}: {value: Period; onChange: (period: Period) => void}) {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const today = getLocalDate(useNow(), useWorkspace().timezone);
  const title = t('history.filters.date');

  function selectPreset(preset: Period) {
    sheet.close();
    onChange(preset);
  }

  return (
    <View>
      <Chip
        label={value === null ? title : formatPeriod(value)}
        aria-label={`${title}, ${formatPeriod(value)}`}
        trailingIcon="chevron-down"
        isSelected={value !== null}
        onPress={sheet.open}
      />
      <DateRangeSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={title}
        value={getPeriodRange(value ?? 'last7Days', today)}
        onChange={onChange}
        maxDate={today}>
        <ChipRow>
          {[null, ...PERIOD_PRESETS].map(preset => (
            <Chip
              key={preset ?? 'all'}
              role="radio"
              label={formatPeriod(preset)}
              isSelected={preset === value}
              onPress={() => selectPreset(preset)}
            />
          ))}
        </ChipRow>
        <Divider />
        <Caption>{t('history.filters.customRange')}</Caption>
      </DateRangeSheet>
    </View>
  );
}
