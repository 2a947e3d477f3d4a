import {View} from 'react-native';

import {COMPACT_MAX_FONT_SCALE, createStyles, radii} from '@shared/theme';

import type {ButtonAction} from './Button';
import {Icon, type IconName} from '../primitives/Icon';
import {Spinner} from '../primitives/Spinner';
import {Text} from '../primitives/Text';
import {Touchable} from '../primitives/Touchable';

interface RoundButtonProps extends ButtonAction {
  icon: IconName;
  variant?: 'neutral' | 'success' | 'danger';
  /** If defined, the button has the switch role. */
  isActive?: boolean;
  isLabelHidden?: boolean;
  size?: number;
}

const ICON_COLORS = {
  neutral: 'text',
  success: 'onFill',
  danger: 'onFill',
  active: 'background',
} as const;

/** A call control: a large circle above its label. */
export function RoundButton({
  icon,
  label,
  variant = 'neutral',
  isActive,
  isLabelHidden,
  isLoading,
  isDisabled,
  size = 68,
  ...props
}: RoundButtonProps) {
  const styles = useStyles();
  const appearance = isActive ? 'active' : variant;
  const color = ICON_COLORS[appearance];
  return (
    <Touchable
      role={isActive === undefined ? 'button' : 'switch'}
      aria-label={label}
      {...props}
      aria-checked={isActive}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[styles.button, isDisabled && styles.disabled]}>
      <View style={[styles.circle, styles[appearance], {width: size, height: size}]}>
        {isLoading ? (
          <Spinner color={color} />
        ) : (
          <Icon name={icon} size={Math.round(size * 0.42)} color={color} />
        )}
      </View>
      {!isLabelHidden && (
        <Text variant="caption" align="center" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({colors}) => ({
  button: {alignItems: 'center', gap: 6},
  disabled: {opacity: 0.4},
  circle: {alignItems: 'center', justifyContent: 'center', borderRadius: radii.full},
  neutral: {backgroundColor: colors.surface},
  success: {backgroundColor: colors.successFill},
  danger: {backgroundColor: colors.dangerFill},
  active: {backgroundColor: colors.text},
}));
