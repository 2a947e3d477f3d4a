import {View} from 'react-native';

import {useNativeComponents, type IconName} from '@shared/nativeComponents';
import {useTheme, type ColorName} from '@shared/theme';

export type {IconName};

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Without a label the icon is hidden from screen readers. */
  label?: string;
}

export function Icon({name, size = 22, color = 'text', label}: IconProps) {
  const {IconGlyph} = useNativeComponents();
  const {colors} = useTheme();
  return (
    <View accessible={Boolean(label)} role="img" aria-label={label} aria-hidden={!label}>
      <IconGlyph name={name} size={size} color={colors[color]} />
    </View>
  );
}
