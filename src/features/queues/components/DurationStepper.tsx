import {union} from 'es-toolkit';

import {Stepper, type InputProps} from '@shared/components';
import {bindInput} from '@shared/forms';
import {formatDuration} from '@shared/utils';

interface DurationStepperProps extends InputProps<number> {
  /** The values, in seconds, that the buttons step through. */
  presets: number[];
}

function DurationStepper({presets, value, onChange, ...fieldProps}: DurationStepperProps) {
  const durations = union(presets, [value]).sort((first, second) => first - second);
  return (
    <Stepper
      {...fieldProps}
      min={0}
      max={durations.length - 1}
      value={durations.indexOf(value)}
      formatValue={index => formatDuration(durations[index])}
      onChange={index => onChange(durations[index] ?? value)}
    />
  );
}

export const FormDurationStepper = bindInput(DurationStepper);
