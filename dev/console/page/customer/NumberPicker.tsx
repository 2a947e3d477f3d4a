import {groupBy} from 'es-toolkit';

import {formatPhone} from '@domain';

import type {OwnedNumber} from '../../consoleApi';

interface NumberPickerProps {
  label: string;
  numbers: OwnedNumber[];
  value: string;
  onChange(e164: string): void;
}

/** Returns preferredE164 if numbers contains it, else the first number. */
export function selectE164(numbers: OwnedNumber[], preferredE164?: string): string | undefined {
  return (numbers.find(({e164}) => e164 === preferredE164) ?? numbers[0])?.e164;
}

export function NumberPicker({label, numbers, value, onChange}: NumberPickerProps) {
  const numbersByWorkspace = groupBy(numbers, ({workspaceName}) => workspaceName);
  return (
    <select
      className="grow"
      aria-label={label}
      value={value}
      onChange={event => onChange(event.target.value)}>
      {Object.entries(numbersByWorkspace).map(([workspaceName, workspaceNumbers]) => (
        <optgroup key={workspaceName} label={workspaceName}>
          {workspaceNumbers.map(({e164, targetName}) => (
            <option key={e164} value={e164}>
              {targetName} · {formatPhone(e164)}
            </option>
          ))}
        </optgroup>
      ))}
    </select>
  );
}
