import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type TextInputProps} from 'react-native';

import {formatCount} from '@shared/utils';

import {BaseTextInput, type BaseTextInputProps} from './BaseTextInput';
import {Field, type FieldProps} from './Field';
import {useInputStyles} from './useInputStyles';
import {IconButton} from '../buttons/IconButton';
import {Text} from '../primitives/Text';

const VERBATIM_PROPS = {autoCapitalize: 'none', autoCorrect: false} as const;

/** Keyboard and autofill settings for each kind of content. */
const INPUT_TYPES = {
  text: {},
  name: {autoCapitalize: 'words', autoCorrect: false},
  identifier: VERBATIM_PROPS,
  email: {...VERBATIM_PROPS, inputMode: 'email', autoComplete: 'email'},
  phone: {inputMode: 'tel', autoComplete: 'tel'},
  url: {...VERBATIM_PROPS, inputMode: 'url'},
  digits: {inputMode: 'numeric'},
  oneTimeCode: {inputMode: 'numeric', autoComplete: 'one-time-code'},
  password: {...VERBATIM_PROPS, secureTextEntry: true, autoComplete: 'current-password'},
  newPassword: {...VERBATIM_PROPS, secureTextEntry: true, autoComplete: 'new-password'},
  secret: {...VERBATIM_PROPS, secureTextEntry: true, autoComplete: 'off'},
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps extends FieldProps, Omit<BaseTextInputProps, 'secureTextEntry'> {
  type?: keyof typeof INPUT_TYPES;
  /** Shows "70 / 1,000". Unlike maxLength, it never truncates pasted text. */
  characterLimit?: number;
  /** Replaces the character counter's text. */
  counter?: ReactNode;
  trailing?: ReactNode;
  isDisabled?: boolean;
}

function CharacterCounter({length, limit}: {length: number; limit: number}) {
  return (
    <Text color={length > limit ? 'danger' : undefined}>
      {formatCount(length)} / {formatCount(limit)}
    </Text>
  );
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  type = 'text',
  characterLimit,
  counter,
  trailing,
  isDisabled,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const {t} = useTranslation();
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const isSecure = 'secureTextEntry' in INPUT_TYPES[type];
  const characterCounter = characterLimit !== undefined && (
    <CharacterCounter length={inputProps.value?.length ?? 0} limit={characterLimit} />
  );

  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
      counter={counter ?? characterCounter}>
      <View
        style={[
          inputStyles.box,
          inputStyles.row,
          isFocused && inputStyles.focused,
          Boolean(error) && inputStyles.invalid,
          isDisabled && inputStyles.disabled,
        ]}>
        <BaseTextInput
          aria-label={label}
          readOnly={isDisabled}
          // iOS scrolls a multiline input above the keyboard only if the input itself does not scroll.
          scrollEnabled={!inputProps.multiline}
          {...INPUT_TYPES[type]}
          {...inputProps}
          secureTextEntry={isSecure && !isRevealed}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[inputProps.multiline && styles.multiline, style]}
        />
        {trailing}
        {isSecure && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.inputs.hidePassword' : 'common.inputs.showPassword')}
            color="textSecondary"
            size={24}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: {minHeight: 104},
});
