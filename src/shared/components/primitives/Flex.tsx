import {StyleSheet, View, type ViewProps, type ViewStyle} from 'react-native';

import {spacing, type SpacingName} from '@shared/theme';

export interface FlexProps extends ViewProps {
  gap?: SpacingName;
  padding?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
}

export function Column({gap = 'md', padding, align, justify, flex, style, ...props}: FlexProps) {
  return (
    <View
      {...props}
      style={[
        {gap: spacing[gap], alignItems: align, justifyContent: justify, flex},
        padding && {padding: spacing[padding]},
        style,
      ]}
    />
  );
}

export function Row({isWrapping, style, ...props}: FlexProps & {isWrapping?: boolean}) {
  return (
    <Column align="center" {...props} style={[styles.row, isWrapping && styles.wrapping, style]} />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  wrapping: {flexWrap: 'wrap'},
});
