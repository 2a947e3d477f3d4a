import {Rect} from 'react-native-svg';

import {Card, Skeleton} from '@shared/components';
import {radii} from '@shared/theme';

export function SessionCardSkeleton() {
  return (
    <Card>
      <Skeleton height={86}>
        <Rect width={40} height={40} rx={radii.input} />
        <Rect x={52} y={4} width="38%" height={13} rx={6} />
        <Rect x={52} y={26} width="46%" height={10} rx={5} />
        <Rect y={52} width="100%" height={8} rx={4} />
        <Rect y={72} width="28%" height={10} rx={5} />
        <Rect x="84%" y={72} width="16%" height={10} rx={5} />
      </Skeleton>
    </Card>
  );
}
