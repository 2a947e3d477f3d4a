import {isEqual, xor} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {
  getDailyIntervals,
  setDailyIntervals,
  WEEKDAYS,
  weeklyIntervalSchema,
  type DailyInterval,
  type WeeklyInterval,
} from '@domain';
import {Chip, ChipRow, Field, type InputProps} from '@shared/components';
import {bindInput, FormSegmentedControl, FormSheet} from '@shared/forms';
import {formatWeekday} from '@shared/utils';

import {FULL_DAY_INTERVAL} from '../formatBusinessHours';
import {FormIntervalFields} from './IntervalFields';

export const DEFAULT_INTERVAL: DailyInterval = {startMinute: 9 * 60, endMinute: 17 * 60};

const DAY_MODES = ['open', 'allDay', 'closed'] as const;

const weekdayFormSchema = z.object({
  mode: z.enum(DAY_MODES),
  intervals: z.array(weeklyIntervalSchema.omit({weekday: true})),
  otherWeekdays: z.array(z.int()),
});

function getDayMode(intervals: DailyInterval[]): (typeof DAY_MODES)[number] {
  if (intervals.length === 0) {
    return 'closed';
  }
  return isEqual(intervals, [FULL_DAY_INTERVAL]) ? 'allDay' : 'open';
}

function WeekdayChips({
  weekdays,
  value,
  onChange,
  label,
}: InputProps<number[]> & {weekdays: number[]}) {
  return (
    <Field label={label}>
      <ChipRow>
        {weekdays.map(weekday => (
          <Chip
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday)}
            aria-label={formatWeekday(weekday, 'long')}
            isSelected={value.includes(weekday)}
            onPress={() => onChange(xor(value, [weekday]))}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

const FormWeekdayChips = bindInput(WeekdayChips);

interface WeekdaySheetProps {
  weekday: number;
  schedule: WeeklyInterval[];
  onChange: (schedule: WeeklyInterval[]) => void;
  onClosed: () => void;
}

export function WeekdaySheet({weekday, schedule, onChange, onClosed}: WeekdaySheetProps) {
  const {t} = useTranslation();
  const currentIntervals = getDailyIntervals(schedule, weekday);
  const currentMode = getDayMode(currentIntervals);

  function applyValues({mode, intervals, otherWeekdays}: z.infer<typeof weekdayFormSchema>) {
    const nextIntervals = {open: intervals, allDay: [FULL_DAY_INTERVAL], closed: []}[mode];
    onChange(setDailyIntervals(schedule, [weekday, ...otherWeekdays], nextIntervals));
  }

  return (
    <FormSheet
      title={formatWeekday(weekday, 'long')}
      schema={weekdayFormSchema}
      defaultValues={{
        mode: currentMode,
        intervals: currentMode === 'open' ? currentIntervals : [DEFAULT_INTERVAL],
        otherWeekdays: [],
      }}
      onSubmit={applyValues}
      onClosed={onClosed}>
      {({control, watch}) => (
        <>
          <FormSegmentedControl
            control={control}
            name="mode"
            role="radio"
            label={formatWeekday(weekday, 'long')}
            options={DAY_MODES.map(value => ({value, label: t(`businessHours.${value}`)}))}
          />
          {watch('mode') === 'open' && <FormIntervalFields control={control} name="intervals" />}
          <FormWeekdayChips
            control={control}
            name="otherWeekdays"
            label={t('businessHours.copyToDays')}
            weekdays={WEEKDAYS.filter(otherWeekday => otherWeekday !== weekday)}
          />
        </>
      )}
    </FormSheet>
  );
}
