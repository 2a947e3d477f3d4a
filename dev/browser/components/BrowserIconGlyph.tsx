import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import {StyleSheet, Text} from 'react-native';

import type {IconGlyphProps} from '@shared/nativeComponents';

export function BrowserIconGlyph({name, size, color}: IconGlyphProps) {
  return (
    <Text style={[styles.glyph, {width: size, fontSize: size, lineHeight: size, color}]}>
      {String.fromCodePoint(glyphMap[name])}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: {fontFamily: 'MaterialDesignIcons', userSelect: 'none'},
});
