import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useDisclosure} from '@shared/hooks';

import type {SelectOption} from './OptionRow';
import {OptionSheet} from './OptionSheet';
import {Chip} from '../buttons/Chip';

interface FilterChipProps<Value> {
  /** The sheet's title, and the chip's text while value is null. */
  label: string;
  /** The option that clears the filter. Defaults to "All". */
  allLabel?: string;
  options: readonly SelectOption<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

export function FilterChip<Value>({
  label,
  allLabel,
  options,
  value,
  onChange,
}: FilterChipProps<Value>) {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const allOption = {value: null, label: allLabel ?? t('common.all')};
  const selectedOption = options.find(option => option.value === value);
  return (
    <View>
      <Chip
        label={selectedOption?.label ?? label}
        aria-label={`${label}, ${(selectedOption ?? allOption).label}`}
        trailingIcon="chevron-down"
        isSelected={value !== null}
        onPress={sheet.open}
      />
      <OptionSheet<Value | null>
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={label}
        options={[allOption, ...options]}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}
