import type {Ref} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';

import {useNativeComponents} from '@shared/nativeComponents';
import {fonts, MAX_FONT_SCALE, spacing, typography, useTheme} from '@shared/theme';

export interface BaseTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A TextInput with the theme's font and colors and no frame. A Text child styles its value. */
export function BaseTextInput({style, ...props}: BaseTextInputProps) {
  const {colors, isDark} = useTheme();
  const {StyledTextInput} = useNativeComponents();
  const Input = props.children ? StyledTextInput : TextInput;
  return (
    <Input
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[styles.input, props.multiline && styles.multiline, {color: colors.text}, style]}
    />
  );
}

const styles = StyleSheet.create({
  // iOS misaligns single-line input text that has a lineHeight.
  input: {
    flex: 1,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
  },
  multiline: {lineHeight: typography.body.lineHeight, textAlignVertical: 'top'},
});
