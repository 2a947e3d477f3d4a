import {StyleSheet, Text, TextInput, View, type TextStyle} from 'react-native';

import type {StyledTextInputProps} from '@shared/nativeComponents';

/** Gives a trailing line break a height. */
const ZERO_WIDTH_SPACE = '\u200B';

/** A textarea has one text color, so this one is transparent and covers the styled text. */
export function BrowserStyledTextInput({children, style, ...props}: StyledTextInputProps) {
  const caretStyle = {caretColor: props.cursorColor} as TextStyle;
  return (
    <View style={styles.container}>
      <Text aria-hidden style={[style, styles.text]}>
        {children}
        {ZERO_WIDTH_SPACE}
      </Text>
      <TextInput {...props} style={[style, styles.input, caretStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, flexDirection: 'row'},
  text: {minWidth: 0},
  input: {position: 'absolute', width: '100%', height: '100%', color: 'transparent'},
});
