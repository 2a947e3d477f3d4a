import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {COMPACT_MAX_FONT_SCALE, MIN_TOUCH_SIZE, spacing, useTheme} from '@shared/theme';

import {Row} from '../primitives/Flex';
import {Icon, type IconName} from '../primitives/Icon';
import {Text} from '../primitives/Text';
import {Touchable} from '../primitives/Touchable';

const BACKGROUND_COLORS = {
  neutral: 'inverse',
  primary: 'primaryFill',
  success: 'successFill',
  warning: 'warningFill',
  danger: 'dangerFill',
} as const;

const TEXT_PROPS = {color: 'onFill', maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE} as const;

interface NoticeBarProps {
  icon: IconName;
  message: ReactNode;
  tone?: keyof typeof BACKGROUND_COLORS;
  /** Emphasized text at the end, such as a timer or the name of the action. */
  detail?: ReactNode;
  onPress?: () => void;
}

/** A full-width bar below the header, for app-wide states. */
export function NoticeBar({icon, message, tone = 'neutral', detail, onPress}: NoticeBarProps) {
  const {colors} = useTheme();
  const backgroundColor = colors[BACKGROUND_COLORS[tone]];
  const bar = (
    <Row
      gap="sm"
      aria-live={onPress ? 'off' : 'polite'}
      style={[styles.bar, onPress && styles.pressable, {backgroundColor}]}>
      <Icon name={icon} size={18} color="onFill" />
      <Text
        variant="caption"
        weight="medium"
        numberOfLines={onPress && 2}
        {...TEXT_PROPS}
        style={styles.message}>
        {message}
      </Text>
      {detail ? (
        <Text variant="label" {...TEXT_PROPS}>
          {detail}
        </Text>
      ) : null}
      {onPress && <Icon name="chevron-right" size={18} color="onFill" />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{bar}</Touchable> : bar;
}

const styles = StyleSheet.create({
  bar: {minHeight: 36, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
  pressable: {minHeight: MIN_TOUCH_SIZE},
  message: {flex: 1},
});
