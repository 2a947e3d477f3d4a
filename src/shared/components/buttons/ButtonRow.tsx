import {Children, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

import {Row} from '../primitives/Flex';

/** Lays out two buttons side by side, or stacks them if their labels do not fit. */
export function ButtonRow({children}: PropsWithChildren) {
  return (
    <Row isWrapping>
      {Children.map(children, child => child && <View style={styles.cell}>{child}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: {flexGrow: 1, minWidth: '42%', maxWidth: '100%'},
});
