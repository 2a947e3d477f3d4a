import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useGetNow} from '@shared/hooks';
import {useNativeComponents} from '@shared/nativeComponents';
import {
  formatWallClock,
  getDeviceTimezone,
  getWallClock,
  parseWallClock,
  type WallClockMode,
} from '@shared/utils';

import {PickerTrigger, type PickerProps} from './PickerTrigger';

const MODE_ICONS = {
  date: 'calendar-blank-outline',
  time: 'clock-outline',
  datetime: 'calendar-clock-outline',
} as const;

export interface DateTimeFieldProps extends PickerProps {
  mode: WallClockMode;
  /** A wall-clock value: yyyy-MM-dd, HH:mm or yyyy-MM-ddTHH:mm, depending on mode. */
  value: string | null;
  onChange: (value: string) => void;
  /** yyyy-MM-dd */
  minDate?: string;
  /** yyyy-MM-dd */
  maxDate?: string;
  /** An empty field opens at the current time in this zone. Defaults to the device's. */
  timezone?: string;
}

interface PickerStep {
  mode: 'date' | 'time';
  value: Date;
}

function createPickerDate(wallClock: string): Date {
  return new Date(parseWallClock(wallClock, 'utc'));
}

/** Android has no combined picker, so "datetime" asks for the date and then the time. */
export function DateTimeField({
  mode,
  value,
  onChange,
  minDate,
  maxDate,
  timezone,
  ...triggerProps
}: DateTimeFieldProps) {
  const {t} = useTranslation();
  const {DateTimePicker} = useNativeComponents();
  const getNow = useGetNow();
  const [step, setStep] = useState<PickerStep | null>(null);
  const getCurrentWallClock = () => getWallClock(getNow(), timezone ?? getDeviceTimezone(), mode);

  function formatValue(wallClock: string): string {
    if (mode === 'datetime') {
      const isThisYear = wallClock.startsWith(getCurrentWallClock().slice(0, 'yyyy'.length));
      return t('formats.dayAndTime', {
        day: formatWallClock(wallClock, isThisYear ? 'date' : 'dateWithYear'),
        time: formatWallClock(wallClock, 'time'),
      });
    }
    return formatWallClock(wallClock, mode === 'date' ? 'dateWithYear' : 'time');
  }

  function openPicker() {
    const initialValue = value || getCurrentWallClock();
    setStep({mode: mode === 'time' ? 'time' : 'date', value: createPickerDate(initialValue)});
  }

  function completeStep(completedStep: PickerStep, pickedDate: Date) {
    const parts = {
      date: getWallClock(completedStep.value.getTime(), 'utc', 'date'),
      time: getWallClock(completedStep.value.getTime(), 'utc', 'time'),
      [completedStep.mode]: getWallClock(pickedDate.getTime(), 'utc', completedStep.mode),
    };
    const dateAndTime = `${parts.date}T${parts.time}`;
    if (mode === 'datetime' && completedStep.mode === 'date') {
      setStep({mode: 'time', value: createPickerDate(dateAndTime)});
      return;
    }
    setStep(null);
    onChange(mode === 'datetime' ? dateAndTime : parts[mode]);
  }

  const isDateStep = step?.mode === 'date';
  return (
    <View>
      <PickerTrigger
        icon={MODE_ICONS[mode]}
        {...triggerProps}
        valueText={value ? formatValue(value) : null}
        onPress={openPicker}
      />
      {step && (
        <DateTimePicker
          {...step}
          title={triggerProps.label}
          minimumDate={isDateStep && minDate ? createPickerDate(minDate) : undefined}
          maximumDate={isDateStep && maxDate ? createPickerDate(`${maxDate}T23:59`) : undefined}
          onConfirm={pickedDate => completeStep(step, pickedDate)}
          onCancel={() => setStep(null)}
        />
      )}
    </View>
  );
}
