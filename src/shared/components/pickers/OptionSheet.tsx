import {xor} from 'es-toolkit';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {OptionList} from './OptionList';
import type {SelectOption} from './OptionRow';
import {Button} from '../buttons/Button';
import {Sheet, type SheetProps} from '../overlays/Sheet';

type BaseSheetProps = Pick<
  SheetProps,
  'isOpen' | 'onClose' | 'onClosed' | 'title' | 'subtitle' | 'footer'
>;

export interface ChoiceProps<Value> {
  options: readonly SelectOption<Value>[];
  /** Shown when options is empty. */
  empty?: ReactNode;
}

export interface SingleChoiceProps<Value> extends ChoiceProps<Value> {
  value: Value | null;
  onChange: (value: Value) => void;
}

export interface MultiChoiceProps<Value> extends ChoiceProps<Value> {
  value: readonly Value[];
  onChange: (values: Value[]) => void;
}

/** Closes when an option is chosen. */
export function OptionSheet<Value>({
  options,
  empty,
  value,
  onChange,
  ...sheetProps
}: BaseSheetProps & SingleChoiceProps<Value>) {
  function selectValue(selectedValue: Value) {
    sheetProps.onClose();
    onChange(selectedValue);
  }

  return (
    <Sheet {...sheetProps} layout="fixed">
      <OptionList
        role="radio"
        options={options}
        empty={empty}
        selectedValues={[value]}
        onPressOption={selectValue}
      />
    </Sheet>
  );
}

/** Reports each toggle at once. */
export function MultiOptionSheet<Value>({
  options,
  empty,
  value,
  onChange,
  ...sheetProps
}: BaseSheetProps & MultiChoiceProps<Value>) {
  const {t} = useTranslation();
  return (
    <Sheet
      subtitle={t('common.inputs.selectedCount', {count: value.length})}
      footer={<Button label={t('common.done')} onPress={sheetProps.onClose} />}
      {...sheetProps}
      layout="fixed">
      <OptionList
        role="checkbox"
        options={options}
        empty={empty}
        selectedValues={value}
        onPressOption={toggledValue => onChange(xor(value, [toggledValue]))}
      />
    </Sheet>
  );
}
