import {StyleSheet} from 'react-native';
import {Rect} from 'react-native-svg';

import {Card, Skeleton} from '@shared/components';

/** One card of a row of figures. */
export function FigureSkeleton() {
  return (
    <Card padding="md" style={styles.card}>
      <Skeleton height={58}>
        <Rect y={6} width="70%" height={10} rx={5} />
        <Rect y={28} width="48%" height={22} rx={8} />
      </Skeleton>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1},
});
