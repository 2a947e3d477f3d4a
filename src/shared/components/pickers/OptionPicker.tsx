import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useDisclosure} from '@shared/hooks';
import {formatList} from '@shared/utils';

import type {SelectOption} from './OptionRow';
import {MultiOptionSheet, OptionSheet} from './OptionSheet';
import {PickerTrigger, type PickerProps} from './PickerTrigger';

interface BaseOptionPickerProps<Value> extends PickerProps {
  options: readonly SelectOption<Value>[];
  /** Shown in the sheet when options is empty. */
  empty?: ReactNode;
}

export interface OptionPickerProps<Value> extends BaseOptionPickerProps<Value> {
  value: Value | null;
  onChange: (value: Value) => void;
}

export interface MultiOptionPickerProps<Value> extends BaseOptionPickerProps<Value> {
  value: readonly Value[];
  onChange: (values: Value[]) => void;
}

export function OptionPicker<Value>({
  options,
  empty,
  value,
  onChange,
  ...triggerProps
}: OptionPickerProps<Value>) {
  const sheet = useDisclosure();
  const selectedOption = options.find(option => option.value === value);
  return (
    <View>
      <PickerTrigger
        {...triggerProps}
        valueText={selectedOption?.label ?? null}
        onPress={sheet.open}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={triggerProps.label}
        options={options}
        empty={empty}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}

export function MultiOptionPicker<Value>({
  options,
  empty,
  value,
  onChange,
  ...triggerProps
}: MultiOptionPickerProps<Value>) {
  const sheet = useDisclosure();
  const labels = options.filter(option => value.includes(option.value)).map(({label}) => label);
  return (
    <View>
      <PickerTrigger
        {...triggerProps}
        valueText={labels.length > 0 ? formatList(labels) : null}
        onPress={sheet.open}
      />
      <MultiOptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={triggerProps.label}
        options={options}
        empty={empty}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}
