import {StyleSheet, View} from 'react-native';

import {spacing, type Tone} from '@shared/theme';

import {StatusDot} from './StatusDot';
import {Row} from '../primitives/Flex';
import {Caption} from '../primitives/Text';

export interface LegendItem {
  label: string;
  tone: Tone;
}

export function Legend({items}: {items: LegendItem[]}) {
  return (
    <View style={styles.legend}>
      {items.map(({label, tone}) => (
        <Row key={label} gap="xs">
          <StatusDot tone={tone} />
          <Caption>{label}</Caption>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs},
});
