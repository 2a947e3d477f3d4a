import {StyleSheet} from 'react-native';

import {spacing, typography, type Tone} from '@shared/theme';

import type {ButtonAction} from './Button';
import {Icon} from '../primitives/Icon';
import {Spinner} from '../primitives/Spinner';
import {Text} from '../primitives/Text';
import {getHitSlop, Touchable} from '../primitives/Touchable';

interface LinkButtonProps extends ButtonAction {
  tone?: Tone;
  size?: 'large' | 'small';
  align?: 'flex-start' | 'center' | 'flex-end';
  /** Truncates label to the width that its row leaves. */
  isSingleLine?: boolean;
}

export function LinkButton({
  label,
  icon,
  tone = 'primary',
  size = 'large',
  align,
  isSingleLine,
  isLoading = false,
  isDisabled = false,
  ...props
}: LinkButtonProps) {
  const variant = size === 'large' ? 'title' : 'label';
  const color = isDisabled ? 'textSecondary' : tone;
  return (
    <Touchable
      aria-label={label}
      {...props}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={getHitSlop(typography[variant].lineHeight)}
      style={[styles.link, isSingleLine && styles.singleLine, {alignSelf: align}]}>
      {isLoading && <Spinner color={color} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={color} />}
      <Text variant={variant} color={color} numberOfLines={isSingleLine ? 1 : undefined}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%'},
  singleLine: {flexShrink: 1},
});
