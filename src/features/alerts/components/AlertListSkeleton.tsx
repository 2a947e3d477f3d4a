import {Rect} from 'react-native-svg';

import {Card, Skeleton} from '@shared/components';
import {radii} from '@shared/theme';

const ROW_OFFSETS = [0, 176];

export function AlertListSkeleton() {
  return (
    <Card>
      <Skeleton height={320}>
        {ROW_OFFSETS.flatMap(y => [
          <Rect key={`tile${y}`} y={y} width={40} height={40} rx={radii.input} />,
          <Rect key={`title${y}`} x={52} y={y + 4} width="48%" height={13} rx={6} />,
          <Rect key={`parties${y}`} x={52} y={y + 26} width="64%" height={10} rx={5} />,
          <Rect key={`excerpt${y}`} y={y + 52} width="100%" height={44} rx={radii.card} />,
          <Rect key={`open${y}`} y={y + 108} width={104} height={36} rx={18} />,
          <Rect key={`acknowledge${y}`} x={112} y={y + 108} width={128} height={36} rx={18} />,
        ])}
      </Skeleton>
    </Card>
  );
}
