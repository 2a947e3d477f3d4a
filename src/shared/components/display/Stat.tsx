import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing, type Tone} from '@shared/theme';

import {Caption, Text} from '../primitives/Text';
import {Touchable} from '../primitives/Touchable';

interface StatProps {
  value: ReactNode;
  label: string;
  tone?: Tone;
  align?: 'left' | 'center';
  onPress?: () => void;
}

export function Stat({value, label, tone, align = 'center', onPress}: StatProps) {
  const content = (
    <>
      <Text variant="figure" color={tone} align={align} isTabular>
        {value}
      </Text>
      <Caption align={align}>{label}</Caption>
    </>
  );
  if (onPress) {
    return (
      <Touchable onPress={onPress} style={styles.stat}>
        {content}
      </Touchable>
    );
  }
  return (
    <View accessible style={styles.stat}>
      {content}
    </View>
  );
}

export function StatRow({children}: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  stat: {flexGrow: 1},
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
