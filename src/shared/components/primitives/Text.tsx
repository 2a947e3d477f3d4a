import {createContext, useContext} from 'react';
import {Text as NativeText, StyleSheet, type TextProps as NativeTextProps} from 'react-native';

import {
  fonts,
  MAX_FONT_SCALE,
  typography,
  useTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '@shared/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Uses fixed-width digits, so that a changing value keeps its width. */
  isTabular?: boolean;
}

const NestedTextContext = createContext(false);

/** A nested Text inherits every style that it does not set. */
export function Text({variant, color, weight, align, isTabular, style, ...props}: TextProps) {
  const {colors} = useTheme();
  const isNested = useContext(NestedTextContext);
  return (
    <NestedTextContext value={true}>
      <NativeText
        maxFontSizeMultiplier={isNested ? undefined : MAX_FONT_SCALE}
        {...props}
        style={[
          !isNested && [styles.root, {color: colors.text}],
          variant && typography[variant],
          color && {color: colors[color]},
          weight && {fontFamily: fonts[weight]},
          align && {textAlign: align},
          isTabular && styles.tabular,
          style,
        ]}
      />
    </NestedTextContext>
  );
}

export function Caption(props: TextProps) {
  return <Text variant="caption" color="textSecondary" {...props} />;
}

const styles = StyleSheet.create({
  root: {...typography.body, flexShrink: 1, includeFontPadding: false},
  tabular: {fontVariant: ['tabular-nums']},
});
