import {useEffect, useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar} from 'react-native';
import {Dropdown, type IDropdownRef} from 'react-native-element-dropdown';

import {useIsScreenFocused} from '@shared/hooks';
import {createStyles, radii, spacing, typography, useTheme} from '@shared/theme';

import type {SelectOption} from './OptionRow';
import {Field, type InputProps} from '../inputs/Field';
import {INPUT_PADDING, useInputStyles} from '../inputs/useInputStyles';
import {Column, Row} from '../primitives/Flex';
import {Icon} from '../primitives/Icon';
import {Caption, Text} from '../primitives/Text';

type DropdownOption<Value> = Pick<SelectOption<Value>, 'value' | 'label' | 'description'>;

export interface SelectProps<Value> extends InputProps<Value | null, Value> {
  options: readonly DropdownOption<Value>[];
  placeholder?: string;
  /** "pill" is a compact trigger for use on the screen's background. */
  variant?: 'field' | 'pill';
}

function DropdownRow({
  option,
  isSelected,
}: {
  option: DropdownOption<unknown>;
  isSelected?: boolean;
}) {
  const styles = useStyles();
  return (
    <Row style={styles.option}>
      <Column flex={1} gap="none">
        <Text color={isSelected ? 'primary' : 'text'} weight={isSelected ? 'semibold' : 'regular'}>
          {option.label}
        </Text>
        {option.description ? <Caption>{option.description}</Caption> : null}
      </Column>
      {isSelected && <Icon name="check" size={20} color="primary" />}
    </Row>
  );
}

/** A dropdown for a short list. OptionPicker suits a long one. */
export function Select<Value extends string | number>({
  options,
  value,
  onChange,
  placeholder,
  variant,
  isDisabled,
  ...fieldProps
}: SelectProps<Value>) {
  const {t} = useTranslation();
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const {tints} = useTheme();
  const isScreenFocused = useIsScreenFocused();
  const dropdownRef = useRef<IDropdownRef>(null);
  // Dropdown writes an _index property to each item.
  const items = useMemo(() => options.map(option => ({...option})), [options]);
  const placeholderText = placeholder ?? t('common.choose');
  const valueText = options.find(option => option.value === value)?.label ?? placeholderText;

  useEffect(() => {
    if (!isScreenFocused) {
      dropdownRef.current?.close();
    }
  }, [isScreenFocused]);

  return (
    <Field {...fieldProps}>
      <Dropdown
        ref={dropdownRef}
        accessibilityLabel={`${fieldProps.label}, ${valueText}`}
        data={items}
        labelField="label"
        valueField="value"
        value={value}
        onChange={(option: DropdownOption<Value>) => onChange(option.value)}
        placeholder={placeholderText}
        disable={isDisabled}
        autoScroll={false}
        inverted={false}
        activeColor={tints.primary}
        renderItem={(option, isSelected) => <DropdownRow option={option} isSelected={isSelected} />}
        renderRightIcon={isOpen => (
          <Row style={styles.chevron}>
            <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={20} color="textSecondary" />
          </Row>
        )}
        style={[
          inputStyles.box,
          variant === 'pill' && styles.pill,
          Boolean(fieldProps.error) && inputStyles.invalid,
          isDisabled && inputStyles.disabled,
        ]}
        selectedTextStyle={styles.value}
        placeholderStyle={[styles.value, styles.placeholder]}
        containerStyle={styles.menu}
      />
    </Field>
  );
}

const useStyles = createStyles(({colors, shadows}) => ({
  pill: {minHeight: 0, borderRadius: radii.full, backgroundColor: colors.surface},
  // Dropdown's touch target is only as large as its content, so the padding belongs to the text.
  value: {
    ...typography.body,
    // Replaces Dropdown's flex: 1, whose zero basis would stop a pill from fitting its text.
    flex: undefined,
    flexGrow: 1,
    flexShrink: 1,
    paddingLeft: INPUT_PADDING,
    paddingVertical: spacing.md,
    color: colors.text,
  },
  placeholder: {color: colors.textSecondary},
  chevron: {paddingLeft: spacing.sm, paddingRight: INPUT_PADDING},
  menu: {
    // Dropdown adds Android's status bar height, which edge-to-edge measurements already include.
    bottom: StatusBar.currentHeight,
    marginVertical: spacing.xs,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.disabled,
    backgroundColor: colors.elevated,
    boxShadow: shadows.overlay,
    overflow: 'hidden',
  },
  option: {paddingHorizontal: INPUT_PADDING, paddingVertical: spacing.md},
}));
