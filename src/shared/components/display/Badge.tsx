import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {COMPACT_MAX_FONT_SCALE, radii, spacing, useTheme, type Tone} from '@shared/theme';

import {StatusDot} from './StatusDot';
import {Row} from '../primitives/Flex';
import {Icon, type IconName} from '../primitives/Icon';
import {Text} from '../primitives/Text';
import {getHitSlop, Touchable} from '../primitives/Touchable';

const BADGE_HEIGHT = 24;

interface BadgeProps {
  label: ReactNode;
  tone?: Tone;
  icon?: IconName;
  dotTone?: Tone;
  onPress?: () => void;
  /** Names the button when onPress is set. */
  'aria-label'?: string;
}

export function Badge({label, tone = 'neutral', icon, dotTone, ...buttonProps}: BadgeProps) {
  const {tints} = useTheme();
  const badge = (
    <Row gap="xs" style={[styles.badge, {backgroundColor: tints[tone]}]}>
      {dotTone && <StatusDot tone={dotTone} />}
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text
        variant="badge"
        color={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {label}
      </Text>
    </Row>
  );
  if (!buttonProps.onPress) {
    return badge;
  }
  return (
    <Touchable {...buttonProps} hitSlop={getHitSlop(BADGE_HEIGHT)}>
      {badge}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: BADGE_HEIGHT,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
  },
});
