import {StyleSheet, View} from 'react-native';

import {radii, useTheme, type Tone} from '@shared/theme';

import {Icon, type IconName} from '../primitives/Icon';
import {Text} from '../primitives/Text';

interface IconTileProps {
  icon?: IconName;
  /** One or two characters in place of an icon. */
  text?: string;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
  /** Draws white on the primary fill, ignoring tone. */
  isFilled?: boolean;
}

export function IconTile({
  icon,
  text,
  tone = 'primary',
  size = 40,
  isRound,
  isFilled,
}: IconTileProps) {
  const {colors, tints} = useTheme();
  const color = isFilled ? 'onFill' : tone;
  const backgroundColor = isFilled ? colors.primaryFill : tints[tone];
  const borderRadius = isRound ? radii.full : radii.input;
  return (
    <View
      aria-hidden
      style={[styles.tile, {width: size, height: size, borderRadius, backgroundColor}]}>
      {icon ? (
        <Icon name={icon} size={Math.round(size * 0.55)} color={color} />
      ) : (
        <Text
          weight="semibold"
          color={color}
          allowFontScaling={false}
          style={{fontSize: size * 0.36, lineHeight: size / 2}}>
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
