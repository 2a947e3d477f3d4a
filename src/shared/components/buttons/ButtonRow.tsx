import {Children, createContext, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '@shared/theme';

const GAP = spacing.md;

/** True inside a ButtonRow, which sets the width of its buttons. */
export const ButtonRowContext = createContext(false);

/** Lays out two buttons at equal widths, or stacks them if a label does not fit. */
export function ButtonRow({children}: PropsWithChildren) {
  return (
    <ButtonRowContext value>
      <View style={styles.row}>
        {Children.map(children, child => child && <View style={styles.cell}>{child}</View>)}
      </View>
    </ButtonRowContext>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', rowGap: GAP, marginHorizontal: -GAP / 2},
  // Padding replaces columnGap, which a percentage width cannot account for.
  cell: {flexGrow: 1, minWidth: '50%', maxWidth: '100%', paddingHorizontal: GAP / 2},
});
