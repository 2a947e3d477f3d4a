import type {ComponentProps} from 'react';
import {StyleSheet, View} from 'react-native';

import {RoundButton} from '@shared/components';
import {spacing} from '@shared/theme';

import {useIsCompactHeight} from '../hooks/useIsCompactHeight';

/** One cell of the three-column control grid. */
export function CallControl(props: ComponentProps<typeof RoundButton>) {
  const isCompact = useIsCompactHeight();
  return (
    <View style={[styles.cell, isCompact && styles.compactCell]}>
      <RoundButton size={isCompact ? 52 : 68} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {width: '33.3%', paddingVertical: spacing.sm},
  compactCell: {paddingVertical: spacing.xs},
});
