import {useContext} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import {createStyles, radii, spacing, type ColorName} from '@shared/theme';

import {ButtonRowContext} from './ButtonRow';
import {Icon, type IconName} from '../primitives/Icon';
import {Spinner} from '../primitives/Spinner';
import {Text} from '../primitives/Text';
import {getHitSlop, Touchable} from '../primitives/Touchable';

const CONTENT_COLORS = {
  primary: 'onFill',
  success: 'onFill',
  danger: 'onFill',
  tinted: 'primary',
  outline: 'text',
  dangerOutline: 'danger',
  disabled: 'textSecondary',
} as const satisfies Record<string, ColorName>;

/** Describes a button that another component renders. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Defaults to label. */
  'aria-label'?: string;
}

export interface ButtonProps extends ButtonAction {
  variant?: Exclude<keyof typeof CONTENT_COLORS, 'disabled'>;
  size?: 'large' | 'small';
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'large',
  isLoading = false,
  isDisabled = false,
  style,
  ...props
}: ButtonProps) {
  const styles = useStyles();
  const isInButtonRow = useContext(ButtonRowContext);
  const appearance = isDisabled ? 'disabled' : variant;
  const color = CONTENT_COLORS[appearance];
  const isLarge = size === 'large';
  return (
    <Touchable
      aria-label={label}
      {...props}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={getHitSlop(styles[size].minHeight)}
      style={[
        styles.button,
        styles[size],
        styles[appearance],
        isInButtonRow && styles.inButtonRow,
        style,
      ]}>
      {isLoading && <Spinner color={color} />}
      {icon && !isLoading && <Icon name={icon} size={isLarge ? 22 : 18} color={color} />}
      <Text variant={isLarge ? 'button' : 'title'} color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({colors, tints}) => {
  const outline = {borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface};
  return {
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      paddingVertical: spacing.xs,
      borderRadius: radii.full,
    },
    large: {minHeight: 50, gap: spacing.sm, paddingHorizontal: 20},
    small: {minHeight: 36, gap: 6, paddingHorizontal: 14},
    inButtonRow: {paddingHorizontal: 10},
    primary: {backgroundColor: colors.primaryFill},
    success: {backgroundColor: colors.successFill},
    danger: {backgroundColor: colors.dangerFill},
    tinted: {backgroundColor: tints.primary},
    outline,
    dangerOutline: outline,
    disabled: {backgroundColor: colors.track},
  };
});
