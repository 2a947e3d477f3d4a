import type {PropsWithChildren} from 'react';
import {ScrollView} from 'react-native';

import {createStyles, radii, spacing} from '@shared/theme';

import {Row} from '../primitives/Flex';
import {Icon, type IconName} from '../primitives/Icon';
import {Text} from '../primitives/Text';
import {getHitSlop, Touchable} from '../primitives/Touchable';

const CHIP_HEIGHT = 34;
const CHIP_HIT_SLOP = getHitSlop(CHIP_HEIGHT);

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
  isDisabled?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  'aria-label'?: string;
}

export function Chip({
  label,
  icon,
  trailingIcon,
  isSelected = false,
  isDisabled,
  role = 'button',
  ...props
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'text';
  const isCheckable = role !== 'button';
  const leadingIcon = isCheckable && isSelected ? 'check' : icon;
  return (
    <Touchable
      role={role}
      aria-label={label}
      {...props}
      aria-checked={isCheckable ? isSelected : undefined}
      disabled={isDisabled}
      hitSlop={CHIP_HIT_SLOP}
      style={[styles.chip, isSelected && styles.selected, isDisabled && styles.disabled]}>
      {leadingIcon && <Icon name={leadingIcon} size={16} color={color} />}
      <Text variant="caption" weight="medium" color={color} numberOfLines={1}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

/** Wraps its chips. With isScrollable, it is one line that extends to the screen's edges. */
export function ChipRow({isScrollable, children}: PropsWithChildren<{isScrollable?: boolean}>) {
  const styles = useStyles();
  if (!isScrollable) {
    return (
      <Row gap="sm" isWrapping>
        {children}
      </Row>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}>
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({colors, tints}) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: CHIP_HEIGHT,
    maxWidth: 256,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {borderColor: colors.primary, backgroundColor: tints.primary},
  disabled: {opacity: 0.5},
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -CHIP_HIT_SLOP,
  },
  scrollContent: {gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: CHIP_HIT_SLOP},
}));
