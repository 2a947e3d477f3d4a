import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {spacing, type Tone} from '@shared/theme';
import {joinDetails} from '@shared/utils';

import {Chip} from '../buttons/Chip';
import {Field, type FieldProps} from '../inputs/Field';
import {useInputStyles} from '../inputs/useInputStyles';
import {ListRow} from '../lists/ListRow';
import {Icon, type IconName} from '../primitives/Icon';
import {Text} from '../primitives/Text';
import {Touchable} from '../primitives/Touchable';

export interface PickerProps extends FieldProps {
  /** "field" looks like a TextField, "row" belongs in a ListGroup and "chip" in a ChipRow. */
  variant?: 'field' | 'row' | 'chip';
  placeholder?: string;
  icon?: IconName;
  /** Tints the icon of a row. */
  tone?: Tone;
  isDisabled?: boolean;
}

interface PickerTriggerProps extends PickerProps {
  /** Null shows the placeholder. */
  valueText: string | null;
  onPress: () => void;
}

/** Shows a picker's value and opens it. */
export function PickerTrigger({
  variant = 'field',
  valueText,
  placeholder,
  icon,
  tone,
  isDisabled,
  onPress,
  ...fieldProps
}: PickerTriggerProps) {
  const {t} = useTranslation();
  const inputStyles = useInputStyles();
  const {label, hint, error} = fieldProps;
  const text = valueText ?? placeholder ?? t('common.choose');
  const buttonProps = {'aria-label': `${label}, ${text}`, onPress};

  if (variant === 'chip') {
    return (
      <Chip
        {...buttonProps}
        label={text}
        icon={icon}
        trailingIcon="chevron-down"
        isDisabled={isDisabled}
      />
    );
  }
  if (variant === 'row') {
    const subtitle = (
      <>
        {joinDetails(text, hint)}
        {error ? <Text role="alert" color="danger">{`\n${error}`}</Text> : null}
      </>
    );
    return (
      <ListRow
        title={label}
        subtitle={subtitle}
        icon={icon}
        tone={tone}
        isDisabled={isDisabled}
        onPress={onPress}
      />
    );
  }
  return (
    <Field {...fieldProps}>
      <Touchable
        {...buttonProps}
        disabled={isDisabled}
        style={[
          inputStyles.box,
          inputStyles.row,
          Boolean(error) && inputStyles.invalid,
          isDisabled && inputStyles.disabled,
        ]}>
        <Text color={valueText === null ? 'textSecondary' : 'text'} style={styles.value}>
          {text}
        </Text>
        <Icon name={icon ?? 'chevron-down'} size={20} color="textSecondary" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: {flex: 1, paddingVertical: spacing.md},
});
