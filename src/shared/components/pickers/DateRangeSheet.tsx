import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {DAY_MS} from '@domain';
import {parseWallClock} from '@shared/utils';

import {DateTimeField} from './DateTimeField';
import {Button} from '../buttons/Button';
import {Sheet, type SheetProps} from '../overlays/Sheet';

/** Inclusive yyyy-MM-dd dates. */
export interface LocalDateRange {
  startDate: string;
  endDate: string;
}

interface DateRangeFormProps {
  value: LocalDateRange;
  onChange: (range: LocalDateRange) => void;
  maxDate?: string;
  maxDayCount?: number;
}

type DateRangeSheetProps = DateRangeFormProps &
  Pick<SheetProps, 'isOpen' | 'onClose' | 'title' | 'children'>;

function DateRangeForm({value, onChange, maxDate, maxDayCount = Infinity}: DateRangeFormProps) {
  const {t} = useTranslation();
  const [startDate, setStartDate] = useState(value.startDate);
  const [endDate, setEndDate] = useState(value.endDate);

  function getRangeError(): string | undefined {
    const dayCount =
      (parseWallClock(endDate, 'utc') - parseWallClock(startDate, 'utc')) / DAY_MS + 1;
    if (dayCount < 1) {
      return t('validation.endBeforeStart');
    }
    return dayCount > maxDayCount ? t('validation.maxDays', {count: maxDayCount}) : undefined;
  }

  const error = getRangeError();
  return (
    <>
      <DateTimeField
        mode="date"
        label={t('common.inputs.startDate')}
        value={startDate}
        onChange={setStartDate}
        maxDate={maxDate}
      />
      <DateTimeField
        mode="date"
        label={t('common.inputs.endDate')}
        value={endDate}
        onChange={setEndDate}
        maxDate={maxDate}
        error={error}
      />
      <Button
        label={t('common.apply')}
        isDisabled={error !== undefined}
        onPress={() => onChange({startDate, endDate})}
      />
    </>
  );
}

/** Edits a custom range. children, such as a ChipRow of presets, appear above the fields. */
export function DateRangeSheet({
  isOpen,
  onClose,
  title,
  children,
  onChange,
  ...formProps
}: DateRangeSheetProps) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      {children}
      <DateRangeForm
        {...formProps}
        onChange={range => {
          onClose();
          onChange(range);
        }}
      />
    </Sheet>
  );
}
