import {createStyles, MIN_TOUCH_SIZE, radii, type ColorName} from '@shared/theme';

import {Icon, type IconName} from '../primitives/Icon';
import {Spinner} from '../primitives/Spinner';
import {getHitSlop, Touchable, type TouchableProps} from '../primitives/Touchable';

export interface IconButtonProps extends Pick<TouchableProps, 'onLongPress' | 'style'> {
  icon: IconName;
  /** Read by screen readers and not drawn. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'tinted' | 'filled';
  color?: ColorName;
  size?: number;
  isLoading?: boolean;
  isDisabled?: boolean;
}

const ICON_COLORS = {plain: 'text', tinted: 'primary', filled: 'onFill'} as const;

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = ICON_COLORS[variant],
  size = MIN_TOUCH_SIZE,
  isLoading = false,
  isDisabled = false,
  style,
  ...props
}: IconButtonProps) {
  const styles = useStyles();
  const disabledStyle = variant === 'plain' ? styles.disabledPlain : styles.disabledFilled;
  const iconColor = isDisabled ? 'textSecondary' : color;
  return (
    <Touchable
      {...props}
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={getHitSlop(size)}
      style={[
        styles.button,
        {width: size, height: size},
        isDisabled ? disabledStyle : styles[variant],
        style,
      ]}>
      {isLoading ? (
        <Spinner color={iconColor} />
      ) : (
        <Icon name={icon} size={size < MIN_TOUCH_SIZE ? 20 : 24} color={iconColor} />
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({colors, tints}) => ({
  button: {alignItems: 'center', justifyContent: 'center', borderRadius: radii.full},
  plain: {backgroundColor: 'transparent'},
  tinted: {backgroundColor: tints.primary},
  filled: {backgroundColor: colors.primaryFill},
  disabledPlain: {opacity: 0.45},
  disabledFilled: {backgroundColor: colors.disabled},
}));
