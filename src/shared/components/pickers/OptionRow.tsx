import {ListRow, type ListRowProps} from '../lists/ListRow';
import {Row} from '../primitives/Flex';
import {Icon} from '../primitives/Icon';

export interface SelectOption<Value> extends Pick<
  ListRowProps,
  'icon' | 'tone' | 'leading' | 'trailing' | 'isDisabled'
> {
  value: Value;
  label: string;
  description?: string;
  /** Matched by search and not drawn. */
  keywords?: string;
}

interface OptionRowProps {
  option: Omit<SelectOption<unknown>, 'value'>;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

const INDICATOR_ICONS = {
  radio: {selected: 'check-circle', unselected: 'circle-outline'},
  checkbox: {selected: 'checkbox-marked', unselected: 'checkbox-blank-outline'},
} as const;

export function OptionRow({option, role = 'radio', isSelected, onPress}: OptionRowProps) {
  const icons = INDICATOR_ICONS[role];
  return (
    <ListRow
      role={role}
      aria-checked={isSelected}
      title={option.label}
      subtitle={option.description}
      icon={option.icon}
      tone={option.tone}
      leading={option.leading}
      isDisabled={option.isDisabled}
      onPress={onPress}
      trailing={
        <Row gap="sm">
          {option.trailing}
          <Icon
            name={isSelected ? icons.selected : icons.unselected}
            color={isSelected ? 'primary' : 'textSecondary'}
          />
        </Row>
      }
    />
  );
}
