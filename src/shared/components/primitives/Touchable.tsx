import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {MIN_TOUCH_SIZE, useTheme} from '@shared/theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  feedback?: 'opacity' | 'highlight';
  style?: StyleProp<ViewStyle>;
}

/** Returns the hitSlop that extends a control of the given size to MIN_TOUCH_SIZE. */
export function getHitSlop(size: number): number {
  return Math.max(0, (MIN_TOUCH_SIZE - size) / 2);
}

export function Touchable({feedback = 'opacity', onPress, style, ...props}: TouchableProps) {
  const {colors} = useTheme();
  const pressedStyle = feedback === 'opacity' ? styles.pressed : {backgroundColor: colors.pressed};
  return (
    <Pressable
      role="button"
      {...props}
      onPress={() => {
        onPress?.();
      }}
      style={({pressed}) => [style, pressed && pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.65},
});
