import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {spacing} from '@shared/theme';

import {Row} from '../primitives/Flex';
import {Text} from '../primitives/Text';

/** A read-only label and value inside a ListGroup. */
export function DetailRow({label, value}: {label: string; value: ReactNode}) {
  return (
    <Row accessible align="flex-start" style={styles.row}>
      <Text color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <Text selectable weight="medium" align="right" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: spacing.lg, paddingVertical: 14},
  label: {maxWidth: '60%'},
  value: {flex: 1},
});
