import type {ComponentProps} from 'react';
import {StyleSheet, View} from 'react-native';

import {RoundButton} from '@shared/components';
import {useIsSmallScreen} from '@shared/hooks';
import {spacing} from '@shared/theme';

/** One cell of the control grid, which has three columns, or four on a small screen. */
export function CallControl(props: ComponentProps<typeof RoundButton>) {
  const isCompact = useIsSmallScreen();
  return (
    <View style={[styles.cell, isCompact && styles.compactCell]}>
      <RoundButton size={isCompact ? 52 : 68} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {width: '33.3%', paddingVertical: spacing.sm},
  compactCell: {width: '25%', paddingVertical: spacing.xs},
});
