import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';

import type {IconGlyphProps} from '@shared/nativeComponents';

export function NativeIconGlyph({name, size, color}: IconGlyphProps) {
  return <MaterialDesignIcons name={name} size={size} color={color} allowFontScaling={false} />;
}
