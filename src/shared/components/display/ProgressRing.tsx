import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';

import {useEasedValue} from '@shared/hooks';
import {useTheme} from '@shared/theme';

import {clampProgress, getProgressAccessibilityProps, type ProgressProps} from './progress';
import {Text} from '../primitives/Text';

const RING_SIZES = {
  small: {diameter: 54, strokeWidth: 5, variant: 'label'},
  large: {diameter: 92, strokeWidth: 9, variant: 'figure'},
} as const;

/** children is the text in the center. */
export function ProgressRing({
  progress,
  label,
  tone = 'primary',
  size = 'small',
  children,
}: PropsWithChildren<ProgressProps & {size?: keyof typeof RING_SIZES}>) {
  const {colors, indicators} = useTheme();
  const easedProgress = useEasedValue(clampProgress(progress));
  const {diameter, strokeWidth, variant} = RING_SIZES[size];
  const center = diameter / 2;
  const circle = {cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none'};
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View
      {...getProgressAccessibilityProps(label, progress)}
      style={[styles.container, {width: diameter, height: diameter}]}>
      <View style={styles.ring}>
        <Svg width={diameter} height={diameter}>
          <Circle {...circle} stroke={colors.track} />
          {easedProgress > 0 && (
            <Circle
              {...circle}
              stroke={indicators[tone]}
              strokeLinecap="round"
              strokeDasharray={[circumference * easedProgress, circumference]}
            />
          )}
        </Svg>
      </View>
      <Text variant={variant} weight="bold" isTabular allowFontScaling={false}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'center', justifyContent: 'center'},
  ring: {position: 'absolute', transform: [{rotate: '-90deg'}]},
});
