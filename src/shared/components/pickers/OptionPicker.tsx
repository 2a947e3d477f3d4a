import {View} from 'react-native';

import {useDisclosure} from '@shared/hooks';
import {formatList} from '@shared/utils';

import {
  MultiOptionSheet,
  OptionSheet,
  type ChoiceProps,
  type MultiChoiceProps,
  type SingleChoiceProps,
} from './OptionSheet';
import {PickerTrigger, type PickerProps} from './PickerTrigger';

export type OptionPickerProps<Value> = PickerProps & SingleChoiceProps<Value>;
export type MultiOptionPickerProps<Value> = PickerProps & MultiChoiceProps<Value>;

/** Divides a picker's props between its trigger and its sheet, which share the open state. */
function usePickerParts<Value>({options, empty, ...pickerProps}: PickerProps & ChoiceProps<Value>) {
  const {isOpen, open, close} = useDisclosure();
  return {
    triggerProps: {...pickerProps, onPress: open},
    sheetProps: {isOpen, onClose: close, title: pickerProps.label, options, empty},
  };
}

export function OptionPicker<Value>({value, onChange, ...props}: OptionPickerProps<Value>) {
  const {triggerProps, sheetProps} = usePickerParts(props);
  const selectedOption = props.options.find(option => option.value === value);
  return (
    <View>
      <PickerTrigger {...triggerProps} valueText={selectedOption?.label ?? null} />
      <OptionSheet {...sheetProps} value={value} onChange={onChange} />
    </View>
  );
}

export function MultiOptionPicker<Value>({
  value,
  onChange,
  ...props
}: MultiOptionPickerProps<Value>) {
  const {triggerProps, sheetProps} = usePickerParts(props);
  const labels = props.options
    .filter(option => value.includes(option.value))
    .map(({label}) => label);
  return (
    <View>
      <PickerTrigger {...triggerProps} valueText={labels.length > 0 ? formatList(labels) : null} />
      <MultiOptionSheet {...sheetProps} value={value} onChange={onChange} />
    </View>
  );
}
